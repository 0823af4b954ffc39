const { readFile } = require('node:fs/promises');

const { expect, seededLogins, test } = require('../support/fixtures');
const { enterPix } = require('../support/transferFlow');

async function openStatement(app, dev, rowCount) {
  const customer = await dev.createCustomer();
  await dev.sendRequest('POST', '/statement-rows', { accountId: customer.accountId, rowCount });
  await app.signIn(customer);
  await app.openTab('Statement');
}

async function readSharedFile(app, buttonName) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

test('scrolling reaches the oldest of several pages with fewer than 60 rows mounted', async ({ app, dev, page }) => {
  await openStatement(app, dev, 220);
  await app.getButton(/^Payer 218 Pix · \d/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(app.getText('Payer 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  expect(await app.getText(/^Payer \d+$/).count()).toBeLessThan(60);
});

test('a search without accents lists only the matching transactions', async ({ app }) => {
  await app.signIn(seededLogins.rancher);
  await app.openTab('Statement');

  await app.pressButton('Search');
  await app.fillField('Search the statement', 'frigorifico 15 bois');

  await expect(app.getButton(/ · \d\d:\d\d /)).toHaveText([/Frigorífico Vale Azul/]);
});

test('a day picked on the calendar becomes the period', async ({ app, dev, page }) => {
  await openStatement(app, dev, 1);
  const pastDate = new Date(Date.now() - 25 * 24 * 60 * 60_000);
  await app.pressButton('Period: 30 days');

  await page
    .getByTestId(`react-native-paper-dates-day-${pastDate.getFullYear()}-${pastDate.getMonth()}-${pastDate.getDate()}`)
    .click();
  await app.pressButton('Use this period');

  await expect(app.getText('No transactions in this period')).toBeVisible();
});

test('an exported CSV starts with a byte order mark and its header', async ({ app, dev }) => {
  await openStatement(app, dev, 1);
  await app.pressButton('Export statement');

  const text = await readSharedFile(app, 'Share file');

  expect(text).toMatch(/^\uFEFFDate;Time;.*\r\n.*;Pix;Payer 1;;;Completed;1,00;1,00;/);
});

test('an exported OFX is complete', async ({ app, dev }) => {
  await openStatement(app, dev, 1);
  await app.pressButton('Export statement');
  await app.chooseOption(/OFX/);

  const text = await readSharedFile(app, 'Share file');

  expect(text).toMatch(/^OFXHEADER:100.*<NAME>Payer 1<\/NAME>.*<\/OFX>/s);
});

test('markup in a name stays text in the shared receipt', async ({ app, dev, page }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
  await enterPix(app, (await dev.createCustomer({ legalName: '=SUM(A1) <b>x</b>' })).taxId, '10');
  await app.pressButton('Confirm with passkey');

  await page.setContent(await readSharedFile(app, 'Share PDF'));

  await expect(page.getByText('=SUM(A1) <b>x</b>')).toBeVisible();
});

const { readFile } = require('node:fs/promises');

const {
  addProperty,
  FUNDING_ROW,
  openCashBook,
  openRancherCashBook,
  openUnclassified,
} = require('../support/cashBookFlow');
const { expect, test } = require('../support/fixtures');

async function classifyFundingAsGrainSale(app, dev) {
  await openCashBook(app, await dev.createCustomer({ balanceCents: 625_000_00 }));
  await openUnclassified(app);
  await app.pressButton(FUNDING_ROW);
  await app.chooseOption('Grain sale');
  await app.pressButton('Back to the cash book');
}

test('one tap on a receipt adds it to the result of the only property', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 86_400_00 }));
  await app.openTab('Profile');
  await app.pressButton(/^Properties/);
  await addProperty(app, 'Fazenda Santa Luzia');
  await expect(app.getText('Code 001')).toBeVisible();
  await app.restartApp();
  await app.pressButton(FUNDING_ROW);

  await app.chooseOption('Cattle sale');

  await expect(app.getButton('Remove classification')).toBeVisible();
  await app.restartApp('cash-book');
  await app.chooseOption('Property');
  await expect(app.getText('Fazenda Santa Luzia')).toBeVisible();
  await expect(app.getText('+R$86,400.00')).toBeVisible();
});

test('classifying a counterparty adds its entries to the revenue', async ({ app, dev }) => {
  await classifyFundingAsGrainSale(app, dev);

  await expect(app.getButton(/^Grain sale/)).toContainText('+R$625,000.00');
});

test('the export holds the document entered on a receipt', async ({ app, dev, page }) => {
  await classifyFundingAsGrainSale(app, dev);
  await app.pressButton(/^Grain sale/);
  await app.pressButton(FUNDING_ROW);
  await app.pressButton(/^Document/);
  await app.pressButton(/^Document type/);
  await app.chooseOption('Nota fiscal');
  await app.fillField('Document number', '4821');
  await app.pressButton('Save document');
  await expect(app.getText('Nota fiscal 4821')).toBeVisible();
  await app.restartApp('cash-book');
  await app.pressButton('Export for the accountant');

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share draft')]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    ';;001;4821;1;Grain sale - Cooperativa Vale Verde;12345678000195;1;625000,00;0,00;625000,00;P\r\n',
  );
});

test("the seeded rancher's year has classified feed costs", async ({ app }) => {
  await openRancherCashBook(app);

  await expect(app.getButton(/^Feed/)).toBeVisible();
});

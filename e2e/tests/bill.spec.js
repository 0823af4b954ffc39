const { createStaticPix } = require('pix-utils');

const { createBill, enterBill } = require('../support/billFlow');
const { API_URL } = require('../support/environment');
const { expect, test } = require('../support/fixtures');

async function scanCode(app, code) {
  await app.pressButton('Pay');
  await app.pressButton(/Scan with the camera/);
  await app.pressButton('Open camera');
  await app.fillField('Simulated camera', code);
}

test.beforeEach(async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));
});

test('a late bill is paid with its fine and interest', async ({ app, dev }) => {
  await enterBill(app, (await createBill(dev, { daysUntilDue: -15 })).digitableLine);

  await app.pressButton('Confirm with passkey');

  await expect(app.getText('Bill paid')).toBeVisible();
  await expect(app.getText('R$1,199.25').last()).toBeVisible();
});

test('a scanned barcode opens the review of its bill', async ({ app, dev }) => {
  const { barcode } = await createBill(dev);

  await scanCode(app, barcode);

  await expect(app.getText('Nutrição Campo Bom')).toBeVisible();
});

test('a scanned BR Code continues as a Pix to the holder of its key', async ({ app, dev }) => {
  const { taxId } = await dev.createCustomer({ legalName: 'Carlos Menezes' });
  const pix = createStaticPix({
    pixKey: taxId,
    merchantName: 'Carlos',
    merchantCity: 'Sorriso',
    transactionAmount: 120.5,
  });

  await scanCode(app, pix.toBRCode());

  await expect(app.getText('Carlos Menezes')).toBeVisible();
});

test('a pasted bill with no amount is paid for the typed amount', async ({ app, context, dev, page }) => {
  const { digitableLine } = await createBill(dev, { amountCents: 0 });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), digitableLine);
  await app.pressButton('Pay');
  await app.pressButton(/Paste a code/);

  await app.fillField('Amount', '350');
  await app.pressButton('Review');
  await app.pressButton('Confirm with passkey');
  await app.pressButton('Done');

  await expect(app.getText('R$4,650.00')).toBeVisible();
});

test('a bill that an operator registers shows its payee to the customer', async ({ app, backOffice, dev }) => {
  const { digitableLine } = await createBill(dev, { payeeName: '' });
  await backOffice.signIn('operator');
  await backOffice.openSection('Bill registry');
  await backOffice.fillField('Barcode line', digitableLine);
  await backOffice.fillField('Payee', 'Calcário Serra Azul');
  await backOffice.fillField('CPF or CNPJ', '12.ABC.345/01DE-35');
  await backOffice.submitForm('Register bill');

  await enterBill(app, digitableLine);

  await expect(app.getText('Calcário Serra Azul')).toBeVisible();
});

test('a bill whose response was lost leads, after a restart, to its receipt', async ({ app, dev, page }) => {
  await enterBill(app, (await createBill(dev)).digitableLine);
  await page.route(`${API_URL}/idempotency-keys/*`, () => {});
  await page.route(`${API_URL}/bills/pay`, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 504, body: '' }),
  );
  await app.pressButton('Confirm with passkey');
  await expect(app.getText('We do not know the result yet')).toBeVisible();

  await page.goto('/');
  await page.unrouteAll();
  await app.pressButton('Unlock');
  await app.pressButton(/Bill from Nutrição Campo Bom Completed/);
  await app.pressButton('View receipt');

  await expect(app.getText('Bill paid')).toBeVisible();
});

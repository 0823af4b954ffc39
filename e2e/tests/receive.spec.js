const decodeQrCode = require('jsqr');
const { parsePix } = require('pix-utils');
const { PNG } = require('pngjs');

const { expect, test } = require('../support/fixtures');
const { fillCharge, fillIncomingCredit, readEmailCode } = require('../support/receiveFlow');
const { enterPixKey, payBrCode } = require('../support/transferFlow');

let customer;

test.beforeEach(async ({ app, dev }) => {
  customer = await dev.createCustomer({ legalName: 'João Conceição' });
  await app.signIn(customer);
});

/** Creates a charge of R$4,500.00 and decodes its QR code from a screenshot. */
async function createAndScanCharge(app) {
  await app.pressButton('Receive');
  await fillCharge(app, '4500', 'Aluguel do pasto');
  await app.pressButton('Create QR code');
  await expect(app.getControl('img', 'Pix QR code')).toBeInViewport({ ratio: 1 });
  const { data, width, height } = PNG.sync.read(await app.page.screenshot());
  return decodeQrCode(data, width, height).data;
}

test("a charge's QR code parses with an independent library", async ({ app }) => {
  const brCode = await createAndScanCharge(app);

  expect(parsePix(brCode)).toMatchObject({
    type: 'STATIC',
    pixKey: customer.taxId,
    transactionAmount: 4500,
    merchantName: 'Joao Conceicao',
    infoAdicional: 'Aluguel do pasto',
  });
});

test("a second customer pays a charge's QR code", async ({ app, otherApp, dev }) => {
  const brCode = await createAndScanCharge(app);
  await otherApp.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));

  await payBrCode(otherApp, brCode);

  await app.pressButton('Back');
  await expect(app.getButton('Aluguel do pasto Paid · today R$4,500.00')).toBeVisible();
});

test('an e-mail address proved by its code becomes a key', async ({ app, otherApp, dev }) => {
  const email = `joao.${customer.taxId}@fazenda.example`;
  await app.pressButton('Receive');
  await app.pressButton('Add key');
  await app.pressButton(/^E-mail/);
  await app.fillField('E-mail', email);
  await app.pressButton('Send code');
  await expect(app.getText('Check your e-mail')).toBeVisible();

  await app.fillField('Code', await readEmailCode(dev, email));
  await app.pressButton('Continue');
  await app.pressButton('Confirm with passkey');

  await expect(app.getButton(`Copy key ${email}`)).toBeVisible();
  await otherApp.signIn(await dev.createCustomer());
  await enterPixKey(otherApp, email);
  await expect(otherApp.getText('João Conceição')).toBeVisible();
});

test('a deleted key leaves Receive', async ({ app }) => {
  await app.pressButton('Receive');
  await app.pressButton(/^CPF/);

  await app.pressButton('Delete key');
  await app.pressButton('Confirm with passkey');

  await expect(app.getText('No Pix keys yet')).toBeVisible();
});

test('a credit approved by a second operator arrives on Home', async ({ app, backOffice }) => {
  await backOffice.signIn('operator');
  await fillIncomingCredit(backOffice, customer.taxId);
  await backOffice.submitForm('Send for approval');
  const creditUrl = backOffice.page.url();
  await backOffice.signIn('second-operator');
  await backOffice.page.goto(creditUrl);

  await backOffice.submitForm('Approve');

  await app.restartApp();
  await expect(app.getButton('Frigorífico Vale Azul Wire · today +R$86,400.00')).toBeVisible();
});

const { expect, test } = require('../support/fixtures');
const { confirmTransfer, enterWire, openWires } = require('../support/transferFlow');

test.beforeEach(async ({ app, dev }) => {
  await dev.sendRequest('PUT', '/clock/wire-window');
  await app.signIn(await dev.createCustomer({ balanceCents: 10_000_00 }));
});

test('a wire inside the window ends on the receipt of a sent wire', async ({ app }) => {
  await enterWire(app, '9300');

  await app.pressButton('Confirm with passkey');

  await expect(app.getText('Wire sent')).toBeVisible();
  await expect(app.getText('20871-4')).toBeVisible();
});

test('cancelling a scheduled wire restores the balance', async ({ app, dev }) => {
  await dev.setTimeOfDay('17:10');
  await enterWire(app, '9300');
  await confirmTransfer(app);
  await expect(app.getText('R$700.00')).toBeVisible();
  await openWires(app);
  await app.pressButton(/^Scheduled wires/);

  await app.pressButton('Cancel wire to Sementes Horizonte');
  await app.pressButton('Confirm cancellation');
  await app.pressButton('Done');

  await expect(app.getText('R$10,000.00')).toBeVisible();
});

test('a return approved in the back office refunds the wire', async ({ app, backOffice }) => {
  await enterWire(app, '9317,43');
  await confirmTransfer(app);
  await backOffice.signIn('operator');
  await backOffice.openSection('Clearing');
  await backOffice.submitForm('Create batch');
  await backOffice.page.getByRole('row', { name: 'R$9,317.43' }).getByRole('link').click();
  await backOffice.fillField('Reason', 'Account closed');
  await backOffice.submitForm('Send for approval');
  const returnUrl = backOffice.page.url();
  await backOffice.signIn('second-operator');
  await backOffice.page.goto(returnUrl);

  await backOffice.submitForm('Approve');

  await app.restartApp();
  await expect(app.getButton(/^Sementes Horizonte Refund .* \+R\$9,317\.43$/)).toBeVisible();
});

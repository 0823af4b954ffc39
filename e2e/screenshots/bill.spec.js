const { createBill, enterBill } = require('../support/billFlow');
const { expect, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const LONG_NAME = 'Cooperativa Agroindustrial dos Produtores do Vale do Guaporé';

async function captureReview(app, name) {
  await expect(app.getButton(app.t('confirmation.confirm'))).toBeVisible();
  await captureScreen(app.page, name);
}

test('late bill', async ({ app, dev, page }) => {
  const { t } = app;
  const { digitableLine } = await createBill(dev, { daysUntilDue: -15 });
  await app.signIn(await dev.createCustomer({ legalName: 'Marta Albuquerque', balanceCents: 184_320_55 }));
  await app.pressButton(t('home.shortcuts.pay'));
  await captureScreen(page, 'bill-1-code');
  await app.fillField(t('bill.line'), digitableLine.slice(0, -1));
  await app.pressButton(t('common.continue'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'bill-2-invalid');
  await app.fillField(t('bill.line'), digitableLine);
  await app.pressButton(t('common.continue'));
  await captureReview(app, 'bill-3-late');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await captureScreen(page, 'bill-4-receipt');
});

test('unregistered bill with no amount', async ({ app, dev, page }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
  await enterBill(app, (await createBill(dev, { payeeName: '', amountCents: 0 })).digitableLine);
  await app.fillField(app.t('common.amount'), '2800');
  await captureScreen(page, 'bill-5-amount');
  await app.pressButton(app.t('common.review'));
  await captureReview(app, 'bill-6-unverified');
});

test('bill with a long name and a large amount', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 999_999_999_99 }));
  await enterBill(app, (await createBill(dev, { payeeName: LONG_NAME, amountCents: 99_999_999_99 })).digitableLine);
  await captureReview(app, 'bill-7-large');
});

test('scanner', async ({ app, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer());
  await app.pressButton(t('home.shortcuts.pay'));
  await app.pressButton(new RegExp(t('bill.scanAction')));
  await captureScreen(page, 'scan-1-permission');
  await app.pressButton(t('bill.scan.openCamera'));
  await captureScreen(page, 'scan-2-camera');
  await app.fillField('Simulated camera', 'not a payment');
  await expect(app.getText(t('bill.scan.notPaymentCode'))).toBeVisible();
  await captureScreen(page, 'scan-3-failed');
  await app.pressButton(t('bill.scan.typeInstead'));
  await page.evaluate(() => localStorage.setItem('dev.scannerPermission', 'blocked'));
  await app.pressButton(new RegExp(t('bill.scanAction')));
  await captureScreen(page, 'scan-4-blocked');
});

test('bill registry', async ({ backOffice }) => {
  await backOffice.signIn('operator');
  await backOffice.openPath('/bills?search=energia');
  await captureScreen(backOffice.page, 'backoffice-bills-registry');
  await backOffice.openPath('/bills');
  await backOffice.openLink('Agropeças Rio Claro');
  await captureScreen(backOffice.page, 'backoffice-bills-bill');
});

const { API_URL } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const {
  approveRecovery,
  continueToStep,
  fillRecoveryContact,
  openQueueItem,
  submitRecovery,
  takePhoto,
} = require('../support/onboardingFlow');
const { captureScreen } = require('../support/screenshots');

test('recovery on the new phone', async ({ app, backOffice, dev, page }) => {
  const { t } = app;
  const customer = await dev.createCustomer({ legalName: 'Osvaldo Brandão' });
  await dev.sendRequest('POST', '/customer-documents', { customerId: customer.id });
  await fillRecoveryContact(app, customer.taxId);
  await captureScreen(page, 'recovery-1-contact');
  await continueToStep(app, 'onboarding.document.heading');
  await takePhoto(app);
  await continueToStep(app, 'recovery.passkeyHeading');
  await captureScreen(page, 'recovery-2-passkey');
  const code = await submitRecovery(app);
  await captureScreen(page, 'recovery-3-code');
  await app.pressButton(t('recovery.newRequest'));
  await captureScreen(page, 'recovery-4-restart');
  await app.pressButton(t('common.notNow'));

  await openQueueItem(backOffice, '/recoveries', customer.legalName);
  await captureScreen(backOffice.page, 'backoffice-recoveries-1-review');
  await approveRecovery(backOffice, code);
  await captureScreen(backOffice.page, 'backoffice-recoveries-2-queue');

  await app.pressButton(t('common.back'));
  await captureScreen(page, 'recovery-5-welcome');
  await app.pressButton(t('welcome.viewRecovery'));
  await expect(app.getText(t('recovery.approved.title'))).toBeVisible();
  await captureScreen(page, 'recovery-6-approved');

  await page.route(`${API_URL}/recoveries/progress`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { status: 'expired' } }),
  );
  await app.pressButton(t('common.back'));
  await app.pressButton(t('welcome.viewRecovery'));
  await expect(app.getText(t('recovery.expired.title'))).toBeVisible();
  await captureScreen(page, 'recovery-6-expired');
});

test('recovery seen from a signed-in phone', async ({ app, dev, page }) => {
  const customer = await dev.createCustomer();
  await dev.sendRequest('POST', '/recoveries', { taxId: customer.taxId });
  await app.signIn(customer);
  await captureScreen(page, 'recovery-7-home');
  await app.restartApp('recovery-requests');
  await captureScreen(page, 'recovery-8-requests');
  await app.pressButton(app.t('pendingRecoveries.cancel'));
  await expect(app.getText(app.t('pendingRecoveries.cancelled.title'))).toBeVisible();
  await captureScreen(page, 'recovery-9-cancelled');
});

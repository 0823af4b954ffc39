const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const {
  continueToStep,
  fillActivity,
  fillApplication,
  fillIdentity,
  openQueueItem,
} = require('../support/onboardingFlow');
const { captureScreen } = require('../support/screenshots');

test('onboarding steps', async ({ app, page }) => {
  const { t } = app;
  await page.goto('/');
  await page.evaluate(() => localStorage.setItem('dev.photoPermission', 'denied'));
  await app.fillField(t('common.taxId'), '12345678909');
  await app.pressButton(t('welcome.signIn'));
  await expect(app.getButton(t('welcome.startApplication'))).toBeVisible();
  await captureScreen(page, 'onboarding-01-no-passkey');
  await app.pressButton(t('welcome.startApplication'));
  await fillIdentity(app, { taxId: '12345678909', legalName: 'Valdir Campos' });
  await captureScreen(page, 'onboarding-02-identity');
  await app.pressButton(t('onboarding.privacy.title'));
  await captureScreen(page, 'onboarding-03-privacy');
  await app.pressButton(t('common.close'));
  await continueToStep(app, 'onboarding.activity.heading');
  await fillActivity(app);
  await app.fillField(t('phoneField.label'), '66996123');
  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'onboarding-04-activity');
  await fillActivity(app);
  await continueToStep(app, 'onboarding.document.heading');
  await captureScreen(page, 'onboarding-05-document');
  await app.pressButton(t('photoField.take'));
  await captureScreen(page, 'onboarding-06-camera-denied');
  await app.pressButton(t('photoField.choose'));
  await expect(app.getButton(t('photoField.retake'))).toBeVisible();
  await captureScreen(page, 'onboarding-07-preview');
  await continueToStep(app, 'onboarding.review.heading');
  await captureScreen(page, 'onboarding-08-review');
});

test('onboarding upload of a company with the longest name', async ({ app, page }) => {
  await fillApplication(app, {
    taxId: '12ABC34501DE35',
    legalName: 'Agropecuária e Exportadora Nossa Senhora do Bom Sucesso Ltda',
  });
  const uploadRoute = new Promise((resolve) => page.route(`${API_URL}/customers`, resolve));
  await app.pressButton(app.t('onboarding.passkey.submit'));
  const route = await uploadRoute;
  await captureScreen(page, 'onboarding-09-uploading');
  await route.fulfill({ status: 504 });
  await expect(app.getButton(app.t('common.tryAgain'))).toBeVisible();
  await captureScreen(page, 'onboarding-10-upload-failed');
});

test('application under review', async ({ app, page, context }) => {
  await app.signIn(seededLogins.pending);
  await captureScreen(page, 'application-1-waiting');
  await context.setOffline(true);
  await captureScreen(page, 'application-2-offline');
});

test('rejected application', async ({ app, page }) => {
  await app.signIn(seededLogins.rejected);
  await captureScreen(page, 'application-3-rejected');
  await app.pressButton(app.t('application.correct'));
  await captureScreen(page, 'application-4-resubmission');
});

test('application review', async ({ backOffice }) => {
  await openQueueItem(backOffice, '/applications', 'Jonas R. Ribeiro');
  await captureScreen(backOffice.page, 'backoffice-customers-2-application');
  await backOffice.openPath('/applications');
  await captureScreen(backOffice.page, 'backoffice-customers-1-applications');
});

test('customer search', async ({ backOffice }) => {
  await backOffice.signIn('operator');
  await backOffice.openPath('/customers?query=jonas');
  await captureScreen(backOffice.page, 'backoffice-customers-3-search');
  for (const [login, name] of [
    [seededLogins.rancher, 'backoffice-customers-4-active'],
    [seededLogins.blocked, 'backoffice-customers-5-blocked'],
  ]) {
    await backOffice.openPath(`/customers?query=${login.taxId}`);
    await backOffice.openLink(login.legalName);
    await captureScreen(backOffice.page, name);
  }
});

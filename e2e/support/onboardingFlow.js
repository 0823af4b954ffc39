const { generateCpf } = require('@brazilian-utils/brazilian-utils/generate-cpf');
const { expect } = require('@playwright/test');

async function fillIdentity(app, { taxId = generateCpf(), legalName }) {
  await app.fillField(app.t('onboarding.legalName.individual'), legalName);
  await app.fillField(app.t('onboarding.birthDate.individual'), '21031984');
  await app.fillField(app.t('common.taxId'), taxId);
}

async function fillActivity(app) {
  await app.chooseOption(app.t('onboarding.activities.cattle'));
  await app.fillField(app.t('phoneField.label'), '+55 66 99961-2345');
}

async function takePhoto(app) {
  await app.pressButton(app.t('photoField.take'));
  await expect(app.getButton(app.t('photoField.retake'))).toBeVisible();
}

/** Presses Continue, and waits for the step whose heading has the given translation key. */
async function continueToStep(app, headingKey) {
  await app.pressButton(app.t('common.continue'));
  await expect(app.getText(app.t(headingKey))).toBeVisible();
}

/** Goes from a fresh install to the last step of onboarding. */
async function fillApplication(app, identity) {
  await app.page.goto('/');
  await app.pressButton(app.t('welcome.openAccount'));
  await fillIdentity(app, identity);
  await continueToStep(app, 'onboarding.activity.heading');
  await fillActivity(app);
  await continueToStep(app, 'onboarding.document.heading');
  await takePhoto(app);
  await continueToStep(app, 'onboarding.review.heading');
}

/** Goes from a fresh install to the waiting screen. */
async function submitApplication(app, identity) {
  await fillApplication(app, identity);
  await app.pressButton(app.t('onboarding.passkey.submit'));
  await expect(app.getText(app.t('application.pending.title'))).toBeVisible();
}

async function fillRecoveryContact(app, taxId) {
  await app.page.goto('/');
  await app.pressButton(app.t('welcome.lostPhone'));
  await app.fillField(app.t('phoneField.label'), '65999000311');
  await app.fillField(app.t('common.taxId'), taxId);
}

/** Sends the completed recovery form, and returns the code that the phone shows. */
async function submitRecovery(app) {
  await app.pressButton(app.t('onboarding.passkey.submit'));
  return app.getText(/^\d{3} \d{3}$/).textContent();
}

/** Opens the newest item with the given customer name in an operator's queue. */
async function openQueueItem(backOffice, queuePath, legalName) {
  await backOffice.signIn('operator');
  await backOffice.openPath(queuePath);
  await backOffice.page.getByRole('link', { name: legalName, exact: true }).last().click();
  await backOffice.page.waitForURL(`**${queuePath}/*`);
}

async function approveRecovery(backOffice, code) {
  const { messages } = backOffice;
  await backOffice.getField(messages['backoffice.recoveries.document_checked']).check();
  await backOffice.getField(messages['backoffice.recoveries.phone_checked']).check();
  await backOffice.fillField(messages['backoffice.recoveries.code'], code);
  await backOffice.submitForm(messages['backoffice.recovery.approve.submit']);
}

module.exports = {
  approveRecovery,
  continueToStep,
  fillActivity,
  fillApplication,
  fillIdentity,
  fillRecoveryContact,
  openQueueItem,
  submitApplication,
  submitRecovery,
  takePhoto,
};

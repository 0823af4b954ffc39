const { API_URL } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const {
  continueToStep,
  fillApplication,
  openQueueItem,
  submitApplication,
  takePhoto,
} = require('../support/onboardingFlow');

const WAITING_TITLE = 'Your application is under review';

test('acceptance 1: onboarding from a fresh install ends on the waiting screen as pending_review', async ({
  app,
  page,
}) => {
  await fillApplication(app, { legalName: 'Valdir Campos' });
  const applicationResponse = page.waitForResponse(`${API_URL}/application`);

  await app.pressButton('Create passkey and send');

  await expect(app.getText(WAITING_TITLE)).toBeVisible();
  expect(await (await applicationResponse).json()).toMatchObject({ customer: { status: 'pending_review' } });
});

test("an operator's approval takes the waiting screen to the new account's Home", async ({ app, backOffice }) => {
  await submitApplication(app, { legalName: 'Ivone Macedo' });
  await openQueueItem(backOffice, '/applications', 'Ivone Macedo');
  await backOffice.getField('The document matches the details').check();
  await backOffice.getField('I called the number and spoke to the applicant').check();

  await backOffice.submitForm('Approve and open account');

  await expect(app.getText('No transactions yet')).toBeVisible({ timeout: 15_000 });
});

test('a rejected applicant returns to review by resubmitting', async ({ app, backOffice }) => {
  await submitApplication(app, { legalName: 'Gerson Peixoto' });
  await openQueueItem(backOffice, '/applications', 'Gerson Peixoto');
  await backOffice.fillField('Reason', 'The photo is blurred.');
  await backOffice.submitForm('Reject application');
  await app.restartApp();
  await app.pressButton('Correct and resend');
  await continueToStep(app, 'onboarding.activity.heading');
  await continueToStep(app, 'onboarding.document.heading');
  await takePhoto(app);
  await continueToStep(app, 'onboarding.review.heading');

  await app.pressButton('Send for review');

  await expect(app.getText(WAITING_TITLE)).toBeVisible();
});

test('a retry after a lost response leaves one application', async ({ app, backOffice, page }) => {
  await fillApplication(app, { legalName: 'Neusa Barreto' });
  const dropResponse = async (route) => route.fulfill({ response: await route.fetch(), status: 504, body: '' });
  await page.route(`${API_URL}/customers`, dropResponse, { times: 1 });
  await app.pressButton('Create passkey and send');

  await app.pressButton('Try again');

  await expect(app.getText(WAITING_TITLE)).toBeVisible();
  await backOffice.signIn('operator');
  await backOffice.openPath('/applications');
  await expect(backOffice.getText('Neusa Barreto')).toHaveCount(1);
});

test('a customer whom an operator finds and blocks sees the block on Home', async ({ app, backOffice, dev }) => {
  const customer = await dev.createCustomer({ legalName: 'Cícero Valadares' });
  await backOffice.signIn('operator');
  await backOffice.openSection('Customers');
  await backOffice.fillField('Name, CPF, CNPJ, mobile or account number', 'cicero val');
  await backOffice.submitForm('Search');
  await backOffice.openLink('Cícero Valadares');
  await backOffice.fillField('Reason', 'Suspected fraud');

  await backOffice.submitForm('Block account');

  await app.signIn(customer);
  await expect(app.getText(app.t('home.blockedTitle'))).toBeVisible();
});

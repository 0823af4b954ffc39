const { expect, test } = require('../support/fixtures');
const {
  approveRecovery,
  continueToStep,
  fillRecoveryContact,
  openQueueItem,
  submitRecovery,
  takePhoto,
} = require('../support/onboardingFlow');

test('a new phone reaches the account after an operator enters its code', async ({ app, backOffice, dev }) => {
  const customer = await dev.createCustomer({ legalName: 'Odete Vasconcelos' });
  await fillRecoveryContact(app, customer.taxId);
  await continueToStep(app, 'onboarding.document.heading');
  await takePhoto(app);
  await continueToStep(app, 'recovery.passkeyHeading');
  const code = await submitRecovery(app);
  await openQueueItem(backOffice, '/recoveries', customer.legalName);
  await approveRecovery(backOffice, code);
  await app.pressButton('Back');
  await app.pressButton('My recovery request');
  await expect(app.getText('Your access is recovered')).toBeVisible();

  await app.pressButton('Sign in with passkey');

  await expect(app.getText('Odete')).toBeVisible();
});

test('an approved recovery signs the lost phone out', async ({ app, backOffice, dev }) => {
  const customer = await dev.createCustomer({ legalName: 'Moacir Teles' });
  await app.signIn(customer);
  const { code } = await dev.sendRequest('POST', '/recoveries', { taxId: customer.taxId });
  await openQueueItem(backOffice, '/recoveries', customer.legalName);

  await approveRecovery(backOffice, code);

  await app.restartApp();
  await expect(app.getText('This phone was signed out of your account.')).toBeVisible();
});

test("a customer cancels an impostor's request from Home", async ({ app, dev }) => {
  const customer = await dev.createCustomer();
  await dev.sendRequest('POST', '/recoveries', { taxId: customer.taxId });
  await app.signIn(customer);
  await app.pressButton(/Another phone asked for access/);

  await app.pressButton('It was not me: cancel');

  await expect(app.getText('Request cancelled')).toBeVisible();
});

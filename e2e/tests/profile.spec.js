const { expect, test } = require('../support/fixtures');
const { openSetting } = require('../support/profileFlow');

const DAY_MS = 24 * 60 * 60_000;

test('a night limit change takes effect after 24 hours', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer());
  await openSetting(app, 'Nightly Pix limit');
  await app.pressButton('Change limit');
  await app.fillField('New limit', '5000');
  await app.pressButton('Confirm with passkey');
  await expect(app.getText('Changing to R$5,000.00')).toBeVisible();
  await expect(app.getText('R$1,000.00')).toBeVisible();

  const { currentTime } = await dev.setTimeOfDay('10:10');
  await dev.setClock(Date.parse(currentTime) + DAY_MS);
  await app.restartApp('profile/night-limit');

  await expect(app.getText('R$5,000.00')).toBeVisible();
});

test('an added passkey replaces a removed one', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer());
  await openSetting(app, 'Passkeys');
  await app.pressButton('Add passkey');
  await app.fillField('Passkey name', 'Tablet');
  await app.pressButton('Create passkey');
  await app.pressButton('Confirm with passkey');
  await app.pressButton('Remove “Moto G”');
  await app.pressButton('Confirm with passkey');

  await app.pressButton(app.t('welcome.signIn'));

  await expect(app.getText('Available balance')).toBeVisible();
});

test('a remote sign-out sends the other phone to Welcome', async ({ app, otherApp, dev }) => {
  const customer = await dev.createCustomer();
  await otherApp.signIn(customer);
  await app.signIn(customer);
  await openSetting(app, 'Signed-in devices');

  await app.pressButton(/^Sign out “/);
  await app.pressButton('Confirm with passkey');

  // Home's next poll learns of the revocation.
  await expect(otherApp.getText(app.t('welcome.reason.revoked'))).toBeVisible({ timeout: 15_000 });
});

test('a new phone number appears after an operator approves it', async ({ app, backOffice, dev }) => {
  await app.signIn(await dev.createCustomer({ legalName: 'Clarice Fontes' }));
  await openSetting(app, 'Personal data');
  await app.pressButton('Change number');
  await app.fillField('New mobile number', '+55 67 99900-0455');
  await app.pressButton('Confirm with passkey');
  await expect(app.getButton('Cancel request')).toBeVisible();

  await backOffice.signIn('operator');
  await backOffice.openSection('Phone changes');
  await backOffice.openLink('Clarice Fontes');
  await backOffice.getField('I called the new number and identified the customer').check();
  await backOffice.submitForm('Approve');

  await app.restartApp('profile/personal-data');
  await expect(app.getText('(67) 99900-0455')).toBeVisible();
});

test('a signed-out app starts on Welcome', async ({ app, dev, page }) => {
  await app.signIn(await dev.createCustomer());
  await openSetting(app, 'Sign out');
  await app.pressButton('Sign out now');

  await page.goto('/');

  await expect(app.getButton(app.t('welcome.signIn'))).toBeVisible();
});

const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { openSetting } = require('../support/profileFlow');
const { captureScreen } = require('../support/screenshots');

test('profile tab', async ({ app, page, context }) => {
  const { t } = app;
  await app.signIn(seededLogins.rancher);
  await app.openTab(t('profile.title'));
  await captureScreen(page, 'profile-1');
  await app.getText(/^Porteira \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-2-end');
  await openSetting(app, t('profile.theme'));
  await captureScreen(page, 'profile-3-theme');
  await app.pressButton(t('common.close'));
  await openSetting(app, t('profile.language'));
  await captureScreen(page, 'profile-4-language');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('profile.signOut.label'));
  await captureScreen(page, 'profile-5-sign-out');
  await app.pressButton(t('common.notNow'));
  await context.setOffline(true);
  await app.getText('Marta Albuquerque').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-6-offline');
});

test('profile loading and failing', async ({ app, page }) => {
  const profileRoute = new Promise((resolve) => page.route(`${API_URL}/profile`, resolve));
  await app.signIn(seededLogins.rancher);
  await app.openTab(app.t('profile.title'));
  await captureScreen(page, 'profile-7-loading', { isLoading: true });
  const route = await profileRoute;
  await route.fulfill({ response: await route.fetch(), status: 503, body: '' });
  await captureScreen(page, 'profile-8-error');
});

test('personal data of a company with the longest name', async ({ app, dev, page }) => {
  const { t } = app;
  const legalName = 'Agropecuária e Exportadora Nossa Senhora do Bom Sucesso Ltda';
  await app.signIn(await dev.createCustomer({ kind: 'company', legalName, activity: 'agro_industry' }));
  await app.openTab(t('profile.title'));
  await captureScreen(page, 'profile-9-long');
  await openSetting(app, t('profile.personalData.title'));
  await captureScreen(page, 'personal-data-1');
  await app.pressButton(t('profile.activity.change'));
  await app.chooseOption(t('onboarding.activities.crops'));
  await captureScreen(page, 'personal-data-2-activity');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('profile.phoneChange.title'));
  await app.fillField(t('profile.phoneChange.newPhone'), '6799900');
  await app.pressButton(t('confirmation.confirm'));
  await captureScreen(page, 'personal-data-3-phone-invalid');
});

test('phone change review', async ({ app, backOffice, dev, page }) => {
  const { messages } = backOffice;
  const customer = await dev.createCustomer({ legalName: 'Irene Valadares' });
  await dev.sendRequest('POST', '/phone-changes', { accountId: customer.accountId, phone: '(66) 99900-0142' });
  await app.signIn(customer);
  await openSetting(app, app.t('profile.personalData.title'));
  await captureScreen(page, 'personal-data-4-phone-pending');

  await backOffice.signIn('operator');
  await backOffice.openPath('/phone-changes');
  await captureScreen(backOffice.page, 'backoffice-phone-changes');
  await backOffice.openLink('Irene Valadares');
  await backOffice.fillField(messages['backoffice.reason'], 'Quem atendeu não confirmou seus dados.');
  await captureScreen(backOffice.page, 'backoffice-phone-change-review');
  await backOffice.submitForm(messages['backoffice.reject']);

  await app.restartApp('profile/personal-data');
  await expect(app.getText('Quem atendeu não confirmou seus dados.')).toBeVisible();
  await captureScreen(page, 'personal-data-5-phone-rejected');
});

test('night limit', async ({ app, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer());
  await openSetting(app, t('profile.nightLimit.title'));
  await captureScreen(page, 'night-limit-1');
  await app.pressButton(t('profile.nightLimit.change'));
  await app.fillField(t('profile.nightLimit.newLimit'), '999999999,99');
  await captureScreen(page, 'night-limit-2-change');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getButton(t('profile.nightLimit.cancel'))).toBeVisible();
  await captureScreen(page, 'night-limit-3-pending');
  await app.pressButton(t('profile.nightLimit.cancel'));
  await captureScreen(page, 'night-limit-4-cancel');
});

test('new passkey', async ({ app, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer());
  await openSetting(app, t('profile.devices.title'));
  await captureScreen(page, 'devices-1-empty');
  await app.pressButton(t('profile.devices.openPasskeys'));
  await captureScreen(page, 'passkeys-1-single');
  await app.pressButton(t('profile.passkeys.add'));
  await captureScreen(page, 'passkeys-2-new');
  await app.fillField(t('profile.newPasskey.name'), 'Tablet do escritório');
  await app.pressButton(t('profile.newPasskey.create'));
  await expect(app.getButton(t('confirmation.confirm'))).toBeVisible();
  await captureScreen(page, 'passkeys-3-confirm');
});

test('second device', async ({ app, dev, page }) => {
  const { t } = app;
  const customer = await dev.createCustomer();
  await dev.sendRequest('POST', '/devices', { customerId: customer.id, name: 'Tablet do escritório' });
  await app.signIn(customer);
  await openSetting(app, t('profile.devices.title'));
  await captureScreen(page, 'devices-2');
  await app.pressButton(t('profile.devices.signOut', { name: 'Tablet do escritório' }));
  await captureScreen(page, 'devices-3-sign-out');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('profile.devices.openPasskeys'));
  await captureScreen(page, 'passkeys-4');
  await app.pressButton(t('profile.passkeys.remove', { name: 'Moto G' }));
  await captureScreen(page, 'passkeys-5-remove');
});

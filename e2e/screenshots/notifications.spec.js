const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('notifications', async ({ app, page, context }) => {
  const { t } = app;
  // Leaves the seeded notifications unread for the other variants.
  await page.route(`${API_URL}/notifications/read`, (route) => route.fulfill({ status: 204 }));
  await app.signIn(seededLogins.rancher);
  await app.restartApp('notifications');
  await expect(app.getButton(t('reminders.turnOn'))).toBeVisible();
  await captureScreen(page, 'notifications-1-offer');
  await app.pressButton(t('common.notNow'));
  await captureScreen(page, 'notifications-2-list');
  await app.pressButton(t('notifications.settings.title'));
  await captureScreen(page, 'notifications-3-preferences');
  await app.pressButton(t('reminders.turnOn'));
  await context.setOffline(true);
  await captureScreen(page, 'notifications-4-preferences-offline');
});

test('notifications of a new account that denied the permission', async ({ app, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer());
  await page.evaluate(() => localStorage.setItem('dev.reminderPermission', 'denied'));
  await app.restartApp('notifications');
  await expect(app.getText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-5-empty');
  await app.pressButton(t('notifications.openSettings'));
  await app.getControl('switch', t('notifications.categories.payments.title')).click();
  await captureScreen(page, 'notifications-6-denied');
});

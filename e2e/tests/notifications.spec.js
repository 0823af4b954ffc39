const { expect, seededLogins, test } = require('../support/fixtures');

function getBellLabel(app, unreadCount) {
  return app.t('home.notifications', { count: unreadCount });
}

test.describe('with an unread credit', () => {
  test.beforeEach(async ({ app, dev }) => {
    await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
    await app.pressButton(getBellLabel(app, 1));
  });

  test('the notification of a credit opens its receipt', async ({ app }) => {
    await app.pressButton(/Money received/);

    await expect(app.getText('Wire received')).toBeVisible();
  });

  test("opening the list clears the bell's unread mark", async ({ app }) => {
    await expect(app.getButton(/^Unread: Money received/)).toBeVisible();

    await app.pressButton('Back');

    await expect(app.getButton(getBellLabel(app, 0))).toBeVisible();
  });

  test('a disabled category leaves the list', async ({ app }) => {
    await app.pressButton('Notification settings');

    await app.getControl('switch', 'Account').click();
    await app.pressButton('Back');

    await expect(app.getText('No notifications yet')).toBeVisible();
  });
});

test('the seeded due dates are scheduled as reminders with no amount', async ({ app, page }) => {
  await app.signIn(seededLogins.rancher);
  await app.restartApp('notifications/preferences');

  await app.pressButton('Remind me');

  const schedule = await page.waitForFunction(() => localStorage.getItem('dev.reminders'));
  const remindersJson = await schedule.jsonValue();
  expect(remindersJson).toContain('"category":"consortium"');
  expect(remindersJson).not.toContain('R$');
});

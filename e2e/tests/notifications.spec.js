const { expect, test } = require('../support/fixtures');

function getBellLabel(app, unreadCount) {
  return app.t('home.notifications', { count: unreadCount });
}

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
  await app.pressButton('Notification preferences');

  await app.getControl('switch', 'Account').click();
  await app.pressButton('Back');

  await expect(app.getText('No notifications yet')).toBeVisible();
});

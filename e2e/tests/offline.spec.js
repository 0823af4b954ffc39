const { expect, test } = require('../support/fixtures');

const HOUR_MS = 60 * 60_000;

test.beforeEach(async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
  await expect(app.getText('R$500.00')).toBeVisible();
});

async function expectOfflineHome(app) {
  await expect(app.getText(/^as of \d\d:\d\d/)).toBeVisible();
  await expect(app.getText('R$500.00')).toBeVisible();
  await expect(app.getButton('Transfer')).toBeDisabled();
}

test('acceptance 11: offline, Home shows the cached balance with its time and disables Transfer', async ({
  app,
  context,
}) => {
  await context.setOffline(true);

  await expectOfflineHome(app);
});

test('acceptance 11: it also holds on a cold start with an expired token', async ({ app, page }) => {
  await app.waitUntilCacheIsStored();
  await app.disconnectApi();
  await page.clock.install({ time: Date.now() + 13 * HOUR_MS });

  await app.restartApp();

  await expectOfflineHome(app);
});

test('the app recovers by itself when the API is reachable again', async ({ app, page }) => {
  await app.waitUntilCacheIsStored();
  await app.disconnectApi();
  await app.restartApp();
  await expect(app.getButton('Transfer')).toBeDisabled();

  await page.unrouteAll();

  await expect(app.getButton('Transfer')).toBeEnabled();
});

test('the stored cache holds no readable customer data', async ({ app, page }) => {
  await app.waitUntilCacheIsStored();

  const storedBytes = await page.evaluate(() =>
    atob(Object.entries(localStorage).find(([name]) => name.startsWith('queryCache.'))[1]),
  );

  expect(storedBytes).not.toContain('balanceCents');
});

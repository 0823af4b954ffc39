const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('welcome', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getButton(app.t('welcome.signIn'))).toBeVisible();
  await captureScreen(page, 'entry-1-welcome');
  await app.fillField(app.t('common.taxId'), '123456789');
  await app.pressButton(app.t('welcome.signIn'));
  await captureScreen(page, 'entry-2-welcome-invalid');
});

test('home', async ({ app, page, context }) => {
  await app.signIn(seededLogins.rancher);
  await captureScreen(page, 'home-1');
  await app.pressButton(app.t('home.hideAmounts'));
  await captureScreen(page, 'home-2-hidden');
  await app.pressButton(app.t('home.showAmounts'));
  await context.setOffline(true);
  await captureScreen(page, 'home-3-offline');
  await context.setOffline(false);
  await page.reload();
  await expect(app.getButton(app.t('lock.unlock'))).toBeVisible();
  await captureScreen(page, 'entry-3-lock');
});

test('home of a new account', async ({ app, page }) => {
  await app.signIn(seededLogins.newAccount);
  await captureScreen(page, 'home-4-empty');
});

test('home of a blocked account', async ({ app, page }) => {
  await app.signIn(seededLogins.blocked);
  await captureScreen(page, 'home-5-blocked');
});

test('home with the longest name and amount', async ({ app, dev, page }) => {
  const legalName = 'Agropecuária e Exportadora Nossa Senhora do Bom Sucesso Ltda';
  await app.signIn(await dev.createCustomer({ kind: 'company', legalName, balanceCents: 999_999_999_99 }));
  await captureScreen(page, 'home-6-long');
});

test('home loading and failing', async ({ app, page }) => {
  const homeRoute = new Promise((resolve) => page.route(`${API_URL}/home`, resolve));
  await app.signIn(seededLogins.rancher);
  await captureScreen(page, 'home-7-loading', { isLoading: true });
  const route = await homeRoute;
  await route.fulfill({ response: await route.fetch(), status: 503, body: '' });
  await captureScreen(page, 'home-8-error');
});

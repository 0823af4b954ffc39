const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

async function openStatement(app, login) {
  await app.signIn(login);
  await app.openTab(app.t('statement.title'));
}

test('statement', async ({ app, page }) => {
  const { t } = app;
  await openStatement(app, seededLogins.rancher);
  await captureScreen(page, 'statement-1-list');
  await app.pressButton(t('statement.periodButton', { name: t('statement.periods.last30Days') }));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'statement-2-period');
  await app.chooseOption(t('statement.periods.last90Days'));
  await app.pressButton(t('common.search'));
  await app.fillField(t('statement.search'), 'leite');
  await expect(app.getText('Frigorífico Vale Azul')).toHaveCount(0);
  await captureScreen(page, 'statement-3-search');
  await app.fillField(t('statement.search'), 'algodão');
  await expect(app.getText(t('common.noMatches'))).toBeVisible();
  await captureScreen(page, 'statement-4-no-matches');
  await app.pressButton(t('statement.export.title'));
  await captureScreen(page, 'statement-5-export');
});

test('statement of a new account', async ({ app, page }) => {
  await openStatement(app, seededLogins.newAccount);
  await captureScreen(page, 'statement-6-empty');
});

test('statement with the largest amount, offline', async ({ app, context, dev, page }) => {
  await openStatement(app, await dev.createCustomer({ balanceCents: 999_999_999_99 }));
  await expect(app.getButton(/ · \d\d:\d\d /)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'statement-7-offline');
});

test('statement that fails to load', async ({ app, page }) => {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(`${API_URL}/transactions?*`, (route) => release.then(() => route.fulfill({ status: 503 })));
  await openStatement(app, seededLogins.rancher);
  await captureScreen(page, 'statement-8-loading', { isLoading: true });
  releaseResponse();
  await captureScreen(page, 'statement-9-error');
});

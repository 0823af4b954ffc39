const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { openForecast, planCost } = require('../support/forecastFlow');
const { captureScreen } = require('../support/screenshots');

test('forecast of the rancher', async ({ app, page }) => {
  const { t } = app;
  await openForecast(app, seededLogins.rancher);
  await captureScreen(page, 'forecast-0-six-months');
  await app.chooseOption(t('forecast.months', { monthCount: 12 }));
  await captureScreen(page, 'forecast-1-twelve-months');
  await app.getButton(t('forecast.showMore')).evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'forecast-2-lists');
  await app.pressButton(/^Sal mineral/);
  await captureScreen(page, 'forecast-3-edit-entry');
});

test('forecast with the largest amount', async ({ app, context, dev, page }) => {
  const { t } = app;
  await openForecast(app, await dev.createCustomer());
  await captureScreen(page, 'forecast-4-empty');
  await app.pressButton(t('forecast.emptyAction'));
  await app.pressButton(t('plannedEntry.save'));
  await captureScreen(page, 'forecast-5-invalid-entry');
  await app.pressButton(t('common.back'));
  await planCost(app, 'Compra da fazenda vizinha com porteira fechada e todo o gado', '999999999,99');
  await context.setOffline(true);
  await captureScreen(page, 'forecast-6-offline');
});

test('warning on the review of a quota', async ({ app, dev, page }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));
  await app.restartApp('groups');
  await app
    .getButton(/^Gado 100/)
    .first()
    .click();
  await app.pressButton(app.t('groups.join'));
  await expect(app.getText(app.t('forecast.warning.title'))).toBeVisible();
  await captureScreen(page, 'forecast-7-warning');
});

test('forecast that fails to load', async ({ app, page }) => {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(`${API_URL}/forecast?*`, (route) => release.then(() => route.fulfill({ status: 503 })));
  await openForecast(app, seededLogins.rancher);
  await captureScreen(page, 'forecast-8-loading', { isLoading: true });
  releaseResponse();
  await captureScreen(page, 'forecast-9-error');
});

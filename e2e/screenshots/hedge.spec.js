const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { confirmAcceptance, fillLatestMaturity, openHedgeOverview, openNewHedge } = require('../support/hedgeFlow');
const { captureScreen } = require('../support/screenshots');

/** Captures the part of the screen that starts at a text. */
async function captureFromText(app, text, name) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(app.page, name);
}

test('hedge overview', async ({ app, page }) => {
  const { t } = app;
  await openHedgeOverview(app, seededLogins.rancher);
  await captureScreen(page, 'hedge-01-overview');
  await captureFromText(app, t('hedge.open.title'), 'hedge-02-open-requests');
  await app.pressButton(t('hedge.history.title'));
  await captureScreen(page, 'hedge-03-history');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('hedge.rates.title'));
  await captureScreen(page, 'hedge-04-rates');
  await app.disconnectApi();
  await app.restartApp('hedge');
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await captureScreen(page, 'hedge-05-offline');
});

test('commodity request', async ({ app, dev, page }) => {
  const { t } = app;
  await openHedgeOverview(app, await dev.createCustomer());
  await captureFromText(app, t('hedge.open.title'), 'hedge-06-empty');
  await app.pressButton(t('hedge.history.title'));
  await captureScreen(page, 'hedge-07-empty-history');
  await app.pressButton(t('hedge.commodityForm.title'));
  await captureScreen(page, 'hedge-10-commodity-form');
  await app.chooseOption(t('hedge.commodityForm.arroba.mode.production'));
  await app.fillField(t('hedge.commodityForm.arroba.productionSize'), '275');
  await app.fillField(t('hedge.commodityForm.arroba.productionYield'), '20');
  await app.fillField(t('hedge.commodityForm.arroba.sharePct'), '160');
  await app.pressButton(t('hedge.commodityForm.targetMonth'));
  await captureScreen(page, 'hedge-11-months');
  await app.getControl('radio', /\d{4}/).nth(3).click();
  await app.pressButton(t('common.review'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureFromText(app, t('hedge.commodityForm.quantityMode'), 'hedge-12-invalid');
  await app.fillField(t('hedge.commodityForm.arroba.sharePct'), '60');
  await app.pressButton(t('common.review'));
  await expect(app.getText(t('hedge.requestReview.title'))).toBeVisible();
  await captureScreen(page, 'hedge-13-request-review');
  await app.pressButton(t('hedge.requestReview.submit'));
  await expect(app.getText(t('hedge.status.requested'))).toBeVisible();
  await captureScreen(page, 'hedge-14-waiting');
  await app.pressButton(t('hedge.cancel.button'));
  await captureScreen(page, 'hedge-15-cancel');
});

test('currency request', async ({ app, dev, page }) => {
  await page.route(`${API_URL}/hedge-overview`, () => {});
  await openHedgeOverview(app, await dev.createCustomer());
  await captureScreen(page, 'hedge-08-loading', { isLoading: true });
  await app.pressButton(app.t('hedge.fxForm.title'));
  await captureScreen(page, 'hedge-16-fx-form');
  await app.fillField(app.t('hedge.fxForm.notional'), '99999999');
  await fillLatestMaturity(app);
  await captureFromText(app, app.t('hedge.fxForm.notional'), 'hedge-17-fx-fields');
  await app.pressButton(app.t('common.review'));
  await expect(app.getText(app.t('hedge.requestReview.title'))).toBeVisible();
  await captureScreen(page, 'hedge-18-fx-review');
});

test('quote', async ({ app, dev, page }) => {
  const { t } = app;
  await openNewHedge(app, dev, { input: { quantity: '3300' }, price: '330' });
  await captureScreen(page, 'hedge-20-quote');
  await captureFromText(app, t('hedge.scenarios.title'), 'hedge-21-scenarios');
  await app.pressButton(t('hedge.quote.accept'));
  await expect(app.getText(t('hedge.quoteReview.title'))).toBeVisible();
  await captureScreen(page, 'hedge-22-quote-review');
  await confirmAcceptance(app);
  await expect(app.getText(t('hedge.status.accepted'))).toBeVisible();
  await captureScreen(page, 'hedge-23-accepted');
});

test('expired and declined swap', async ({ app, backOffice, dev, page }) => {
  const input = { kind: 'swap', underlying: 'USD', direction: 'buy', quantity: '99999999' };
  const hedge = await openNewHedge(app, dev, { input, price: '8' });
  await dev.setTimeOfDay('10:16');
  await app.pressButton(app.t('hedge.quote.accept'));
  await expect(app.getText(app.t('hedge.quote.expired'))).toBeVisible();
  await captureScreen(page, 'hedge-24-expired');
  await captureFromText(app, app.t('hedge.scenarios.title'), 'hedge-25-large-scenarios');
  await backOffice.signIn('advisor');
  await backOffice.openPath(`/hedges/${hedge.id}`);
  await backOffice.fillField(backOffice.messages['backoffice.reason'], 'O valor é maior que o contrato de importação.');
  await backOffice.submitForm(backOffice.messages['backoffice.hedges.decline']);
  await app.restartApp(`hedges/${hedge.id}`);
  await expect(app.getText(app.t('hedge.status.cancelled'))).toBeVisible();
  await captureScreen(page, 'hedge-26-declined');
});

test('settlement with a receivable', async ({ app, dev, page }) => {
  const options = { price: '387', isAccepted: true, businessDaysSinceMaturity: 150, fixing: '410' };
  await openNewHedge(app, dev, options, { balanceCents: 50_000_00 });
  await dev.runJobs();
  await expect(app.getText(app.t('hedge.status.settled'))).toBeVisible();
  await captureScreen(page, 'hedge-27-settled');
  await app.restartApp('hedge');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'hedge-28-receivable');
});

test('hedge back office', async ({ backOffice }) => {
  await backOffice.signIn('advisor');
  await backOffice.openPath('/hedges');
  await captureScreen(backOffice.page, 'backoffice-hedge-queue');
  await backOffice.openLink(/750.000/);
  await captureScreen(backOffice.page, 'backoffice-hedge-request');
  await backOffice.signIn('operator');
  await backOffice.openPath('/reference-prices');
  await captureScreen(backOffice.page, 'backoffice-hedge-prices');
  await backOffice.openPath('/missing-fixings');
  await captureScreen(backOffice.page, 'backoffice-hedge-fixings');
});

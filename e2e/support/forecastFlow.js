const { expect } = require('./fixtures');

const DAY_MS = 24 * 60 * 60_000;

async function openForecast(app, login) {
  await app.signIn(login);
  await app.pressButton(new RegExp(`^${app.t('forecast.title')}`));
}

/** Plans a single cost 30 days from today, from the forecast. */
async function planCost(app, description, amountText) {
  await app.pressButton(app.t('plannedEntry.add'));
  await app.fillField(app.t('common.description'), description);
  await app.fillField(app.t('common.amount'), amountText);
  await app.fillField(app.t('plannedEntry.date'), new Date(Date.now() + 30 * DAY_MS).toLocaleDateString('pt-BR'));
  await app.pressButton(app.t('plannedEntry.save'));
  await expect(app.getText(app.t('forecast.movements'))).toBeVisible();
}

module.exports = { openForecast, planCost };

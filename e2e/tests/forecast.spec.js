const { expect, test } = require('../support/fixtures');
const { openForecast, planCost } = require('../support/forecastFlow');
const { openProduct, reviewAmount } = require('../support/investmentFlow');

/** Opens the forecast of a customer with R$5,000.00 and one planned cost. */
async function startWithPlannedCost(app, dev, amountText) {
  await openForecast(app, await dev.createCustomer({ balanceCents: 5_000_00, investorProfile: 'moderate' }));
  await planCost(app, 'Fertilizer', amountText);
}

test('a planned cost above the balance shows a negative period', async ({ app, dev }) => {
  await startWithPlannedCost(app, dev, '8,000.00');

  await expect(app.getText(/^Cash is negative from .* onwards\.$/)).toBeVisible();
});

test('editing a planned entry changes the lowest balance', async ({ app, dev }) => {
  await startWithPlannedCost(app, dev, '8,000.00');
  await app.pressButton(/^Fertilizer/);

  await app.fillField('Amount', '1,250.00');
  await app.pressButton('Save entry');

  await expect(app.getControl('img', /It is lowest on .* at R\$3,750\.00/)).toBeVisible();
});

test('deleting the only planned entry empties the forecast', async ({ app, dev, page }) => {
  await startWithPlannedCost(app, dev, '8,000.00');
  await app.pressButton(/^Fertilizer/);
  await app.pressButton('Delete entry');

  await page.getByRole('dialog').getByRole('button', { name: 'Delete entry' }).click();

  await expect(app.getText('Nothing expected in this period')).toBeVisible();
});

test('the forecast opens offline after a restart', async ({ app, dev, page }) => {
  await startWithPlannedCost(app, dev, '8,000.00');
  // The next stored cache is then one that holds the planned entry.
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((name) => name.startsWith('queryCache.'))
      .forEach((name) => localStorage.removeItem(name)),
  );
  await app.chooseOption('12 months');
  await app.waitUntilCacheIsStored();
  await app.disconnectApi();

  await app.restartApp('forecast');

  await expect(app.getText(/^as of /)).toBeVisible();
  await expect(app.getText(/^Cash is negative/)).toBeVisible();
});

test('the review of a locked investment warns of a negative balance', async ({ app, dev }) => {
  await startWithPlannedCost(app, dev, '4,500.00');
  await app.restartApp('investments');
  await openProduct(app, 'LCA Plantio');
  await app.pressButton(app.t('order.action.buy'));

  await reviewAmount(app, '2,000.00');

  await expect(app.getText(/^With this money locked.* reaches −R\$1,500\.00\.$/)).toBeVisible();
});

test('the review of a new quota warns of a negative balance', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));
  await app.restartApp('groups');
  await app
    .getButton(/^Gado 100/)
    .first()
    .click();

  await app.pressButton(app.t('groups.join'));

  await expect(app.getText(/^With these instalments/)).toBeVisible();
});

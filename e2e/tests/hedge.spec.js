const { expect, test } = require('../support/fixtures');
const {
  confirmAcceptance,
  createHedge,
  fillLatestMaturity,
  openHedgeOverview,
  openNewHedge,
} = require('../support/hedgeFlow');

const DAY_MS = 24 * 60 * 60_000;

test("a request by head of cattle receives the advisor's quote by polling", async ({ app, backOffice, dev }) => {
  await openHedgeOverview(app, await dev.createCustomer());
  await app.pressButton('Lock price');
  await app.chooseOption('Head');
  await app.fillField('Head of cattle', '300');
  await app.fillField('Arrobas per head', '18.5');
  await app.fillField('Share of the herd to protect (%)', '60');
  await app.pressButton('Month of the sale or purchase');
  await app
    .getControl('radio', /Settles on/)
    .nth(3)
    .click();
  await app.pressButton('Review');
  await app.pressButton('Request quote');
  await expect(app.getText('Request sent')).toBeVisible();

  await backOffice.signIn('advisor');
  await backOffice.openSection('Hedge quotes');
  await backOffice.openLink('Sale of 3,330 arrobas of cattle');
  await backOffice.fillField('Price (R$ per arroba or bag)', '330,00');
  await backOffice.submitForm('Send quote');

  await expect(app.getText('R$330.00 per arroba')).toBeVisible();
});

test('an exporter requests a swap', async ({ app, dev }) => {
  await openHedgeOverview(app, await dev.createCustomer({ kind: 'company' }));
  await app.pressButton('Lock dollar');
  await app.chooseOption(/^Swap/);
  await app.fillField('Amount in dollars', 'US$ 100,000.00');
  await fillLatestMaturity(app);
  await app.pressButton('Review');

  await app.pressButton('Request quote');

  await expect(app.getText('Request sent')).toBeVisible();
  await expect(app.getText('Sale of US$100,000')).toBeVisible();
});

test('a quote opened from Home becomes a contract with the passkey', async ({ app, dev }) => {
  const customer = await dev.createCustomer();
  await createHedge(dev, customer, { price: '387' });
  await app.signIn(customer);
  await app.pressButton(/^Your quote is ready/);
  await app.pressButton('Accept quote');

  await confirmAcceptance(app);

  await expect(app.getText('Estimate if it settled today, before tax')).toBeVisible();
});

test('acceptance 10: accepting after 15 minutes shows "Quote expired", on a phone whose clock is behind', async ({
  app,
  dev,
  page,
}) => {
  await page.clock.install({ time: Date.now() - 2 * DAY_MS });
  await openNewHedge(app, dev, { price: '387' });
  await expect(app.getText(/^Expires in 1[34] min$/)).toBeVisible();
  await dev.setTimeOfDay('10:16');

  await app.pressButton('Accept quote');

  await expect(app.getText('Quote expired')).toBeVisible();
});

test('a quote that expires during the review is refused after the passkey', async ({ app, dev }) => {
  await openNewHedge(app, dev, { price: '387' });
  await app.pressButton('Accept quote');
  await expect(app.getText('Review contract')).toBeVisible();
  await dev.setTimeOfDay('10:16');

  await confirmAcceptance(app);

  await expect(app.getText('Quote expired')).toBeVisible();
});

test('an expired request returns to the advisors with one tap', async ({ app, dev }) => {
  const hedge = await openNewHedge(app, dev, { price: '387' });
  await dev.setTimeOfDay('10:16');
  await app.restartApp(`hedges/${hedge.id}`);

  await app.pressButton('Request new quote');

  await expect(app.getText('Waiting')).toBeVisible();
});

test('a customer cancels a request', async ({ app, dev }) => {
  await openNewHedge(app, dev);

  await app.pressButton('Cancel request');
  await app.pressButton('Yes, cancel');

  await expect(app.getText('Cancelled by you')).toBeVisible();
});

test('a matured contract settles once an operator enters its fixing', async ({ app, backOffice, dev }) => {
  // The seed has no cattle price that old.
  const options = { price: '387', isAccepted: true, businessDaysSinceMaturity: 200 };
  const hedge = await openNewHedge(app, dev, options);
  await backOffice.signIn('operator');
  await backOffice.openSection('Missing fixings');
  await backOffice.openLink(/^Cattle on/);
  await backOffice.fillField('Price (R$)', '360,00');

  await backOffice.submitForm('Publish price');
  await dev.runJobs();
  await app.restartApp(`hedges/${hedge.id}`);

  await expect(app.getText('(R$387.00 − R$360.00) × 4,000 = +R$108,000.00')).toBeVisible();
});

test.describe('with the rate source unreachable', () => {
  test.beforeEach(({ dev }) => dev.sendRequest('PUT', '/rate-source', { isFailing: true }));
  test.afterEach(async ({ dev }) => {
    await dev.setTimeOfDay('10:00');
    await dev.sendRequest('PUT', '/rate-source', { isFailing: false });
  });

  test('acceptance 12: Hedge & FX shows the last stored rate with its date', async ({ app, otherApp, dev }) => {
    await openHedgeOverview(app, await dev.createCustomer());
    const expectedRate = await app
      .getText(/^R\$\d\.\d{4}$/)
      .first()
      .textContent();
    const expectedDate = await app.getText(/^Reference rate of \d+ \w{3} \d{4}$/).textContent();
    await dev.setClock(Date.now() + 4 * DAY_MS);
    await dev.runJobs();

    await openHedgeOverview(otherApp, await dev.createCustomer());

    await expect(otherApp.getText(expectedRate)).toBeVisible();
    await expect(otherApp.getText(expectedDate)).toBeVisible();
  });
});

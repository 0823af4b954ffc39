const CATTLE_SALE = { kind: 'commodity', underlying: 'cattle', direction: 'sell', quantity: '4000' };

/** Returns May of next year, which is always an allowed target month. */
function getTargetMonth() {
  return `${new Date().getFullYear() + 1}-05`;
}

/** Creates a hedge for a customer; by default, a sale of 4,000 arrobas that waits for a quote. */
function createHedge(dev, customer, { input, ...options } = {}) {
  const targetMonth = options.businessDaysSinceMaturity ? undefined : getTargetMonth();
  return dev.sendRequest('POST', '/hedges', {
    accountId: customer.accountId,
    input: { ...CATTLE_SALE, targetMonth, ...input },
    ...options,
  });
}

/** Signs in a new customer and opens their hedge. */
async function openNewHedge(app, dev, options, customerOptions) {
  const customer = await dev.createCustomer(customerOptions);
  const hedge = await createHedge(dev, customer, options);
  await app.signIn(customer);
  await app.restartApp(`hedges/${hedge.id}`);
  return hedge;
}

async function openHedgeOverview(app, login) {
  await app.signIn(login);
  await app.pressButton(app.t('home.shortcuts.hedge'));
}

/** Enters the last allowed maturity, which the field's hint names. */
async function fillLatestMaturity(app) {
  const datePattern = /(\d\d\/\d\d\/\d{4})\.$/;
  const [, latestMaturity] = (await app.getText(datePattern).textContent()).match(datePattern);
  await app.fillField(app.t('hedge.fxForm.maturity'), latestMaturity);
}

async function confirmAcceptance(app) {
  await app.getControl('checkbox', app.t('hedge.quoteReview.acknowledgement')).click();
  await app.pressButton(app.t('confirmation.confirm'));
}

module.exports = { confirmAcceptance, createHedge, fillLatestMaturity, openHedgeOverview, openNewHedge };

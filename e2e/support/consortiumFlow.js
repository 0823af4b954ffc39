/**
 * Signs in a new customer who holds one quota, and opens it.
 * @param {'active' | 'overdue' | 'awarded'} state
 */
async function openNewQuota(app, dev, state) {
  const login = await dev.createCustomer({ legalName: 'Marta Albuquerque', balanceCents: 10_000_00 });
  const quota = await dev.sendRequest('POST', '/quotas', { accountId: login.accountId, state });
  await app.signIn(login);
  await app.restartApp(`quotas/${quota.id}`);
  return quota;
}

async function enterEmbeddedBid(app, pct) {
  await app.pressButton(app.t('bids.place'));
  await app.chooseOption(app.t('bids.embedded'));
  await app.fillField(app.t('bids.pct'), pct);
}

async function confirmBid(app) {
  await app.pressButton(app.t('bids.review'));
  await app.pressButton(app.t('bids.confirm'));
}

async function enterInvoice(app, amount) {
  await app.pressButton(app.t('disbursements.title'));
  await app.fillField(app.t('disbursements.invoiceAmount'), amount);
  await app.fillField(app.t('disbursements.invoiceNumber'), '4821');
}

/** Holds the quota's next draw, and opens its result. */
async function openDrawResult(app, dev, quota) {
  await dev.setClock(quota.drawAt);
  await dev.runJobs();
  await app.restartApp(`quotas/${quota.id}`);
  await app.pressButton(new RegExp(app.t('draws.awardCount', { count: 1 })));
}

/** Returns the current screen's path, which for a disbursement is also its back-office page. */
function getCurrentPath(app) {
  return new URL(app.page.url()).pathname;
}

module.exports = { confirmBid, enterEmbeddedBid, enterInvoice, getCurrentPath, openDrawResult, openNewQuota };

const { expect, seededLogins } = require('./fixtures');

/** The counterparty of the wire that funds a customer created through /dev. */
const FUNDING_ROW = /^Cooperativa Vale Verde/;

async function openCashBook(app, login) {
  await app.signIn(login);
  await app.openTab(app.t('statement.title'));
  await app.pressButton(app.t('statement.cashBook'));
}

/** Opens the seeded rancher's crop year or calendar year, whichever has run for at least six months. */
async function openRancherCashBook(app) {
  await openCashBook(app, seededLogins.rancher);
  const monthNumber = Number(new Date().toLocaleDateString('en', { month: 'numeric', timeZone: 'America/Sao_Paulo' }));
  await app.chooseOption(app.t(`cashBook.periodKinds.${monthNumber <= 6 ? 'crop' : 'calendar'}`));
}

async function openUnclassified(app) {
  await app.pressButton(new RegExp(app.t('unclassified.hint')));
  await expect(app.getText(app.t('unclassified.introduction'))).toBeVisible();
}

/** Adds a property from the list of properties. */
async function addProperty(app, name) {
  await app.pressButton(app.t('properties.add'));
  await app.fillField(app.t('properties.name'), name);
  await app.pressButton(app.t('properties.save'));
}

module.exports = { addProperty, FUNDING_ROW, openCashBook, openRancherCashBook, openUnclassified };

const { expect } = require('./fixtures');

/** The counterparty of the wire that funds a customer created through /dev. */
const FUNDING_ROW = /^Cooperativa Vale Verde/;

async function openCashBook(app, login) {
  await app.signIn(login);
  await app.openTab(app.t('statement.title'));
  await app.pressButton(app.t('statement.cashBook'));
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

module.exports = { addProperty, FUNDING_ROW, openCashBook, openUnclassified };

async function openInvestTab(app, login) {
  await app.signIn(login);
  await app.openTab(app.t('investment.tab'));
}

/** Opens a product from the Invest tab. */
async function openProduct(app, productName) {
  await app.pressButton(app.t('portfolio.browseProducts'));
  await app.pressButton(new RegExp(`${productName}.*${app.t('product.minimum')}`));
}

async function reviewAmount(app, amountText) {
  await app.fillField(app.t('common.amount'), amountText);
  await app.pressButton(app.t('common.review'));
}

/** @param {string} answers One letter for each question, such as "bbbbbbbb". */
async function answerQuestionnaire(app, answers) {
  for (const [index, answer] of [...answers].entries()) {
    await app.chooseOption(app.t(`investorProfile.questions.${index + 1}.${answer}`));
    await app.pressButton(new RegExp(`^(${app.t('common.continue')}|${app.t('investorProfile.submit')})$`));
  }
}

function createInvestor(dev, investorProfile, balanceCents = 50_000_00) {
  return dev.createCustomer({ investorProfile, balanceCents });
}

function placeBuy(dev, customer, productCode, amountCents) {
  return dev.sendRequest('POST', '/investment-buys', { customerId: customer.id, productCode, amountCents });
}

async function uploadPriceFile(backOffice, content) {
  const { messages } = backOffice;
  await backOffice.openPath('/investment-prices');
  await backOffice
    .getField(messages['backoffice.investments.file'])
    .setInputFiles({ name: 'precos.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await backOffice.submitForm(messages['backoffice.investments.preview_file']);
}

/** Returns today's Brasília date as dd/mm/yyyy. */
function formatToday() {
  return new Date().toLocaleDateString('pt-BR', { timeZone: 'America/Sao_Paulo' });
}

module.exports = {
  answerQuestionnaire,
  createInvestor,
  formatToday,
  openInvestTab,
  openProduct,
  placeBuy,
  reviewAmount,
  uploadPriceFile,
};

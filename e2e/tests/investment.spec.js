const { expect, seededLogins, test } = require('../support/fixtures');
const {
  answerQuestionnaire,
  createInvestor,
  formatToday,
  openInvestTab,
  openProduct,
  placeBuy,
  reviewAmount,
  uploadPriceFile,
} = require('../support/investmentFlow');

const RISK_ACKNOWLEDGEMENT = 'I understand the risk and want to invest anyway';

/** Lists a stock at R$40.00, so that publishing its price affects no other test. */
async function createStock(backOffice) {
  const code = `T${Date.now().toString(36).toUpperCase()}`;
  await backOffice.openPath('/investment-products/new');
  await backOffice.fillField('Name', 'Usina Três Rios');
  await backOffice.fillField('Risk', '5');
  await backOffice.fillField('Minimum investment', '50');
  await backOffice.fillField('Code', code);
  await backOffice.selectOption('Type', 'Stock');
  await backOffice.fillField('Current price (R$)', '40,00');
  await backOffice.submitForm('Create product');
  return code;
}

test.describe('a customer with no profile who tries to buy a fund', () => {
  test.beforeEach(async ({ app, dev }) => {
    await openInvestTab(app, await createInvestor(dev));
    await openProduct(app, 'Fundo Crédito Agro');
    await app.pressButton('Invest');
  });

  test('acceptance 8: is sent to the questionnaire', async ({ app }) => {
    await expect(app.getText('How long can this money stay invested?')).toBeVisible();
  });

  test('returns to that order after answering', async ({ app }) => {
    await answerQuestionnaire(app, 'bbbbbbbb');
    await app.pressButton('Continue with the order');
    await reviewAmount(app, '2000');
    await app.pressButton('Confirm with passkey');

    await expect(app.getText('Order placed')).toBeVisible();
    await expect(app.getText('Fundo Crédito Agro')).toBeVisible();
  });
});

test('acceptance 9: a conservative customer must acknowledge the warning on a risk-4 stock', async ({ app, dev }) => {
  await openInvestTab(app, await createInvestor(dev, 'conservative'));
  await openProduct(app, 'Grãos do Cerrado');
  await app.pressButton('Buy');
  await reviewAmount(app, '1000');
  await expect(app.getButton('Confirm with passkey')).toBeDisabled();
  await expect(app.getText(/^Risk 4 of 5 is more than a conservative profile calls for/)).toBeVisible();

  await app.getControl('checkbox', RISK_ACKNOWLEDGEMENT).click();
  await app.pressButton('Confirm with passkey');

  await expect(app.getText('Order placed')).toBeVisible();
});

test('retaking the questionnaire changes the profile', async ({ app, dev }) => {
  await app.signIn(await createInvestor(dev, 'conservative'));
  await app.restartApp('investor-profile');

  await app.pressButton('Answer again');
  await answerQuestionnaire(app, 'cccccccc');

  await expect(app.getControl('heading', 'Aggressive')).toBeVisible();
});

test('the catalogue filters by type and suitability together', async ({ app, dev }) => {
  await openInvestTab(app, await createInvestor(dev, 'conservative'));
  await app.pressButton('Browse products');

  await app.chooseOption('Funds');
  await app.getControl('checkbox', 'Only what suits my profile').click();

  await expect(app.getButton(/Minimum to invest/)).toHaveText([/Fundo Reserva do Campo/]);
});

test('withdrawing everything empties the portfolio', async ({ app, dev }) => {
  const customer = await createInvestor(dev, 'conservative');
  await placeBuy(dev, customer, 'CDB100', 5_000_00);
  await openInvestTab(app, customer);
  await app.pressButton(/CDB Liquidez Diária/);

  await app.pressButton('Withdraw');
  await app.getControl('switch', 'Withdraw all').click();
  await app.pressButton('Review');
  await app.pressButton('Confirm with passkey');
  await app.pressButton('Done');

  await expect(app.getText('No investments')).toBeVisible();
});

test('an order cancelled from the history is refunded', async ({ app, dev }) => {
  const customer = await createInvestor(dev, 'moderate');
  await placeBuy(dev, customer, 'FCAGRO', 5_000_00);
  await openInvestTab(app, customer);
  await app.pressButton('Order history');
  await app.pressButton(/Fundo Crédito Agro/);

  await app.pressButton('Cancel order');
  await app.pressButton('Confirm with passkey');

  await expect(app.getText('All the money is back in your account.')).toBeVisible();
});

test('an imported price fills a waiting stock order', async ({ app, backOffice, dev }) => {
  await backOffice.signIn('operator');
  const code = await createStock(backOffice);
  const customer = await createInvestor(dev, 'aggressive');
  await placeBuy(dev, customer, code, 1_000_00);
  await dev.setTimeOfDay('10:30');

  await uploadPriceFile(
    backOffice,
    `\uFEFFCotações\r\nCódigo;Data;Hora;Preço\r\n${code};${formatToday()};10:15;37,40\r\n`,
  );
  await backOffice.submitForm('Publish prices');
  await dev.runJobs();

  await openInvestTab(app, customer);
  await expect(app.getButton(/26 shares.*R\$972\.40/)).toBeVisible();
});

test('the chart shows the date under the finger', async ({ app, page }) => {
  await openInvestTab(app, seededLogins.rancher);

  await app.getControl('img', /^Chart: from/).hover();
  await page.mouse.down();

  await expect(app.getText(/^on \d+ \w+ \d{4}$/)).toBeVisible();
});

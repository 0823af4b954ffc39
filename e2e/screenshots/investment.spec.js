const { API_URL } = require('../support/environment');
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
const { captureScreen } = require('../support/screenshots');

/** Captures the screen once the text of a translation key is in view. */
async function captureWithText(app, key, name) {
  await app.getText(app.t(key)).last().scrollIntoViewIfNeeded();
  await captureScreen(app.page, `invest-${name}`);
}

test('portfolio', async ({ app, context, page }) => {
  const { t } = app;
  await openInvestTab(app, seededLogins.rancher);
  await captureWithText(app, 'portfolio.grossValue', '01-portfolio');
  await app.chooseOption(t('investment.periods.one_year'));
  await app.getControl('img', /R\$/).hover();
  await page.mouse.down();
  await captureScreen(page, 'invest-02-chart-selection');
  await page.mouse.up();
  await context.setOffline(true);
  await captureWithText(app, 'order.history', '03-offline');
  await context.setOffline(false);
  await app.pressButton(t('order.history'));
  await captureScreen(page, 'invest-04-orders');
  await app.pressButton(new RegExp(t('order.stages.settling')));
  await captureWithText(app, 'order.receiptTitle.sell', '05-sale-receipt');
});

test('position', async ({ app }) => {
  const { t } = app;
  await openInvestTab(app, seededLogins.rancher);
  await app.pressButton(/LCA Colheita/);
  await captureWithText(app, 'position.buyMore', '06-position');
  await captureWithText(app, 'position.lotOrder', '07-lots');
  await app.pressButton(t('common.back'));
  await app.pressButton(/CDB Liquidez Diária/);
  await app.pressButton(t('order.action.sell'));
  await reviewAmount(app, '90000');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app.page, 'invest-08-sale-refused');
  await app.getControl('switch', t('order.sellAll')).click();
  await app.pressButton(t('common.review'));
  await captureWithText(app, 'order.reviewLabel.sell', '09-sale-review');
});

test('first investment', async ({ app, dev, page }) => {
  const { t } = app;
  await openInvestTab(app, await createInvestor(dev));
  await captureWithText(app, 'portfolio.emptyTitle', '10-empty');
  await app.pressButton(t('portfolio.profileBadge.none'));
  await captureWithText(app, 'investorProfile.introTitle', '11-profile-introduction');
  await app.pressButton(t('common.back'));
  await openProduct(app, 'LCA Plantio');
  await captureWithText(app, 'order.action.buy', '12-product');
  await captureWithText(app, 'product.disclaimer', '13-product-terms');
  await app.pressButton(t('order.action.buy'));
  await app.chooseOption(t('investorProfile.questions.1.b'));
  await captureScreen(page, 'invest-14-question');
  await answerQuestionnaire(app, 'ccccccac');
  await captureWithText(app, 'investorProfile.yourProfile', '15-profile');
  await app.pressButton(t('investorProfile.resumeOrder'));
  await captureWithText(app, 'order.amountQuestion.buy', '16-amount');
  await reviewAmount(app, '20000');
  await captureWithText(app, 'order.reviewLabel.buy', '17-review');
  await app.pressButton(t('confirmation.confirm'));
  await captureWithText(app, 'order.receiptTitle.buy', '18-receipt');
  await app.pressButton(t('common.done'));
  await captureWithText(app, 'portfolio.grossValue', '19-first-position');
});

test('stock above the profile', async ({ app, dev }) => {
  const { t } = app;
  await openInvestTab(app, await createInvestor(dev, 'conservative'));
  await app.pressButton(t('portfolio.browseProducts'));
  await captureWithText(app, 'product.suitableOnly', '20-catalogue');
  await app.chooseOption(t('investment.types.stock'));
  await captureWithText(app, 'product.suitableOnly', '21-stocks');
  await app.getControl('checkbox', t('product.suitableOnly')).click();
  await captureWithText(app, 'product.noMatchTitle', '22-no-match');
  await app.pressButton(t('product.clearFilters'));
  await app.pressButton(/Grãos do Cerrado/);
  await captureWithText(app, 'order.action.buy_stock', '23-stock');
  await app.pressButton(t('order.action.buy_stock'));
  await reviewAmount(app, '1000');
  await captureWithText(app, 'order.acknowledgeRisk', '24-acknowledgement');
  await app.getControl('checkbox', t('order.acknowledgeRisk')).click();
  await app.pressButton(t('confirmation.confirm'));
  await captureWithText(app, 'order.receiptTitle.placed', '25-placed');
  await app.pressButton(t('order.cancel'));
  await captureWithText(app, 'order.cancelQuestion', '26-cancellation');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getText(t('order.cancelQuestion'))).toBeHidden();
  await captureWithText(app, 'order.receiptTitle.cancelled', '27-cancelled');
});

test('largest position', async ({ app, dev }) => {
  const customer = await createInvestor(dev, 'conservative', 999_999_999_99);
  await placeBuy(dev, customer, 'LCA94', 999_999_999_99);
  await openInvestTab(app, customer);
  await captureWithText(app, 'portfolio.grossValue', '28-largest-portfolio');
  await app.pressButton(/LCA Colheita/);
  await captureWithText(app, 'position.lotOrder', '29-largest-position');
});

test('portfolio without data', async ({ app, dev, page }) => {
  const pendingRoute = new Promise((resolve) => page.route(`${API_URL}/portfolio`, resolve));
  await openInvestTab(app, await createInvestor(dev));
  await captureScreen(page, 'invest-30-loading', { isLoading: true });
  await (await pendingRoute).fulfill({ status: 503 });
  await captureWithText(app, 'common.loadFailed', '31-error');
});

test('investment back office', async ({ backOffice }) => {
  const { page } = backOffice;
  await backOffice.signIn('operator');
  const pathsByName = {
    'new-product': '/investment-products/new',
    'cdi-rate': '/cdi-rates',
    products: '/investment-products',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await backOffice.openPath(path);
    await captureScreen(page, `backoffice-investment-${name}`);
  }
  await backOffice.openLink('LCA Plantio');
  await captureScreen(page, 'backoffice-investment-product');
  await uploadPriceFile(backOffice, 'Código;Data;Preço\nGRCE3;31/02/2026;27,40');
  await captureScreen(page, 'backoffice-investment-prices');
  const marketTime = `${formatToday()} 09:30`;
  await uploadPriceFile(
    backOffice,
    `Código;Data;Preço\nGRCE3;${marketTime};284,10\nBOIV3;${marketTime};41,25\nFCAGRO;${marketTime};2,5312`,
  );
  await captureScreen(page, 'backoffice-investment-preview');
});

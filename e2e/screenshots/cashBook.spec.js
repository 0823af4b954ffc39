const {
  addProperty,
  FUNDING_ROW,
  openCashBook,
  openRancherCashBook,
  openUnclassified,
} = require('../support/cashBookFlow');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const LONG_NAME = 'Fazenda Nossa Senhora Aparecida do Alto Rio das Mortes Sul 2';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('cash book of the rancher', async ({ app, page }) => {
  const { t } = app;
  await openRancherCashBook(app);
  await captureScreen(page, 'cash-book-01-result');
  await scrollToTop(app.getControl('radio', t('cashBook.dimensions.category')));
  await captureScreen(page, 'cash-book-02-categories');
  await app.pressButton(new RegExp(`^${t('cashBook.categories.feed')}`));
  await captureScreen(page, 'cash-book-03-entries');
  await app.pressButton(t('common.back'));
  await app.chooseOption(t('cashBook.dimensions.month'));
  await scrollToTop(app.getControl('radio', t('cashBook.dimensions.month')));
  await captureScreen(page, 'cash-book-04-months');
  await app.pressButton(t('cashBook.export.title'));
  await captureScreen(page, 'cash-book-05-export');
  await app.pressButton(t('common.close'));
  await openUnclassified(app);
  await captureScreen(page, 'cash-book-06-unclassified');
  await app.pressButton(/^Nutrição Campo Bom/);
  await captureScreen(page, 'cash-book-07-classify');
});

test('classification of the largest amount, with a long property name', async ({ app, context, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer({ balanceCents: 999_999_999_99 }));
  await app.restartApp('properties');
  await captureScreen(page, 'cash-book-10-no-properties');
  await addProperty(app, LONG_NAME);
  await expect(app.getText(t('properties.codeHint'))).toBeVisible();
  await captureScreen(page, 'cash-book-11-properties');
  await addProperty(app, LONG_NAME);
  await expect(page.getByRole('alert').and(app.currentScreen).first()).toBeVisible();
  await captureScreen(page, 'cash-book-12-property-refused');
  await app.restartApp();
  await app.pressButton(FUNDING_ROW);
  await app.chooseOption(t('cashBook.categories.cattle_sale'));
  await expect(app.getButton(t('annotation.remove'))).toBeVisible();
  await scrollToTop(app.getControl('heading', t('cashBook.title')));
  await captureScreen(page, 'cash-book-13-receipt');
  await app.pressButton(new RegExp(t('annotation.documentHint')));
  await captureScreen(page, 'cash-book-14-document');
  await app.restartApp('cash-book');
  await app.chooseOption(t('cashBook.dimensions.property'));
  await scrollToTop(app.getText(LONG_NAME));
  await captureScreen(page, 'cash-book-15-by-property');
  await context.setOffline(true);
  await scrollToTop(app.getControl('radiogroup', t('cashBook.period')));
  await captureScreen(page, 'cash-book-16-offline');
});

test('cash book of a new account', async ({ app, page }) => {
  await openCashBook(app, seededLogins.newAccount);
  await captureScreen(page, 'cash-book-08-empty');
});

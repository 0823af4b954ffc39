const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('partners', async ({ app, page }) => {
  const { t } = app;
  await app.signIn(seededLogins.rancher);
  await app.restartApp('partners');
  await expect(app.getText(t('partners.introduction'))).toBeVisible();
  await captureScreen(page, 'partners-1-list');
  await app.chooseOption(t('partners.auctionHouses'));
  await app.pressButton(t('partners.allRegions'));
  await captureScreen(page, 'partners-2-regions');
  await app.chooseOption('Pará');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'partners-3-no-matches');
});

test('no partners', async ({ app, page }) => {
  await page.route(`${API_URL}/partners`, async (route) => route.fulfill({ response: await route.fetch(), json: [] }));
  await app.signIn(seededLogins.rancher);
  await app.restartApp('partners');
  await expect(app.getText(app.t('partners.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'partners-4-empty');
});

test('partner management', async ({ backOffice }) => {
  await backOffice.signIn('operator');
  await backOffice.openPath('/partners');
  await captureScreen(backOffice.page, 'backoffice-partners-list');
  await backOffice.openLink('Leilões Três Porteiras');
  await backOffice.fillField(backOffice.messages['backoffice.partners.website'], 'http://tresporteiras.example.com');
  await backOffice.submitForm(backOffice.messages['backoffice.save']);
  await captureScreen(backOffice.page, 'backoffice-partners-invalid');
});

const { readFile } = require('node:fs/promises');

const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const {
  createPolicyholder,
  createProposal,
  fillHailClaim,
  openInsurance,
  openNewProposal,
  searchMunicipality,
} = require('../support/insuranceFlow');
const { captureScreen } = require('../support/screenshots');

const A4_SIZE = { width: 794, height: 1123 };

/** Captures the screen once the text of `translationKey` is on it. */
async function captureWithText(app, translationKey, name) {
  await app.getText(app.t(translationKey)).last().scrollIntoViewIfNeeded();
  await captureScreen(app.page, `insurance-${name}`);
}

test('overview and policies', async ({ app, context }) => {
  const { t } = app;
  await openInsurance(app, seededLogins.rancher);
  await captureWithText(app, 'insurance.waitingForYou', '01-overview');
  await app.pressButton(t('insurance.history.title'));
  await captureWithText(app, 'insurance.stage.expired', '02-history');
  await app.pressButton(new RegExp(t('insurance.stage.active')));
  await captureWithText(app, 'insurance.claim.listTitle', '03-policy');
  await captureWithText(app, 'insurance.premiumReceipt', '04-policy-end');
  await app.pressButton(t('common.back'));
  await app.pressButton(new RegExp(t('insurance.stage.expiring')));
  await captureWithText(app, 'insurance.policy.renew', '05-policy-expiring');
  await context.setOffline(true);
  await captureWithText(app, 'offline.banner', '06-policy-offline');
});

test('overview loading, failing and empty', async ({ app, page }) => {
  const overviewRoute = new Promise((resolve) => page.route(`${API_URL}/insurance`, resolve, { times: 1 }));
  await openInsurance(app, seededLogins.newAccount);
  await captureScreen(page, 'insurance-07-loading', { isLoading: true });
  const route = await overviewRoute;
  const unavailable = { response: await route.fetch(), status: 503, body: '' };
  await page.route(`${API_URL}/insurance`, (laterRoute) => laterRoute.fulfill(unavailable));
  await route.fulfill(unavailable);
  await captureWithText(app, 'common.loadFailed', '08-error');
  await page.unrouteAll();
  await app.restartApp('insurance');
  await captureWithText(app, 'insurance.noPoliciesTitle', '09-empty');
  await app.pressButton(app.t('insurance.history.title'));
  await captureWithText(app, 'insurance.history.emptyTitle', '10-history-empty');
});

test('crop form', async ({ app, dev, page }) => {
  const { t } = app;
  await openInsurance(app, await createPolicyholder(dev));
  await app.pressButton(t('insurance.types.crop.name'));
  await app.pressButton(t('insurance.explanation.open'));
  await captureWithText(app, 'insurance.explanation.covered', '11-explanation');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('insurance.requestQuote'));
  await captureWithText(app, 'validation.decimal.empty', '12-form-invalid');
  await app.pressButton(t('insurance.fields.crop'));
  await captureWithText(app, 'insurance.crops.soy', '13-crops');
  await app.chooseOption(t('insurance.crops.soy'));
  await app.fillField(t('insurance.fields.hectares'), '420');
  await searchMunicipality(app, 'sao felix');
  await captureScreen(page, 'insurance-14-municipalities');
  await app.chooseOption('São Félix do Xingu, PA');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'insurance-15-form-crop');
  await app.pressButton(t('common.back'));
  await captureWithText(app, 'discard.title', '16-discard');
  await app.pressButton(t('discard.keepEditing'));
  await app.pressButton(t('insurance.requestQuote'));
  await captureWithText(app, 'insurance.notice.submittedTitle', '20-submitted');
});

test('other forms', async ({ app }) => {
  await openInsurance(app, seededLogins.newAccount);
  for (const type of ['livestock', 'machinery', 'transport', 'life']) {
    await app.pressButton(app.t(`insurance.types.${type}.name`));
    await captureWithText(app, `insurance.types.${type}.headline`, `17-form-${type}`);
    await app.pressButton(app.t('common.back'));
  }
});

test('acceptance', async ({ app, dev }) => {
  const { t } = app;
  await openNewProposal(app, dev, { status: 'quoted' });
  await captureWithText(app, 'insurance.quote.accept', '21-quote');
  await app.pressButton(t('insurance.withdrawal.action'));
  await captureWithText(app, 'insurance.withdrawal.title', '22-withdrawal');
  await app.pressButton(t('common.notNow'));
  await app.pressButton(t('insurance.quote.accept'));
  await captureWithText(app, 'confirmation.confirm', '23-review');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getText(t('insurance.notice.acceptedTitle'))).toBeInViewport();
  await captureScreen(app.page, 'insurance-24-accepted');
});

test('longest values and a refusal', async ({ app, dev }) => {
  const fields = {
    model: 'Colheitadeira axial de grãos com plataforma draper de 45 pés',
    year: 2024,
    valueCents: 999_999_999_99,
  };
  await openNewProposal(app, dev, { type: 'machinery', status: 'quoted', fields });
  await captureWithText(app, 'insurance.quote.accept', '25-quote-long');
  await app.pressButton(app.t('insurance.quote.accept'));
  await app.pressButton(app.t('confirmation.confirm'));
  await captureWithText(app, 'refusalActions.insufficient_balance', '26-review-refused');
});

test('proposals at other stages', async ({ app, dev }) => {
  const { t } = app;
  const customer = await createPolicyholder(dev);
  await createProposal(dev, customer, { type: 'life', status: 'quoted', ageDayCount: 12 });
  await createProposal(dev, customer, { type: 'livestock', status: 'declined' });
  await createProposal(dev, customer, { type: 'transport', status: 'draft' });
  await openInsurance(app, customer);
  await captureWithText(app, 'insurance.yourProposals', '27-proposals');
  for (const [stage, translationKey, name] of [
    ['quoteExpired', 'insurance.quote.requestAgain', '28-quote-expired'],
    ['declined', 'insurance.notice.declinedTitle', '29-declined'],
    ['draft', 'insurance.draft.delete', '30-draft'],
  ]) {
    await app.pressButton(new RegExp(t(`insurance.stage.${stage}`)));
    await captureWithText(app, translationKey, name);
    await app.pressButton(t('common.back'));
  }
});

test('claim notice', async ({ app, dev, page }) => {
  const { t } = app;
  await openNewProposal(app, dev, { status: 'issued', ageDayCount: 40 });
  await app.pressButton(t('insurance.claim.report'));
  await app.pressButton(t('insurance.claim.event'));
  await captureWithText(app, 'insurance.claim.events.hail', '31-claim-events');
  await app.pressButton(t('common.close'));
  await fillHailClaim(app);
  await captureScreen(page, 'insurance-32-claim-form');
  await app.pressButton(t('insurance.claim.send'));
  await captureWithText(app, 'insurance.claim.protocol', '33-claim');
});

test('policy document', async ({ app, dev, page }) => {
  await openNewProposal(app, dev, { status: 'issued' });
  const download = page.waitForEvent('download');
  await app.pressButton(app.t('common.sharePdf'));
  const html = await readFile(await (await download).path(), 'utf8');
  const documentPage = await page.context().newPage();
  await documentPage.setViewportSize(A4_SIZE);
  await documentPage.setContent(html);
  await captureScreen(documentPage, 'insurance-34-policy-pdf');
});

test('insurance back office', async ({ backOffice }) => {
  const { messages, page } = backOffice;
  await backOffice.signIn('advisor');
  await backOffice.openPath('/insurance-proposals');
  await captureScreen(page, 'backoffice-insurance-1-queue');
  await backOffice.openLink(seededLogins.conservativeInvestor.legalName);
  await captureScreen(page, 'backoffice-insurance-2-quote');
  await backOffice.openPath('/insurance-proposals?status=accepted');
  await backOffice.openLink(seededLogins.exporter.legalName);
  await captureScreen(page, 'backoffice-insurance-3-issue');
  await backOffice.openSection(messages['backoffice.claims.title']);
  await captureScreen(page, 'backoffice-insurance-4-claims');
  await backOffice.openLink(/^\d{4}-\d{6}$/);
  await captureScreen(page, 'backoffice-insurance-5-claim');
});

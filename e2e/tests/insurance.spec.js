const { readFile } = require('node:fs/promises');

const { expect, test } = require('../support/fixtures');
const {
  createPolicyholder,
  fillHailClaim,
  openInsurance,
  openNewProposal,
  searchMunicipality,
} = require('../support/insuranceFlow');

test('a crop proposal becomes a policy through the back office', async ({ app, backOffice, dev }) => {
  await openInsurance(app, await createPolicyholder(dev, { legalName: 'Iracema Valadares' }));
  await app.pressButton('Crop');
  await expect(app.getText('Crop insurance')).toBeVisible();
  await app.pressButton('Crop');
  await app.chooseOption('Soybeans');
  await app.fillField('Planted area', '1,250.5');
  await searchMunicipality(app, 'sao felix');
  await app.chooseOption('São Félix do Xingu, PA');
  await app.pressButton('Request a quote');
  await expect(app.getText('We have your request')).toBeVisible();

  await backOffice.signIn('advisor');
  await backOffice.openSection('Insurance proposals');
  await backOffice.openLink('Iracema Valadares');
  await backOffice.fillField('Insurer', 'Campo Firme Seguros');
  await backOffice.fillField('Coverage', '5,600,000.00');
  await backOffice.fillField('Premium', '280,000.00');
  await backOffice.fillField('Covered risks', 'Seca\nGranizo');
  await backOffice.submitForm('Send quote');

  await app.pressButton('Back');
  await app.pressButton('View quote');
  await app.pressButton('Accept quote');
  await app.pressButton('Confirm with passkey');
  await expect(app.getText('Quote accepted')).toBeVisible();

  await backOffice.page.reload();
  await backOffice.fillField('Policy number', 'AP-2210.7731');
  await backOffice.submitForm('Issue policy');

  await app.pressButton('Back');
  await app.pressButton(/Soybeans · 1,250\.5\sha.*In force/);
  await expect(app.getText('AP-2210.7731')).toBeVisible();
});

test('a decline after acceptance returns the premium', async ({ app, backOffice, dev }) => {
  const proposalId = await openNewProposal(app, dev, { status: 'accepted' });
  await backOffice.signIn('advisor');
  await backOffice.openPath(`/insurance-proposals/${proposalId}`);
  await backOffice.fillField('Reason', 'Plantio fora do zoneamento.');

  await backOffice.submitForm('Decline proposal');

  await app.pressButton('Back');
  await expect(app.getText('R$500,000.00')).toBeVisible();
});

test('a saved draft can be finished later', async ({ app, dev }) => {
  await openInsurance(app, await createPolicyholder(dev));
  await app.pressButton('Livestock');
  await app.fillField('Head count', '1,200');
  await app.pressButton('Save draft');
  await app.pressButton(/Livestock insurance.*Draft/);
  await expect(app.getButton('Delete draft')).toBeVisible();
  await app.fillField('Average value per head', '4200');

  await app.pressButton('Request a quote');

  await expect(app.getText('Herd · 1,200 head')).toBeVisible();
});

test('an expired quote can be requested again', async ({ app, dev }) => {
  await openNewProposal(app, dev, { status: 'quoted', ageDayCount: 11 });

  await app.pressButton('Ask for a new quote');

  await expect(app.getText('We have your request')).toBeVisible();
});

test('an expiring policy is renewed with its own details', async ({ app, dev }) => {
  await openNewProposal(app, dev, { type: 'machinery', status: 'issued', ageDayCount: 343 });
  await app.pressButton('Ask for a renewal');

  await app.pressButton('Request a quote');

  await expect(app.getText('We have your request')).toBeVisible();
  await expect(app.getText('Trator 180 cv · 2023')).toBeVisible();
});

test('a policy is shared as a document', async ({ app, dev, page }) => {
  await openNewProposal(app, dev, { status: 'issued' });
  const download = page.waitForEvent('download');

  await app.pressButton('Share PDF');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('R$1,890,000.00');
});

test('a claim notice reaches an advisor under its protocol number', async ({ app, backOffice, dev }) => {
  await openNewProposal(app, dev, { status: 'issued' });
  await app.pressButton('Report a loss');
  await fillHailClaim(app);

  await app.pressButton('Send notice');

  const protocolNumber = await app.getText(/^\d{4}-\d{6}$/).textContent();
  await backOffice.signIn('advisor');
  await backOffice.openSection('Claim notices');
  await backOffice.openLink(protocolNumber);
  await expect(backOffice.getText(/O granizo derrubou cerca de 60 hectares/)).toBeVisible();
});

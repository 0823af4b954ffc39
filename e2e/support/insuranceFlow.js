function createPolicyholder(dev, options) {
  return dev.createCustomer({ balanceCents: 500_000_00, ...options });
}

/**
 * Creates a proposal with sample fields and returns its ID.
 * @param {{status: string, type?: string, ageDayCount?: number, fields?: object}} options
 */
async function createProposal(dev, customer, options) {
  const body = { customerId: customer.id, accountId: customer.accountId, type: 'crop', ...options };
  return (await dev.sendRequest('POST', '/insurance-proposals', body)).id;
}

async function openInsurance(app, customer) {
  await app.signIn(customer);
  await app.pressButton(app.t('home.shortcuts.insurance'));
}

/** Signs a new customer in on the screen of a new proposal, and returns the proposal's ID. */
async function openNewProposal(app, dev, proposalOptions) {
  const customer = await createPolicyholder(dev);
  const proposalId = await createProposal(dev, customer, proposalOptions);
  await app.signIn(customer);
  await app.restartApp(`insurance/proposals/${proposalId}`);
  return proposalId;
}

async function searchMunicipality(app, searchText) {
  await app.pressButton(app.t('insurance.fields.municipalityCode'));
  await app.fillField(app.t('common.search'), searchText);
}

async function fillHailClaim(app) {
  await app.pressButton(app.t('insurance.claim.event'));
  await app.chooseOption(app.t('insurance.claim.events.hail'));
  await app.pressButton(app.t('insurance.claim.today'));
  await app.fillField(app.t('common.description'), 'O granizo derrubou cerca de 60 hectares no talhão da estrada.');
}

module.exports = {
  createPolicyholder,
  createProposal,
  fillHailClaim,
  openInsurance,
  openNewProposal,
  searchMunicipality,
};

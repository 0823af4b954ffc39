import { getInsuranceOverview } from '../../services/api/insurance';

export const insuranceRoutes = [
  {
    name: 'Insurance',
    path: 'insurance',
    prefetch: { insurance: getInsuranceOverview },
    getComponent: () => require('./InsuranceScreen').InsuranceScreen,
  },
  {
    name: 'InsuranceProposal',
    path: 'insurance/proposals/:proposalId',
    getComponent: () => require('./ProposalScreen').ProposalScreen,
  },
  { name: 'InsuranceHistory', getComponent: () => require('./ProposalHistoryScreen').ProposalHistoryScreen },
  { name: 'InsuranceForm', getComponent: () => require('./ProposalFormScreen').ProposalFormScreen },
  { name: 'InsuranceQuoteReview', getComponent: () => require('./QuoteReviewScreen').QuoteReviewScreen },
  { name: 'InsuranceClaimForm', getComponent: () => require('./ClaimFormScreen').ClaimFormScreen },
  { name: 'InsuranceClaim', getComponent: () => require('./ClaimScreen').ClaimScreen },
];

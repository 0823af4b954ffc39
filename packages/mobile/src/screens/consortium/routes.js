import { listGroups, listQuotas } from '../../services/api/consortiums';

export const consortiumRoutes = [
  {
    name: 'QuotaList',
    path: 'quotas',
    tab: { icon: 'people-outline', labelKey: 'quotas.tab' },
    prefetch: { quotas: listQuotas },
    getComponent: () => require('./quotas/QuotaListScreen').QuotaListScreen,
  },
  {
    name: 'GroupList',
    path: 'groups',
    prefetch: { groups: listGroups },
    getComponent: () => require('./groups/GroupListScreen').GroupListScreen,
  },
  {
    name: 'GroupDetail',
    path: 'groups/:groupId',
    getComponent: () => require('./groups/GroupDetailScreen').GroupDetailScreen,
  },
  { name: 'JoinReview', getComponent: () => require('./groups/JoinReviewScreen').JoinReviewScreen },
  {
    name: 'QuotaDetail',
    path: 'quotas/:quotaId',
    getComponent: () => require('./quotas/QuotaDetailScreen').QuotaDetailScreen,
  },
  {
    name: 'QuotaContract',
    path: 'quotas/:quotaId/contract',
    getComponent: () => require('./quotas/QuotaContractScreen').QuotaContractScreen,
  },
  {
    name: 'InstalmentList',
    path: 'quotas/:quotaId/instalments',
    getComponent: () => require('./quotas/InstalmentListScreen').InstalmentListScreen,
  },
  { name: 'InstalmentReview', getComponent: () => require('./quotas/InstalmentReviewScreen').InstalmentReviewScreen },
  {
    name: 'CancellationReview',
    getComponent: () => require('./quotas/CancellationReviewScreen').CancellationReviewScreen,
  },
  { name: 'Bid', path: 'quotas/:quotaId/bid', getComponent: () => require('./bids/BidScreen').BidScreen },
  { name: 'BidReview', getComponent: () => require('./bids/BidReviewScreen').BidReviewScreen },
  { name: 'BidReceipt', getComponent: () => require('./bids/BidReceiptScreen').BidReceiptScreen },
  {
    name: 'DrawResult',
    path: 'draws/:drawId',
    getComponent: () => require('./draws/DrawResultScreen').DrawResultScreen,
  },
  {
    name: 'CreditLetter',
    path: 'quotas/:quotaId/credit-letter',
    getComponent: () => require('./letters/CreditLetterScreen').CreditLetterScreen,
  },
  { name: 'RemainderReview', getComponent: () => require('./letters/RemainderReviewScreen').RemainderReviewScreen },
  { name: 'DisbursementForm', getComponent: () => require('./letters/DisbursementFormScreen').DisbursementFormScreen },
  {
    name: 'DisbursementReview',
    getComponent: () => require('./letters/DisbursementReviewScreen').DisbursementReviewScreen,
  },
  {
    name: 'Disbursement',
    path: 'disbursements/:disbursementId',
    getComponent: () => require('./letters/DisbursementScreen').DisbursementScreen,
  },
];

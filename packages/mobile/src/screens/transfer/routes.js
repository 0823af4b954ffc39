import { listRecentRecipients } from '../../services/api/transfers';

export const transferRoutes = [
  {
    name: 'TransferRecipient',
    path: 'transfer',
    prefetch: { recentRecipients: listRecentRecipients },
    getComponent: () => require('./TransferRecipientScreen').TransferRecipientScreen,
  },
  { name: 'TransferAmount', getComponent: () => require('./TransferAmountScreen').TransferAmountScreen },
  { name: 'TransferReview', getComponent: () => require('./TransferReviewScreen').TransferReviewScreen },
];

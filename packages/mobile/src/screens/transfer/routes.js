import { getWireOverview, listRecentRecipients } from '../../services/api/transfers';

export const transferRoutes = [
  {
    name: 'TransferRecipient',
    path: 'transfer',
    prefetch: { recentRecipients: listRecentRecipients, wires: getWireOverview },
    getComponent: () => require('./TransferRecipientScreen').TransferRecipientScreen,
  },
  { name: 'WireAccount', getComponent: () => require('./WireAccountScreen').WireAccountScreen },
  { name: 'TransferAmount', getComponent: () => require('./TransferAmountScreen').TransferAmountScreen },
  { name: 'TransferReview', getComponent: () => require('./TransferReviewScreen').TransferReviewScreen },
  {
    name: 'ScheduledWires',
    path: 'scheduled-wires',
    getComponent: () => require('./ScheduledWiresScreen').ScheduledWiresScreen,
  },
  { name: 'WireCancel', getComponent: () => require('./WireCancelScreen').WireCancelScreen },
];

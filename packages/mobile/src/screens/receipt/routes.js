export const receiptRoutes = [
  {
    name: 'Receipt',
    path: 'transactions/:transactionId',
    getComponent: () => require('./ReceiptScreen').ReceiptScreen,
  },
];

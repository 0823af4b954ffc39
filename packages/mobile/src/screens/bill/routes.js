export const billRoutes = [
  { name: 'BillCode', path: 'pay', getComponent: () => require('./BillCodeScreen').BillCodeScreen },
  { name: 'BillScan', getComponent: () => require('./BillScanScreen').BillScanScreen },
  { name: 'BillAmount', getComponent: () => require('./BillAmountScreen').BillAmountScreen },
  { name: 'BillReview', getComponent: () => require('./BillReviewScreen').BillReviewScreen },
];

import { getReceivingOverview } from '../../services/api/receiving';

export const receiveRoutes = [
  {
    name: 'Receive',
    path: 'receive',
    prefetch: { receiving: getReceivingOverview },
    getComponent: () => require('./ReceiveScreen').ReceiveScreen,
  },
  { name: 'PixKeyType', getComponent: () => require('./PixKeyTypeScreen').PixKeyTypeScreen },
  { name: 'PixKeyEmail', getComponent: () => require('./PixKeyEmailScreen').PixKeyEmailScreen },
  { name: 'PixKeyCode', getComponent: () => require('./PixKeyCodeScreen').PixKeyCodeScreen },
  { name: 'PixKeyReview', getComponent: () => require('./PixKeyReviewScreen').PixKeyReviewScreen },
  { name: 'PixKeyDelete', getComponent: () => require('./PixKeyDeleteScreen').PixKeyDeleteScreen },
  { name: 'ChargeForm', getComponent: () => require('./ChargeFormScreen').ChargeFormScreen },
  { name: 'ChargeList', path: 'charges', getComponent: () => require('./ChargeListScreen').ChargeListScreen },
  { name: 'Charge', path: 'charges/:chargeId', getComponent: () => require('./ChargeScreen').ChargeScreen },
];

import { getHedgeMaturities, getHedgeOverview } from '../../services/api/hedges';

export const hedgeRoutes = [
  {
    name: 'Hedge',
    path: 'hedge',
    prefetch: { hedgeOverview: getHedgeOverview, hedgeMaturities: getHedgeMaturities },
    getComponent: () => require('./HedgeScreen').HedgeScreen,
  },
  { name: 'FxRates', getComponent: () => require('./FxRatesScreen').FxRatesScreen },
  { name: 'HedgeHistory', getComponent: () => require('./HedgeHistoryScreen').HedgeHistoryScreen },
  { name: 'CommodityHedge', getComponent: () => require('./CommodityHedgeScreen').CommodityHedgeScreen },
  { name: 'FxDeal', getComponent: () => require('./FxDealScreen').FxDealScreen },
  { name: 'HedgeRequestReview', getComponent: () => require('./HedgeRequestReviewScreen').HedgeRequestReviewScreen },
  {
    name: 'HedgeDetail',
    path: 'hedges/:hedgeId',
    getComponent: () => require('./HedgeDetailScreen').HedgeDetailScreen,
  },
  { name: 'HedgeQuoteReview', getComponent: () => require('./HedgeQuoteReviewScreen').HedgeQuoteReviewScreen },
];

import { getInvestorSuitability, getPortfolio, listOrders, listProducts } from '../../services/api/investments';

export const investmentRoutes = [
  {
    name: 'Portfolio',
    path: 'investments',
    tab: { icon: 'trending-up-outline', labelKey: 'investment.tab' },
    prefetch: { portfolio: getPortfolio },
    getComponent: () => require('./PortfolioScreen').PortfolioScreen,
  },
  {
    name: 'Position',
    path: 'investments/positions/:positionId',
    getComponent: () => require('./PositionScreen').PositionScreen,
  },
  {
    name: 'ProductList',
    path: 'investments/products',
    prefetch: { products: listProducts },
    getComponent: () => require('./ProductListScreen').ProductListScreen,
  },
  { name: 'Product', getComponent: () => require('./ProductScreen').ProductScreen },
  { name: 'OrderAmount', getComponent: () => require('./OrderAmountScreen').OrderAmountScreen },
  { name: 'OrderReview', getComponent: () => require('./OrderReviewScreen').OrderReviewScreen },
  {
    name: 'OrderList',
    path: 'investments/orders',
    prefetch: { orders: listOrders },
    getComponent: () => require('./OrderListScreen').OrderListScreen,
  },
  { name: 'Order', path: 'investments/orders/:orderId', getComponent: () => require('./OrderScreen').OrderScreen },
  {
    name: 'InvestorProfile',
    path: 'investor-profile',
    prefetch: { investorSuitability: getInvestorSuitability },
    getComponent: () => require('./InvestorProfileScreen').InvestorProfileScreen,
  },
  { name: 'InvestorQuestionnaire', getComponent: () => require('./QuestionnaireScreen').QuestionnaireScreen },
];

import { applicationRoutes } from '../screens/application/routes';
import { attemptRoutes } from '../screens/attempt/routes';
import { billRoutes } from '../screens/bill/routes';
import { cashBookRoutes } from '../screens/cashBook/routes';
import { consortiumRoutes } from '../screens/consortium/routes';
import { forecastRoutes } from '../screens/forecast/routes';
import { hedgeRoutes } from '../screens/hedge/routes';
import { homeRoutes } from '../screens/home/routes';
import { insuranceRoutes } from '../screens/insurance/routes';
import { investmentRoutes } from '../screens/investment/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { partnersRoutes } from '../screens/partners/routes';
import { profileRoutes } from '../screens/profile/routes';
import { receiptRoutes } from '../screens/receipt/routes';
import { receiveRoutes } from '../screens/receive/routes';
import { recoveryRoutes } from '../screens/recovery/routes';
import { statementRoutes } from '../screens/statement/routes';
import { supportRoutes } from '../screens/support/routes';
import { transferRoutes } from '../screens/transfer/routes';
import { welcomeRoutes } from '../screens/welcome/routes';

/**
 * @typedef {'signedOut' | 'applicant' | 'accountHolder'} Audience
 *
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {() => import('react').ComponentType} getComponent Loads the screen on first use, which shortens start-up.
 * @property {string} [path] Its deep link. A review has none, so a link can never move money.
 * @property {Audience[]} [audiences] Who can open it; by default, account holders.
 * @property {{icon: string, labelKey: string}} [tab] Makes it a tab.
 * @property {Record<string, () => Promise<unknown>>} [prefetch] Queries, by key, cached after sign-in for offline use.
 */

/** @type {RouteDefinition[]} Tabs appear in this order. An audience starts on its first route. */
export const routes = [
  ...welcomeRoutes,
  ...applicationRoutes,
  ...onboardingRoutes,
  ...recoveryRoutes,
  ...homeRoutes,
  ...statementRoutes,
  ...consortiumRoutes,
  ...investmentRoutes,
  ...profileRoutes,
  ...transferRoutes,
  ...billRoutes,
  ...receiveRoutes,
  ...receiptRoutes,
  ...attemptRoutes,
  ...notificationsRoutes,
  ...hedgeRoutes,
  ...insuranceRoutes,
  ...partnersRoutes,
  ...supportRoutes,
  ...cashBookRoutes,
  ...forecastRoutes,
];

export const tabRoutes = routes.filter((route) => route.tab);

/** @param {Audience} audience */
export function listStackRoutes(audience) {
  return routes.filter(({ tab, audiences = ['accountHolder'] }) => !tab && audiences.includes(audience));
}

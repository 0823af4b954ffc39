import { attemptRoutes } from '../screens/attempt/routes';
import { homeRoutes } from '../screens/home/routes';
import { receiptRoutes } from '../screens/receipt/routes';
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
export const routes = [...welcomeRoutes, ...homeRoutes, ...transferRoutes, ...receiptRoutes, ...attemptRoutes];

export const tabRoutes = routes.filter((route) => route.tab);

/** @param {Audience} audience */
export function listStackRoutes(audience) {
  return routes.filter(({ tab, audiences = ['accountHolder'] }) => !tab && audiences.includes(audience));
}

import { resolvePeriod } from './period';
import { listTransactions } from '../../services/api/transactions';

/** @type {{period: import('./period').Period, direction?: 'in' | 'out', search?: string}} */
export const DEFAULT_FILTER = { period: { preset: 'last30Days' } };

/** A preset is keyed by its name, not its dates, so yesterday's cache still opens offline. */
export function getStatementKey(filter) {
  return `statement/${JSON.stringify([filter.period, filter.direction, filter.search])}`;
}

export function fetchStatementPage({ period, direction, search }, cursor) {
  return listTransactions({ ...resolvePeriod(period), direction, search, cursor });
}

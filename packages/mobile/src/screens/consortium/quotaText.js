import i18next from 'i18next';

import { formatDate } from '../../utils/dates';
import { formatPct } from '../../utils/formatNumber';

/** Writes "Gado 100, no. 42". */
export function formatQuotaName(quota) {
  return i18next.t('quotas.name', { groupName: quota.group.name, number: quota.number });
}

/** Writes "Embedded bid of 30%". */
export function formatBidName({ pct, embedded }) {
  return i18next.t(embedded ? 'bids.embeddedName' : 'bids.freeName', { pct: formatPct(pct) });
}

export function formatBrasiliaTime(instant) {
  return i18next.t('common.brasiliaTime', { time: formatDate(instant, 'dayMonthTime') });
}

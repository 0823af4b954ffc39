import i18next from 'i18next';

import { getToday } from '../../utils/dates';

/** @typedef {{kind: 'crop' | 'calendar', startYear: number}} Period */

export const PERIOD_KINDS = ['crop', 'calendar'];

/** @param {Period} period */
export function getPeriodDates({ kind, startYear }) {
  return kind === 'crop'
    ? { from: `${startYear}-07-01`, to: `${startYear + 1}-06-30` }
    : { from: `${startYear}-01-01`, to: `${startYear}-12-31` };
}

/** Returns the period of a kind that contains today. */
export function getCurrentPeriod(kind = 'crop') {
  const today = getToday();
  const year = Number(today.slice(0, 4));
  const hasStarted = getPeriodDates({ kind, startYear: year }).from <= today;
  return { kind, startYear: hasStarted ? year : year - 1 };
}

/** @param {Period} period */
export function getPeriodName({ kind, startYear }) {
  return i18next.t(`cashBook.periodNames.${kind}`, { startYear, endYear: String(startYear + 1).slice(2) });
}

export function getCashBookKey({ from, to }) {
  return `cash-book/${from}/${to}`;
}

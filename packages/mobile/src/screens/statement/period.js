import { addDays } from 'date-fns/addDays';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import i18next from 'i18next';

import { formatDate, getToday, toApiDate, toBrasiliaDate } from '../../utils/dates';

/** @typedef {{preset: keyof typeof PRESET_RANGES} | {from: string, to: string}} Period */

function getPreviousRange(getRangeStart, today) {
  const lastDay = addDays(getRangeStart(today), -1);
  return [getRangeStart(lastDay), lastDay];
}

const PRESET_RANGES = {
  last7Days: (today) => [addDays(today, -6), today],
  last30Days: (today) => [addDays(today, -29), today],
  last90Days: (today) => [addDays(today, -89), today],
  last365Days: (today) => [addDays(today, -364), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => getPreviousRange(startOfMonth, today),
  thisYear: (today) => [startOfYear(today), today],
  lastYear: (today) => getPreviousRange(startOfYear, today),
};

/**
 * @param {Period} period
 * @returns {{from: string, to: string}} Inclusive API dates.
 */
export function resolvePeriod(period) {
  if (!period.preset) {
    return period;
  }
  const [from, to] = PRESET_RANGES[period.preset](toBrasiliaDate(getToday())).map(toApiDate);
  return { from, to };
}

/** @param {Period} period */
export function getPeriodName(period) {
  return i18next.t(`statement.periods.${period.preset ?? 'custom'}`);
}

/** @param {Period} period */
export function formatPeriodDates(period) {
  const { from, to } = resolvePeriod(period);
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

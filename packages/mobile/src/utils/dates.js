import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

import { getServerTime } from './serverClock';
import { cleanText } from './text';

// Brasília has had no daylight saving time since 2019.
const BRASILIA_OFFSET_MS = -3 * 60 * 60_000;
const API_DATE_PATTERN = 'yyyy-MM-dd';

/**
 * Converts an API date, an API instant or a timestamp to a Date whose local fields read as the
 * Brasília wall clock, whatever the phone's time zone.
 */
export function toBrasiliaDate(value) {
  const isApiDate = typeof value === 'string' && value.length === API_DATE_PATTERN.length;
  if (isApiDate) {
    return parseISO(value);
  }
  return parseISO(new Date(new Date(value).getTime() + BRASILIA_OFFSET_MS).toISOString().replace('Z', ''));
}

/** Writes the local fields of a Date as `YYYY-MM-DD`. */
export function toApiDate(date) {
  return format(date, API_DATE_PATTERN);
}

/** Returns today's Brasília date by the server's clock, as `YYYY-MM-DD`. */
export function getToday() {
  return toApiDate(toBrasiliaDate(getServerTime()));
}

export function addDaysToApiDate(apiDate, dayCount) {
  return toApiDate(addDays(parseISO(apiDate), dayCount));
}

/** Returns the calendar days from today to value; negative in the past. */
export function countDaysFromToday(value) {
  return differenceInCalendarDays(toBrasiliaDate(value), toBrasiliaDate(getServerTime()));
}

/** @param {string} formatName A key of `dateFormats` in common.json. */
export function formatDate(value, formatName = 'date') {
  const locale = i18next.language === 'pt-BR' ? ptBR : undefined;
  return format(toBrasiliaDate(value), i18next.t(`dateFormats.${formatName}`), { locale });
}

/** Writes "today", "yesterday" or the date, with the year only when it is not the current one. */
export function formatRelativeDay(value, formatName = 'dayMonth') {
  const dayName = { 0: 'today', '-1': 'yesterday' }[countDaysFromToday(value)];
  if (dayName) {
    return i18next.t(`common.${dayName}`);
  }
  const isThisYear = toBrasiliaDate(value).getFullYear() === toBrasiliaDate(getServerTime()).getFullYear();
  return formatDate(value, isThisYear ? formatName : 'date');
}

/** Parses `dd/mm/yyyy` into `YYYY-MM-DD`, or returns null. */
export function parseDate(input) {
  const match = cleanText(input).match(/^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/);
  if (!match) {
    return null;
  }
  const [day, month, year] = match.slice(1).map(Number);
  return isExists(year, month - 1, day) ? toApiDate(new Date(year, month - 1, day)) : null;
}

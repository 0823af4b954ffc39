import i18next from 'i18next';

import { formatDate } from '../../utils/dates';

/** Writes "Monday, 11 January at 06:30". The weekday shows why a wire has to wait. */
export function formatExecutionTime(executeAt) {
  return i18next.t('wire.executionTime', {
    day: formatDate(executeAt, 'weekday'),
    time: formatDate(executeAt, 'time'),
  });
}

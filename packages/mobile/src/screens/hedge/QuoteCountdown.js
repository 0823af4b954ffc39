import { useIsFocused } from '@react-navigation/native';
import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { ProgressBar } from '../../components/ProgressBar';
import { useInterval } from '../../hooks/useInterval';
import { getServerTime } from '../../utils/serverClock';

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;

/** Rounds down, so that the customer never has less time than it shows. */
function formatDuration(durationMs) {
  if (durationMs >= 2 * HOUR_MS) {
    return i18next.t('hedge.countdown.hours', { hours: Math.floor(durationMs / HOUR_MS) });
  }
  if (durationMs >= MINUTE_MS) {
    return i18next.t('hedge.countdown.minutes', { minutes: Math.floor(durationMs / MINUTE_MS) });
  }
  return i18next.t('hedge.countdown.seconds', { seconds: Math.floor(durationMs / SECOND_MS) });
}

function useRemainingMs(quote) {
  const [serverTime, setServerTime] = useState(getServerTime);
  useInterval(() => setServerTime(getServerTime()), SECOND_MS, { isEnabled: useIsFocused(), runsAtOnce: true });
  return Math.max(0, Date.parse(quote.expiresAt) - serverTime);
}

/** The time left to accept a quote, by the server's clock. */
export function QuoteCountdownBadge({ quote, isCompact }) {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(quote);
  if (remainingMs === 0) {
    return <Badge label={t('hedge.status.expired')} color="textSecondary" />;
  }
  const duration = formatDuration(remainingMs);
  const label = isCompact ? duration : t('hedge.countdown.expiresIn', { duration });
  return <Badge color="warning" label={<NativeText style={styles.countdown}>{label}</NativeText>} />;
}

export function QuoteCountdownBar({ quote }) {
  const { t } = useTranslation();
  const validityMs = Date.parse(quote.expiresAt) - Date.parse(quote.createdAt);
  return <ProgressBar progress={useRemainingMs(quote) / validityMs} label={t('hedge.countdown.label')} />;
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});

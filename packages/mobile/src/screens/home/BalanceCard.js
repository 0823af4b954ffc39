import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, LargeAmount } from '../../components/Amount';
import { CacheTimestamp } from '../../components/CacheTimestamp';
import { SummaryCard } from '../../components/Card';
import { AreaChart } from '../../components/charts/AreaChart';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { formatCents } from '../../utils/formatNumber';

/** `staleSince` is the time of cached data that could not be refreshed. */
export function BalanceCard({ home, staleSince }) {
  const { t } = useTranslation();
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const { balanceCents } = home.account;
  const [startCents] = home.dailyBalancesCents;
  const chartSummary = t('home.chartSummary', { start: formatCents(startCents), end: formatCents(balanceCents) });

  return (
    <SummaryCard style={styles.card}>
      <Row justify="space-between">
        <Text variant="sectionLabel" color="accentText" style={styles.label}>
          {t('home.balance')}
        </Text>
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(isHidden ? 'home.showAmounts' : 'home.hideAmounts')}
          onPress={() => updatePreferences({ isBalanceHidden: !isHidden })}
          style={styles.toggle}
        />
      </Row>
      <Row isWrapping gap="sm" justify="space-between">
        <LargeAmount cents={balanceCents} isHidden={isHidden} />
        {!isHidden && (
          <View style={styles.sparkline}>
            <AreaChart values={home.dailyBalancesCents} height={40} color="accent" summary={chartSummary} />
          </View>
        )}
      </Row>
      {staleSince ? (
        <CacheTimestamp updatedAt={staleSince} />
      ) : (
        <Text variant="caption" color="textSecondary">
          <Amount variant="caption" cents={balanceCents - startCents} isSigned isHidden={isHidden} />{' '}
          {t('home.inLast30Days')}
        </Text>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  label: { flexShrink: 1 },
  toggle: { margin: -spacing.md },
  sparkline: { flexGrow: 1, flexBasis: 56 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radii } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { formatPct } from '../../../utils/formatNumber';

/** Where each instalment goes, as a stacked bar with its legend. */
export function InstalmentSplitCard({ group, split }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shares = [
    { label: t('groups.split.commonFund'), cents: split.commonFundCents, color: colors.chartSecondary },
    {
      label: t('groups.split.adminFee', { pct: formatPct(group.adminFeePct) }),
      cents: split.adminFeeCents,
      color: colors.chartPrimary,
    },
    {
      label: t('groups.split.reserveFund', { pct: formatPct(group.reserveFundPct) }),
      cents: split.reserveFundCents,
      color: colors.chartTertiary,
    },
  ];

  return (
    <Card>
      <SectionHeader title={t('groups.split.title')} />
      <View aria-hidden style={styles.bar}>
        {shares.map(({ label, cents, color }) => (
          <View key={label} style={{ flex: cents, backgroundColor: color }} />
        ))}
      </View>
      {shares.map(({ label, cents, color }) => (
        <Row key={label} accessible gap="sm">
          <View style={[styles.legendMark, { backgroundColor: color }]} />
          <Column isFlexible>
            <Text color="textSecondary">{label}</Text>
          </Column>
          <Amount cents={cents} weight="medium" />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  legendMark: { width: 10, height: 10, borderRadius: radii.pill },
});

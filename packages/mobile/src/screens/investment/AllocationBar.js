import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TYPE_COLORS } from './describeProduct';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatPct } from '../../utils/formatNumber';

/** @param {{allocations: import('../../services/api/schema').PortfolioAllocation[]}} props */
export function AllocationBar({ allocations }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {allocations.map(({ type, pct }) => (
          <View
            key={type}
            style={[styles.segment, { flexGrow: Number(pct), backgroundColor: colors[TYPE_COLORS[type]] }]}
          />
        ))}
      </View>
      <Row isWrapping justify="space-between" style={styles.legend}>
        {allocations.map(({ type, pct }) => (
          <Row key={type} gap="sm">
            <View style={[styles.marker, { backgroundColor: colors[TYPE_COLORS[type]] }]} />
            <Text variant="caption" color="textSecondary">
              {`${t(`investment.types.${type}`)} ${formatPct(pct)}`}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 3, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: spacing.xs },
  legend: { rowGap: spacing.xs },
  marker: { width: 8, height: 8, borderRadius: radii.pill },
});

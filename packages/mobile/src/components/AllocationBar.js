import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { formatPct } from '../utils/formatNumber';

/**
 * A bar split into shares, with its legend.
 * @param {{segments: {label: string, pct: string, color: string}[]}} props
 */
export function AllocationBar({ segments }) {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {segments.map(({ label, pct, color }) => (
          <View key={label} style={[styles.segment, { flexGrow: Number(pct), backgroundColor: colors[color] }]} />
        ))}
      </View>
      <Row isWrapping justify="space-between" style={styles.legend}>
        {segments.map(({ label, pct, color }) => (
          <Row key={label} gap="sm">
            <View style={[styles.marker, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary">
              {`${label} ${formatPct(pct)}`}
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

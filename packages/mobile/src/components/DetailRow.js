import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../constants/theme';

/** A label and its value. A long value moves under the label instead of being truncated. */
export function DetailRow({ label, value, valueColor, isEmphasized = false }) {
  return (
    <View accessible style={styles.row}>
      <Text color={isEmphasized ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text weight={isEmphasized ? 'bold' : 'medium'} color={valueColor} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingVertical: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { applyOpacity, radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** A short status. `color` is a colour token. */
export function Badge({ label, color = 'accentText' }) {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], isDark ? 0.15 : 0.1) }]}>
      <Text variant="small" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});

import { LinearGradient } from 'expo-linear-gradient';
import { Children } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { applyOpacity, radii, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

/** A padded surface. With `onPress` the whole card is a button. */
export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.frame, styles.card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

/** The gradient card that holds a screen's headline figure. */
export function SummaryCard({ style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.surfaceRaised, colors.surface]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.6, y: 0.9 }}
      style={[styles.frame, styles.summaryCard, style]}
    >
      {children}
    </LinearGradient>
  );
}

/** A card of `ListRow` or `DetailRow` children, with a divider between them. */
export function ListCard({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.listCard, style]}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** One row of a `ListCard`, for virtualized lists that render rows one at a time. */
export function ListCardItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.listCard, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card, backgroundColor: colors.surface },
  card: { gap: spacing.md, padding: spacing.lg },
  summaryCard: { gap: spacing.md, padding: 20, borderRadius: radii.summaryCard, overflow: 'hidden' },
  listCard: { paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: applyOpacity(colors.border, 0.6) },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));

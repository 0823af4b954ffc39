import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { applyOpacity, radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useIsOffline } from '../stores/connectivityStore';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'negative',
  pill: 'accentText',
  link: 'accentText',
};

/**
 * @param {object} props
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {boolean} [props.isLoading] Shows progress and ignores taps.
 * @param {boolean} [props.requiresConnection] Disables the button offline. Every write sets it.
 */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isLoading = false,
  requiresConnection = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const labelColor = LABEL_COLORS[variant];
  const isCompact = variant === 'pill' || variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || (requiresConnection && isOffline)}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accentLight, colors.accent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} size={isCompact ? 18 : 20} />}
      <Text
        color={labelColor}
        weight={isCompact ? 'medium' : 'bold'}
        align="center"
        style={[styles.label, !isCompact && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: applyOpacity(colors.inputBorder, 0.6) },
  destructive: { borderWidth: 1, borderColor: applyOpacity(colors.negative, 0.5) },
  pill: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0, borderRadius: 0 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16, letterSpacing: -0.3 },
}));

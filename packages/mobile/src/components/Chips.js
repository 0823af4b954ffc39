import { ScrollView } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** A pill. With `isSelected` set it is a radio button; without, an ordinary button. */
export function Chip({ label, icon, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <Row gap="sm" style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} color={color} size={17} />}
        <Text weight="medium" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/**
 * A single choice, scrolling to the screen's edges. `children` follow the options.
 * @param {{options: {value: unknown, label: string, icon?: string}[], value: unknown, onChange: (value: any) => void}} props
 */
export function Chips({ options, value, onChange, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1, fontSize: 14 },
}));

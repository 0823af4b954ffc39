import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** @param {{label: string, options: {value: unknown, label: string}[], value: unknown, onChange: (value: any) => void}} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text weight="medium" align="center" color={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));

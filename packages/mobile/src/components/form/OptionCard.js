import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One large answer of a single choice. Without an icon it shows a radio mark. */
export function OptionCard({ label, description, icon, isSelected, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <Icon name={icon ?? (isSelected ? 'radio-button-on' : 'radio-button-off')} size={24} />
      <Column style={styles.text}>
        <Text weight={isSelected ? 'bold' : 'medium'}>{label}</Text>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accentText, backgroundColor: colors.surfaceRaised },
  text: { flexShrink: 1 },
}));

import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * An icon, a title, one sentence and the next action. `action` holds `Button` props. `isCompact`
 * suits a section of a screen.
 */
export function EmptyState({ icon, color = 'accentText', title, message, action, isCompact = false, children }) {
  const { colors } = useTheme();
  return (
    <Column gap={isCompact ? 'md' : 'xl'} align="center" style={isCompact ? styles.compact : styles.full}>
      <View style={!isCompact && [styles.ring, { borderColor: colors[color] }]}>
        <IconTile name={icon} color={color} size={isCompact ? 56 : 104} isRound />
      </View>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant={isCompact ? 'pill' : 'primary'} style={!isCompact && styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  compact: { paddingVertical: spacing.md },
  ring: { padding: 22, borderWidth: 1, borderStyle: 'dashed', borderRadius: radii.pill },
  text: { maxWidth: 310 },
  action: { minWidth: 200, paddingHorizontal: spacing.xl },
});

import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { applyOpacity, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';

const TONES = {
  info: { color: 'accentText', icon: 'information-circle-outline' },
  success: { color: 'positive', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'alert-circle-outline', isAlert: true },
  error: { color: 'negative', icon: 'alert-circle-outline', isAlert: true },
};

/**
 * An inline message. Warnings and errors are announced to screen readers.
 * @param {{tone?: keyof typeof TONES, icon?: string, title?: string, message: string, footnote?: string, action?: {label: string, onPress: () => void}}} props
 */
export function Notice({ tone = 'info', icon, title, message, footnote, action }) {
  const { colors } = useTheme();
  const { color, icon: toneIcon, isAlert } = TONES[tone];
  const tint = { borderColor: applyOpacity(colors[color], 0.35), backgroundColor: applyOpacity(colors[color], 0.1) };
  useAnnouncement(isAlert ? message : null);

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align={title || action ? 'flex-start' : 'center'}
      style={[styles.notice, tint]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <Column isFlexible gap="xs">
        {title && <Text weight="bold">{title}</Text>}
        <Text style={styles.message}>{message}</Text>
        {footnote && (
          <Text variant="small" weight="regular" color="textSecondary" selectable>
            {footnote}
          </Text>
        )}
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderWidth: 1, borderRadius: radii.input },
  message: { fontSize: 14 },
  action: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});

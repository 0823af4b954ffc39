import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** Asks before an action. `action` holds `Button` props; `error` is that action's failure. */
export function Dialog({ isVisible, title, message, action, error, closeLabel, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} style={styles.overlay}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <ErrorNotice error={error} />
        <Button {...action} />
        <Button variant="secondary" label={closeLabel ?? t('common.notNow')} onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    maxHeight: '85%',
    marginHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));

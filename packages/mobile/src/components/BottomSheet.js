import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { RevealingScrollView } from './RevealingScrollView';
import { useBottomMargin } from './Screen';
import { Row } from './Stack';
import { Text } from './Text';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** A panel over the screen. With `isScrollable={false}` it is tall, and its content brings its own list. */
export function BottomSheet({ isVisible, title, onClose, footer, isScrollable = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomMargin();

  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, !isScrollable && styles.tallSheet, { paddingBottom }]}>
        <Row style={styles.header}>
          <Text role="heading" variant="heading" style={styles.flexible}>
            {title}
          </Text>
          <IconButton icon="close" color="text" label={t('common.close')} onPress={onClose} />
        </Row>
        {isScrollable ? (
          <RevealingScrollView contentContainerStyle={styles.content}>{children}</RevealingScrollView>
        ) : (
          <View style={[styles.content, styles.flexible]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '88%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.summaryCard,
    borderTopRightRadius: radii.summaryCard,
    backgroundColor: colors.surface,
  },
  tallSheet: { height: '88%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  flexible: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));

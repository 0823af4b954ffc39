import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { useToastStore } from '../stores/toastStore';

/** Shows the message of `showToast`, at the top, where neither the keyboard nor the main action is. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useToastStore((state) => state.message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
      <Row role="status" gap="sm" style={styles.toast}>
        <Icon name="checkmark-circle" color="positive" size={20} />
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
}));

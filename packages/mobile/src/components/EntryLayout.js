import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from './Logo';
import { Column } from './Stack';
import { SunriseIllustration } from './SunriseIllustration';
import { Text } from './Text';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** The frame of Welcome and the lock screen. The illustration gives way to the keyboard. */
export function EntryLayout({ message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.scrollContent}>
        <SunriseIllustration />
        <Column gap="md" style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          <Logo />
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  message: { marginBottom: spacing.md, fontSize: 16 },
}));

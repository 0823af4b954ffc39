import { StyleSheet, View } from 'react-native';

import { Logo } from './Logo';
import { createThemedStyles } from '../hooks/useTheme';
import { useSessionStore } from '../stores/sessionStore';

/** What the app switcher shows instead of the balance. */
export function PrivacyCover() {
  const styles = useStyles();
  const isCovered = useSessionStore((state) => state.isCovered);
  if (!isCovered) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { justifyContent: 'center', backgroundColor: colors.background },
}));

import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/Logo';
import { createThemedStyles } from '../../hooks/useTheme';

/** What the app switcher shows instead of the balance. */
export function PrivacyCover() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { justifyContent: 'center', backgroundColor: colors.background },
}));

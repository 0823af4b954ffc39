import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { PrivacyCover } from './PrivacyCover';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createThemedStyles } from '../hooks/useTheme';
import { selectIsLocked, useSessionStore } from '../stores/sessionStore';

/** The modal layer of `Dialog` and `BottomSheet`. Tapping outside, or Android's Back, closes it. */
export function Overlay({ isVisible, label, onClose, style, children }) {
  const styles = useStyles();
  // A native modal would stay above the lock screen.
  const isLocked = useSessionStore(selectIsLocked);
  const animationType = useReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible && !isLocked}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
      <PrivacyCover />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));

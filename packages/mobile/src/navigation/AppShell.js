import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CrashBoundary } from './CrashBoundary';
import { watchDeepLinks } from './linking';
import { RootNavigator } from './RootNavigator';
import { PrivacyCover } from '../components/PrivacyCover';
import { Toast } from '../components/Toast';
import { useAttemptResolution } from '../hooks/useAttemptResolution';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { useReminders } from '../hooks/useReminders';
import { useSessionLock } from '../hooks/useSessionLock';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useTokenRenewal } from '../hooks/useTokenRenewal';
import { LockScreen } from '../screens/lock/LockScreen';
import { selectIsLocked, useSessionStore } from '../stores/sessionStore';

/** Runs the app-wide monitors. A locked app keeps its screens mounted, so nothing typed is lost. */
export function AppShell({ initialNavigationState }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isLocked = useSessionStore(selectIsLocked);
  useEffect(() => watchDeepLinks(), []);
  useSessionLock();
  useConnectivityMonitor();
  useTokenRenewal();
  useAttemptResolution();
  useReminders();

  return (
    <View style={styles.shell}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View aria-hidden={isLocked} collapsable={false} style={isLocked ? styles.hidden : styles.shell}>
        <CrashBoundary>
          <RootNavigator initialState={initialNavigationState} />
        </CrashBoundary>
        <Toast />
      </View>
      {isLocked ? <LockScreen /> : <PrivacyCover />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.background },
  // On iOS, `display: 'none'` destroys the native views and their scroll offsets.
  hidden: Platform.select({
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
}));

import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';
import { Toast } from '../components/Toast';
import { useAttemptResolution } from '../hooks/useAttemptResolution';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { useReminders } from '../hooks/useReminders';
import { useSessionLock } from '../hooks/useSessionLock';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useTokenRenewal } from '../hooks/useTokenRenewal';
import { LockScreen } from '../screens/lock/LockScreen';
import { PrivacyCover } from '../screens/lock/PrivacyCover';
import { selectIsLocked, useSessionStore } from '../stores/sessionStore';

/** Runs the app-wide monitors. A locked app keeps its screens mounted, so nothing typed is lost. */
export function AppShell({ initialNavigationState }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isLocked = useSessionStore(selectIsLocked);
  const { isCovered } = useSessionLock();
  useConnectivityMonitor();
  useTokenRenewal();
  useAttemptResolution();
  useReminders();

  return (
    <View style={styles.shell}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={isLocked ? styles.hidden : styles.shell}>
        <CrashBoundary>
          <RootNavigator initialState={initialNavigationState} />
        </CrashBoundary>
        <Toast />
      </View>
      {isLocked && <LockScreen />}
      {isCovered && !isLocked && <PrivacyCover />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.background },
  hidden: { display: 'none' },
}));

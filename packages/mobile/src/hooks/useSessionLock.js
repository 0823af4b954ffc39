import { useEffect } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';

import { LOCK_AFTER_BACKGROUND_MS } from '../constants/timing';
import { getDeviceAdapters } from '../services/deviceAdapters';
import { useConnectivityStore } from '../stores/connectivityStore';
import { useSessionStore } from '../stores/sessionStore';

// From Android 13, plugins/withHiddenRecentsPreview.js hides the app switcher's preview. Earlier
// versions can hide it only by blocking every capture.
const MIN_RECENTS_CONTROL_API_LEVEL = 33;

/** Locks the session after 5 minutes in the background, and hides the app from the app switcher. */
export function useSessionLock() {
  useEffect(() => {
    if (Platform.OS === 'android' && Platform.Version < MIN_RECENTS_CONTROL_API_LEVEL) {
      getDeviceAdapters().screenCapture.blockCapture('appSwitcher');
    }
  }, []);

  useEffect(() => {
    let backgroundedAt = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundedAt ??= Date.now();
      }
      if (appState === 'active' && backgroundedAt !== null) {
        lockAfterAbsence(Date.now() - backgroundedAt);
        backgroundedAt = null;
      }
      useConnectivityStore.setState({ isForeground: backgroundedAt === null });
      useSessionStore.setState({ isCovered: appState !== 'active' });
    });
    return () => subscription.remove();
  }, []);
}

function lockAfterAbsence(absenceMs) {
  const wasClockSetBack = absenceMs < 0;
  if (absenceMs >= LOCK_AFTER_BACKGROUND_MS || wasClockSetBack) {
    Keyboard.dismiss();
    useSessionStore.setState({ isLocked: true });
  }
}

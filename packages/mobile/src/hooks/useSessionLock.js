import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { LOCK_AFTER_BACKGROUND_MS } from '../constants/timing';
import { useConnectivityStore } from '../stores/connectivityStore';
import { useSessionStore } from '../stores/sessionStore';

/**
 * Locks the session after 5 minutes in the background.
 * @returns {{isCovered: boolean}} True while the app switcher could show the screen.
 */
export function useSessionLock() {
  const [isCovered, setIsCovered] = useState(false);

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
      setIsCovered(appState !== 'active');
    });
    return () => subscription.remove();
  }, []);

  return { isCovered };
}

function lockAfterAbsence(absenceMs) {
  const wasClockSetBack = absenceMs < 0;
  if (absenceMs >= LOCK_AFTER_BACKGROUND_MS || wasClockSetBack) {
    Keyboard.dismiss();
    useSessionStore.setState({ isLocked: true });
  }
}

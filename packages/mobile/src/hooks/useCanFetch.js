import { useConnectivityStore, useIsOffline } from '../stores/connectivityStore';
import { selectIsLocked, useSessionStore } from '../stores/sessionStore';

/** Automatic requests run only while the app is online, in the foreground and unlocked. */
export function useCanFetch() {
  const isOffline = useIsOffline();
  const isForeground = useConnectivityStore((state) => state.isForeground);
  const isLocked = useSessionStore(selectIsLocked);
  return !isOffline && isForeground && !isLocked;
}

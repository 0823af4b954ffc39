import { useEffect } from 'react';

import { useCanFetch } from './useCanFetch';
import { getDeviceAdapters } from '../services/deviceAdapters';
import { reportUnexpectedError } from '../services/errors';
import { clearReminders, refreshReminderPermission, syncReminders } from '../services/reminders';
import { useConnectivityStore } from '../stores/connectivityStore';
import { requestLink } from '../stores/linkStore';
import { useQueryCacheStore } from '../stores/queryCacheStore';
import { useReminderStore } from '../stores/reminderStore';
import { selectAudience, useSessionStore } from '../stores/sessionStore';

// On a weak signal, the visible screen gets the connection first.
const SYNC_DELAY_MS = 2_000;

function selectAccountHolderId(state) {
  return selectAudience(state) === 'accountHolder' ? state.customer.id : null;
}

// An expired session keeps its customer, and therefore its reminders.
function clearRemindersAtSignOut(session, previousSession) {
  if (previousSession.customer && !session.customer) {
    clearReminders();
  }
}

/** Keeps the phone's reminders equal to the server's: at sign-in, on return to the app and after each write. */
export function useReminders() {
  const customerId = useSessionStore(selectAccountHolderId);
  const isForeground = useConnectivityStore((state) => state.isForeground);
  const isGranted = useReminderStore((state) => state.permission === 'granted');
  const requests = useQueryCacheStore((state) => state.requests);
  const canSync = useCanFetch() && isGranted && customerId !== null;

  useEffect(() => getDeviceAdapters().notifications.watchReminderTaps(requestLink), []);
  useEffect(() => useSessionStore.subscribe(clearRemindersAtSignOut), []);

  useEffect(() => {
    if (isForeground) {
      refreshReminderPermission().catch(reportUnexpectedError);
    }
  }, [isForeground]);

  useEffect(() => {
    if (!canSync) {
      return undefined;
    }
    const timer = setTimeout(() => syncReminders(customerId).catch(reportUnexpectedError), SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canSync, customerId, requests]);
}

import { useEffect, useEffectEvent } from 'react';

import { useOpenLink } from '../hooks/useOpenLink';
import { useReminderStore } from '../stores/reminderStore';

// The session has usually expired when a reminder is tapped. The sign-in that follows discards the
// open screens, so a recent tap is opened again when the tabs return.
const TAP_LIFETIME_MS = 5 * 60_000;

/** Opens the subject of a tapped reminder. The tabs mount it, because only account holders have them. */
export function useReminderLink() {
  const lastTap = useReminderStore((state) => state.lastTap);
  const openLink = useEffectEvent(useOpenLink());

  useEffect(() => {
    if (!lastTap || Date.now() - lastTap.tappedAt > TAP_LIFETIME_MS) {
      return undefined;
    }
    // The parent navigator accepts actions only after its own effects, which run after this one.
    const timer = setTimeout(() => openLink(lastTap.link));
    return () => clearTimeout(timer);
  }, [lastTap]);
}

import { useEffect, useEffectEvent } from 'react';

import { useOpenLink } from '../hooks/useOpenLink';
import { useLinkStore } from '../stores/linkStore';

// The session has usually expired when a link is opened. The sign-in that follows discards the
// open screens, so a recent link is opened again when the tabs return.
const REQUEST_LIFETIME_MS = 5 * 60_000;

/** Opens the link of `requestLink`. The tabs mount it, because only account holders have them. */
export function useRequestedLink() {
  const lastRequest = useLinkStore((state) => state.lastRequest);
  const openLink = useEffectEvent(useOpenLink());

  useEffect(() => {
    if (!lastRequest || Date.now() - lastRequest.requestedAt > REQUEST_LIFETIME_MS) {
      return undefined;
    }
    // The parent navigator accepts actions only after its own effects, which run after this one.
    const timer = setTimeout(() => openLink(lastRequest.link));
    return () => clearTimeout(timer);
  }, [lastRequest]);
}

import { create } from 'zustand';

export const useLinkStore = create(() => ({
  /** @type {{link: string, requestedAt: number} | null} */
  lastRequest: null,
}));

/** Records an app path that was opened from outside: a reminder or a deep link. */
export function requestLink(link) {
  useLinkStore.setState({ lastRequest: { link, requestedAt: Date.now() } });
}

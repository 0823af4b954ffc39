import i18next from 'i18next';

import { listMessages } from '../../services/api/support';
import { useQueryCacheStore } from '../../stores/queryCacheStore';

export const THREAD_KEY = 'messages';

const MAX_CACHED_MESSAGE_COUNT = 200;

export function getCachedData(key) {
  return useQueryCacheStore.getState().entries[key]?.data;
}

/** Returns the newest messages. It downloads only those that the cache lacks, which keeps a poll small. */
export async function fetchThread() {
  const { language } = i18next;
  const cachedThread = getCachedData(THREAD_KEY);
  // The server translates the bot's messages, so a change of language invalidates them.
  if (cachedThread?.language !== language || cachedThread.items.length > MAX_CACHED_MESSAGE_COUNT) {
    return { ...(await listMessages()), language };
  }

  const after = cachedThread.items[0]?.sequenceNumber ?? 0;
  const page = await listMessages({ after });
  const continuesCache = page.items.length === 0 || page.items.at(-1).sequenceNumber === after + 1;
  if (!continuesCache) {
    return { ...page, language };
  }
  return { ...cachedThread, conversation: page.conversation, items: [...page.items, ...cachedThread.items] };
}

export function fetchThreadPage(cursor) {
  return cursor ? listMessages({ cursor }) : fetchThread();
}

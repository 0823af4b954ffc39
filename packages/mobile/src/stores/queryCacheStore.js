import { create } from 'zustand';

import { readEncryptedItem, removeEncryptedItem, writeEncryptedItem } from '../services/encryptedStorage';
import { reportUnexpectedError } from '../services/errors';
import { getServerTime } from '../utils/serverClock';

/** Increase it when a cached response changes shape; the stored cache is then discarded. */
const CACHE_VERSION = 1;
const MAX_ENTRY_COUNT = 200;
// Android cannot read a stored value above 2 MB, and base64 adds a third.
const MAX_STORED_CHARACTER_COUNT = 700_000;
const PERSIST_DELAY_MS = 250;

export const useQueryCacheStore = create(() => ({
  customerId: null,
  /** @type {Record<string, {data: unknown, updatedAt: number}>} Least recently written first. */
  entries: {},
  /** The requests in flight, by key. Replacing the map discards their responses and refetches. */
  requests: new Map(),
}));

let persistTimer = null;

function getStorageName(customerId) {
  return `queryCache.${customerId}`;
}

export async function openQueryCache(customerId) {
  const stored = await readEncryptedItem(getStorageName(customerId));
  useQueryCacheStore.setState({
    customerId,
    entries: stored?.version === CACHE_VERSION ? stored.entries : {},
    requests: new Map(),
  });
}

export async function deleteQueryCache() {
  const { customerId } = useQueryCacheStore.getState();
  useQueryCacheStore.setState({ customerId: null, entries: {}, requests: new Map() });
  if (customerId) {
    await removeEncryptedItem(getStorageName(customerId));
  }
}

export function setQueryData(key, data) {
  const otherEntries = Object.entries(useQueryCacheStore.getState().entries).filter(([otherKey]) => otherKey !== key);
  const entries = [...otherEntries, [key, { data, updatedAt: getServerTime() }]].slice(-MAX_ENTRY_COUNT);
  useQueryCacheStore.setState({ entries: Object.fromEntries(entries) });
  clearTimeout(persistTimer);
  persistTimer = setTimeout(() => persistCache().catch(reportUnexpectedError), PERSIST_DELAY_MS);
}

/** Makes the visible queries fetch again. Call it after a write. */
export function invalidateQueries() {
  useQueryCacheStore.setState({ requests: new Map() });
}

async function persistCache() {
  const { customerId, entries } = useQueryCacheStore.getState();
  if (customerId) {
    await writeEncryptedItem(getStorageName(customerId), {
      version: CACHE_VERSION,
      entries: selectEntriesToStore(entries),
    });
  }
}

/** Keeps the most recent entries that fit. */
function selectEntriesToStore(entries) {
  const selectedEntries = [];
  let freeCharacterCount = MAX_STORED_CHARACTER_COUNT;
  for (const entry of Object.entries(entries).reverse()) {
    const characterCount = JSON.stringify(entry).length;
    if (characterCount <= freeCharacterCount) {
      selectedEntries.unshift(entry);
      freeCharacterCount -= characterCount;
    }
  }
  return Object.fromEntries(selectedEntries);
}

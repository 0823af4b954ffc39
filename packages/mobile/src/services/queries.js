import { setQueryData, useQueryCacheStore } from '../stores/queryCacheStore';

/**
 * Fetches a query into the cache. Concurrent callers share one request, unless a write or a change
 * of customer has made it stale.
 */
export function refreshQuery(key, fetchData) {
  const { requests } = useQueryCacheStore.getState();
  if (!requests.has(key)) {
    requests.set(
      key,
      fetchIntoCache(key, fetchData, requests).finally(() => requests.delete(key)),
    );
  }
  return requests.get(key);
}

async function fetchIntoCache(key, fetchData, requests) {
  const data = await fetchData();
  const isStale = useQueryCacheStore.getState().requests !== requests;
  if (!isStale) {
    setQueryData(key, data);
  }
}

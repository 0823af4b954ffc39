import { setQueryData } from '../../stores/queryCacheStore';

export function getHedgeQueryKey(hedgeId) {
  return `hedges/${hedgeId}`;
}

/** Shows a write's response on the detail screen with no further request. */
export function cacheHedge(hedge) {
  setQueryData(getHedgeQueryKey(hedge.id), hedge);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useCanFetch } from './useCanFetch';
import { useInterval } from './useInterval';
import { POLL_INTERVAL_MS } from '../constants/timing';
import { reportUnexpectedError } from '../services/errors';
import { refreshQuery } from '../services/queries';
import { useQueryCacheStore } from '../stores/queryCacheStore';

/**
 * Returns cached data at once, and refreshes it when the screen gains focus, after a write and on
 * reconnection.
 *
 * @template Data
 * @param {string} key Names the request with every parameter, such as `quotas/${quotaId}`.
 * @param {() => Promise<Data>} fetchData
 * @param {{isPolling?: boolean, isEnabled?: boolean}} [options]
 * @returns {{data?: Data, updatedAt?: number, error: Error | null, refetch: () => Promise<void>}}
 */
export function useCachedQuery(key, fetchData, { isPolling = false, isEnabled = true } = {}) {
  const entry = useQueryCacheStore((state) => state.entries[key]);
  const requests = useQueryCacheStore((state) => state.requests);
  const [failure, setFailure] = useState(null);
  const isFocused = useIsFocused();
  const isActive = useCanFetch() && isFocused && isEnabled;

  function refetch() {
    return refreshQuery(key, fetchData).then(
      () => setFailure(null),
      (error) => {
        reportUnexpectedError(error);
        // The offline banner reports an unreachable API, and the query runs again on reconnection.
        setFailure(error.kind === 'unreachable' ? null : { key, error });
      },
    );
  }

  const refetchLatest = useEffectEvent(refetch);
  useEffect(() => {
    if (isActive) {
      refetchLatest();
    }
  }, [key, isActive, requests]);
  useInterval(refetch, POLL_INTERVAL_MS, { isEnabled: isActive && isPolling });

  return {
    data: entry?.data,
    updatedAt: entry?.updatedAt,
    error: failure?.key === key ? failure.error : null,
    refetch,
  };
}

import { useEffect, useRef } from 'react';

import { routes } from './routes';
import { useCanFetch } from '../hooks/useCanFetch';
import { reportUnexpectedError } from '../services/errors';
import { refreshQuery } from '../services/queries';

// On a weak signal, the visible screen gets the connection first.
const PREFETCH_DELAY_MS = 1_500;

/** Caches each main screen once, so that it opens offline even if it was never visited. */
export function usePrefetch() {
  const canFetch = useCanFetch();
  const fetchedKeys = useRef(new Set());

  useEffect(() => {
    if (!canFetch) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const queries = routes.flatMap((route) => Object.entries(route.prefetch ?? {}));
      for (const [key, fetchData] of queries.filter(([queryKey]) => !fetchedKeys.current.has(queryKey))) {
        refreshQuery(key, fetchData).then(() => fetchedKeys.current.add(key), reportUnexpectedError);
      }
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canFetch]);
}

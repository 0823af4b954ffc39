import { useState } from 'react';

import { useAction } from './useAction';
import { useCachedQuery } from './useCachedQuery';
import { useIsOffline } from '../stores/connectivityStore';

/**
 * A `useCachedQuery` for `{items, nextCursor}` pages. Only the first page is cached. The later ones
 * are kept while they still continue it, so a new row on top can leave no gap.
 *
 * @param {(cursor?: string) => Promise<{items: object[], nextCursor: string | null}>} fetchPage
 */
export function usePagedQuery(key, fetchPage, options) {
  const query = useCachedQuery(key, () => fetchPage(), options);
  const isOffline = useIsOffline();
  const [loadedPages, setLoadedPages] = useState(null);
  const firstCursor = query.data?.nextCursor ?? null;
  const continuesFirstPage = loadedPages?.key === key && loadedPages.firstCursor === firstCursor;
  const laterPages = continuesFirstPage ? loadedPages : { items: [], nextCursor: firstCursor };

  const nextPage = useAction(async () => {
    const page = await fetchPage(laterPages.nextCursor);
    setLoadedPages({ key, firstCursor, items: [...laterPages.items, ...page.items], nextCursor: page.nextCursor });
  });

  const hasNextPage = laterPages.nextCursor !== null;
  return {
    ...query,
    items: query.data ? [...query.data.items, ...laterPages.items] : [],
    hasNextPage,
    isLoadingNextPage: nextPage.isRunning,
    nextPageError: nextPage.error,
    loadNextPage: () => hasNextPage && !isOffline && nextPage.run(),
  };
}

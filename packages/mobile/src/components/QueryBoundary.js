import { useTranslation } from 'react-i18next';

import { CacheTimestamp } from './CacheTimestamp';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';
import { ErrorPanel } from './ErrorPanel';
import { ListSkeleton, Skeleton } from './Skeleton';
import { useAction } from '../hooks/useAction';
import { useIsOffline } from '../stores/connectivityStore';

/**
 * Renders `children(data)` for a `useCachedQuery` result, or its loading, error, offline or empty state.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.skeleton] Placeholders in the content's shape.
 * @param {import('react').ReactNode} [props.emptyState] Shown when `isEmpty(data)`; by default for an empty array.
 * @param {boolean} [props.hasOwnTimestamp] The content shows its own `CacheTimestamp`.
 * @param {boolean} [props.isCompact] The query fills a section, not the screen.
 */
export function QueryBoundary({
  query,
  skeleton,
  emptyState,
  isEmpty = (data) => data.length === 0,
  hasOwnTimestamp,
  isCompact,
  children,
}) {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} isCompact={isCompact} />;
  }
  return (
    <>
      <StaleDataNotice query={query} hasOwnTimestamp={hasOwnTimestamp} />
      {emptyState && isEmpty(query.data) ? emptyState : children(query.data)}
    </>
  );
}

/** What a query with no data shows. */
export function QueryFallback({ query, skeleton = <ListSkeleton />, isCompact }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.noCacheTitle')}
        message={t('offline.noCacheMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (query.error) {
    return <ErrorPanel error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}

/** Says that cached data could not be refreshed, and how old it is. */
export function StaleDataNotice({ query, hasOwnTimestamp = false }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const retry = useAction(query.refetch);
  return (
    <>
      {!isOffline && (
        <ErrorNotice
          error={query.error}
          action={{ label: t('common.tryAgain'), onPress: retry.run, isLoading: retry.isRunning }}
        />
      )}
      {(isOffline || query.error) && !hasOwnTimestamp && <CacheTimestamp updatedAt={query.updatedAt} />}
    </>
  );
}

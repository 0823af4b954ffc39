import { useTranslation } from 'react-i18next';

import { HedgeRow } from './HedgeRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listHedges } from '../../services/api/hedges';

export function HedgeHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const hedgesQuery = usePagedQuery('hedges', listHedges);
  const { items, updatedAt, hasNextPage, loadNextPage, isLoadingNextPage, nextPageError } = hedgesQuery;

  const emptyState = (
    <EmptyState
      icon="documents-outline"
      title={t('hedge.history.emptyTitle')}
      message={t('hedge.history.emptyMessage')}
      action={{
        label: t('hedge.commodityForm.title'),
        requiresConnection: true,
        onPress: () => navigation.navigate('CommodityHedge'),
      }}
    />
  );

  return (
    <Screen title={t('hedge.history.title')} onRefresh={hedgesQuery.refetch}>
      <QueryBoundary query={hedgesQuery} isEmpty={() => items.length === 0} emptyState={emptyState}>
        {() => (
          <ListCard>
            {items.map((hedge) => (
              <HedgeRow key={hedge.id} hedge={hedge} updatedAt={updatedAt} />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
      {hasNextPage && (
        <SubmitAction
          variant="secondary"
          label={t('hedge.history.loadMore')}
          action={{ run: loadNextPage, isRunning: isLoadingNextPage, error: nextPageError }}
        />
      )}
    </Screen>
  );
}

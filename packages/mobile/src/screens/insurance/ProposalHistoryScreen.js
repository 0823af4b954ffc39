import { useTranslation } from 'react-i18next';

import { ProposalList } from './ProposalList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listProposals } from '../../services/api/insurance';

export function ProposalHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const historyQuery = usePagedQuery('insurance/proposals', listProposals);
  const emptyState = (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('insurance.history.emptyTitle')}
      message={t('insurance.history.emptyMessage')}
      action={{ label: t('insurance.requestQuote'), onPress: navigation.goBack }}
    />
  );

  return (
    <Screen title={t('insurance.history.title')} onRefresh={historyQuery.refetch}>
      <QueryBoundary query={historyQuery} isEmpty={({ items }) => items.length === 0} emptyState={emptyState}>
        {() => <ProposalList proposals={historyQuery.items} />}
      </QueryBoundary>
      <ErrorNotice error={historyQuery.nextPageError} />
      {historyQuery.hasNextPage && (
        <Button
          variant="secondary"
          requiresConnection
          label={t('insurance.history.showOlder')}
          isLoading={historyQuery.isLoadingNextPage}
          onPress={historyQuery.loadNextPage}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ConfirmAction } from '../../components/ConfirmAction';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SummarySkeleton } from '../../components/Skeleton';
import { StatusCard } from '../../components/StatusCard';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { buildRecoveryCancellationRequest, listPendingRecoveries } from '../../services/api/recoveries';
import { setQueryData } from '../../stores/queryCacheStore';
import { formatDate } from '../../utils/dates';

const QUERY_KEY = 'pendingRecoveries';

/** Shows a signed-in customer the requests for access to their account, and cancels them all. */
export function PendingRecoveriesScreen({ navigation }) {
  const { t } = useTranslation();
  const [hasCancelled, setHasCancelled] = useState(false);
  const query = useCachedQuery(QUERY_KEY, listPendingRecoveries);
  const requestCount = query.data?.length ?? 0;
  const mutation = useConfirmedMutation({
    request: buildRecoveryCancellationRequest(),
    summary: { title: t('pendingRecoveries.summary') },
    onSuccess() {
      setQueryData(QUERY_KEY, []);
      setHasCancelled(true);
    },
  });

  const emptyKey = hasCancelled ? 'pendingRecoveries.cancelled' : 'pendingRecoveries.empty';
  const emptyState = (
    <EmptyState
      icon="shield-checkmark-outline"
      color="positive"
      title={t(`${emptyKey}.title`)}
      message={t(`${emptyKey}.message`)}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
  const footer = requestCount > 0 && <ConfirmAction mutation={mutation} label={t('pendingRecoveries.cancel')} />;

  return (
    <Screen title={t('pendingRecoveries.title')} footer={footer} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<SummarySkeleton />} emptyState={emptyState}>
        {(recoveries) => <PendingRecoveryList recoveries={recoveries} />}
      </QueryBoundary>
    </Screen>
  );
}

function PendingRecoveryList({ recoveries }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        icon="warning-outline"
        color="negative"
        title={t('pendingRecoveries.heading')}
        message={t('pendingRecoveries.message')}
      />
      <Section title={t('pendingRecoveries.listTitle')}>
        <ListCard>
          {recoveries.map(({ id, createdAt }) => (
            <ListRow
              key={id}
              icon="phone-portrait-outline"
              title={t('pendingRecoveries.request')}
              subtitle={t('common.brasiliaTime', { time: formatDate(createdAt, 'dayMonthTime') })}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

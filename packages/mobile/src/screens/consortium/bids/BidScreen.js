import { useTranslation } from 'react-i18next';

import { BidSimulator } from './BidSimulator';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { finishFlow } from '../../../navigation/actions';
import { useQuotaQuery } from '../queries';
import { DetailSkeleton } from '../skeletons';

export function BidScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quotaId } = route.params;
  const quotaQuery = useQuotaQuery(quotaId);
  const detail = quotaQuery.data;

  if (detail && !detail.quota.bidRefusal) {
    return <BidSimulator {...detail} />;
  }
  const payAction = {
    label: t('instalments.pay'),
    requiresConnection: true,
    onPress: () => navigation.replace('InstalmentReview', { quotaId }),
  };
  const viewAction = { label: t('quotas.view'), onPress: () => finishFlow(navigation, 'QuotaDetail', { quotaId }) };

  return (
    <Screen title={t('bids.place')} onRefresh={quotaQuery.refetch}>
      <QueryBoundary query={quotaQuery} skeleton={<DetailSkeleton />}>
        {({ quota: { bidRefusal } }) => (
          <EmptyState
            icon="gavel"
            color="warning"
            title={t('bids.unavailable')}
            message={bidRefusal.message}
            action={bidRefusal.code === 'instalment_overdue' ? payAction : viewAction}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

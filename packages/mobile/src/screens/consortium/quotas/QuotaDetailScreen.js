import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AutoDebitRow } from './AutoDebitRow';
import { QuotaCard } from './QuotaCard';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { formatCents } from '../../../utils/formatNumber';
import { OpenBidCard } from '../bids/OpenBidCard';
import { NextDrawSection } from '../draws/NextDrawSection';
import { PastDrawsSection } from '../draws/PastDrawsSection';
import { useQuotaQuery } from '../queries';
import { DetailSkeleton } from '../skeletons';

export function QuotaDetailScreen({ route }) {
  const { t } = useTranslation();
  const quotaQuery = useQuotaQuery(route.params.quotaId);

  return (
    <Screen title={t('quotas.detailTitle')} onRefresh={quotaQuery.refetch}>
      <QueryBoundary query={quotaQuery} skeleton={<DetailSkeleton />}>
        {({ quota, nextDrawCommitment, draws, cancellationRefund }) => (
          <>
            <QuotaCard quota={quota} />
            {quota.bid && <OpenBidCard quota={quota} />}
            <QuotaMenu quota={quota} isCancellable={Boolean(cancellationRefund)} />
            {quota.status === 'active' && <NextDrawSection group={quota.group} commitment={nextDrawCommitment} />}
            {draws.length > 0 && <PastDrawsSection draws={draws} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function QuotaMenu({ quota, isCancellable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { quotaId: quota.id });
  const scheduleNotes = [
    quota.overdueCount > 0 && t('instalments.overdueCount', { count: quota.overdueCount }),
    quota.dueCount > 0 && t('instalments.debt', { amount: formatCents(quota.debtCents) }),
  ];

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={t('instalments.title')}
        subtitle={scheduleNotes.filter(Boolean).join(' · ')}
        onPress={() => openScreen('InstalmentList')}
      />
      {quota.dueCount > 0 && <AutoDebitRow quota={quota} />}
      {quota.status === 'letter_used' && (
        <ListRow icon="ribbon-outline" title={t('letters.title')} onPress={() => openScreen('CreditLetter')} />
      )}
      <ListRow icon="document-text-outline" title={t('quotas.contract')} onPress={() => openScreen('QuotaContract')} />
      {isCancellable && (
        <ListRow
          icon="close-circle-outline"
          iconColor="negative"
          title={t('quotaCancellation.title')}
          onPress={() => openScreen('CancellationReview')}
        />
      )}
    </ListCard>
  );
}

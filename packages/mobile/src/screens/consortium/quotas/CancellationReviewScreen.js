import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Notice } from '../../../components/Notice';
import { ReviewLayout } from '../../../components/ReviewLayout';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { finishFlow } from '../../../navigation/actions';
import { buildCancellationRequest } from '../../../services/api/consortiums';
import { showToast } from '../../../stores/toastStore';
import { formatDate } from '../../../utils/dates';
import { FallbackScreen } from '../FallbackScreen';
import { useQuotaQuery } from '../queries';
import { formatQuotaName } from '../quotaText';

export function CancellationReviewScreen({ route }) {
  const { t } = useTranslation();
  const quotaQuery = useQuotaQuery(route.params.quotaId);
  const detail = quotaQuery.data;

  if (!detail?.cancellationRefund) {
    return (
      <FallbackScreen
        title={t('quotaCancellation.title')}
        query={quotaQuery}
        unavailableMessage={t('quotaCancellation.unavailable')}
      />
    );
  }
  return <CancellationReview quota={detail.quota} refund={detail.cancellationRefund} onRefusal={quotaQuery.refetch} />;
}

function CancellationReview({ quota, refund, onRefusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const mutation = useConfirmedMutation({
    request: buildCancellationRequest(quota.id, refund.amountCents),
    summary: { title: t('quotaCancellation.summary', { quotaName: formatQuotaName(quota) }) },
    onSuccess() {
      showToast(t('quotaCancellation.done'));
      finishFlow(navigation, 'QuotaDetail', { quotaId: quota.id });
    },
    onRefusal,
  });

  return (
    <ReviewLayout
      title={t('quotaCancellation.title')}
      amountLabel={t('quotaCancellation.refund')}
      amountCents={refund.amountCents}
      mutation={mutation}
      confirmLabel={t('quotaCancellation.confirm')}
    >
      <ListCard>
        <DetailRow
          label={t('quotaCancellation.refundDate')}
          value={refund.isPaid ? t('quotaCancellation.now') : formatDate(refund.date)}
          isEmphasized
        />
        <DetailRow label={t('quotas.quota')} value={formatQuotaName(quota)} />
        <DetailRow label={t('instalments.progress')} value={String(quota.paidCount)} />
      </ListCard>
      {refund.isPaid ? (
        <Notice message={t('quotaCancellation.fullRefund')} />
      ) : (
        <Notice tone="warning" message={t('quotaCancellation.partialRefund')} />
      )}
    </ReviewLayout>
  );
}

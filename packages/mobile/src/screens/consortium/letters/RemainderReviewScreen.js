import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Notice } from '../../../components/Notice';
import { ReviewLayout } from '../../../components/ReviewLayout';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { finishFlow } from '../../../navigation/actions';
import { buildLetterRemainderRequest } from '../../../services/api/consortiums';
import { showToast } from '../../../stores/toastStore';
import { formatCents } from '../../../utils/formatNumber';
import { FallbackScreen } from '../FallbackScreen';
import { useCreditLetterQuery } from '../queries';
import { formatQuotaName } from '../quotaText';

export function RemainderReviewScreen({ route }) {
  const { t } = useTranslation();
  const letterQuery = useCreditLetterQuery(route.params.quotaId);

  if (!letterQuery.data?.quota.letterAvailableCents) {
    return (
      <FallbackScreen
        title={t('letters.applyRemainder')}
        query={letterQuery}
        unavailableMessage={t('letters.nothingLeft')}
      />
    );
  }
  return <RemainderReview {...letterQuery.data} onRefusal={letterQuery.refetch} />;
}

function RemainderReview({ quota, remainderToDebtCents, remainderToAccountCents, dueCountAfterRemainder, onRefusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const mutation = useConfirmedMutation({
    request: buildLetterRemainderRequest(quota.id, quota.letterAvailableCents),
    summary: { title: t('letters.applyRemainder'), amountCents: quota.letterAvailableCents },
    onSuccess() {
      showToast(t('letters.remainderApplied'));
      finishFlow(navigation, 'QuotaDetail', { quotaId: quota.id });
    },
    onRefusal,
  });

  return (
    <ReviewLayout
      title={t('letters.applyRemainder')}
      amountLabel={t('letters.remainder')}
      amountCents={quota.letterAvailableCents}
      mutation={mutation}
    >
      <ListCard>
        <DetailRow label={t('quotas.quota')} value={formatQuotaName(quota)} />
        <DetailRow label={t('letters.toDebt')} value={formatCents(remainderToDebtCents)} />
        {remainderToAccountCents > 0 && (
          <DetailRow
            label={t('letters.toAccount')}
            value={formatCents(remainderToAccountCents)}
            valueColor="positive"
          />
        )}
        <DetailRow
          label={t('bids.dueCount')}
          value={t('bids.dueCountChange', { before: quota.dueCount, after: dueCountAfterRemainder })}
        />
      </ListCard>
      <Notice tone="warning" message={t('letters.remainderWarning')} />
    </ReviewLayout>
  );
}

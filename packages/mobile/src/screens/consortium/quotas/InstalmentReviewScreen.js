import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ReviewLayout } from '../../../components/ReviewLayout';
import { useBalanceHint } from '../../../hooks/useBalanceHint';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { finishWithReceipt } from '../../../navigation/actions';
import { buildInstalmentPaymentRequest } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { FallbackScreen } from '../FallbackScreen';
import { useQuotaQuery } from '../queries';
import { formatQuotaName } from '../quotaText';

export function InstalmentReviewScreen({ route }) {
  const { t } = useTranslation();
  const quotaQuery = useQuotaQuery(route.params.quotaId);
  const quota = quotaQuery.data?.quota;

  if (!quota?.nextInstalment) {
    return (
      <FallbackScreen title={t('instalments.pay')} query={quotaQuery} unavailableMessage={t('instalments.noneLeft')} />
    );
  }
  return <InstalmentReview quota={quota} onRefusal={quotaQuery.refetch} />;
}

function InstalmentReview({ quota, onRefusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceHint = useBalanceHint();
  const { number, status, dueDate, amountCents, fineCents, interestCents, totalCents } = quota.nextInstalment;
  const isOverdue = status === 'overdue';

  const mutation = useConfirmedMutation({
    request: buildInstalmentPaymentRequest(quota.id, quota.nextInstalment),
    summary: { title: t('instalments.summary', { number, groupName: quota.group.name }), amountCents: totalCents },
    onSuccess: (transaction) => finishWithReceipt(navigation, transaction),
    onRefusal,
  });

  return (
    <ReviewLayout
      title={t('instalments.pay')}
      amountLabel={t('instalments.numberOfTerm', { number, termMonths: quota.group.termMonths })}
      amountCents={totalCents}
      mutation={mutation}
    >
      <ListCard>
        <DetailRow label={t('quotas.quota')} value={formatQuotaName(quota)} />
        <DetailRow
          label={t('instalments.dueDate')}
          value={formatDate(dueDate)}
          valueColor={isOverdue ? 'negative' : 'text'}
        />
        <DetailRow label={t('groups.instalment')} value={formatCents(amountCents)} />
        {isOverdue && <DetailRow label={t('instalments.fine')} value={formatCents(fineCents)} />}
        {isOverdue && <DetailRow label={t('instalments.interest')} value={formatCents(interestCents)} />}
      </ListCard>
      <ListCard>
        <ListRow icon="wallet-outline" title={t('instalments.paidFromAccount')} subtitle={balanceHint} />
      </ListCard>
      {quota.isAutoDebitEnabled && <Notice message={t('autoDebit.notChargedTwice')} />}
    </ReviewLayout>
  );
}

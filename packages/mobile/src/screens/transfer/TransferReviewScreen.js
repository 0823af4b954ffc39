import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { PartyCard } from '../../components/PartyCard';
import { ReviewLayout } from '../../components/ReviewLayout';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { finishWithReceipt } from '../../navigation/actions';
import { buildTransferRequest } from '../../services/api/transfers';
import { formatCents } from '../../utils/formatNumber';
import { formatPixKey } from '../../utils/pixKey';

export function TransferReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transfer, recipient, preview } = route.params;
  const party = recipient ?? { name: transfer.recipientName };

  const mutation = useConfirmedMutation({
    request: buildTransferRequest(transfer),
    summary: {
      title: t('transfer.summary', { name: party.name }),
      amountCents: transfer.amountCents,
      recipientKey: transfer.pixKey,
    },
    onSuccess: (transaction) => finishWithReceipt(navigation, transaction),
  });

  return (
    <ReviewLayout
      title={t('transfer.reviewTitle')}
      amountLabel={t('transfer.youWillSend')}
      amountCents={transfer.amountCents}
      mutation={mutation}
    >
      <PartyCard party={party} />
      <ListCard>
        <DetailRow label={t('transfer.key')} value={formatPixKey(transfer.pixKey)} />
        <DetailRow label={t('transfer.when')} value={t('transfer.now')} />
        {transfer.description !== '' && <DetailRow label={t('common.description')} value={transfer.description} />}
        <DetailRow label={t('transfer.fee')} value={t('transfer.free')} valueColor="positive" />
        <DetailRow label={t('transfer.balanceAfter')} value={formatCents(preview.balanceAfterCents)} />
      </ListCard>
      {!recipient && <Notice tone="warning" message={t('transfer.unverifiedName')} />}
      {recipient && preview.isFirstPayment && <Notice message={t('transfer.firstPayment')} />}
    </ReviewLayout>
  );
}

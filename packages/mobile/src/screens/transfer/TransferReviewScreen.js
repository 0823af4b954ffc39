import { useTranslation } from 'react-i18next';

import { formatExecutionTime } from './formatExecutionTime';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { PartyCard } from '../../components/PartyCard';
import { ReviewLayout } from '../../components/ReviewLayout';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { finishWithReceipt } from '../../navigation/actions';
import { buildTransferRequest } from '../../services/api/transfers';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';
import { formatPixKey } from '../../utils/pixKey';

/** Returns `[translation key, value]` pairs. The Pix rules hide the key of a code that has a txid. */
function listDestinationRows({ wireAccount, txid, pixKey, isFromBrCode }) {
  if (wireAccount) {
    return [
      ['bankAccount.branch', wireAccount.branch],
      ['bankAccount.account', wireAccount.accountNumber],
    ];
  }
  if (txid) {
    return [['transfer.txid', txid]];
  }
  const isUntypedCpf = isFromBrCode && /^\d{11}$/.test(pixKey);
  return isUntypedCpf ? [] : [['transfer.key', formatPixKey(pixKey)]];
}

export function TransferReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transfer, party, isVerified, preview } = route.params;
  const { executeAt } = preview;

  const mutation = useConfirmedMutation({
    request: buildTransferRequest(transfer),
    summary: {
      title: t(`transfer.summary.${transfer.type}`, { name: party.name }),
      amountCents: transfer.amountCents,
      recipientKey: transfer.pixKey ?? transfer.wireAccount.taxId,
    },
    onSuccess: (transaction) => finishWithReceipt(navigation, transaction),
  });

  return (
    <ReviewLayout
      title={t(`transfer.reviewTitle.${transfer.type}`)}
      amountLabel={t(executeAt ? 'wire.youWillSchedule' : 'transfer.youWillSend')}
      amountCents={transfer.amountCents}
      mutation={mutation}
    >
      {executeAt && (
        <Notice icon="time-outline" message={t('wire.scheduleNotice', { time: formatExecutionTime(executeAt) })} />
      )}
      <PartyCard party={party} />
      {!isVerified && <Notice tone="warning" message={t(`transfer.unverifiedName.${transfer.type}`)} />}
      <ListCard>
        {listDestinationRows(transfer).map(([labelKey, value]) => (
          <DetailRow key={labelKey} label={t(labelKey)} value={value} />
        ))}
        <DetailRow
          label={t('transfer.when')}
          value={executeAt ? formatDate(executeAt, 'dateTime') : t('transfer.now')}
        />
        {transfer.description !== '' && <DetailRow label={t('common.description')} value={transfer.description} />}
        <DetailRow label={t('transfer.fee')} value={t('transfer.free')} valueColor="positive" />
        <DetailRow label={t('transfer.balanceAfter')} value={formatCents(preview.balanceAfterCents)} />
      </ListCard>
      {isVerified && preview.isFirstPayment && <Notice message={t('transfer.firstPayment')} />}
    </ReviewLayout>
  );
}

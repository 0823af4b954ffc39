import { useTranslation } from 'react-i18next';

import { formatExecutionTime } from './formatExecutionTime';
import { Notice } from '../../components/Notice';
import { PartyCard } from '../../components/PartyCard';
import { ReviewLayout } from '../../components/ReviewLayout';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { finishFlow, finishWithReceipt } from '../../navigation/actions';
import { buildWireCancellationRequest } from '../../services/api/transfers';

export function WireCancelScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id: transactionId, amountCents, executeAt, recipient } = route.params.transaction;

  const mutation = useConfirmedMutation({
    request: buildWireCancellationRequest(transactionId),
    summary: { title: t('wire.cancelSummary', { name: recipient.name }), amountCents: -amountCents },
    onSuccess: (refund) => finishWithReceipt(navigation, refund),
  });
  const viewReceipt = {
    label: t('wire.viewReceipt'),
    onPress: () => finishFlow(navigation, 'Receipt', { transactionId }),
  };

  return (
    <ReviewLayout
      title={t('wire.cancel')}
      amountLabel={t('wire.backToAccount')}
      amountCents={-amountCents}
      mutation={mutation}
      confirmLabel={t('wire.confirmCancellation')}
      refusalActions={{ wire_not_scheduled: viewReceipt }}
    >
      <PartyCard party={recipient} />
      <Notice message={t('wire.cancelNotice', { time: formatExecutionTime(executeAt) })} />
    </ReviewLayout>
  );
}

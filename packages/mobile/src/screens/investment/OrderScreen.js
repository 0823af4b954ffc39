import { useTranslation } from 'react-i18next';

import { buildOrderReceipt, describeOrderStage } from './describeOrder';
import { OrderCancellation } from './OrderCancellation';
import { Notice } from '../../components/Notice';
import { QueryFallback, StaleDataNotice } from '../../components/QueryBoundary';
import { ReceiptLayout } from '../../components/ReceiptLayout';
import { Screen } from '../../components/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getOrder } from '../../services/api/investments';
import { useQueryCacheStore } from '../../stores/queryCacheStore';
import { formatDate } from '../../utils/dates';

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const queryKey = `orders/${orderId}`;
  const isPlaced = useQueryCacheStore((state) => state.entries[queryKey]?.data.status === 'placed');
  const orderQuery = useCachedQuery(queryKey, () => getOrder(orderId), { isPolling: isPlaced });
  const order = orderQuery.data;

  if (!order) {
    return (
      <Screen title={t('common.receipt')}>
        <QueryFallback query={orderQuery} />
      </Screen>
    );
  }

  const { stage, icon, color } = describeOrderStage(order);
  const paymentDate = stage === 'settling' && formatDate(order.execution.proceeds.paymentDate);
  const lead = (
    <>
      <StaleDataNotice query={orderQuery} />
      {stage !== 'filled' && (
        <Notice message={t(`order.stageNotices.${stage}`, { context: order.side, paymentDate })} />
      )}
      <OrderCancellation order={order} />
    </>
  );
  return <ReceiptLayout document={buildOrderReceipt(order)} icon={icon} iconColor={color} lead={lead} />;
}

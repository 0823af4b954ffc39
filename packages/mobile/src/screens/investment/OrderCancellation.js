import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheOrder } from './cacheOrder';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmAction } from '../../components/ConfirmAction';
import { Text } from '../../components/Text';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { buildOrderCancellationRequest } from '../../services/api/investments';
import { formatCents } from '../../utils/formatNumber';

/** The cancel button of an order. Its sheet stays open after the order fills, to show the refusal. */
export function OrderCancellation({ order }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mutation = useConfirmedMutation({
    request: buildOrderCancellationRequest(order.id),
    summary: { title: t('order.cancellationSummary', { name: order.product.name }), amountCents: order.amountCents },
    onSuccess(cancelledOrder) {
      setIsSheetVisible(false);
      cacheOrder(cancelledOrder);
    },
  });

  return (
    <>
      {order.isCancellable && (
        <Button
          requiresConnection
          variant="destructive"
          label={t('order.cancel')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('order.cancelQuestion')}
        onClose={() => setIsSheetVisible(false)}
        footer={<ConfirmAction mutation={mutation} />}
      >
        <Text color="textSecondary">
          {t(`order.cancelEffect.${order.side}`, { amount: formatCents(order.amountCents), name: order.product.name })}
        </Text>
      </BottomSheet>
    </>
  );
}

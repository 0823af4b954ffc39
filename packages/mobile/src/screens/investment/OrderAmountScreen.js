import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUnitPrice, translateForProduct } from './describeProduct';
import { ProductCard } from './ProductCard';
import { ListCard } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { KeyFigures } from '../../components/KeyFigures';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useBalanceHint } from '../../hooks/useBalanceHint';
import { useFormAction } from '../../hooks/useFormAction';
import { previewOrder } from '../../services/api/investments';
import { formatCents } from '../../utils/formatNumber';

export function OrderAmountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { side, product, availableCents } = route.params;
  const isBuy = side === 'buy';
  const balanceHint = useBalanceHint();
  const [isSellingAll, setIsSellingAll] = useState(false);
  const form = useForm({ defaultValues: { amountCents: 0 } });

  async function reviewOrder(values) {
    const orderRequest = { productId: product.id, side, ...values };
    navigation.navigate('OrderReview', { orderRequest, preview: await previewOrder(orderRequest) });
  }

  const reviewAmount = useFormAction(form, reviewOrder);
  const reviewFullSale = useAction(() => reviewOrder({ sellAll: true }));
  const figures = [
    isBuy && { label: t('product.minimum'), value: formatCents(product.minCents) },
    product.type === 'stock' && {
      label: t('investment.lastPrice'),
      value: formatUnitPrice(product, product.unitPrice),
    },
  ];

  return (
    <Screen
      title={translateForProduct(product, `order.action.${side}`)}
      footer={<SubmitAction action={isSellingAll ? reviewFullSale : reviewAmount} label={t('common.review')} />}
    >
      <StepHeading title={translateForProduct(product, `order.amountQuestion.${side}`)} />
      <ProductCard product={product} />
      {!isSellingAll && (
        <AmountField
          control={form.control}
          name="amountCents"
          label={t('common.amount')}
          hint={isBuy ? balanceHint : undefined}
          isLarge
          autoFocus={isBuy}
        />
      )}
      {!isBuy && (
        <ListCard>
          <SwitchRow
            title={translateForProduct(product, 'order.sellAll')}
            subtitle={t('common.availableBalance', { amount: formatCents(availableCents) })}
            isOn={isSellingAll}
            onChange={setIsSellingAll}
          />
        </ListCard>
      )}
      <KeyFigures figures={figures.filter(Boolean)} />
    </Screen>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PayeeCard } from './PayeeCard';
import { AmountField } from '../../components/form/AmountField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useBalanceHint } from '../../hooks/useBalanceHint';
import { useFormAction } from '../../hooks/useFormAction';
import { previewBill } from '../../services/api/bills';

export function BillAmountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { digitableLine } = route.params.preview;
  const balanceHint = useBalanceHint();
  const form = useForm({ defaultValues: { amountCents: 0 } });
  const submit = useFormAction(form, async ({ amountCents }) => {
    const preview = await previewBill({ digitableLine, amountCents });
    navigation.navigate('BillReview', { preview });
  });

  return (
    <Screen title={t('bill.title')} footer={<SubmitAction action={submit} label={t('common.review')} />}>
      <StepHeading title={t('bill.amountQuestion')} message={t('bill.amountReason')} />
      <PayeeCard preview={route.params.preview} />
      <AmountField
        control={form.control}
        name="amountCents"
        label={t('common.amount')}
        hint={balanceHint}
        isLarge
        autoFocus
      />
    </Screen>
  );
}

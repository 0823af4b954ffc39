import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/form/AmountField';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { PartyCard } from '../../components/PartyCard';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useBalanceHint } from '../../hooks/useBalanceHint';
import { useFormAction } from '../../hooks/useFormAction';
import { previewTransfer } from '../../services/api/transfers';
import { formatPixKey } from '../../utils/pixKey';

const MAX_TEXT_LENGTH = 140;

export function TransferAmountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { pixKey, recipient } = route.params.resolution;
  const balanceHint = useBalanceHint();
  const form = useForm({ defaultValues: { amountCents: 0, description: '', recipientName: '' } });

  const submit = useFormAction(form, async (values) => {
    const transfer = { type: 'pix', pixKey, expectedRecipientId: recipient?.id ?? 'external', ...values };
    navigation.navigate('TransferReview', { transfer, recipient, preview: await previewTransfer(transfer) });
  });

  return (
    <Screen title={t('transfer.title')} footer={<SubmitAction action={submit} label={t('common.review')} />}>
      <StepHeading title={t('transfer.amountQuestion')} />
      <PartyCard party={recipient ?? { name: formatPixKey(pixKey) }} />
      <AmountField
        control={form.control}
        name="amountCents"
        label={t('common.amount')}
        hint={balanceHint}
        isLarge
        autoFocus
      />
      {!recipient && (
        <TextField
          control={form.control}
          name="recipientName"
          label={t('transfer.recipientName')}
          hint={t('transfer.recipientNameHint')}
          rules={buildTextRules({ maxLength: MAX_TEXT_LENGTH })}
          icon="person-outline"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
      )}
      <TextField
        control={form.control}
        name="description"
        label={t('transfer.description')}
        placeholder={t('transfer.descriptionPlaceholder')}
        rules={buildTextRules({ isRequired: false, maxLength: MAX_TEXT_LENGTH })}
        icon="create-outline"
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
    </Screen>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildPixDraft, buildWireDraft } from './transferDraft';
import { AmountField } from '../../components/form/AmountField';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { PartyCard } from '../../components/PartyCard';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useBalanceHint } from '../../hooks/useBalanceHint';
import { useFormAction } from '../../hooks/useFormAction';
import { previewTransfer } from '../../services/api/transfers';

const MAX_TEXT_LENGTH = 140;

/** Takes either a Pix `resolution` or a `wireRecipient`. */
export function TransferAmountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { resolution, wireRecipient } = route.params;
  const { destination, party, isVerified, initialValues } = resolution
    ? buildPixDraft(resolution)
    : buildWireDraft(wireRecipient);
  const isAmountFixed = initialValues.amountCents > 0;
  const balanceHint = useBalanceHint();
  const form = useForm({ defaultValues: initialValues });

  const submit = useFormAction(form, async (values) => {
    const transfer = { ...destination, ...values };
    navigation.navigate('TransferReview', {
      transfer,
      party: { ...party, name: values.recipientName ?? party.name },
      isVerified,
      preview: await previewTransfer(transfer),
    });
  });

  return (
    <Screen title={t('transfer.title')} footer={<SubmitAction action={submit} label={t('common.review')} />}>
      <StepHeading title={t(isAmountFixed ? 'transfer.checkCharge' : 'transfer.amountQuestion')} />
      <PartyCard party={party} />
      <AmountField
        control={form.control}
        name="amountCents"
        label={t('common.amount')}
        hint={isAmountFixed ? t('transfer.fixedAmountHint') : balanceHint}
        isLarge
        trailing={isAmountFixed && <Icon name="lock-closed-outline" color="textSecondary" size={18} />}
        editable={!isAmountFixed}
        autoFocus={!isAmountFixed}
      />
      {'recipientName' in initialValues && (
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

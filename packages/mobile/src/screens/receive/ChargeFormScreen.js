import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describePixKey } from './describePixKey';
import { cacheCharge } from './queries';
import { AmountField } from '../../components/form/AmountField';
import { PickerField } from '../../components/form/PickerField';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { createCharge } from '../../services/api/receiving';

function buildKeyOption(pixKey) {
  const { icon, typeName, keyText } = describePixKey(pixKey);
  return { value: pixKey.id, label: keyText, description: typeName, icon };
}

export function ChargeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { keys } = route.params;
  // The key is readable in the code, and a random one reveals nothing about its holder.
  const defaultKey = keys.find(({ type }) => type === 'random') ?? keys[0];
  const form = useForm({ defaultValues: { amountCents: 0, description: '', pixKeyId: defaultKey.id } });
  const createChargeOnce = useIdempotentWrite(createCharge);
  const submit = useFormAction(form, async (values) => {
    navigation.replace('Charge', cacheCharge(await createChargeOnce(values)));
  });

  return (
    <Screen title={t('charges.new')} footer={<SubmitAction action={submit} label={t('charges.generate')} />}>
      <StepHeading title={t('charges.amountQuestion')} />
      <AmountField
        control={form.control}
        name="amountCents"
        label={t('common.amount')}
        hint={t('charges.amountHint')}
        isLarge
        autoFocus
      />
      <TextField
        control={form.control}
        name="description"
        label={t('transfer.description')}
        placeholder={t('charges.descriptionPlaceholder')}
        rules={buildTextRules({ isRequired: false, maxLength: 140 })}
        icon="create-outline"
        returnKeyType="done"
      />
      <PickerField
        control={form.control}
        name="pixKeyId"
        label={t('charges.receivingKey')}
        icon="key-outline"
        options={keys.map(buildKeyOption)}
      />
    </Screen>
  );
}

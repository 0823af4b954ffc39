import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BankAccountFields } from '../../components/form/BankAccountFields';
import { buildTextRules } from '../../components/form/rules';
import { TaxIdField } from '../../components/form/TaxIdField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { resolveWireAccount } from '../../services/api/transfers';

export function WireAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { bankCode: '', branch: '', accountNumber: '', name: '', taxId: '' } });
  const submit = useFormAction(form, async (account) => {
    navigation.navigate('TransferAmount', { wireRecipient: await resolveWireAccount(account) });
  });

  return (
    <Screen title={t('transfer.title')} footer={<SubmitAction action={submit} label={t('common.continue')} />}>
      <StepHeading title={t('wire.accountQuestion')} />
      <BankAccountFields control={form.control} />
      <TextField
        control={form.control}
        name="name"
        label={t('bankAccount.holder')}
        rules={buildTextRules({ maxLength: 140 })}
        icon="person-outline"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('taxId')}
      />
      <TaxIdField
        control={form.control}
        name="taxId"
        icon="id-card-outline"
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
    </Screen>
  );
}

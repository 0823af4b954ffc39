import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { sendEmailCode } from '../../services/api/receiving';

export function PixKeyEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '' } });
  const sendCode = useIdempotentWrite(sendEmailCode);
  const submit = useFormAction(form, async ({ email }) => {
    navigation.navigate('PixKeyCode', { emailCode: await sendCode(email) });
  });

  return (
    <Screen title={t('pixKeys.add')} footer={<SubmitAction action={submit} label={t('pixKeys.sendCode')} />}>
      <StepHeading title={t('pixKeys.emailQuestion')} message={t('pixKeys.emailHint')} />
      <TextField
        control={form.control}
        name="email"
        label={t('pixKeys.type.email')}
        rules={buildTextRules({ maxLength: 200 })}
        icon="mail-outline"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={submit.run}
      />
    </Screen>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { fonts } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { sendEmailCode, verifyEmailCode } from '../../services/api/receiving';
import { showToast } from '../../stores/toastStore';

export function PixKeyCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id: emailCodeId, email } = route.params.emailCode;
  const form = useForm({ defaultValues: { code: '' } });
  const submit = useFormAction(form, async ({ code }) => {
    await verifyEmailCode(emailCodeId, code);
    navigation.navigate('PixKeyReview', { type: 'email', value: email, emailCodeId });
  });

  const sendCode = useIdempotentWrite(sendEmailCode);
  const resend = useAction(async () => {
    navigation.setParams({ emailCode: await sendCode(email) });
    form.reset();
    showToast(t('pixKeys.codeResent'));
  });

  return (
    <Screen title={t('pixKeys.add')} footer={<SubmitAction action={submit} label={t('common.continue')} />}>
      <StepHeading title={t('pixKeys.codeQuestion')} message={t('pixKeys.codeSentTo', { email })} />
      <TextField
        control={form.control}
        name="code"
        label={t('pixKeys.code')}
        hint={t('pixKeys.codeHint')}
        rules={buildTextRules({ maxLength: 20 })}
        placeholder="000000"
        autoComplete="one-time-code"
        autoFocus
        keyboardType="number-pad"
        onSubmitEditing={submit.run}
        style={styles.codeInput}
      />
      <SubmitAction action={resend} variant="link" icon="refresh" label={t('pixKeys.resendCode')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { minHeight: 68, fontFamily: fonts.bold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecentRecipients } from './RecentRecipients';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { resolvePix } from '../../services/api/transfers';
import { pasteText } from '../../services/clipboard';
import { formatPhone } from '../../utils/phone';
import { formatTaxId } from '../../utils/taxId';

export function TransferRecipientScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { pixKeyOrBrCode: '' } });
  const submit = useFormAction(form, async ({ pixKeyOrBrCode }) => {
    navigation.navigate('TransferAmount', { resolution: await resolvePix(pixKeyOrBrCode) });
  });
  const isAmbiguous = form.formState.errors.pixKeyOrBrCode?.type === 'ambiguous_pix_key';

  function submitKey(pixKey) {
    form.setValue('pixKeyOrBrCode', pixKey);
    submit.run();
  }

  return (
    <Screen title={t('transfer.title')} footer={<SubmitAction action={submit} label={t('common.continue')} />}>
      <StepHeading title={t('transfer.recipientQuestion')} />
      <TextField
        control={form.control}
        name="pixKeyOrBrCode"
        label={t('transfer.pixKey')}
        hint={t('transfer.pixKeyHint')}
        rules={{ required: t('transfer.pixKeyRequired') }}
        icon="key-outline"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="next"
        trailing={
          <Button variant="link" label={t('common.paste')} onPress={async () => submitKey(await pasteText())} />
        }
        onSubmitEditing={submit.run}
      />
      {isAmbiguous && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="person-outline"
            label={t('transfer.isCpf')}
            onPress={() => submitKey(formatTaxId(form.getValues('pixKeyOrBrCode')))}
          />
          <Button
            variant="secondary"
            icon="call-outline"
            label={t('transfer.isPhone')}
            onPress={() => submitKey(formatPhone(form.getValues('pixKeyOrBrCode')))}
          />
        </ButtonRow>
      )}
      <RecentRecipients onSelect={submitKey} />
    </Screen>
  );
}

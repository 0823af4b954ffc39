import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatBillLine, resolvePaymentRoute } from './paymentCode';
import { ListCard } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { pasteText } from '../../services/clipboard';
import { useIsOffline } from '../../stores/connectivityStore';
import { showToast } from '../../stores/toastStore';

export function BillCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: { digitableLine: '' } });
  const submit = useFormAction(form, async ({ digitableLine }) => {
    const [routeName, params] = await resolvePaymentRoute(digitableLine);
    navigation.navigate(routeName, params);
  });

  async function pasteCode() {
    const code = await pasteText();
    if (code === '') {
      showToast(t('bill.nothingCopied'));
      return;
    }
    form.setValue('digitableLine', formatBillLine(code));
    submit.run();
  }

  return (
    <Screen title={t('bill.title')} footer={<SubmitAction action={submit} label={t('common.continue')} />}>
      <StepHeading title={t('bill.codeQuestion')} />
      <TextField
        control={form.control}
        name="digitableLine"
        label={t('bill.line')}
        hint={t('bill.lineHint')}
        placeholder={t('bill.linePlaceholder')}
        rules={{ required: t('bill.lineRequired') }}
        formatText={formatBillLine}
        multiline
        autoCorrect={false}
        keyboardType="number-pad"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submit.run}
        style={styles.line}
      />
      <ListCard>
        <ListRow
          icon="scan-outline"
          title={t('bill.scanAction')}
          subtitle={t('bill.scanActionHint')}
          disabled={isOffline}
          onPress={() => navigation.navigate('BillScan')}
        />
        <ListRow
          icon="clipboard-outline"
          title={t('bill.pasteAction')}
          subtitle={t('bill.pasteActionHint')}
          disabled={isOffline}
          onPress={pasteCode}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { fontSize: 18, lineHeight: 26 },
});

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveAnnotation } from './annotationCache';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { PickerField } from '../../components/form/PickerField';
import { buildTextRules } from '../../components/form/rules';
import { TaxIdField } from '../../components/form/TaxIdField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { Text } from '../../components/Text';
import { useFormAction } from '../../hooks/useFormAction';
import { showToast } from '../../stores/toastStore';
import { parseTaxId } from '../../utils/taxId';

const NO_DOCUMENT = 'none';
const DOCUMENT_TYPES = ['nota_fiscal', 'invoice', 'receipt', 'contract', 'payroll', 'other', NO_DOCUMENT];
const NUMBER_RULES = buildTextRules({ isRequired: false, maxLength: 60 });

export function AnnotationDocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transactionId, detail } = route.params;
  const { documentType = NO_DOCUMENT, documentNumber = '', counterpartyTaxId = '' } = detail.annotation;
  const form = useForm({ mode: 'onTouched', defaultValues: { documentType, documentNumber, counterpartyTaxId } });

  const submit = useFormAction(form, async (values) => {
    await saveAnnotation(transactionId, {
      ...detail.annotation,
      ...values,
      documentType: values.documentType === NO_DOCUMENT ? undefined : values.documentType,
    });
    showToast(t('annotation.documentSaved'));
    navigation.popTo('Receipt', { transactionId });
  });

  function validateOptionalTaxId(text) {
    const { error } = parseTaxId(text);
    return !error || error === 'empty' || t(`validation.taxId.${error}`);
  }

  return (
    <Screen
      title={t('annotation.document')}
      footer={<SubmitAction action={submit} label={t('annotation.saveDocument')} />}
    >
      <Text color="textSecondary">{t('annotation.documentIntroduction')}</Text>
      <PickerField
        control={form.control}
        name="documentType"
        label={t('annotation.documentType')}
        icon="document-text-outline"
        options={DOCUMENT_TYPES.map((type) => ({ value: type, label: t(`annotation.documentTypes.${type}`) }))}
      />
      <TextField
        control={form.control}
        name="documentNumber"
        label={t('annotation.documentNumber')}
        rules={NUMBER_RULES}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {detail.isTaxIdMissing && (
        <TaxIdField
          control={form.control}
          name="counterpartyTaxId"
          label={t('annotation.taxId')}
          hint={t('annotation.taxIdHint')}
          rules={{ validate: validateOptionalTaxId }}
        />
      )}
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

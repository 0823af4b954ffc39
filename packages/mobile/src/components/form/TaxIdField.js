import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TextField } from './TextField';
import { formatTaxId, parseTaxId } from '../../utils/taxId';

// A CNPJ may contain letters. These keyboards have them and still show the digits at once.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });

/** A masked CPF or CNPJ. Read its stored form with `parseTaxId(text).value`. */
export function TaxIdField(fieldProps) {
  const { t } = useTranslation();

  function validateTaxId(text) {
    const { error } = parseTaxId(text);
    return !error || t(`validation.taxId.${error}`);
  }

  return (
    <TextField
      label={t('common.taxId')}
      icon="person-outline"
      placeholder="000.000.000-00"
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPE}
      formatText={formatTaxId}
      rules={{ validate: validateTaxId }}
      {...fieldProps}
    />
  );
}

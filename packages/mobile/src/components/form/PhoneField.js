import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import { formatPhone, parsePhone } from '../../utils/phone';

/** A masked Brazilian mobile number. Read its stored form with `parsePhone(text).value`. */
export function PhoneField(fieldProps) {
  const { t } = useTranslation();

  function validatePhone(text) {
    const { error } = parsePhone(text);
    return !error || t(`phoneField.errors.${error}`);
  }

  return (
    <TextField
      label={t('phoneField.label')}
      icon="call-outline"
      placeholder="(00) 90000-0000"
      autoComplete="tel"
      keyboardType="phone-pad"
      formatText={formatPhone}
      rules={{ validate: validatePhone }}
      {...fieldProps}
    />
  );
}

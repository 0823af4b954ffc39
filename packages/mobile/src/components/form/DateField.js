import { Mask } from 'maska';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import { formatDate, parseDate } from '../../utils/dates';

const dateMask = new Mask({ mask: '##/##/####' });

// The mask alone would turn a pasted 1/2/1980 into 12/19/80.
function formatDateText(text) {
  const date = parseDate(text);
  return date ? formatDate(date, 'numeric') : dateMask.masked(text);
}

/**
 * A typed `dd/mm/yyyy` date. Read it with `parseDate`.
 * @param {{validateDate?: (apiDate: string) => true | string}} props
 */
export function DateField({ validateDate = () => true, ...fieldProps }) {
  const { t } = useTranslation();

  function validateText(text) {
    const date = parseDate(text);
    return date ? validateDate(date) : t('validation.date');
  }

  return (
    <TextField
      icon="calendar-outline"
      placeholder={t('common.datePlaceholder')}
      keyboardType="number-pad"
      formatText={formatDateText}
      rules={{ validate: validateText }}
      {...fieldProps}
    />
  );
}

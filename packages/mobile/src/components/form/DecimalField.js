import { useTranslation } from 'react-i18next';

import { parseDecimal } from '../../utils/parseNumber';
import { Text } from '../Text';
import { TextField } from './TextField';

/**
 * A positive quantity, kept as typed. Read it with `parseDecimal(text, maxDecimals).value`.
 * @param {{unit?: string, maxDecimals?: number, validateValue?: (value: string) => true | string}} props
 */
export function DecimalField({ unit, maxDecimals = 2, validateValue = () => true, ...fieldProps }) {
  const { t } = useTranslation();

  function validateText(text) {
    const { value, error } = parseDecimal(text, maxDecimals);
    return error ? t(`validation.decimal.${error}`, { count: maxDecimals }) : validateValue(value);
  }

  return (
    <TextField
      keyboardType={maxDecimals > 0 ? 'decimal-pad' : 'number-pad'}
      trailing={unit && <Text color="textSecondary">{unit}</Text>}
      rules={{ validate: validateText }}
      {...fieldProps}
    />
  );
}

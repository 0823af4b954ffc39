import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fonts } from '../../constants/theme';
import { readAmountChange } from '../../utils/amountInput';
import { formatCents, splitCents } from '../../utils/formatNumber';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const MAX_AMOUNT_CENTS = 1_000_000_000_00;

function formatDigits(amountCents) {
  const { whole, fraction } = splitCents(amountCents);
  return whole + fraction;
}

/**
 * An amount in reais. The form value is integer cents, and 0 while empty.
 * @param {{isLarge?: boolean, validateAmount?: (amountCents: number) => true | string}} props
 */
export function AmountField({
  control,
  name,
  label,
  hint,
  isLarge = false,
  validateAmount = () => true,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [inputError, setInputError] = useState(null);
  const previousText = useRef('');

  function validateCents(amountCents) {
    if (!amountCents) {
      return t('validation.amount.empty');
    }
    return amountCents > MAX_AMOUNT_CENTS ? describeInputError('too_large') : validateAmount(amountCents);
  }

  function describeInputError(error) {
    return t(`validation.amount.${error}`, { maxAmount: formatCents(MAX_AMOUNT_CENTS) });
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateCents } });
  const displayedText = value ? formatDigits(value) : '';
  const errorMessage = inputError ? describeInputError(inputError) : fieldState.error?.message;

  function handleChangeText(text) {
    const { amountCents, error, wasTyped } = readAmountChange(text, displayedText, previousText.current);
    previousText.current = wasTyped ? text : '';
    setInputError(error);
    if (!error) {
      onChange(amountCents);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Input
        ref={ref}
        label={label}
        value={displayedText}
        placeholder={formatDigits(0)}
        keyboardType="number-pad"
        isInvalid={Boolean(errorMessage)}
        leading={
          <Text variant={isLarge ? 'heading' : 'body'} color="textSecondary">
            R$
          </Text>
        }
        maxFontSizeMultiplier={isLarge ? 1 : 1.4}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        style={isLarge && styles.largeInput}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  largeInput: { minHeight: 68, fontFamily: fonts.bold, fontSize: 26 },
});

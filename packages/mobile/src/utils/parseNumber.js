import { getSeparators } from './formatNumber';
import { cleanText } from './text';

const MAX_WHOLE_DIGIT_COUNT = 10;

// Each layout captures the whole part and the cents.
const AMOUNT_LAYOUTS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1234,56 or 1234.56
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,234.56; "1,234" alone is ambiguous
];

/**
 * Parses an amount in reais, as people type or paste it.
 * @returns {{amountCents: number} | {error: 'empty' | 'invalid_format' | 'not_positive' | 'too_large'}}
 */
export function parseAmount(input) {
  const [, leadingSign, innerSign, number] = cleanText(input).match(/^([-+]?) *(?:R\$)? *(-?)([\s\S]*)$/i);
  if (number === '') {
    return { error: 'empty' };
  }
  const match = AMOUNT_LAYOUTS.map((layout) => number.match(layout)).find(Boolean);
  if (!match) {
    return { error: 'invalid_format' };
  }
  const wholeDigits = match[1].replace(/\D/g, '').replace(/^0+/, '');
  const amountCents = Number(wholeDigits + (match[2] ?? '').padEnd(2, '0'));
  if (leadingSign === '-' || innerSign === '-' || amountCents === 0) {
    return { error: 'not_positive' };
  }
  return wholeDigits.length > MAX_WHOLE_DIGIT_COUNT ? { error: 'too_large' } : { amountCents };
}

function matchDecimal(text, groupSeparator, decimalSeparator) {
  return text.match(
    new RegExp(`^([1-9]\\d{0,2}(?:[${groupSeparator} ]\\d{3})+|\\d*)(?:[${decimalSeparator}](\\d*))?$`),
  );
}

/**
 * Parses a positive quantity or percentage into an API decimal string. The app's language decides
 * `1.250`; the other language's separators are accepted where they cannot be misread.
 * @returns {{value: string} | {error: 'empty' | 'invalid_format' | 'not_positive' | 'too_large' | 'too_many_decimals'}}
 */
export function parseDecimal(input, maxDecimals = 2) {
  const text = cleanText(input).replace(/ *%$/, '');
  if (text === '') {
    return { error: 'empty' };
  }
  const { group, decimal } = getSeparators();
  const match = matchDecimal(text, group, decimal) ?? matchDecimal(text, decimal, group);
  if (!match) {
    return { error: text.startsWith('-') ? 'not_positive' : 'invalid_format' };
  }
  const wholeDigits = match[1].replace(/\D/g, '').replace(/^0+/, '') || '0';
  const typedFraction = match[2] ?? '';
  if (typedFraction.length > maxDecimals) {
    return { error: 'too_many_decimals' };
  }
  if (wholeDigits.length > MAX_WHOLE_DIGIT_COUNT) {
    return { error: 'too_large' };
  }
  const fraction = typedFraction.replace(/0+$/, '');
  const value = fraction ? `${wholeDigits}.${fraction}` : wholeDigits;
  return value === '0' ? { error: 'not_positive' } : { value };
}

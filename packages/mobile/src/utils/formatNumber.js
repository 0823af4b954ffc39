import i18next from 'i18next';

const MINUS_SIGN = '\u2212';

export function getSeparators() {
  return i18next.language === 'pt-BR'
    ? { group: '.', decimal: ',', currency: 'R$\u00A0' }
    : { group: ',', decimal: '.', currency: 'R$' };
}

function groupDigits(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, getSeparators().group);
}

function getSign(number, showPlusSign) {
  if (number < 0) {
    return MINUS_SIGN;
  }
  return showPlusSign && number > 0 ? '+' : '';
}

/** Splits an amount as the large `Amount` shows it: `−R$ `, `1.170` and `,00`. */
export function splitCents(amountCents, { showPlusSign = false } = {}) {
  const separators = getSeparators();
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  return {
    prefix: getSign(amountCents, showPlusSign) + separators.currency,
    whole: groupDigits(digits.slice(0, -2)),
    fraction: separators.decimal + digits.slice(-2),
  };
}

/** Writes `R$1,170.00` in English and `R$ 1.170,00` in Portuguese. */
export function formatCents(amountCents, options) {
  const { prefix, whole, fraction } = splitCents(amountCents, options);
  return prefix + whole + fraction;
}

/** Formats an API decimal string, or a number, for display only. */
export function formatDecimal(
  value,
  { minDecimals = 0, maxDecimals = Math.max(2, minDecimals), showPlusSign = false } = {},
) {
  const digits = Math.abs(value).toLocaleString(i18next.language, {
    minimumFractionDigits: minDecimals,
    maximumFractionDigits: maxDecimals,
  });
  const isZero = !/[1-9]/.test(digits);
  return isZero ? digits : getSign(Number(value), showPlusSign) + digits;
}

/** Formats a percentage such as `"24.3"`. */
export function formatPct(pct, options) {
  return `${formatDecimal(pct, options)}%`;
}

/** Formats a unit price or an exchange rate, given in reais. */
export function formatPrice(price, decimalCount = 2) {
  return getSeparators().currency + formatDecimal(price, { minDecimals: decimalCount, maxDecimals: decimalCount });
}

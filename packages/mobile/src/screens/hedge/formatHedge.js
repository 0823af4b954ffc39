import i18next from 'i18next';

import { SYMBOLS } from './symbols';
import { formatDate } from '../../utils/dates';
import { formatDecimal, formatPct, formatPrice } from '../../utils/formatNumber';

export function formatSymbolPrice(symbol, price) {
  return formatPrice(price, SYMBOLS[symbol].decimalCount);
}

export function formatSwapRate(quote) {
  return formatPct(quote.price, { minDecimals: 2, maxDecimals: 4 });
}

/** Writes "3,300 arrobas" or "US$500,000". */
export function formatQuantity({ quantity, unit }) {
  const count = Number(quantity);
  const minDecimals = unit === 'USD' && !Number.isInteger(count) ? 2 : 0;
  return i18next.t(`hedge.quantity.${unit}`, { count, quantity: formatDecimal(quantity, { minDecimals }) });
}

/** Writes "3,300 arrobas of cattle". */
export function formatGoods(terms) {
  return i18next.t(`hedge.goods.${terms.underlying}`, { quantity: formatQuantity(terms) });
}

/** Writes "Sale of 3,300 arrobas of cattle". */
export function formatSummary(terms) {
  const direction = i18next.t(`hedge.direction.${terms.direction}`);
  return i18next.t('hedge.summary', { direction, goods: formatGoods(terms) });
}

/** Writes "Cattle · May 2027" or "NDF · 31 May 2027". */
export function formatHeading({ kind, underlying, maturity }) {
  return kind === 'commodity'
    ? `${i18next.t(`hedge.symbol.${underlying}`)} · ${formatDate(maturity, 'monthYear')}`
    : `${i18next.t(`hedge.kind.${kind}`)} · ${formatDate(maturity)}`;
}

/** Returns the colour token of a gain, a loss or zero. */
export function getSignColor(number) {
  return { 1: 'positive', 0: 'textSecondary', '-1': 'negative' }[Math.sign(number)];
}

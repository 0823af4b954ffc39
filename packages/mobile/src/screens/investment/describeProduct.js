import i18next from 'i18next';

import { formatDecimal, formatPct, formatPrice } from '../../utils/formatNumber';

/** Each product type's colour token, in the catalogue's order. */
export const TYPE_COLORS = { fixed_income: 'chartPrimary', fund: 'chartSecondary', stock: 'chartTertiary' };

const INSTRUMENT_ICONS = {
  cdb: 'wallet-outline',
  lca: 'leaf-outline',
  fund: 'pie-chart-outline',
  stock: 'stats-chart-outline',
};

/** Returns the `ListRow` props that identify a product. */
export function getProductRowProps(product) {
  return { icon: INSTRUMENT_ICONS[product.instrument], iconColor: TYPE_COLORS[product.type], title: product.name };
}

/** Translates a key that has a `_stock` form: shares are bought and sold, not invested in and withdrawn. */
export function translateForProduct(product, key, values) {
  return i18next.t(key, { context: product.type, ...values });
}

export function describeRiskWith(product, detail) {
  return `${i18next.t('investment.riskLevel', { risk: product.risk })} · ${detail}`;
}

export function describeTerms(product) {
  return describeRiskWith(product, product.taxation === 'exempt' ? i18next.t('investment.taxFree') : product.liquidity);
}

export function describeCdiYield(product) {
  return i18next.t('investment.cdiYield', { pct: formatPct(product.cdiPct) });
}

/** Only for funds and stocks: the units of fixed income mean nothing to the customer. */
export function formatQuantity(product, quantity) {
  return i18next.t(`investment.quantity.${product.type}`, {
    count: Number(quantity),
    quantity: formatDecimal(quantity),
  });
}

export function formatUnitPrice(product, unitPrice) {
  return formatPrice(unitPrice, product.type === 'fund' ? 4 : 2);
}

export function formatReturnPct(returnPct) {
  return formatPct(returnPct, { minDecimals: 2, showPlusSign: true });
}

export function getChangeColor(change) {
  if (Number(change) === 0) {
    return 'text';
  }
  return change > 0 ? 'positive' : 'negative';
}

import i18next from 'i18next';

import { formatQuantity, formatSummary, formatSwapRate, formatSymbolPrice } from './formatHedge';
import { formatDate } from '../../utils/dates';
import { formatCents, formatDecimal } from '../../utils/formatNumber';

function buildRow(labelKey, value) {
  return { label: i18next.t(`hedge.terms.${labelKey}`), value };
}

/** Lists the terms that a preview and a request share. */
export function listRequestRows(terms) {
  return [
    buildRow('kind', i18next.t(`hedge.kind.${terms.kind}`)),
    buildRow(terms.direction, formatQuantity(terms)),
    buildRow('fixingDate', formatDate(terms.fixingDate)),
    buildRow('maturity', formatDate(terms.maturity)),
  ];
}

function listQuoteRows({ kind, underlying, quote }) {
  const lockedPriceRow = buildRow('lockedPrice', formatSymbolPrice(underlying, quote.lockedPrice));
  if (kind !== 'swap') {
    return [lockedPriceRow];
  }
  return [
    buildRow('initialPtax', formatSymbolPrice(underlying, quote.initialPtax)),
    buildRow('annualRate', formatSwapRate(quote)),
    buildRow('businessDayCount', formatDecimal(quote.businessDayCount)),
    lockedPriceRow,
  ];
}

/** @param {import('../../services/api/schema').HedgeRequest} hedge */
export function listTermRows(hedge) {
  return [...listRequestRows(hedge), ...(hedge.quote ? listQuoteRows(hedge) : [])];
}

export function listRisks({ kind, direction }) {
  return [
    i18next.t(`hedge.risks.${direction}`),
    i18next.t('hedge.risks.receivable'),
    i18next.t(kind === 'commodity' ? 'hedge.risks.localPrice' : 'hedge.risks.localRate'),
    i18next.t('hedge.risks.final'),
  ];
}

/** Writes the formula of a contract's result with its own numbers. */
export function formatCalculation({ kind, underlying, direction, quantity, quote, result }) {
  const locked =
    kind === 'swap'
      ? `${formatSymbolPrice(underlying, quote.initialPtax)} × (1 + ${formatSwapRate(quote)})^(${quote.businessDayCount}/252)`
      : formatSymbolPrice(underlying, quote.price);
  const market = formatSymbolPrice(underlying, result.marketPrice);
  const difference = direction === 'sell' ? `${locked} − ${market}` : `${market} − ${locked}`;
  return `(${difference}) × ${formatDecimal(quantity)} = ${formatCents(result.amountCents, { showPlusSign: true })}`;
}

/** @returns {import('../../services/pdf').BankDocument} */
export function buildContractDocument(hedge, customer) {
  const acceptedAt = i18next.t('common.brasiliaTime', { time: formatDate(hedge.acceptedAt, 'timestamp') });
  const rows = [buildRow('customer', customer.legalName), buildRow('acceptedAt', acceptedAt), ...listTermRows(hedge)];
  const sections = [
    { title: i18next.t('hedge.terms.title'), rows },
    { title: i18next.t('hedge.risks.title'), paragraphs: listRisks(hedge) },
  ];
  if (hedge.status === 'settled') {
    sections.push({ title: i18next.t('hedge.result.calculation'), paragraphs: [formatCalculation(hedge)] });
  }
  return {
    title: i18next.t('hedge.document.title'),
    subtitle: formatSummary(hedge),
    fileName: i18next.t('hedge.document.fileName', { suffix: hedge.id.slice(-8) }),
    sections,
    reference: { label: i18next.t('hedge.document.reference'), value: hedge.id },
  };
}

import i18next from 'i18next';

import { describeCdiYield, formatQuantity, formatUnitPrice, translateForProduct } from './describeProduct';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

const STAGE_APPEARANCES = {
  placed: { icon: 'time-outline', color: 'warning' },
  settling: { icon: 'calendar-outline', color: 'accentText' },
  filled: { icon: 'checkmark', color: 'positive' },
  rejected: { icon: 'close', color: 'negative' },
  cancelled: { icon: 'arrow-undo-outline', color: 'textSecondary' },
};

/** Returns an order's status, or `settling` for a filled sale that is not paid yet, with its look. */
export function describeOrderStage({ status, execution }) {
  const stage = status === 'filled' && execution.proceeds?.isPaid === false ? 'settling' : status;
  return { stage, ...STAGE_APPEARANCES[stage] };
}

export function describeOperation({ product, side }) {
  return translateForProduct(product, `order.operation.${side}`);
}

function listUnitRows(product, { isEstimate, quantity, unitPrice }) {
  if (product.type === 'fixed_income') {
    return [];
  }
  return [
    { label: i18next.t('order.quantity'), value: formatQuantity(product, quantity) },
    {
      label: i18next.t(isEstimate ? 'investment.lastPrice' : 'order.price'),
      value: formatUnitPrice(product, unitPrice),
    },
  ];
}

function listBuyRows(product, { refundCents, releaseDate }) {
  return [
    refundCents > 0 && { label: i18next.t('order.refund'), value: formatCents(refundCents) },
    product.cdiPct && { label: i18next.t('investment.yield'), value: describeCdiYield(product) },
    releaseDate
      ? { label: i18next.t('order.releaseDate'), value: formatDate(releaseDate) }
      : { label: i18next.t('investment.liquidity'), value: product.liquidity },
    { label: i18next.t('investment.tax'), value: i18next.t(`investment.taxation.${product.taxation}.title`) },
  ].filter(Boolean);
}

function listSaleRows(grossCents, { iofCents, incomeTaxCents, netCents, paymentDate }) {
  return [
    { label: i18next.t('order.gross'), value: formatCents(grossCents) },
    iofCents > 0 && { label: i18next.t('order.iof'), value: formatCents(-iofCents) },
    { label: i18next.t('order.incomeTax'), value: formatCents(-incomeTaxCents) },
    { label: i18next.t('order.net'), value: formatCents(netCents), isEmphasized: true },
    { label: i18next.t('order.paymentDate'), value: formatDate(paymentDate) },
  ].filter(Boolean);
}

/** Builds the document section of an order's or a preview's execution. */
export function buildExecutionSection({ product, side, amountCents, execution }) {
  const sideRows = side === 'buy' ? listBuyRows(product, execution) : listSaleRows(amountCents, execution.proceeds);
  return {
    title: i18next.t(execution.isEstimate ? 'order.estimate' : 'order.details'),
    rows: [...listUnitRows(product, execution), ...sideRows],
  };
}

/**
 * @param {import('../../services/api/schema').Order} order
 * @returns {import('../../services/pdf').BankDocument}
 */
export function buildOrderReceipt(order) {
  const { product, side, status, createdAt, filledAt } = order;
  const summaryRows = [
    { label: i18next.t('order.product'), value: product.name },
    { label: i18next.t('order.operationLabel'), value: describeOperation(order) },
    filledAt &&
      filledAt !== createdAt && { label: i18next.t('order.filledAt'), value: formatDate(filledAt, 'dateTime') },
  ].filter(Boolean);
  return {
    title: translateForProduct(product, `order.receiptTitle.${status === 'filled' ? side : status}`),
    fileName: i18next.t('order.fileName', { suffix: order.id.slice(-8) }),
    amountCents: order.amountCents,
    subtitle: i18next.t('common.brasiliaTime', { time: formatDate(createdAt, 'timestamp') }),
    sections: [{ rows: summaryRows }, order.execution && buildExecutionSection(order)].filter(Boolean),
    reference: order.transactionId && { label: i18next.t('receipt.transactionId'), value: order.transactionId },
  };
}

import i18next from 'i18next';

import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';
import { formatPixKey } from '../../utils/pixKey';
import { getTaxIdLabel, replaceMaskWithBullets } from '../../utils/taxId';

const DETAIL_FORMATTERS = {
  pixKey: formatPixKey,
  txid: String,
  branch: String,
  accountNumber: String,
  digitableLine: String,
  dueDate: formatDate,
  fineCents: formatCents,
  interestCents: formatCents,
  taxCents: formatCents,
};

function getTitle({ kind, status, amountCents, reversedTransactionId }) {
  if (reversedTransactionId) {
    return i18next.t('receipt.title.refund');
  }
  if (status !== 'completed') {
    return i18next.t(`receipt.title.${status}`);
  }
  return i18next.t(`receipt.title.${kind}`, { context: amountCents > 0 ? 'credit' : undefined });
}

function getSubtitle({ status, createdAt, completedAt, executeAt }) {
  if (status === 'pending') {
    return i18next.t('receipt.scheduledFor', { time: formatDate(executeAt, 'dateTime') });
  }
  return i18next.t('common.brasiliaTime', { time: formatDate(completedAt ?? createdAt, 'timestamp') });
}

function listPartyRows({ name, taxId, institution }) {
  return [
    { label: i18next.t('receipt.name'), value: name },
    taxId && { label: getTaxIdLabel(taxId), value: replaceMaskWithBullets(taxId) },
    { label: i18next.t('receipt.institution'), value: institution ?? i18next.t('common.otherInstitution') },
  ].filter(Boolean);
}

function listDetailRows({ description, details }) {
  const rows = Object.entries(DETAIL_FORMATTERS)
    .filter(([name]) => details[name])
    .map(([name, formatValue]) => ({ label: i18next.t(`receipt.details.${name}`), value: formatValue(details[name]) }));
  return description ? [{ label: i18next.t('common.description'), value: description }, ...rows] : rows;
}

/**
 * @param {import('../../services/api/schema').Transaction} transaction
 * @returns {import('../../services/pdf').BankDocument}
 */
export function buildReceipt(transaction) {
  const sections = [
    { title: i18next.t('receipt.to'), rows: listPartyRows(transaction.recipient) },
    { title: i18next.t('receipt.from'), rows: listPartyRows(transaction.payer) },
    { title: i18next.t('receipt.detailsTitle'), rows: listDetailRows(transaction) },
  ];
  return {
    title: getTitle(transaction),
    fileName: i18next.t('receipt.fileName', { suffix: transaction.id.slice(-8) }),
    amountCents: Math.abs(transaction.amountCents),
    subtitle: getSubtitle(transaction),
    sections: sections.filter((section) => section.rows.length > 0),
    reference: { label: i18next.t('receipt.transactionId'), value: transaction.id },
  };
}

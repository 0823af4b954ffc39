import { toApiDate, toBrasiliaDate } from '../../utils/dates';

// The list is rebuilt for each new page, and converting thousands of timestamps again would stall scrolling.
const datesByTransaction = new WeakMap();

function getTransactionDate(transaction) {
  if (!datesByTransaction.has(transaction)) {
    datesByTransaction.set(transaction, toApiDate(toBrasiliaDate(transaction.createdAt)));
  }
  return datesByTransaction.get(transaction);
}

/**
 * Flattens transactions into one heading per Brasília day, followed by that day's rows.
 * @param {import('../../services/api/schema').Transaction[]} transactions Newest first.
 */
export function buildListItems(transactions) {
  const dates = transactions.map(getTransactionDate);
  return transactions.flatMap((transaction, index) => {
    const date = dates[index];
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    const row = { type: 'transaction', key: transaction.id, transaction, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: date, date }, row] : [row];
  });
}

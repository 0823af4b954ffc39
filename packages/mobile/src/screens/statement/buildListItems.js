import { toApiDate, toBrasiliaDate } from '../../utils/dates';

/**
 * Flattens transactions into one heading per Brasília day, followed by that day's rows.
 * @param {import('../../services/api/schema').Transaction[]} transactions Newest first.
 */
export function buildListItems(transactions) {
  const days = transactions.map(({ createdAt }) => toBrasiliaDate(createdAt).setHours(0, 0, 0, 0));
  return transactions.flatMap((transaction, index) => {
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    const row = { type: 'transaction', key: transaction.id, transaction, isFirst, isLast };
    if (!isFirst) {
      return [row];
    }
    const date = toApiDate(days[index]);
    return [{ type: 'day', key: date, date }, row];
  });
}

import { getCashBookKey, getCurrentPeriod, getPeriodDates } from './period';
import { getCashBook, listProperties } from '../../services/api/cashBook';

export const cashBookRoutes = [
  {
    name: 'CashBook',
    path: 'cash-book',
    // A getter, because the key depends on today's date.
    get prefetch() {
      const dates = getPeriodDates(getCurrentPeriod());
      return { [getCashBookKey(dates)]: () => getCashBook(dates) };
    },
    getComponent: () => require('./CashBookScreen').CashBookScreen,
  },
  { name: 'CategoryEntries', getComponent: () => require('./CategoryEntriesScreen').CategoryEntriesScreen },
  { name: 'Unclassified', getComponent: () => require('./UnclassifiedScreen').UnclassifiedScreen },
  { name: 'AnnotationDocument', getComponent: () => require('./AnnotationDocumentScreen').AnnotationDocumentScreen },
  {
    name: 'PropertyList',
    path: 'properties',
    prefetch: { properties: listProperties },
    getComponent: () => require('./PropertyListScreen').PropertyListScreen,
  },
  { name: 'PropertyForm', getComponent: () => require('./PropertyFormScreen').PropertyFormScreen },
];

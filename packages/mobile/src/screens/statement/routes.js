import { DEFAULT_FILTER, fetchStatementPage, getStatementKey } from './statementQuery';

export const statementRoutes = [
  {
    name: 'Statement',
    path: 'statement',
    tab: { icon: 'receipt-outline', labelKey: 'statement.title' },
    prefetch: { [getStatementKey(DEFAULT_FILTER)]: () => fetchStatementPage(DEFAULT_FILTER) },
    getComponent: () => require('./StatementScreen').StatementScreen,
  },
  { name: 'StatementExport', getComponent: () => require('./StatementExportScreen').StatementExportScreen },
];

import { useTranslation } from 'react-i18next';

import { buildReceipt } from './buildReceipt';
import { SourceLink } from './SourceLink';
import { CacheTimestamp } from '../../components/CacheTimestamp';
import { QueryFallback } from '../../components/QueryBoundary';
import { ReceiptLayout } from '../../components/ReceiptLayout';
import { Screen } from '../../components/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getTransaction } from '../../services/api/transactions';
import { useIsOffline } from '../../stores/connectivityStore';
import { TransactionAnnotation } from '../cashBook/TransactionAnnotation';

const STATUS_ICONS = {
  completed: { icon: 'checkmark', iconColor: 'positive' },
  pending: { icon: 'time-outline', iconColor: 'warning' },
  reversed: { icon: 'arrow-undo-outline', iconColor: 'textSecondary' },
  failed: { icon: 'close', iconColor: 'negative' },
};

export function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const isOffline = useIsOffline();
  const transactionQuery = useCachedQuery(`transactions/${transactionId}`, () => getTransaction(transactionId));
  const transaction = transactionQuery.data;

  if (!transaction) {
    return (
      <Screen title={t('common.receipt')}>
        <QueryFallback query={transactionQuery} />
      </Screen>
    );
  }
  return (
    <ReceiptLayout
      document={buildReceipt(transaction)}
      {...STATUS_ICONS[transaction.status]}
      lead={
        <>
          {(isOffline || transactionQuery.error) && <CacheTimestamp updatedAt={transactionQuery.updatedAt} />}
          <SourceLink transaction={transaction} />
        </>
      }
    >
      <TransactionAnnotation transaction={transaction} />
    </ReceiptLayout>
  );
}

import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { TransactionRow } from '../../components/TransactionRow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatRelativeDay } from '../../utils/dates';

export function RecentTransactions({ transactions }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isAmountHidden = usePreferencesStore((state) => state.isBalanceHidden);

  if (transactions.length === 0) {
    const action = { label: t('home.receiveMoney'), onPress: () => openLink('receive') };
    return (
      <Section title={t('home.recentTransactions')}>
        <Card>
          <EmptyState
            isCompact
            icon="receipt-outline"
            title={t('home.noTransactions')}
            message={t('home.noTransactionsHint')}
            action={action}
          />
        </Card>
      </Section>
    );
  }

  return (
    <Section
      title={t('home.recentTransactions')}
      actionLabel={t('home.seeStatement')}
      onAction={() => openLink('statement')}
    >
      <ListCard>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            timeLabel={formatRelativeDay(transaction.createdAt)}
            isAmountHidden={isAmountHidden}
          />
        ))}
      </ListCard>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import { CASH_BOOK_ICONS } from './categories';
import { getCashBookKey, getPeriodDates, getPeriodName } from './period';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TransactionRow } from '../../components/TransactionRow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listCashBookEntries } from '../../services/api/cashBook';
import { formatRelativeDay } from '../../utils/dates';

export function CategoryEntriesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { category, direction, period } = route.params;
  const dates = getPeriodDates(period);
  const entriesQuery = usePagedQuery(`${getCashBookKey(dates)}/entries/${category}/${direction ?? 'all'}`, (cursor) =>
    listCashBookEntries({ ...dates, category, direction, cursor }),
  );

  const emptyState = (
    <EmptyState
      icon={CASH_BOOK_ICONS[category]}
      title={t('cashBook.emptyCategoryTitle')}
      message={t('cashBook.emptyCategoryMessage')}
      action={{ label: t('cashBook.backToBook'), onPress: navigation.goBack }}
    />
  );

  return (
    <Screen title={t(`cashBook.categories.${category}`)} onRefresh={entriesQuery.refetch}>
      <QueryBoundary query={entriesQuery} emptyState={emptyState} isEmpty={(page) => page.items.length === 0}>
        {() => (
          <Section title={getPeriodName(period)}>
            <ListCard>
              {entriesQuery.items.map((transaction) => (
                <TransactionRow
                  key={transaction.id}
                  transaction={transaction}
                  timeLabel={formatRelativeDay(transaction.createdAt)}
                />
              ))}
            </ListCard>
            <NextPageFooter query={entriesQuery} label={t('cashBook.showOlder')} />
          </Section>
        )}
      </QueryBoundary>
    </Screen>
  );
}

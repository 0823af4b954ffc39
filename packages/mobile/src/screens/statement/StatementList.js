import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildListItems } from './buildListItems';
import { PeriodSummary, PeriodTotalsSkeleton } from './PeriodSummary';
import { StatementEmptyState } from './StatementEmptyState';
import { fetchStatementPage, getStatementKey } from './statementQuery';
import { Card, ListCardItem } from '../../components/Card';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryFallback, StaleDataNotice } from '../../components/QueryBoundary';
import { useListBottomPadding, useRefreshControl } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { TransactionRow } from '../../components/TransactionRow';
import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDate, formatRelativeDay } from '../../utils/dates';

function renderItem({ item }) {
  if (item.type === 'day') {
    return (
      <View style={styles.dayHeading}>
        <SectionHeader title={formatRelativeDay(item.date, 'weekday')} />
      </View>
    );
  }
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      <TransactionRow transaction={item.transaction} timeLabel={formatDate(item.transaction.createdAt, 'time')} />
    </ListCardItem>
  );
}

export function StatementList({ filter, onChoosePeriod }) {
  const { t } = useTranslation();
  const query = usePagedQuery(getStatementKey(filter), (cursor) => fetchStatementPage(filter, cursor));
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useListBottomPadding();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const firstPage = query.data;

  const header = (
    <Column style={styles.header}>
      {firstPage && <StaleDataNotice query={query} />}
      <PeriodSummary period={filter.period} totals={query.items.length > 0 ? firstPage.totals : undefined} />
    </Column>
  );
  const skeleton = (
    <>
      {!filter.search && <PeriodTotalsSkeleton />}
      <ListSkeleton rowCount={5} />
    </>
  );
  const placeholder = firstPage ? (
    <Card>
      <StatementEmptyState filter={filter} isAccountEmpty={firstPage.isAccountEmpty} onChoosePeriod={onChoosePeriod} />
    </Card>
  ) : (
    <QueryFallback query={query} skeleton={skeleton} isCompact />
  );

  return (
    <FlashList
      ref={listRef}
      data={buildListItems(query.items)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={<NextPageFooter query={query} label={t('statement.loadMore')} />}
      refreshControl={refreshControl}
      // FlashList reports the end again after each render, which would repeat a failing request forever.
      onEndReached={query.nextPageError ? undefined : query.loadNextPage}
      onEndReachedThreshold={1.5}
      // A new transaction must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});

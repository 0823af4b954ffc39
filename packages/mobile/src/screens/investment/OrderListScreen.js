import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OrderRow } from './OrderRow';
import { ListCardItem } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryBoundary, StaleDataNotice } from '../../components/QueryBoundary';
import { Screen, useListBottomPadding, useRefreshControl } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listOrders } from '../../services/api/investments';

export function OrderListScreen({ navigation }) {
  const { t } = useTranslation();
  const ordersQuery = usePagedQuery('orders', listOrders);

  if (ordersQuery.items.length > 0) {
    return (
      <Screen title={t('order.history')} isScrollable={false}>
        <OrderList query={ordersQuery} />
      </Screen>
    );
  }
  return (
    <Screen title={t('order.history')} onRefresh={ordersQuery.refetch}>
      <QueryBoundary query={ordersQuery}>
        {() => (
          <EmptyState
            icon="time-outline"
            title={t('order.emptyTitle')}
            message={t('order.emptyMessage')}
            action={{ label: t('portfolio.browseProducts'), onPress: () => navigation.navigate('ProductList') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function OrderList({ query }) {
  const { t } = useTranslation();
  const paddingBottom = useListBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      data={query.items}
      keyExtractor={(order) => order.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === query.items.length - 1}>
          <OrderRow order={item} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <StaleDataNotice query={query} />
        </Column>
      }
      ListFooterComponent={<NextPageFooter query={query} label={t('order.showOlder')} />}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});

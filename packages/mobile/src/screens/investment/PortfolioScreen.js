import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountRow } from './AmountRow';
import { describeRiskWith, describeTerms, formatQuantity, getProductRowProps, TYPE_COLORS } from './describeProduct';
import { ChartScreenSkeleton } from './HistoryChart';
import { OrderRow } from './OrderRow';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { ValueChart } from './ValueChart';
import { AllocationBar } from '../../components/AllocationBar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../constants/theme';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getPortfolio } from '../../services/api/investments';
import { useQueryCacheStore } from '../../stores/queryCacheStore';

function selectHasPlacedOrder(state) {
  return state.entries.portfolio?.data.openOrders.some((order) => order.status === 'placed');
}

export function PortfolioScreen({ navigation }) {
  const { t } = useTranslation();
  const portfolioQuery = useCachedQuery('portfolio', getPortfolio, {
    isPolling: useQueryCacheStore(selectHasPlacedOrder),
  });
  const portfolio = portfolioQuery.data;

  const profileButton = portfolio && (
    <ProfileButton investorProfile={portfolio.investorProfile} onPress={() => navigation.navigate('InvestorProfile')} />
  );
  const emptyState = (
    <EmptyState
      icon="trending-up-outline"
      title={t('portfolio.emptyTitle')}
      message={t('portfolio.emptyMessage')}
      action={{ label: t('portfolio.browseProducts'), onPress: () => navigation.navigate('ProductList') }}
    >
      {portfolio?.investorProfile && (
        <Button variant="link" label={t('order.history')} onPress={() => navigation.navigate('OrderList')} />
      )}
    </EmptyState>
  );

  return (
    <Screen title={t('portfolio.title')} actions={profileButton} onRefresh={portfolioQuery.refetch}>
      <QueryBoundary
        query={portfolioQuery}
        skeleton={<ChartScreenSkeleton />}
        emptyState={emptyState}
        isEmpty={({ positions, openOrders }) => positions.length === 0 && openOrders.length === 0}
      >
        {() => <PortfolioContent portfolio={portfolio} navigation={navigation} />}
      </QueryBoundary>
    </Screen>
  );
}

function ProfileButton({ investorProfile, onPress }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const label = t(`portfolio.profileBadge.${investorProfile ?? 'none'}`);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.profileButton}>
      <Badge
        label={isNarrowScreen && investorProfile ? t(`investorProfile.profiles.${investorProfile}.name`) : label}
      />
    </Touchable>
  );
}

function PortfolioContent({ portfolio, navigation }) {
  const { t } = useTranslation();
  const { history, marketValueCents, gainCents, allocations, positions, openOrders } = portfolio;
  const segments = allocations.map(({ type, pct }) => ({
    label: t(`investment.types.${type}`),
    pct,
    color: TYPE_COLORS[type],
  }));
  return (
    <>
      <ValueChart history={history} marketValueCents={marketValueCents} gainCents={gainCents} />
      {segments.length > 0 && <AllocationBar segments={segments} />}
      <Section
        title={t('portfolio.positions')}
        actionLabel={t('portfolio.browseProducts')}
        onAction={() => navigation.navigate('ProductList')}
      >
        {positions.length === 0 ? (
          <Text color="textSecondary">{t('portfolio.onlyOpenOrders')}</Text>
        ) : (
          <ListCard>
            {positions.map((position) => (
              <PositionRow
                key={position.id}
                position={position}
                onPress={() => navigation.navigate('Position', { positionId: position.id })}
              />
            ))}
          </ListCard>
        )}
      </Section>
      <Section title={t('portfolio.orders')}>
        <ListCard>
          {openOrders.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
          <ListRow icon="time-outline" title={t('order.history')} onPress={() => navigation.navigate('OrderList')} />
        </ListCard>
      </Section>
    </>
  );
}

function PositionRow({ position: { product, quantity, marketValueCents }, onPress }) {
  return (
    <AmountRow
      {...getProductRowProps(product)}
      subtitle={
        product.type === 'stock' ? describeRiskWith(product, formatQuantity(product, quantity)) : describeTerms(product)
      }
      amountCents={marketValueCents}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  profileButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

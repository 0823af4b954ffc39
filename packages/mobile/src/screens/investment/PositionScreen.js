import { useTranslation } from 'react-i18next';

import { formatQuantity, formatUnitPrice, translateForProduct } from './describeProduct';
import { ChartScreenSkeleton } from './HistoryChart';
import { ProductCard } from './ProductCard';
import { ValueChart } from './ValueChart';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getPosition } from '../../services/api/investments';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

export function PositionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { positionId } = route.params;
  const positionQuery = useCachedQuery(`positions/${positionId}`, () => getPosition(positionId));
  const detail = positionQuery.data;

  return (
    <Screen
      title={t('position.title')}
      onRefresh={positionQuery.refetch}
      footer={detail && <OrderButtons detail={detail} navigation={navigation} />}
    >
      <QueryBoundary query={positionQuery} skeleton={<ChartScreenSkeleton />}>
        {({ position, history, lots }) => (
          <>
            <ProductCard
              product={position.product}
              onPress={() => navigation.navigate('Product', { productId: position.productId })}
            />
            <ValueChart history={history} marketValueCents={position.marketValueCents} gainCents={position.gainCents} />
            <PositionFigures detail={detail} />
            <Section title={translateForProduct(position.product, 'position.lots')}>
              {lots.length > 0 && (
                <ListCard>
                  {lots.map((lot) => (
                    <LotRow key={lot.id} lot={lot} />
                  ))}
                </ListCard>
              )}
              <Text variant="caption" color="textSecondary">
                {t(lots.length > 0 ? 'position.lotOrder' : 'position.noLots')}
              </Text>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function OrderButtons({ detail: { position, availableCents }, navigation }) {
  const { product } = position;
  return (
    <ButtonRow>
      <Button
        requiresConnection
        variant="secondary"
        label={translateForProduct(product, 'order.action.sell')}
        disabled={availableCents === 0}
        onPress={() => navigation.navigate('OrderAmount', { side: 'sell', product, availableCents })}
      />
      <Button
        requiresConnection
        label={translateForProduct(product, 'position.buyMore')}
        disabled={!product.isOpen}
        onPress={() => navigation.navigate('OrderAmount', { side: 'buy', product })}
      />
    </ButtonRow>
  );
}

function PositionFigures({ detail: { position, availableCents, reservedCents } }) {
  const { t } = useTranslation();
  const { product } = position;
  const hasUnits = product.type !== 'fixed_income';
  return (
    <ListCard>
      <DetailRow label={t('position.cost')} value={formatCents(position.costCents)} />
      {hasUnits && <DetailRow label={t('order.quantity')} value={formatQuantity(product, position.quantity)} />}
      {hasUnits && <DetailRow label={t('investment.lastPrice')} value={formatUnitPrice(product, product.unitPrice)} />}
      {reservedCents > 0 && <DetailRow label={t('position.reserved')} value={formatCents(reservedCents)} />}
      <DetailRow label={t('position.available')} value={formatCents(availableCents)} isEmphasized />
    </ListCard>
  );
}

function LotRow({ lot }) {
  const { t } = useTranslation();
  const subtitleLines = [
    t('position.lotCost', { amount: formatCents(lot.costCents) }),
    lot.releaseDate &&
      t(lot.isLocked ? 'position.lockedUntil' : 'position.releasedOn', { date: formatDate(lot.releaseDate) }),
  ];
  return (
    <ListRow
      icon={lot.isLocked ? 'lock-closed-outline' : 'calendar-outline'}
      iconColor={lot.isLocked ? 'warning' : 'accentText'}
      title={formatDate(lot.purchasedAt)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={<Amount cents={lot.marketValueCents} />}
    />
  );
}

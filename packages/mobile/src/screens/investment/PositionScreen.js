import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatQuantity, formatUnitPrice, translateForProduct } from './describeProduct';
import { ChartScreenSkeleton } from './HistoryChart';
import { ProductCard } from './ProductCard';
import { ValueChart } from './ValueChart';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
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
  const releaseColor = lot.isLocked ? 'warning' : 'positive';
  return (
    <Column accessible gap="xs" style={styles.lot}>
      <Row gap="xs" isWrapping justify="space-between">
        <Text weight="medium">{formatDate(lot.purchasedAt)}</Text>
        <Amount cents={lot.marketValueCents} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('position.lotCost', { amount: formatCents(lot.costCents) })}
      </Text>
      {lot.releaseDate && (
        <Row gap="xs">
          <Icon name={lot.isLocked ? 'lock-closed-outline' : 'lock-open-outline'} color={releaseColor} size={16} />
          <Text variant="caption" color={releaseColor} style={styles.releaseDate}>
            {t(lot.isLocked ? 'position.lockedUntil' : 'position.releasedOn', { date: formatDate(lot.releaseDate) })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  lot: { paddingVertical: spacing.md },
  releaseDate: { flexShrink: 1 },
});

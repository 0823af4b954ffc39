import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatSymbolPrice, getSignColor } from './formatHedge';
import { RateCard } from './RateCard';
import { SYMBOLS } from './symbols';
import { Badge } from '../../components/Badge';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatPct } from '../../utils/formatNumber';

function formatChange(changePct) {
  return formatPct(changePct, { minDecimals: 2, showPlusSign: true });
}

/** The dollar's card, then every other reference price with its date. */
export function MarketPrices({ referencePrices, dollarHistory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dollar = referencePrices.find(({ symbol }) => symbol === 'USD');
  const otherPrices = referencePrices.filter((price) => price !== dollar);

  return (
    <>
      {dollar && (
        <RateCard
          rates={dollarHistory}
          chartHeight={56}
          badge={<Badge label={formatChange(dollar.changePct)} color={getSignColor(dollar.changePct)} />}
        />
      )}
      {dollar?.isOutdated && <Notice icon="time-outline" message={t('hedge.rates.outdated')} />}
      <Section
        title={t('hedge.prices.title')}
        actionLabel={t('hedge.rates.title')}
        onAction={() => navigation.navigate('FxRates')}
      >
        {otherPrices.length > 0 ? (
          <ListCard>
            {otherPrices.map((price) => (
              <PriceRow key={price.symbol} {...price} />
            ))}
          </ListCard>
        ) : (
          <Card>
            <EmptyState
              isCompact
              icon="pricetags-outline"
              title={t('hedge.prices.emptyTitle')}
              message={t('hedge.prices.emptyMessage')}
            />
          </Card>
        )}
      </Section>
    </>
  );
}

function PriceRow({ symbol, price, date, changePct, isOutdated }) {
  const { t } = useTranslation();
  const { icon, unit } = SYMBOLS[symbol];
  return (
    <ListRow
      accessible
      icon={icon}
      title={t(`hedge.prices.name.${symbol}`)}
      subtitle={`${t(`hedge.prices.unit.${unit}`)} · ${formatDate(date, isOutdated ? 'date' : 'dayMonth')}`}
      trailing={
        <>
          <Text weight="bold">{formatSymbolPrice(symbol, price)}</Text>
          <Text variant="caption" weight="medium" color={getSignColor(changePct)}>
            {formatChange(changePct)}
          </Text>
        </>
      }
    />
  );
}

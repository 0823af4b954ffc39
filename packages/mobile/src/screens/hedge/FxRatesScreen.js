import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSymbolPrice } from './formatHedge';
import { RateCard } from './RateCard';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SummarySkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { listFxRates } from '../../services/api/hedges';
import { formatDate } from '../../utils/dates';

const CURRENCIES = ['USD', 'EUR'];

export function FxRatesScreen() {
  const { t } = useTranslation();
  const [currency, setCurrency] = useState('USD');
  const ratesQuery = useCachedQuery('fxRates', listFxRates);
  const rates = ratesQuery.data?.filter(({ base }) => base === currency);

  return (
    <Screen title={t('hedge.rates.title')} onRefresh={ratesQuery.refetch}>
      <SegmentedControl
        label={t('hedge.rates.currency')}
        options={CURRENCIES.map((value) => ({ value, label: t(`hedge.symbol.${value}`) }))}
        value={currency}
        onChange={setCurrency}
      />
      <QueryBoundary
        query={ratesQuery}
        skeleton={<SummarySkeleton contentHeight={150} />}
        isEmpty={() => rates.length === 0}
        emptyState={
          <EmptyState
            icon="analytics-outline"
            title={t('hedge.rates.emptyTitle')}
            message={t('hedge.prices.emptyMessage')}
          />
        }
      >
        {() => (
          <>
            <RateCard rates={rates} chartHeight={120} />
            <Text variant="caption" color="textSecondary">
              {t('hedge.rates.explanation')}
            </Text>
            <ListCard>
              {rates.map(({ date, rate }) => (
                <DetailRow key={date} label={formatDate(date)} value={formatSymbolPrice(currency, rate)} />
              ))}
            </ListCard>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

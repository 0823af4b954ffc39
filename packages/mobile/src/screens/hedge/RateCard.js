import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSymbolPrice } from './formatHedge';
import { HeadlineCard } from './HeadlineCard';
import { SYMBOLS } from './symbols';
import { LargeFigure } from '../../components/Amount';
import { AreaChart } from '../../components/charts/AreaChart';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatDecimal, getSeparators } from '../../utils/formatNumber';

/**
 * A currency's last rate, or the one under the finger, over its chart.
 * @param {{rates: import('../../services/api/schema').FxRate[]}} props At least one rate, newest first.
 */
export function RateCard({ rates, badge, chartHeight }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const ascendingRates = [...rates].reverse();
  const [latest] = rates;
  const [earliest] = ascendingRates;
  const displayed = ascendingRates[selectedIndex] ?? latest;
  const chartSummary = t('hedge.rates.chartSummary', {
    startRate: formatSymbolPrice(latest.base, earliest.rate),
    startDate: formatDate(earliest.date),
    endRate: formatSymbolPrice(latest.base, latest.rate),
    endDate: formatDate(latest.date),
  });

  return (
    <HeadlineCard label={t('hedge.rates.label', { currency: t(`hedge.symbol.${latest.base}`) })} badge={badge}>
      <LargeFigure
        prefix={getSeparators().currency}
        value={formatDecimal(displayed.rate, { minDecimals: SYMBOLS[latest.base].decimalCount })}
      />
      <AreaChart
        values={ascendingRates.map(({ rate }) => Number(rate))}
        height={chartHeight}
        color="chartSecondary"
        summary={chartSummary}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      <Text variant="caption" color="textSecondary">
        {t('hedge.rates.referenceDate', { date: formatDate(displayed.date) })}
      </Text>
    </HeadlineCard>
  );
}

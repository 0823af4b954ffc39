import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeAmount } from '../../components/Amount';
import { AreaChart } from '../../components/charts/AreaChart';
import { KeyFigures } from '../../components/KeyFigures';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { addDaysToApiDate, formatDate, formatRelativeDay } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

const AXIS_LABEL_RATIOS = [0, 1 / 3, 2 / 3, 1];

function NegativePeriodNotice({ periods }) {
  const { t } = useTranslation();
  const sentences = periods.map(({ startDate, recoveryDate }) =>
    t(recoveryDate ? 'forecast.negativePeriod' : 'forecast.openNegativePeriod', {
      startDate: formatRelativeDay(startDate, 'longDayMonth'),
      recoveryDate: recoveryDate && formatRelativeDay(recoveryDate, 'longDayMonth'),
    }),
  );
  return <Notice tone="warning" message={sentences.join('\n')} />;
}

/**
 * The lowest balance, the chart and the negative periods. While a finger is on the chart, the
 * headline shows that day's balance.
 * @param {{forecast: import('../../services/api/schema').Forecast}} props
 */
export function BalanceProjection({ forecast }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { startDate, endDate, dailyBalancesCents, lowestBalanceCents, lowestBalanceDate, negativePeriods } = forecast;
  const lastIndex = dailyBalancesCents.length - 1;
  const headline =
    selectedIndex === null
      ? { labelKey: 'forecast.lowestBalance', date: lowestBalanceDate, cents: lowestBalanceCents }
      : {
          labelKey: 'forecast.selectedBalance',
          date: addDaysToApiDate(startDate, selectedIndex),
          cents: dailyBalancesCents[selectedIndex],
        };
  const amounts = {
    start: formatCents(forecast.balanceCents),
    end: formatCents(dailyBalancesCents[lastIndex]),
    lowest: formatCents(lowestBalanceCents),
  };

  return (
    <>
      <Column gap="xs" accessible>
        <Text variant="sectionLabel" color="accentText">
          {t(headline.labelKey, { date: formatRelativeDay(headline.date) })}
        </Text>
        <LargeAmount cents={headline.cents} color={headline.cents < 0 ? 'negative' : 'text'} />
      </Column>
      <AreaChart
        isStepped
        hasZeroLine
        values={dailyBalancesCents}
        height={130}
        summary={t('forecast.chartSummary', { ...amounts, date: formatDate(lowestBalanceDate) })}
        axisLabels={AXIS_LABEL_RATIOS.map((ratio) =>
          formatDate(addDaysToApiDate(startDate, Math.round(ratio * lastIndex)), 'month'),
        )}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      <KeyFigures
        figures={[
          { label: t('forecast.startBalance'), value: amounts.start },
          { label: t('forecast.endBalance', { date: formatRelativeDay(endDate) }), value: amounts.end },
        ]}
      />
      {negativePeriods.length > 0 ? (
        <NegativePeriodNotice periods={negativePeriods} />
      ) : (
        <Notice tone="success" message={t('forecast.noNegativePeriod')} />
      )}
    </>
  );
}

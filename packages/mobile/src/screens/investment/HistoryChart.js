import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChart } from '../../components/charts/AreaChart';
import { Chips } from '../../components/Chips';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { countDaysFromToday, formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/formatNumber';

const MAX_AXIS_INTERVAL_COUNT = 3;
// Over a shorter span, month names on the axis would repeat.
const MIN_MONTH_AXIS_DAY_COUNT = 120;

function listAxisLabels(points) {
  const formatName = -countDaysFromToday(points[0].date) < MIN_MONTH_AXIS_DAY_COUNT ? 'dayMonth' : 'month';
  const intervalCount = Math.min(MAX_AXIS_INTERVAL_COUNT, points.length - 1);
  return Array.from({ length: intervalCount + 1 }, (_, labelIndex) => {
    const pointIndex = Math.round((labelIndex * (points.length - 1)) / intervalCount);
    return formatDate(points[pointIndex].date, formatName);
  });
}

/**
 * A headline, an area chart and period chips. With less than two days of history, only the headline.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').InvestmentHistory} props.history
 * @param {(selectedPoint?: import('../../services/api/schema').InvestmentPoint) => import('react').ReactNode} props.renderHeadline
 */
export function HistoryChart({ history, renderHeadline }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('six_months');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = history.find((series) => series.period === period)?.points ?? [];
  if (points.length < 2) {
    return renderHeadline();
  }

  const summary = t('investment.chartSummary', {
    startDate: formatDate(points[0].date),
    startValue: formatPrice(points[0].value),
    endValue: formatPrice(points[points.length - 1].value),
  });
  const periodOptions = history.map((series) => ({
    value: series.period,
    label: t(`investment.periods.${series.period}`),
  }));
  return (
    <>
      {renderHeadline(points[selectedIndex])}
      <AreaChart
        values={points.map((point) => Number(point.value))}
        summary={summary}
        height={124}
        axisLabels={listAxisLabels(points)}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      <Chips options={periodOptions} value={period} onChange={setPeriod} />
    </>
  );
}

/** The shape of a screen with a `HistoryChart` above a list. */
export function ChartScreenSkeleton() {
  return (
    <>
      <SkeletonBlock width="30%" />
      <SkeletonBlock width="65%" height={42} />
      <SkeletonBlock height={150} />
      <SkeletonBlock width="70%" height={40} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

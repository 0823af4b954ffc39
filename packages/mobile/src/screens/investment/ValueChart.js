import { useTranslation } from 'react-i18next';

import { ChartHeadline } from './ChartHeadline';
import { HistoryChart } from './HistoryChart';
import { LargeAmount } from '../../components/Amount';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

/** The market value of a portfolio or a position, today or on the date under the finger. */
export function ValueChart({ history, marketValueCents, gainCents }) {
  const { t } = useTranslation();

  function renderHeadline(selectedPoint) {
    if (selectedPoint) {
      return (
        <ChartHeadline
          label={t('portfolio.grossValue')}
          caption={t('investment.onDate', { date: formatDate(selectedPoint.date) })}
        >
          <LargeAmount cents={Math.round(Number(selectedPoint.value) * 100)} />
        </ChartHeadline>
      );
    }
    const change = { value: gainCents, text: formatCents(gainCents, { showPlusSign: true }) };
    return (
      <ChartHeadline label={t('portfolio.grossValue')} change={change} caption={t('portfolio.grossGain')}>
        <LargeAmount cents={marketValueCents} />
      </ChartHeadline>
    );
  }

  return <HistoryChart history={history} renderHeadline={renderHeadline} />;
}

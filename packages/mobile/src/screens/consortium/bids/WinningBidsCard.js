import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { SectionHeader } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../utils/dates';
import { formatPct } from '../../../utils/formatNumber';

const CHARTED_DRAW_COUNT = 6;

/** The group's recent winning bids. With `bidPct`, the ones that it would have beaten stay gold. */
export function WinningBidsCard({ draws, bidPct }) {
  const { t } = useTranslation();
  const wonDraws = draws
    .filter((draw) => draw.winningBidPct)
    .slice(0, CHARTED_DRAW_COUNT)
    .reverse();

  return (
    <Card>
      <SectionHeader title={t('bids.winningBids')} />
      {wonDraws.length > 0 ? (
        <WinningBidsChart draws={wonDraws} bidPct={bidPct} />
      ) : (
        <Text color="textSecondary">{t('bids.noHistory')}</Text>
      )}
    </Card>
  );
}

function WinningBidsChart({ draws, bidPct }) {
  const { t } = useTranslation();
  const isBeaten = (draw) => Number(bidPct) > Number(draw.winningBidPct);
  const groups = draws.map((draw) => {
    const barColors = !bidPct || isBeaten(draw) ? { color: 'accent', labelColor: 'onAccent' } : { color: 'border' };
    const bar = {
      value: Number(draw.winningBidPct),
      label: formatPct(draw.winningBidPct, { maxDecimals: 0 }),
      ...barColors,
    };
    return { label: formatDate(draw.drawAt, 'month'), bars: [bar] };
  });
  const summary = draws
    .map((draw) => `${formatDate(draw.drawAt, 'monthYear')}: ${formatPct(draw.winningBidPct)}`)
    .join('; ');
  const conclusion = bidPct
    ? t('bids.comparison', { pct: formatPct(bidPct), beatenCount: draws.filter(isBeaten).length, count: draws.length })
    : t('bids.latestWinner', { pct: formatPct(draws[draws.length - 1].winningBidPct) });

  return (
    <>
      <BarChart groups={groups} summary={summary} referenceValue={bidPct && Number(bidPct)} height={120} />
      <Text variant="caption" color="textSecondary">
        <Text variant="caption" weight="bold">
          {conclusion}
        </Text>{' '}
        {t('bids.noGuarantee')}
      </Text>
    </>
  );
}

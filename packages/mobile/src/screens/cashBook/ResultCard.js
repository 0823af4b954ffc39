import { useTranslation } from 'react-i18next';

import { LargeAmount } from '../../components/Amount';
import { SummaryCard } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { KeyFigures } from '../../components/KeyFigures';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

/** @param {{book: import('../../services/api/schema').CashBook}} props */
export function ResultCard({ book }) {
  const { t } = useTranslation();
  const { revenueCents, costCents, resultCents } = book.totals;
  const amounts = { revenue: formatCents(revenueCents), costs: formatCents(costCents) };
  const groups = book.months.map(({ startDate, totals }) => ({
    label: formatDate(startDate, 'month'),
    bars: [
      { value: totals.revenueCents, color: 'positive' },
      { value: totals.costCents, color: 'chartSecondary' },
    ],
  }));

  return (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="sectionLabel" color="accentText">
          {t('cashBook.result')}
        </Text>
        <LargeAmount cents={resultCents} color={resultCents < 0 ? 'negative' : 'text'} />
      </Column>
      <KeyFigures
        figures={[
          { label: t('cashBook.revenue'), value: amounts.revenue, color: 'positive' },
          { label: t('cashBook.costs'), value: amounts.costs, color: 'accentText' },
        ]}
      />
      {revenueCents + costCents > 0 && (
        <BarChart groups={groups} height={116} summary={t('cashBook.chartSummary', amounts)} />
      )}
    </SummaryCard>
  );
}

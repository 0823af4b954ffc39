import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CASH_BOOK_ICONS } from './categories';
import { AllocationBar } from '../../components/AllocationBar';
import { Amount } from '../../components/Amount';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

// The largest costs get a colour each, and the remainder shares one.
const LARGEST_COST_COLORS = ['chartSecondary', 'chartPrimary', 'chartTertiary'];
const REMAINDER_COLOR = 'textSecondary';

function sumAmounts(rows) {
  return rows.reduce((totalCents, row) => totalCents + row.amountCents, 0);
}

function toRevenueRow({ category, inCount, inCents }) {
  return { category, direction: 'in', entryCount: inCount, amountCents: inCents, color: 'positive' };
}

function toCostRow({ category, entryCount, inCount, outCents }) {
  return { category, direction: 'out', entryCount: entryCount - inCount, amountCents: -outCents };
}

/** Returns one side of the result, largest amount first. */
function listResultRows(categories, toRow) {
  return categories
    .filter((totals) => totals.isInResult)
    .map(toRow)
    .filter((row) => row.entryCount > 0)
    .sort((first, second) => Math.abs(second.amountCents) - Math.abs(first.amountCents));
}

function CostBar({ rows }) {
  const { t } = useTranslation();
  const getPct = (segmentRows) => Math.round((100 * sumAmounts(segmentRows)) / sumAmounts(rows));
  const remainingRows = rows.slice(LARGEST_COST_COLORS.length);
  const segments = rows
    .slice(0, LARGEST_COST_COLORS.length)
    .map((row) => ({ label: t(`cashBook.categories.${row.category}`), pct: getPct([row]), color: row.color }));
  if (remainingRows.length > 0) {
    segments.push({ label: t('cashBook.remainingCosts'), pct: getPct(remainingRows), color: REMAINDER_COLOR });
  }
  return <AllocationBar segments={segments} />;
}

function CategorySection({ title, rows, period, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {children}
      <ListCard>
        {rows.map(({ category, direction, color, entryCount, amountCents }) => (
          <ListRow
            key={category}
            icon={CASH_BOOK_ICONS[category]}
            iconColor={color}
            title={t(`cashBook.categories.${category}`)}
            subtitle={t('cashBook.entryCount', { count: entryCount })}
            trailing={<Amount cents={amountCents} isSigned />}
            onPress={() => navigation.navigate('CategoryEntries', { category, direction, period })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** @param {{categories: import('../../services/api/schema').CashBookCategoryTotals[], period: import('./period').Period}} props */
export function CategoryBreakdown({ categories, period }) {
  const { t } = useTranslation();
  const revenueRows = listResultRows(categories, toRevenueRow);
  const costRows = listResultRows(categories, toCostRow).map((row, index) => ({
    ...row,
    color: LARGEST_COST_COLORS[index] ?? REMAINDER_COLOR,
  }));
  const excludedRows = categories
    .filter((totals) => !totals.isInResult)
    .map((totals) => ({ ...totals, amountCents: totals.inCents - totals.outCents }));

  return (
    <>
      <CategorySection title={t('cashBook.revenue')} rows={revenueRows} period={period} />
      <CategorySection title={t('cashBook.costs')} rows={costRows} period={period}>
        <CostBar rows={costRows} />
      </CategorySection>
      <CategorySection title={t('cashBook.excluded')} rows={excludedRows} period={period} />
    </>
  );
}

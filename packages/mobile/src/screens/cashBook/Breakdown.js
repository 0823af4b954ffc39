import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryBreakdown } from './CategoryBreakdown';
import { Amount } from '../../components/Amount';
import { ListCard } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

const DIMENSIONS = ['category', 'month', 'property'];

function listMonthResults(months) {
  return months
    .filter(({ totals }) => totals.revenueCents + totals.costCents > 0)
    .map(({ startDate, totals }) => ({
      name: formatDate(startDate, 'monthYear').replace(/^./, (initial) => initial.toUpperCase()),
      totals,
    }));
}

function ResultRow({ name, totals }) {
  const { t } = useTranslation();
  return (
    <Column accessible gap="xs" style={styles.resultRow}>
      <Row isWrapping gap="xs" justify="space-between">
        <Text weight="medium">{name}</Text>
        <Amount cents={totals.resultCents} isSigned />
      </Row>
      <Row isWrapping gap="xs" justify="space-between">
        <Text
          variant="caption"
          color="textSecondary"
        >{`${t('cashBook.revenue')} ${formatCents(totals.revenueCents)}`}</Text>
        <Text variant="caption" color="textSecondary">{`${t('cashBook.costs')} ${formatCents(totals.costCents)}`}</Text>
      </Row>
    </Column>
  );
}

/** A result with no `name` is that of the entries with no property. */
function ResultList({ results }) {
  const { t } = useTranslation();
  if (results.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="pricetags-outline"
        title={t('cashBook.noResultTitle')}
        message={t('cashBook.noResultMessage')}
      />
    );
  }
  return (
    <ListCard>
      {results.map(({ name = t('cashBook.noProperty'), totals }, index) => (
        <ResultRow key={index} name={name} totals={totals} />
      ))}
    </ListCard>
  );
}

/** The period's totals by category, month or property. */
export function Breakdown({ book, period }) {
  const { t } = useTranslation();
  const [dimension, setDimension] = useState('category');
  return (
    <>
      <Chips
        options={DIMENSIONS.map((value) => ({ value, label: t(`cashBook.dimensions.${value}`) }))}
        value={dimension}
        onChange={setDimension}
      />
      {dimension === 'category' && <CategoryBreakdown categories={book.categories} period={period} />}
      {dimension === 'month' && <ResultList results={listMonthResults(book.months)} />}
      {dimension === 'property' && <ResultList results={book.properties} />}
    </>
  );
}

const styles = StyleSheet.create({
  resultRow: { paddingVertical: spacing.md },
});

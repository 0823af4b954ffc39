import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Breakdown } from './Breakdown';
import { ExportSheet } from './ExportSheet';
import { getCashBookKey, getCurrentPeriod, getPeriodDates } from './period';
import { PeriodSelector } from './PeriodSelector';
import { ResultCard } from './ResultCard';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ListSkeleton, SummarySkeleton } from '../../components/Skeleton';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getCashBook } from '../../services/api/cashBook';

export function CashBookScreen({ navigation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [period, setPeriod] = useState(getCurrentPeriod);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const dates = getPeriodDates(period);
  const bookQuery = useCachedQuery(getCashBookKey(dates), () => getCashBook(dates));
  const unclassifiedCount = bookQuery.data?.unclassified.entryCount;

  const skeleton = (
    <>
      <SummarySkeleton contentHeight={160} />
      <ListSkeleton rowCount={3} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="book-outline"
      title={t('cashBook.emptyTitle')}
      message={t('cashBook.emptyMessage')}
      action={{ label: t('cashBook.receive'), onPress: () => openLink('receive') }}
    />
  );

  return (
    <Screen
      title={t('cashBook.title')}
      actions={
        <IconButton icon="download-outline" label={t('cashBook.export.title')} onPress={() => setIsExportOpen(true)} />
      }
      onRefresh={bookQuery.refetch}
    >
      <PeriodSelector period={period} onChange={setPeriod} />
      <QueryBoundary
        query={bookQuery}
        skeleton={skeleton}
        emptyState={emptyState}
        isEmpty={(book) => book.categories.length === 0 && unclassifiedCount === 0}
      >
        {(book) => (
          <>
            <ResultCard book={book} />
            {unclassifiedCount > 0 && (
              <ListCard>
                <ListRow
                  icon="pricetags-outline"
                  iconColor="warning"
                  title={t('unclassified.count', { count: unclassifiedCount })}
                  subtitle={t('unclassified.hint')}
                  onPress={() => navigation.navigate('Unclassified', { period })}
                />
              </ListCard>
            )}
            {book.categories.length > 0 && <Breakdown book={book} period={period} />}
          </>
        )}
      </QueryBoundary>
      <ExportSheet
        isVisible={isExportOpen}
        period={period}
        unclassifiedCount={unclassifiedCount}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}

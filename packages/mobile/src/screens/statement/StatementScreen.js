import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPeriodName } from './period';
import { PeriodSheet } from './PeriodSheet';
import { SearchField } from './SearchField';
import { StatementList } from './StatementList';
import { DEFAULT_FILTER, getStatementKey } from './statementQuery';
import { Chip, Chips } from '../../components/Chips';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { spacing } from '../../constants/theme';

const PERIOD_PRESETS = ['last7Days', 'last30Days', 'last90Days', 'thisMonth', 'lastMonth'];
const MAX_DAY_COUNT = 90;

export function StatementScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(DEFAULT_FILTER.period);
  const [direction, setDirection] = useState();
  const [search, setSearch] = useState();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const filter = { period, direction, search };

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearch(undefined);
  }

  const directionOptions = [
    { value: undefined, label: t('statement.directions.all') },
    { value: 'in', label: t('statement.directions.in') },
    { value: 'out', label: t('statement.directions.out') },
  ];
  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? 'close' : 'search-outline'}
        label={isSearchOpen ? t('statement.closeSearch') : t('common.search')}
        onPress={toggleSearch}
      />
      <IconButton
        icon="download-outline"
        label={t('statement.export.title')}
        onPress={() => navigation.navigate('StatementExport', { period })}
        style={styles.lastAction}
      />
    </>
  );

  return (
    <Screen title={t('statement.title')} actions={actions} isScrollable={false}>
      <Column gap="md" style={styles.filters}>
        {isSearchOpen && <SearchField onSearch={setSearch} />}
        <Chips options={directionOptions} value={direction} onChange={setDirection}>
          <Chip
            icon="calendar-outline"
            label={getPeriodName(period)}
            aria-label={t('statement.periodButton', { name: getPeriodName(period) })}
            onPress={() => setIsPeriodSheetOpen(true)}
          />
        </Chips>
      </Column>
      <StatementList key={getStatementKey(filter)} filter={filter} onChoosePeriod={() => setIsPeriodSheetOpen(true)} />
      <PeriodSheet
        isVisible={isPeriodSheetOpen}
        period={period}
        presets={PERIOD_PRESETS}
        maxDayCount={MAX_DAY_COUNT}
        onChange={setPeriod}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the screen margin.
  lastAction: { marginRight: -spacing.md },
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

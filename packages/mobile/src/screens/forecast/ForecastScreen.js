import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceProjection } from './BalanceProjection';
import { getForecastKey, MONTH_COUNTS } from './forecastQuery';
import { MovementList } from './MovementList';
import { PlannedEntryList } from './PlannedEntryList';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getForecast } from '../../services/api/forecast';
import { useIsOffline } from '../../stores/connectivityStore';

function ForecastSkeleton() {
  return (
    <>
      <SkeletonBlock width="60%" height={62} />
      <SkeletonBlock height={154} />
      <ListSkeleton />
    </>
  );
}

export function ForecastScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [monthCount, setMonthCount] = useState(MONTH_COUNTS[0]);
  const forecastQuery = useCachedQuery(getForecastKey(monthCount), () => getForecast(monthCount));
  const openEntry = (entry) => navigation.navigate('PlannedEntry', { entry });

  return (
    <Screen
      title={t('forecast.title')}
      actions={<IconButton icon="add" label={t('plannedEntry.add')} disabled={isOffline} onPress={openEntry} />}
      onRefresh={forecastQuery.refetch}
    >
      <Chips
        options={MONTH_COUNTS.map((value) => ({ value, label: t('forecast.months', { monthCount: value }) }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <QueryBoundary query={forecastQuery} skeleton={<ForecastSkeleton />}>
        {(forecast) => (
          <>
            {forecast.movements.length > 0 ? (
              <>
                <BalanceProjection key={monthCount} forecast={forecast} />
                <MovementList forecast={forecast} onOpenEntry={openEntry} />
                <Text variant="caption" color="textSecondary">
                  {t('forecast.basis')}
                </Text>
              </>
            ) : (
              <EmptyState
                icon="pulse-outline"
                title={t('forecast.emptyTitle')}
                message={t('forecast.emptyMessage')}
                action={{ label: t('forecast.emptyAction'), requiresConnection: true, onPress: openEntry }}
              />
            )}
            {forecast.plannedEntries.length > 0 && (
              <PlannedEntryList entries={forecast.plannedEntries} onOpenEntry={openEntry} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

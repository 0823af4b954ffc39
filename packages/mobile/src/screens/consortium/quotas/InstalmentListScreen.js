import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Amount } from '../../../components/Amount';
import { ListCardItem } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback, StaleDataNotice } from '../../../components/QueryBoundary';
import { Screen, useListBottomPadding, useRefreshControl } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../constants/theme';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { listInstalments } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';

const STATUS_ICONS = {
  paid: { icon: 'checkmark', iconColor: 'positive' },
  prepaid: { icon: 'checkmark-done', iconColor: 'positive' },
  due: { icon: 'calendar-outline', iconColor: 'accentText' },
  overdue: { icon: 'alert-circle-outline', iconColor: 'negative' },
};
const FILTER_STATUSES = { unpaid: ['overdue', 'due'], paid: ['paid', 'prepaid'] };

export function InstalmentListScreen({ route }) {
  const { t } = useTranslation();
  const { quotaId } = route.params;
  const [filter, setFilter] = useState('unpaid');
  const instalmentsQuery = useCachedQuery(`quotas/${quotaId}/instalments`, () => listInstalments(quotaId));
  const refreshControl = useRefreshControl(instalmentsQuery.refetch);
  const paddingBottom = useListBottomPadding();

  if (!instalmentsQuery.data) {
    return (
      <Screen title={t('instalments.title')}>
        <QueryFallback query={instalmentsQuery} />
      </Screen>
    );
  }
  const instalments = instalmentsQuery.data.filter(({ status }) => FILTER_STATUSES[filter].includes(status));
  const filterOptions = Object.keys(FILTER_STATUSES).map((value) => ({
    value,
    label: t(`instalments.filter.${value}`),
  }));

  return (
    <Screen title={t('instalments.title')} isScrollable={false}>
      <Column gap="md" style={styles.header}>
        <SegmentedControl label={t('instalments.title')} options={filterOptions} value={filter} onChange={setFilter} />
        <StaleDataNotice query={instalmentsQuery} />
      </Column>
      <FlashList
        key={filter}
        data={instalments}
        keyExtractor={({ number }) => String(number)}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ListEmptyComponent={<EmptyState isCompact icon="checkmark-done-outline" title={t('instalments.noneLeft')} />}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === instalments.length - 1}>
            <InstalmentRow instalment={item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

function InstalmentRow({ instalment: { number, status, dueDate, totalCents, transactionId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...STATUS_ICONS[status]}
      title={t('instalments.number', { number })}
      subtitle={t(`instalments.status.${status}`, { date: formatDate(dueDate) })}
      trailing={<Amount cents={totalCents} />}
      onPress={transactionId && (() => navigation.navigate('Receipt', { transactionId }))}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

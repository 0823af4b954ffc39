import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ChargeRow } from './ChargeRow';
import { ListCardItem } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryFallback, StaleDataNotice } from '../../components/QueryBoundary';
import { Screen, useListBottomPadding, useRefreshControl } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listCharges } from '../../services/api/receiving';

export function ChargeListScreen({ navigation }) {
  const { t } = useTranslation();
  const chargesQuery = usePagedQuery('charges', listCharges);
  const refreshControl = useRefreshControl(chargesQuery.refetch);
  const paddingBottom = useListBottomPadding();
  const { data: firstPage, items: charges } = chargesQuery;
  const emptyState = (
    <EmptyState
      icon="qr-code-outline"
      title={t('charges.none')}
      message={t('charges.noneHint')}
      action={{ label: t('receive.title'), onPress: () => navigation.popTo('Receive') }}
    />
  );

  return (
    <Screen title={t('charges.title')} isScrollable={false}>
      <FlatList
        data={charges}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === charges.length - 1}>
            <ChargeRow charge={item} />
          </ListCardItem>
        )}
        ListHeaderComponent={firstPage && <StaleDataNotice query={chargesQuery} />}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={firstPage ? emptyState : <QueryFallback query={chargesQuery} />}
        ListFooterComponent={<NextPageFooter query={chargesQuery} label={t('charges.loadMore')} />}
        onEndReached={chargesQuery.nextPageError ? undefined : chargesQuery.loadNextPage}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});

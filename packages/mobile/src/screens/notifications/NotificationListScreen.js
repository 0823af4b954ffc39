import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { NotificationRow } from './NotificationRow';
import { ReminderOffer } from './ReminderCard';
import { useNewNotificationIds } from './useNewNotificationIds';
import { ListCardItem } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryFallback, StaleDataNotice } from '../../components/QueryBoundary';
import { Screen, useListBottomPadding, useRefreshControl } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { Column } from '../../components/Stack';
import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listNotifications } from '../../services/api/notifications';

export function NotificationListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePagedQuery('notifications', listNotifications);
  const newIds = useNewNotificationIds(query.items);
  const paddingBottom = useListBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const openPreferences = () => navigation.navigate('NotificationPreferences');

  const sections = [
    { key: 'new', data: query.items.filter(({ id }) => newIds.has(id)) },
    { key: 'earlier', data: query.items.filter(({ id }) => !newIds.has(id)) },
  ].filter(({ data }) => data.length > 0);
  const header = (
    <Column gap="lg">
      <StaleDataNotice query={query} />
      <ReminderOffer />
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon="notifications-outline"
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
      action={{ variant: 'secondary', label: t('notifications.openSettings'), onPress: openPreferences }}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton icon="settings-outline" label={t('notifications.settings.title')} onPress={openPreferences} />
      }
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={t(`notifications.sections.${section.key}`)} />
          </View>
        )}
        renderItem={renderNotification}
        ListHeaderComponent={query.data && header}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={<NextPageFooter query={query} label={t('notifications.loadMore')} />}
        onEndReached={() => !query.nextPageError && query.loadNextPage()}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

function renderNotification({ item, index, section }) {
  return (
    <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
      <NotificationRow notification={item} isNew={section.key === 'new'} />
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});

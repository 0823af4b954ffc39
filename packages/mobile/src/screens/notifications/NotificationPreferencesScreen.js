import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderCard } from './ReminderCard';
import { ListCard } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { listNotificationPreferences, updateNotificationPreference } from '../../services/api/notifications';
import { useIsOffline } from '../../stores/connectivityStore';
import { invalidateQueries, setQueryData } from '../../stores/queryCacheStore';

const QUERY_KEY = 'notificationPreferences';

export function NotificationPreferencesScreen() {
  const { t } = useTranslation();
  const preferencesQuery = useCachedQuery(QUERY_KEY, listNotificationPreferences);

  return (
    <Screen title={t('notifications.settings.title')} onRefresh={preferencesQuery.refetch}>
      <ReminderCard />
      <Section title={t('notifications.settings.categories')}>
        <QueryBoundary query={preferencesQuery} isCompact>
          {(preferences) => (
            <>
              <ListCard>
                {preferences.map((preference) => (
                  <PreferenceRow key={preference.category} preference={preference} />
                ))}
              </ListCard>
              <Text variant="caption" color="textSecondary">
                {t('notifications.settings.hint')}
              </Text>
            </>
          )}
        </QueryBoundary>
      </Section>
    </Screen>
  );
}

/** The switch moves at once, and moves back if the save fails. */
function PreferenceRow({ preference }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { category, isEnabled, isMandatory } = preference;
  const [requestedValue, setRequestedValue] = useState(isEnabled);
  const update = useAction(async (newValue) => {
    setRequestedValue(newValue);
    setQueryData(QUERY_KEY, await updateNotificationPreference({ category, isEnabled: newValue }));
    invalidateQueries();
  });
  const rowProps = {
    icon: CATEGORY_ICONS[category],
    title: t(`notifications.categories.${category}.title`),
    subtitle: t(`notifications.categories.${category}.description`),
  };

  if (isMandatory) {
    return (
      <ListRow {...rowProps} subtitle={t('notifications.settings.mandatory', { description: rowProps.subtitle })} />
    );
  }
  return (
    <View style={update.error && styles.failedRow}>
      <SwitchRow
        {...rowProps}
        isOn={update.isRunning ? requestedValue : isEnabled}
        disabled={isOffline}
        onChange={update.run}
      />
      <ErrorNotice error={update.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  failedRow: { paddingBottom: spacing.md },
});

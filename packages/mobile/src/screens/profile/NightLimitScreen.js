import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileChangeSheet } from './ProfileChangeSheet';
import { useProfileQuery } from './useProfile';
import { LargeAmount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ListCard, SummaryCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SummarySkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { buildNightLimitChangeCancellation } from '../../services/api/profile';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

const RULE_ICONS = { total: 'moon-outline', delay: 'shield-checkmark-outline' };

export function NightLimitScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const changeButton = (
    <Button
      requiresConnection
      label={t('profile.nightLimit.change')}
      onPress={() => navigation.navigate('NightLimitChange')}
    />
  );

  return (
    <Screen
      title={t('profile.nightLimit.title')}
      onRefresh={profileQuery.refetch}
      footer={profileQuery.data && changeButton}
    >
      <QueryBoundary query={profileQuery} skeleton={<SummarySkeleton />}>
        {(profile) => (
          <>
            <SummaryCard>
              <Text variant="sectionLabel" color="accentText">
                {t('profile.nightLimit.current')}
              </Text>
              <LargeAmount cents={profile.nightLimitCents} />
              <Text variant="caption" color="textSecondary">
                {t('profile.nightLimit.period')}
              </Text>
            </SummaryCard>
            <PendingChangeNotice currentLimitCents={profile.nightLimitCents} change={profile.nightLimitChange} />
            <Section title={t('profile.nightLimit.rulesTitle')}>
              <ListCard>
                {Object.entries(RULE_ICONS).map(([rule, icon]) => (
                  <ListRow
                    key={rule}
                    icon={icon}
                    title={t(`profile.nightLimit.rules.${rule}.title`)}
                    subtitle={t(`profile.nightLimit.rules.${rule}.description`)}
                  />
                ))}
              </ListCard>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PendingChangeNotice({ currentLimitCents, change }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      {change && (
        <Notice
          icon="time-outline"
          title={t('profile.nightLimit.pendingTitle', { amount: formatCents(change.limitCents) })}
          message={t('profile.nightLimit.pendingMessage', {
            day: formatDate(change.effectiveAt, 'longDayMonth'),
            time: formatDate(change.effectiveAt, 'time'),
          })}
          action={{
            label: t('profile.nightLimit.cancel'),
            requiresConnection: true,
            onPress: () => setIsCancelling(true),
          }}
        />
      )}
      {isCancelling && (
        <ProfileChangeSheet
          title={t('profile.nightLimit.cancelTitle')}
          message={t('profile.nightLimit.cancelMessage', { amount: formatCents(currentLimitCents) })}
          request={buildNightLimitChangeCancellation()}
          summary={{ title: t('profile.nightLimit.cancelTitle') }}
          successMessage={t('profile.nightLimit.cancelled')}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySheet } from './ActivitySheet';
import { PhoneChangeNotice } from './PhoneChangeNotice';
import { RowAction } from './RowAction';
import { useProfileQuery } from './useProfile';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ACTIVITY_ICONS } from '../../components/form/ActivityField';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';
import { formatTaxId, getTaxIdLabel } from '../../utils/taxId';

export function PersonalDataScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const [isActivitySheetOpen, setIsActivitySheetOpen] = useState(false);

  return (
    <Screen title={t('profile.personalData.title')} onRefresh={profileQuery.refetch}>
      <QueryBoundary query={profileQuery}>
        {(profile) => (
          <>
            <PhoneChangeNotice phoneChange={profile.phoneChange} />
            <ListCard>
              <ListRow
                icon="call-outline"
                title={formatPhone(profile.phone)}
                subtitle={t('phoneField.label')}
                trailing={
                  <RowAction
                    icon="create-outline"
                    label={t('profile.phoneChange.title')}
                    onPress={() => navigation.navigate('PhoneChange')}
                  />
                }
              />
              <ListRow
                icon={ACTIVITY_ICONS[profile.activity]}
                title={t(`onboarding.activities.${profile.activity}`)}
                subtitle={t('onboarding.activity.label')}
                trailing={
                  <RowAction
                    icon="create-outline"
                    label={t('profile.activity.change')}
                    onPress={() => setIsActivitySheetOpen(true)}
                  />
                }
              />
            </ListCard>
            <IdentitySection profile={profile} />
            {isActivitySheetOpen && (
              <ActivitySheet currentActivity={profile.activity} onClose={() => setIsActivitySheetOpen(false)} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function IdentitySection({ profile }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Section title={t('profile.personalData.identity')}>
      <ListCard>
        <DetailRow label={t(`profile.personalData.name.${profile.kind}`)} value={profile.legalName} />
        <DetailRow label={getTaxIdLabel(profile.taxId)} value={formatTaxId(profile.taxId)} />
        <DetailRow
          label={t(`profile.personalData.birthDate.${profile.kind}`)}
          value={formatDate(profile.birthDate, 'numeric')}
        />
      </ListCard>
      <Notice
        message={t('profile.personalData.identityHint')}
        action={{ label: t('profile.personalData.contactSupport'), onPress: () => openLink('support') }}
      />
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import { AccountCard } from './AccountCard';
import { PreferencesSection } from './PreferencesSection';
import { HelpSection, PersonalSection, SecuritySection } from './SettingsSections';
import { SignOutButton } from './SignOutButton';
import { useProfileQuery } from './useProfile';
import appConfig from '../../../app.json';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SummarySkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';

/** Only the account card needs the server: theme, language and sign-out work with no data. */
export function ProfileScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();

  return (
    <Screen title={t('profile.title')} onRefresh={profileQuery.refetch}>
      <QueryBoundary query={profileQuery} skeleton={<SummarySkeleton contentHeight={96} />} isCompact>
        {(profile) => <AccountCard profile={profile} />}
      </QueryBoundary>
      <PersonalSection profile={profileQuery.data} />
      <SecuritySection profile={profileQuery.data} />
      <PreferencesSection />
      <HelpSection />
      <SignOutButton />
      <Text variant="caption" color="textSecondary" align="center">
        {t('profile.version', { version: appConfig.expo.version })}
      </Text>
    </Screen>
  );
}

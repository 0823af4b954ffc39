import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatCents } from '../../utils/formatNumber';
import { formatPhone } from '../../utils/phone';

function LinkRow({ link, ...rowProps }) {
  const openLink = useOpenLink();
  return <ListRow onPress={() => openLink(link)} {...rowProps} />;
}

/** Until `profile` is loaded, the rows that describe it have no subtitle. */
export function PersonalSection({ profile }) {
  const { t } = useTranslation();
  const isPhoneUnderReview = profile?.phoneChange?.status === 'pending';
  return (
    <Section title={t('profile.sections.personal')}>
      <ListCard>
        <LinkRow
          link="profile/personal-data"
          icon="person-outline"
          title={t('profile.personalData.title')}
          subtitle={isPhoneUnderReview ? t('profile.phoneChange.pendingTitle') : profile && formatPhone(profile.phone)}
        />
        <LinkRow link="properties" icon="barn" title={t('profile.properties')} subtitle={t('profile.propertiesHint')} />
        <LinkRow
          link="investor-profile"
          icon="speedometer-outline"
          title={t('profile.investorProfile')}
          subtitle={profile && t(`profile.investorProfiles.${profile.investorProfile ?? 'none'}`)}
        />
      </ListCard>
    </Section>
  );
}

export function SecuritySection({ profile }) {
  const { t } = useTranslation();
  const nightLimitKey = profile?.nightLimitChange ? 'profile.nightLimit.withChange' : 'profile.nightLimit.perNight';
  return (
    <Section title={t('profile.sections.security')}>
      <ListCard>
        <LinkRow
          link="profile/passkeys"
          icon="finger-print"
          title={t('profile.passkeys.title')}
          subtitle={profile && t('profile.passkeys.count', { count: profile.passkeys.length })}
        />
        <LinkRow
          link="profile/devices"
          icon="phone-portrait-outline"
          title={t('profile.devices.title')}
          subtitle={profile && t('profile.devices.count', { count: profile.devices.length })}
        />
        <LinkRow
          link="profile/night-limit"
          icon="moon-outline"
          title={t('profile.nightLimit.title')}
          subtitle={profile && t(nightLimitKey, { amount: formatCents(profile.nightLimitCents) })}
        />
      </ListCard>
    </Section>
  );
}

export function HelpSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.sections.help')}>
      <ListCard>
        <LinkRow
          link="support"
          icon="chatbubbles-outline"
          title={t('profile.support')}
          subtitle={t('profile.supportHint')}
        />
        <LinkRow link="partners" icon="gavel" title={t('profile.partners')} subtitle={t('profile.partnersHint')} />
      </ListCard>
    </Section>
  );
}

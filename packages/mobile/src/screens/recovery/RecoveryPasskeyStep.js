import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { PasskeyExplanation } from '../onboarding/PasskeyExplanation';
import { PrivacyNotice } from '../onboarding/PrivacyNotice';
import { StepScreen } from '../onboarding/StepScreen';
import { UploadAction } from '../onboarding/UploadAction';

const EFFECT_ICONS = { devices: 'phone-portrait-outline', payments: 'calendar-outline', limit: 'speedometer-outline' };

export function RecoveryPasskeyStep({ flow }) {
  const { t } = useTranslation();
  return (
    <StepScreen
      flow={flow}
      heading={t('recovery.passkeyHeading')}
      footer={<UploadAction flow={flow} icon="finger-print" label={t('onboarding.passkey.submit')} />}
    >
      <PasskeyExplanation />
      <Section title={t('recovery.effectsTitle')}>
        <ListCard>
          {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
            <ListRow key={effect} icon={icon} title={t(`recovery.effects.${effect}`)} />
          ))}
        </ListCard>
      </Section>
      <PrivacyNotice />
    </StepScreen>
  );
}

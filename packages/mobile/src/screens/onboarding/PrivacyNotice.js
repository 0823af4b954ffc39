import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

const TOPICS = ['data', 'purpose', 'access', 'rights'];

export function PrivacyNotice() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('onboarding.privacy.title');
  return (
    <>
      <Notice
        icon="lock-closed-outline"
        message={t('onboarding.privacy.summary')}
        action={{ label: title, onPress: () => setIsSheetVisible(true) }}
      />
      <BottomSheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`onboarding.privacy.${topic}.title`)}>
            <Text>{t(`onboarding.privacy.${topic}.text`)}</Text>
          </Section>
        ))}
      </BottomSheet>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { ApplicationDetails } from './ApplicationDetails';
import { DocumentStep } from './DocumentStep';
import { IdentityStep } from './IdentityStep';
import { PasskeyExplanation } from './PasskeyExplanation';
import { StepScreen } from './StepScreen';
import { UploadAction } from './UploadAction';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { radii } from '../../constants/theme';
import { selectIsSignedIn, useSessionStore } from '../../stores/sessionStore';

export function ReviewStep({ flow }) {
  const { t } = useTranslation();
  const isResubmission = useSessionStore(selectIsSignedIn);
  const buttonProps = isResubmission
    ? { label: t('onboarding.review.resubmit') }
    : { label: t('onboarding.passkey.submit'), icon: 'finger-print' };

  return (
    <StepScreen
      flow={flow}
      heading={t('onboarding.review.heading')}
      footer={<UploadAction flow={flow} {...buttonProps} />}
    >
      <Section
        title={t('onboarding.review.details')}
        actionLabel={t('onboarding.review.edit')}
        onAction={() => flow.openStep(IdentityStep)}
      >
        <ApplicationDetails values={flow.values} />
        <ListCard>
          <ListRow
            leading={<Image aria-hidden source={{ uri: flow.values.photo.uri }} style={styles.thumbnail} />}
            title={t('onboarding.document.photo')}
            onPress={() => flow.openStep(DocumentStep)}
          />
        </ListCard>
      </Section>
      {!isResubmission && <PasskeyExplanation />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 63, height: 42, borderRadius: radii.input },
});

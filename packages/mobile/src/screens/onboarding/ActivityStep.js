import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';
import { Button } from '../../components/Button';
import { ActivityField } from '../../components/form/ActivityField';
import { PhoneField } from '../../components/form/PhoneField';

export function ActivityStep({ flow }) {
  const { t } = useTranslation();
  const form = useStepForm(flow);
  const submitStep = form.handleSubmit(flow.openNextStep);

  return (
    <StepScreen
      flow={flow}
      heading={t('onboarding.activity.heading')}
      message={t('onboarding.activity.message')}
      footer={<Button label={t('common.continue')} onPress={submitStep} />}
    >
      <ActivityField control={form.control} name="activity" />
      <PhoneField
        control={form.control}
        name="phone"
        hint={t('onboarding.activity.phoneHint')}
        returnKeyType="done"
        onSubmitEditing={submitStep}
      />
    </StepScreen>
  );
}

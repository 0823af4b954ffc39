import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PhoneField } from '../../components/form/PhoneField';

const ACTIVITY_ICONS = { crops: 'sprout', cattle: 'cow', mixed: 'barn', agro_industry: 'factory' };

export function ActivityStep({ flow }) {
  const { t } = useTranslation();
  const form = useStepForm(flow);
  const submitStep = form.handleSubmit(flow.openNextStep);
  const options = Object.entries(ACTIVITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`onboarding.activities.${value}`),
  }));

  return (
    <StepScreen
      flow={flow}
      heading={t('onboarding.activity.heading')}
      message={t('onboarding.activity.message')}
      footer={<Button label={t('common.continue')} onPress={submitStep} />}
    >
      <ChoiceField
        isGrid
        control={form.control}
        name="activity"
        label={t('onboarding.activity.label')}
        options={options}
      />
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

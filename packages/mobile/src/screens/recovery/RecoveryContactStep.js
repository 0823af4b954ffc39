import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PhoneField } from '../../components/form/PhoneField';
import { TaxIdField } from '../../components/form/TaxIdField';
import { Notice } from '../../components/Notice';
import { StepScreen } from '../onboarding/StepScreen';
import { useStepForm } from '../onboarding/useStepForm';

export function RecoveryContactStep({ flow }) {
  const { t } = useTranslation();
  const form = useStepForm(flow);
  const submitStep = form.handleSubmit(flow.openNextStep);
  return (
    <StepScreen
      flow={flow}
      heading={t('recovery.contact.heading')}
      message={t('recovery.contact.message')}
      footer={<Button label={t('common.continue')} onPress={submitStep} />}
    >
      <TaxIdField
        control={form.control}
        name="taxId"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        hint={t('recovery.contact.phoneHint')}
        returnKeyType="done"
        onSubmitEditing={submitStep}
      />
      <Notice message={t('recovery.contact.syncedPasskey')} />
    </StepScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { APPLICATION_STEPS } from './applicationSteps';
import { EMPTY_VALUES, toUploadFields } from './applicationValues';
import { PasskeyRequirement } from './PasskeyRequirement';
import { StepFlow } from './StepFlow';
import { useEnrolment } from './useEnrolment';
import { createCustomer } from '../../services/api/customers';
import { signIn, startSession } from '../../services/session';
import { parseTaxId } from '../../utils/taxId';

export function OnboardingScreen({ route }) {
  const { t } = useTranslation();
  const sendApplication = useEnrolment(createCustomer);

  async function submitValues(values, onProgress) {
    const taxId = parseTaxId(values.taxId).value;
    try {
      await startSession(await sendApplication(taxId, { fields: toUploadFields(values), onProgress }));
    } catch (error) {
      if (error.code !== 'application_already_submitted') {
        throw error;
      }
      // An earlier upload was stored, but its response was lost.
      await signIn(taxId);
    }
  }

  return (
    <PasskeyRequirement title={t('onboarding.title')}>
      <StepFlow
        title={t('onboarding.title')}
        steps={APPLICATION_STEPS}
        initialValues={{ ...EMPTY_VALUES, taxId: route.params?.taxId ?? '' }}
        submitValues={submitValues}
      />
    </PasskeyRequirement>
  );
}

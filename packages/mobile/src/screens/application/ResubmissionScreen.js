import { useTranslation } from 'react-i18next';

import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { resubmitApplication } from '../../services/api/customers';
import { setQueryData } from '../../stores/queryCacheStore';
import { APPLICATION_STEPS } from '../onboarding/applicationSteps';
import { toUploadFields } from '../onboarding/applicationValues';
import { StepFlow } from '../onboarding/StepFlow';

export function ResubmissionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const sendApplication = useIdempotentWrite(resubmitApplication);

  async function submitValues(values, onProgress) {
    try {
      setQueryData('application', await sendApplication({ fields: toUploadFields(values), onProgress }));
    } catch (error) {
      // After a lost response and an edit, the application is already back in review.
      if (error.code !== 'application_already_submitted') {
        throw error;
      }
    }
    navigation.popTo('Application');
  }

  return (
    <StepFlow
      title={t('application.resubmissionTitle')}
      steps={APPLICATION_STEPS}
      initialValues={route.params.values}
      submitValues={submitValues}
    />
  );
}

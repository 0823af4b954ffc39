import { useTranslation } from 'react-i18next';

import { getCustomerKind } from './applicationValues';
import { PrivacyNotice } from './PrivacyNotice';
import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';
import { DateField } from '../../components/form/DateField';
import { buildTextRules } from '../../components/form/rules';
import { TaxIdField } from '../../components/form/TaxIdField';
import { TextField } from '../../components/form/TextField';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { previewApplicantIdentity } from '../../services/api/customers';
import { selectIsSignedIn, useSessionStore } from '../../stores/sessionStore';
import { parseDate } from '../../utils/dates';

export function IdentityStep({ flow }) {
  const { t } = useTranslation();
  const isResubmission = useSessionStore(selectIsSignedIn);
  const form = useStepForm(flow);
  const kind = getCustomerKind(flow.values.taxId);
  const submit = useFormAction(form, async ({ taxId, legalName, birthDate }) => {
    await previewApplicantIdentity({ taxId, legalName, birthDate: parseDate(birthDate) });
    flow.openNextStep();
  });

  return (
    <StepScreen
      flow={flow}
      heading={t('onboarding.identity.heading')}
      message={t('onboarding.identity.message')}
      footer={<SubmitAction action={submit} label={t('common.continue')} />}
    >
      <TaxIdField
        control={form.control}
        name="taxId"
        hint={t(isResubmission ? 'onboarding.identity.fixedTaxIdHint' : 'onboarding.identity.taxIdHint')}
        icon={isResubmission ? 'lock-closed-outline' : 'id-card-outline'}
        readOnly={isResubmission}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('legalName')}
      />
      <TextField
        control={form.control}
        name="legalName"
        label={t(`onboarding.legalName.${kind}`)}
        icon={kind === 'company' ? 'business-outline' : 'person-outline'}
        rules={buildTextRules({ maxLength: 140 })}
        autoCapitalize="words"
        autoComplete={kind === 'company' ? 'organization' : 'name'}
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      <DateField
        control={form.control}
        name="birthDate"
        label={t(`onboarding.birthDate.${kind}`)}
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
      <PrivacyNotice />
    </StepScreen>
  );
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfileChange } from './useProfile';
import { Card } from '../../components/Card';
import { ConfirmAction } from '../../components/ConfirmAction';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { StatusTimeline } from '../../components/StatusTimeline';
import { SubmitAction } from '../../components/SubmitAction';
import { useCustomer } from '../../hooks/useCustomer';
import { useFormAction } from '../../hooks/useFormAction';
import { buildPasskeyRegistration, createPasskeyChallenge } from '../../services/api/profile';
import { getDeviceAdapters } from '../../services/deviceAdapters';

const MAX_NAME_LENGTH = 80;

/** Two prompts: the phone creates the new passkey, and then the current one authorizes it. */
export function NewPasskeyScreen({ navigation }) {
  const { t } = useTranslation();
  const { taxId } = useCustomer();
  const form = useForm({ defaultValues: { name: '' } });
  const [registration, setRegistration] = useState(null);

  const creation = useFormAction(form, async ({ name }) => {
    const { challengeId, options } = await createPasskeyChallenge();
    const credential = await getDeviceAdapters().passkeys.createCredential({ options, taxId });
    setRegistration({ challengeId, credential, name });
  });

  function buildStep(stepName, state) {
    return {
      title: t(`profile.newPasskey.steps.${stepName}.title`),
      subtitle: t(`profile.newPasskey.steps.${stepName}.description`),
      state,
    };
  }

  const steps = registration
    ? [buildStep('create', 'done'), buildStep('confirm', 'current')]
    : [buildStep('create', 'current'), buildStep('confirm', 'upcoming')];
  const footer = registration ? (
    <RegistrationAction
      registration={registration}
      onSuccess={navigation.goBack}
      onRestart={() => setRegistration(null)}
    />
  ) : (
    <SubmitAction action={creation} icon="key-outline" label={t('profile.newPasskey.create')} />
  );

  return (
    <Screen title={t('profile.newPasskey.title')} footer={footer}>
      <TextField
        control={form.control}
        name="name"
        label={t('profile.newPasskey.name')}
        hint={t('profile.newPasskey.nameHint')}
        placeholder={t('profile.newPasskey.namePlaceholder')}
        rules={buildTextRules({ maxLength: MAX_NAME_LENGTH })}
        icon="create-outline"
        editable={!registration}
        returnKeyType="done"
      />
      <Card>
        <StatusTimeline steps={steps} />
      </Card>
    </Screen>
  );
}

function RegistrationAction({ registration, onSuccess, onRestart }) {
  const { t } = useTranslation();
  const mutation = useProfileChange({
    request: buildPasskeyRegistration(registration),
    summary: { title: t('profile.newPasskey.title') },
    successMessage: t('profile.newPasskey.added'),
    onSuccess,
  });
  return (
    <ConfirmAction
      mutation={mutation}
      refusalActions={{ new_passkey_rejected: { label: t('profile.newPasskey.restart'), onPress: onRestart } }}
    />
  );
}

import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfileFormChange } from './useProfile';
import { ConfirmAction } from '../../components/ConfirmAction';
import { PhoneField } from '../../components/form/PhoneField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { buildPhoneChangeRequest } from '../../services/api/profile';

export function PhoneChangeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: '' } });
  const phone = useWatch({ control: form.control, name: 'phone' });

  const mutation = useProfileFormChange(form, {
    request: buildPhoneChangeRequest(phone),
    summary: { title: t('profile.phoneChange.title'), recipientKey: phone },
    successMessage: t('profile.phoneChange.requested'),
    onSuccess: navigation.goBack,
  });

  return (
    <Screen title={t('profile.phoneChange.title')} footer={<ConfirmAction mutation={mutation} />}>
      <StepHeading title={t('profile.phoneChange.question')} message={t('profile.phoneChange.explanation')} />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('profile.phoneChange.newPhone')}
        editable={mutation.isEditable}
        autoFocus
      />
      <Notice message={t('profile.phoneChange.pixKeyNotice')} />
    </Screen>
  );
}

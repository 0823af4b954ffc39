import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfileFormChange, useProfileQuery } from './useProfile';
import { ConfirmAction } from '../../components/ConfirmAction';
import { AmountField } from '../../components/form/AmountField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { buildNightLimitChangeRequest } from '../../services/api/profile';
import { formatCents } from '../../utils/formatNumber';

export function NightLimitChangeScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfileQuery().data;
  const form = useForm({ defaultValues: { limitCents: 0 } });
  const limitCents = useWatch({ control: form.control, name: 'limitCents' });

  const mutation = useProfileFormChange(form, {
    request: buildNightLimitChangeRequest(limitCents),
    summary: { title: t('profile.nightLimit.change'), amountCents: limitCents, recipientKey: String(limitCents) },
    successMessage: t('profile.nightLimit.scheduled'),
    onSuccess: navigation.goBack,
  });

  return (
    <Screen title={t('profile.nightLimit.change')} footer={<ConfirmAction mutation={mutation} />}>
      <StepHeading title={t('profile.nightLimit.question')} />
      <AmountField
        control={form.control}
        name="limitCents"
        label={t('profile.nightLimit.newLimit')}
        hint={profile && t('profile.nightLimit.currentHint', { amount: formatCents(profile.nightLimitCents) })}
        editable={mutation.isEditable}
        isLarge
        autoFocus
      />
      <Notice
        icon="time-outline"
        message={t(
          profile?.nightLimitChange ? 'profile.nightLimit.replacementNotice' : 'profile.nightLimit.delayNotice',
        )}
      />
    </Screen>
  );
}

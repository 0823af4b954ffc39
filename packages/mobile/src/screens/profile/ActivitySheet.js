import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileChangeSheet } from './ProfileChangeSheet';
import { ChoiceField } from '../../components/form/ChoiceField';
import { buildActivityRequest } from '../../services/api/profile';

export const ACTIVITY_ICONS = { crops: 'sprout', cattle: 'cow', mixed: 'barn', agro_industry: 'factory' };

export function ActivitySheet({ currentActivity, onClose }) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { activity: currentActivity } });
  const activity = useWatch({ control, name: 'activity' });
  const options = Object.entries(ACTIVITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`profile.activities.${value}`),
  }));

  return (
    <ProfileChangeSheet
      title={t('profile.activity.change')}
      request={buildActivityRequest(activity)}
      summary={{ title: t('profile.activity.change') }}
      successMessage={t('profile.activity.changed')}
      isConfirmDisabled={activity === currentActivity}
      onClose={onClose}
    >
      <ChoiceField control={control} name="activity" label={t('profile.activity.label')} options={options} isGrid />
    </ProfileChangeSheet>
  );
}

import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileChangeSheet } from './ProfileChangeSheet';
import { ActivityField } from '../../components/form/ActivityField';
import { buildActivityRequest } from '../../services/api/profile';

export function ActivitySheet({ currentActivity, onClose }) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { activity: currentActivity } });
  const activity = useWatch({ control, name: 'activity' });

  return (
    <ProfileChangeSheet
      title={t('profile.activity.change')}
      request={buildActivityRequest(activity)}
      summary={{ title: t('profile.activity.change') }}
      successMessage={t('profile.activity.changed')}
      isConfirmDisabled={activity === currentActivity}
      onClose={onClose}
    >
      <ActivityField control={control} name="activity" />
    </ProfileChangeSheet>
  );
}

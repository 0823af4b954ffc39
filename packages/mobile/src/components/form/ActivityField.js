import { useTranslation } from 'react-i18next';

import { ChoiceField } from './ChoiceField';

export const ACTIVITY_ICONS = { crops: 'sprout', cattle: 'cow', mixed: 'barn', agro_industry: 'factory' };

/** The choice of the customer's main farm activity. */
export function ActivityField({ control, name }) {
  const { t } = useTranslation();
  const options = Object.entries(ACTIVITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`onboarding.activities.${value}`),
  }));
  return <ChoiceField isGrid control={control} name={name} label={t('onboarding.activity.label')} options={options} />;
}

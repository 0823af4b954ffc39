import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';

/** A choice whose question is `<textKey>.label`, and whose options are `<textKey>.<value>.label` and `.description`. */
export function ExplainedChoiceField({ textKey, values, ...fieldProps }) {
  const { t } = useTranslation();
  const options = values.map((value) => ({
    value,
    label: t(`${textKey}.${value}.label`),
    description: t(`${textKey}.${value}.description`),
  }));
  return <ChoiceField label={t(`${textKey}.label`)} options={options} {...fieldProps} />;
}

import { useTranslation } from 'react-i18next';

import { getCustomerKind } from './applicationValues';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { getTaxIdLabel } from '../../utils/taxId';

/** An application's form values, read-only. */
export function ApplicationDetails({ values }) {
  const { t } = useTranslation();
  const kind = getCustomerKind(values.taxId);
  return (
    <ListCard>
      <DetailRow label={t(`onboarding.legalName.${kind}`)} value={values.legalName} />
      <DetailRow label={getTaxIdLabel(values.taxId)} value={values.taxId} />
      <DetailRow label={t(`onboarding.birthDate.${kind}`)} value={values.birthDate} />
      <DetailRow label={t('onboarding.activity.label')} value={t(`onboarding.activities.${values.activity}`)} />
      <DetailRow label={t('phoneField.label')} value={values.phone} />
    </ListCard>
  );
}

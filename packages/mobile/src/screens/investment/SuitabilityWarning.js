import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

/** Says that a product's risk exceeds the customer's profile. */
export function SuitabilityWarning({ product, investorProfile }) {
  const { t } = useTranslation();
  const profile = t(`investorProfile.profiles.${investorProfile}.name`).toLowerCase();
  return (
    <Notice
      tone="warning"
      title={t('investment.aboveProfile')}
      message={t('investment.suitabilityWarning', { risk: product.risk, profile })}
    />
  );
}

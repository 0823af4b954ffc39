import { useTranslation } from 'react-i18next';

import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { getTaxIdLabel, isCpf, replaceMaskWithBullets } from '../utils/taxId';

/**
 * Who receives a payment.
 * @param {{party: import('../services/api/schema').Party}} props
 */
export function PartyCard({ party: { name, taxId, institution } }) {
  const { t } = useTranslation();
  const details = [
    taxId && `${getTaxIdLabel(taxId)} ${replaceMaskWithBullets(taxId)}`,
    institution ?? t('common.otherInstitution'),
  ];
  return (
    <ListCard>
      <ListRow
        icon={taxId && !isCpf(taxId) ? 'business-outline' : 'person-outline'}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    </ListCard>
  );
}

import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PartyCard } from '../../components/PartyCard';

/** @param {{preview: import('../../services/api/schema').BillPreview}} props */
export function PayeeCard({ preview: { payee, isRegistered } }) {
  const { t } = useTranslation();
  if (isRegistered) {
    return <PartyCard party={payee} />;
  }
  return (
    <ListCard>
      <ListRow icon="help-circle-outline" iconColor="warning" title={payee.name} subtitle={t('bill.unverifiedPayee')} />
    </ListCard>
  );
}

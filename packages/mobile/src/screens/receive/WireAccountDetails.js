import { useTranslation } from 'react-i18next';

import { CopyAndShareButtons } from './CopyAndShareButtons';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { formatBank, OWN_BANK } from '../../utils/banks';
import { getTaxIdLabel } from '../../utils/taxId';

/** @param {{account: import('../../services/api/schema').WireAccount}} props */
export function WireAccountDetails({ account }) {
  const { t } = useTranslation();
  const rows = [
    { label: t('bankAccount.bank'), value: formatBank({ code: account.bankCode, name: OWN_BANK.name }) },
    { label: t('bankAccount.branch'), value: account.branch },
    { label: t('bankAccount.account'), value: account.accountNumber },
    { label: t('bankAccount.holder'), value: account.name },
    { label: getTaxIdLabel(account.taxId), value: account.taxId },
  ];

  return (
    <>
      <ListCard>
        {rows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
      <CopyAndShareButtons
        text={rows.map(({ label, value }) => `${label}: ${value}`).join('\n')}
        label={t('receive.copyDetails')}
        variant="secondary"
      />
    </>
  );
}

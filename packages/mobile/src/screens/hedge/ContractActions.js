import { useTranslation } from 'react-i18next';

import { buildContractDocument } from './contractTerms';
import { Button } from '../../components/Button';
import { SharePdfActions } from '../../components/SharePdfActions';
import { useCustomer } from '../../hooks/useCustomer';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Shares the contract, and opens the receipt of a settlement that moved money. */
export function ContractActions({ hedge }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const customer = useCustomer();
  return (
    <SharePdfActions document={buildContractDocument(hedge, customer)}>
      {hedge.transactionId && (
        <Button label={t('common.receipt')} onPress={() => openLink(`transactions/${hedge.transactionId}`)} />
      )}
    </SharePdfActions>
  );
}

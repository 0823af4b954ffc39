import { useTranslation } from 'react-i18next';

import { buildContractDocument } from './contractTerms';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAction } from '../../hooks/useAction';
import { useCustomer } from '../../hooks/useCustomer';
import { useOpenLink } from '../../hooks/useOpenLink';
import { sharePdf } from '../../services/pdf';

/** Shares the contract, and opens the receipt of a settlement that moved money. */
export function ContractActions({ hedge }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const customer = useCustomer();
  const share = useAction(() => sharePdf(buildContractDocument(hedge, customer)));

  return (
    <>
      <ErrorNotice error={share.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('common.sharePdf')}
          isLoading={share.isRunning}
          onPress={share.run}
        />
        {hedge.transactionId && (
          <Button label={t('common.receipt')} onPress={() => openLink(`transactions/${hedge.transactionId}`)} />
        )}
      </ButtonRow>
    </>
  );
}

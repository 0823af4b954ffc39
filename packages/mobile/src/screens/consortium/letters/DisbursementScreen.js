import { useTranslation } from 'react-i18next';

import { DISBURSEMENT_ICONS, listDisbursementSteps } from './disbursementStatus';
import { Card } from '../../../components/Card';
import { StaleDataNotice } from '../../../components/QueryBoundary';
import { ReceiptLayout } from '../../../components/ReceiptLayout';
import { StatusTimeline } from '../../../components/StatusTimeline';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { getDisbursement } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { getTaxIdLabel, replaceMaskWithBullets } from '../../../utils/taxId';
import { FallbackScreen } from '../FallbackScreen';

export function DisbursementScreen({ route }) {
  const { t } = useTranslation();
  const { disbursementId } = route.params;
  const disbursementQuery = useCachedQuery(`disbursements/${disbursementId}`, () => getDisbursement(disbursementId), {
    isPolling: true,
  });
  const disbursement = disbursementQuery.data;

  if (!disbursement) {
    return <FallbackScreen title={t('common.receipt')} query={disbursementQuery} />;
  }
  const rows = [
    { label: t('disbursements.seller'), value: disbursement.seller },
    { label: getTaxIdLabel(disbursement.sellerTaxId), value: replaceMaskWithBullets(disbursement.sellerTaxId) },
    { label: t('disbursements.invoiceNumber'), value: disbursement.invoiceNumber },
  ];
  const document = {
    title: t(`disbursements.receiptTitle.${disbursement.status}`),
    fileName: t('disbursements.fileName', { suffix: disbursement.id.slice(-8) }),
    amountCents: disbursement.invoiceCents,
    subtitle: t('common.brasiliaTime', { time: formatDate(disbursement.updatedAt, 'dateTime') }),
    sections: [{ rows }],
  };
  const timeline = (
    <>
      <StaleDataNotice query={disbursementQuery} />
      <Card>
        <StatusTimeline steps={listDisbursementSteps(disbursement)} />
      </Card>
    </>
  );
  return <ReceiptLayout document={document} lead={timeline} {...DISBURSEMENT_ICONS[disbursement.status]} />;
}

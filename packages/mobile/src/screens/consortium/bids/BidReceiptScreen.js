import { useTranslation } from 'react-i18next';

import { ReceiptLayout } from '../../../components/ReceiptLayout';
import { formatDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { formatBidName, formatBrasiliaTime, formatQuotaName } from '../quotaText';

export function BidReceiptScreen({ route }) {
  const { t } = useTranslation();
  const { quota, bid } = route.params;
  const rows = [
    { label: t('quotas.quota'), value: formatQuotaName(quota) },
    { label: t('bids.letterIfItWins'), value: formatCents(bid.letterValueCents) },
    { label: t('draws.title'), value: formatDate(bid.drawAt) },
  ];
  const document = {
    title: t('bids.placed'),
    fileName: t('bids.fileName', { number: quota.number }),
    amountCents: bid.amountCents,
    subtitle: formatBidName(bid),
    sections: [{ rows, paragraphs: [t('bids.sealed', { time: formatBrasiliaTime(quota.group.bidCutoffAt) })] }],
  };
  return <ReceiptLayout document={document} />;
}

import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Notice } from '../../../components/Notice';
import { ReviewLayout } from '../../../components/ReviewLayout';
import { Section } from '../../../components/Section';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { finishFlow } from '../../../navigation/actions';
import { buildBidRequest } from '../../../services/api/consortiums';
import { formatCents, formatPct } from '../../../utils/formatNumber';
import { formatBidName, formatBrasiliaTime } from '../quotaText';

export function BidReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quota, bid, preview } = route.params;

  const mutation = useConfirmedMutation({
    request: buildBidRequest(bid),
    summary: { title: formatBidName(bid), amountCents: preview.amountCents, recipientKey: quota.id },
    onSuccess: (placedBid) => finishFlow(navigation, 'BidReceipt', { quota, bid: placedBid }),
  });
  const drawTime = formatBrasiliaTime(quota.group.nextDrawAt);

  return (
    <ReviewLayout
      title={t('bids.review')}
      amountLabel={formatBidName(bid)}
      amountCents={preview.amountCents}
      mutation={mutation}
      confirmLabel={t('bids.confirm')}
    >
      {!preview.isCoveredByBalance && <Notice tone="warning" message={t('bids.notCovered')} />}
      <Section title={t('bids.ifItWins')}>
        <ListCard>
          <DetailRow
            label={t('letters.value')}
            value={formatCents(preview.letterValueCents)}
            valueColor="accentText"
            isEmphasized
          />
          <DetailRow label={t('bids.accountDebit')} value={formatCents(preview.accountDebitCents)} />
          <DetailRow
            label={t('bids.dueCount')}
            value={t('bids.dueCountChange', { before: quota.dueCount, after: preview.dueCount })}
          />
          {preview.dueCount > 0 && (
            <DetailRow label={t('instalments.last')} value={formatCents(preview.lastInstalmentCents)} />
          )}
          <DetailRow label={t('groups.total')} value={formatCents(preview.totalPaidCents)} />
          <DetailRow label={t('bids.effectiveCost')} value={formatPct(preview.effectiveCostPct)} />
        </ListCard>
      </Section>
      <Notice message={t(bid.embedded ? 'bids.embeddedNotice' : 'bids.freeNotice', { time: drawTime })} />
      {quota.bid && (
        <Notice icon="swap-horizontal-outline" message={t('bids.replaces', { pct: formatPct(quota.bid.pct) })} />
      )}
    </ReviewLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BidHelpButton } from './BidHelpButton';
import { BidPctField } from './BidPctField';
import { useBidPreview } from './useBidPreview';
import { WinningBidsCard } from './WinningBidsCard';
import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SubmitAction } from '../../../components/SubmitAction';
import { useFormAction } from '../../../hooks/useFormAction';
import { previewBid } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { formatCents, formatDecimal, formatPct } from '../../../utils/formatNumber';
import { parseDecimal } from '../../../utils/parseNumber';

const INITIAL_PCT = 20;

/** The bid form, with figures and a chart that follow the percentage. */
export function BidSimulator({ quota, maxFreeBidPct, maxEmbeddedBidPct, draws }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialBid = quota.bid ?? { pct: Math.min(INITIAL_PCT, maxFreeBidPct), embedded: false };
  const form = useForm({ defaultValues: { pct: formatDecimal(initialBid.pct), embedded: initialBid.embedded } });
  const { field: kindField } = useController({ control: form.control, name: 'embedded', rules: { deps: 'pct' } });
  const { value: pct } = parseDecimal(useWatch({ control: form.control, name: 'pct' }));
  const bid = { quotaId: quota.id, pct, embedded: kindField.value };
  const { preview, error, isCurrent } = useBidPreview(bid);
  const pctRefusalMessage = error?.fields?.pct;

  const submit = useFormAction(form, async () => {
    navigation.navigate('BidReview', { quota, bid, preview: await previewBid(bid) });
  });

  const kindOptions = [
    { value: false, label: t('bids.free') },
    { value: true, label: t('bids.embedded') },
  ];
  const amountKey = bid.embedded ? 'bids.fromLetter' : 'bids.fromAccount';

  return (
    <Screen
      title={t('bids.place')}
      actions={<BidHelpButton />}
      footer={<SubmitAction action={submit} label={t('bids.review')} />}
    >
      <SegmentedControl
        label={t('bids.kind')}
        options={kindOptions}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <BidPctField
        control={form.control}
        maxPct={bid.embedded ? maxEmbeddedBidPct : maxFreeBidPct}
        hint={
          preview && isCurrent
            ? t(amountKey, { amount: formatCents(preview.amountCents) })
            : t('bids.ofCredit', { amount: formatCents(quota.group.creditValueCents) })
        }
        refusalMessage={pctRefusalMessage}
      />
      {!pctRefusalMessage && !submit.error && <ErrorNotice error={error} />}
      <BidFigures preview={preview} isCurrent={isCurrent} cutoffAt={quota.group.bidCutoffAt} />
      <WinningBidsCard draws={draws} bidPct={pctRefusalMessage ? undefined : pct} />
    </Screen>
  );
}

/** Figures of an earlier percentage stay visible, in the secondary colour, until the new ones arrive. */
function BidFigures({ preview, isCurrent, cutoffAt }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('letters.value'), value: preview && formatCents(preview.letterValueCents), color: 'accentText' },
    { label: t('bids.dueCount'), value: preview && String(preview.dueCount), color: 'text' },
    { label: t('bids.effectiveCost'), value: preview && formatPct(preview.effectiveCostPct), color: 'text' },
  ];
  return (
    <ListCard>
      {figures.map(({ label, value, color }) => (
        <DetailRow
          key={label}
          label={label}
          value={value ?? '—'}
          valueColor={isCurrent && value ? color : 'textSecondary'}
        />
      ))}
      <DetailRow label={t('bids.cutoffInBrasilia')} value={formatDate(cutoffAt, 'dayMonthTime')} />
    </ListCard>
  );
}

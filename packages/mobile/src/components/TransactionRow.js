import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Amount } from './Amount';
import { ListRow } from './ListRow';
import { openReceipt } from '../navigation/actions';
import { formatCents } from '../utils/formatNumber';

const KIND_ICONS = {
  pix_out: 'arrow-up',
  ted_out: 'arrow-up',
  pix_in: 'arrow-down',
  ted_in: 'arrow-down',
  bill: 'barcode-outline',
  consortium: 'people-outline',
  investment: 'trending-up',
  insurance: 'shield-checkmark-outline',
  hedge: 'analytics-outline',
  fee: 'pricetag-outline',
};

function getAppearance({ kind, status, amountCents, reversedTransactionId }) {
  if (status === 'pending') {
    return { icon: 'time-outline', iconColor: 'warning' };
  }
  if (status !== 'completed') {
    return { icon: 'close', iconColor: 'textSecondary' };
  }
  return {
    icon: reversedTransactionId ? 'arrow-undo-outline' : KIND_ICONS[kind],
    iconColor: amountCents > 0 ? 'positive' : 'accentText',
  };
}

/**
 * A statement line that opens its receipt. `timeLabel` is the day or the time, as the list needs.
 * @param {{transaction: import('../services/api/schema').Transaction, timeLabel: string, isAmountHidden?: boolean}} props
 */
export function TransactionRow({ transaction, timeLabel, isAmountHidden = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, status, amountCents, counterparty, reversedTransactionId } = transaction;
  const subtitle = t(`transaction.subtitle.${reversedTransactionId ? 'refund' : status}`, {
    kind: t(`transaction.kind.${kind}`),
    time: timeLabel,
  });

  return (
    <ListRow
      {...getAppearance(transaction)}
      aria-label={clsx(counterparty, subtitle, !isAmountHidden && formatCents(amountCents, { showPlusSign: true }))}
      title={counterparty}
      subtitle={subtitle}
      trailing={<Amount cents={amountCents} isSigned isHidden={isAmountHidden} />}
      onPress={() => openReceipt(navigation, transaction)}
    />
  );
}

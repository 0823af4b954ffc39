import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../hooks/useAction';
import { withdrawBid } from '../../../services/api/consortiums';
import { invalidateQueries } from '../../../stores/queryCacheStore';
import { showToast } from '../../../stores/toastStore';
import { formatDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { formatBidName } from '../quotaText';

/** The quota's bid in the next draw, which can be withdrawn until the cutoff. */
export function OpenBidCard({ quota }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { bid } = quota;
  const isBiddingClosed = quota.bidRefusal?.code === 'bid_cutoff_passed';

  const withdrawal = useAction(async () => {
    await withdrawBid(bid.id);
    setIsDialogVisible(false);
    showToast(t('bids.withdrawn'));
    invalidateQueries();
  });

  return (
    <ListCard>
      <ListRow
        icon="gavel"
        title={formatBidName(bid)}
        subtitle={t('bids.openBid', { amount: formatCents(bid.amountCents), date: formatDate(bid.drawAt, 'dayMonth') })}
      />
      {!isBiddingClosed && (
        <View>
          <Button
            requiresConnection
            variant="link"
            label={t('bids.withdraw')}
            onPress={() => setIsDialogVisible(true)}
          />
          <Dialog
            isVisible={isDialogVisible}
            title={t('bids.withdrawTitle')}
            message={t('bids.withdrawMessage')}
            error={withdrawal.error}
            action={{
              label: t('bids.confirmWithdrawal'),
              variant: 'destructive',
              requiresConnection: true,
              isLoading: withdrawal.isRunning,
              onPress: withdrawal.run,
            }}
            onClose={() => setIsDialogVisible(false)}
          />
        </View>
      )}
    </ListCard>
  );
}

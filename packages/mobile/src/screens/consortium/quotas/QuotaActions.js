import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';

/** The buttons of a quota's card. An overdue instalment makes paying it the main action. */
export function QuotaActions({ quota }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { quotaId: quota.id });
  const isActive = quota.status === 'active';
  const isAwarded = quota.status === 'awarded';
  const isOverdue = quota.overdueCount > 0;
  const mainVariant = isOverdue ? 'secondary' : 'primary';
  if (!isActive && !isAwarded && !quota.nextInstalment) {
    return null;
  }

  return (
    <>
      {isActive && quota.bidRefusal && (
        <Text variant="caption" color={isOverdue ? 'negative' : 'textSecondary'}>
          {quota.bidRefusal.message}
        </Text>
      )}
      <ButtonRow>
        {isActive && (
          <Button
            requiresConnection
            variant={mainVariant}
            icon="gavel"
            label={t(quota.bid ? 'bids.change' : 'bids.place')}
            disabled={Boolean(quota.bidRefusal)}
            onPress={() => openScreen('Bid')}
          />
        )}
        {isAwarded && (
          <Button
            variant={mainVariant}
            icon="ribbon-outline"
            label={t('letters.use')}
            onPress={() => openScreen('CreditLetter')}
          />
        )}
        {quota.nextInstalment && (
          <Button
            requiresConnection
            variant={isOverdue ? 'primary' : 'secondary'}
            label={t('instalments.pay')}
            onPress={() => openScreen('InstalmentReview')}
          />
        )}
      </ButtonRow>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountRow } from './AmountRow';
import { cacheOrder } from './cacheOrder';
import { describeOperation, describeOrderStage } from './describeOrder';
import { getProductRowProps } from './describeProduct';
import { Text } from '../../components/Text';
import { formatRelativeDay } from '../../utils/dates';

/** @param {{order: import('../../services/api/schema').Order}} props */
export function OrderRow({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, color } = describeOrderStage(order);
  return (
    <AmountRow
      {...getProductRowProps(order.product)}
      subtitle={`${describeOperation(order)} · ${formatRelativeDay(order.createdAt)}`}
      amountCents={order.amountCents}
      onPress={() => navigation.navigate('Order', cacheOrder(order))}
    >
      <Text variant="small" color={color}>
        {t(`order.stages.${stage}`)}
      </Text>
    </AmountRow>
  );
}

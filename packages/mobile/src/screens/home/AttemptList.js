import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAmountSuffix } from './useAmountSuffix';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useCustomerAttempts } from '../../stores/attemptStore';
import { describeAttempt } from '../attempt/describeAttempt';

/** Requests whose outcome the customer has not seen. */
export function AttemptList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appendAmount = useAmountSuffix();
  const attempts = useCustomerAttempts();
  if (attempts.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {attempts.map((attempt) => {
        const { status, icon, color } = describeAttempt(attempt);
        return (
          <ListRow
            key={attempt.idempotencyKey}
            icon={icon}
            iconColor={color}
            title={attempt.summary.title}
            subtitle={appendAmount(t(`attempt.status.${status}`), attempt.summary.amountCents)}
            onPress={() => navigation.navigate('Attempt', { idempotencyKey: attempt.idempotencyKey })}
          />
        );
      })}
    </ListCard>
  );
}

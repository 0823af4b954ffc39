import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAttempt } from './describeAttempt';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { finishFlow } from '../../navigation/actions';
import { retryAttempt } from '../../services/attempts';
import { reportUnexpectedError } from '../../services/errors';
import { findAttempt, removeAttempt, useAttemptStore } from '../../stores/attemptStore';
import { formatCents } from '../../utils/formatNumber';

/** A result is a transaction, or a resource that names the transaction that it created. */
function findTransactionId(result) {
  return result?.counterparty === undefined ? result?.transactionId : result.id;
}

/** The state of a request whose response never arrived. */
export function AttemptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { idempotencyKey } = route.params;
  const [dismissedAttempt, setDismissedAttempt] = useState(null);
  const attempt = useAttemptStore(() => findAttempt(idempotencyKey)) ?? dismissedAttempt;
  const retry = useAction(() => retryAttempt(attempt));
  const { status, icon, color } = describeAttempt(attempt);
  const transactionId = findTransactionId(attempt.outcome?.result);

  function dismissAttempt() {
    setDismissedAttempt(attempt);
    removeAttempt(idempotencyKey).catch(reportUnexpectedError);
    if (transactionId) {
      finishFlow(navigation, 'Receipt', { transactionId });
    } else {
      navigation.goBack();
    }
  }

  const footer = attempt.outcome ? (
    <Button label={t(transactionId ? 'attempt.viewReceipt' : 'common.done')} onPress={dismissAttempt} />
  ) : (
    <>
      <ErrorNotice error={retry.error} />
      <Button
        requiresConnection
        icon="finger-print"
        label={t('common.tryAgain')}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    </>
  );

  return (
    <Screen title={t('attempt.title')} footer={footer}>
      <EmptyState
        icon={icon}
        color={color}
        title={t(`attempt.status.${status}`)}
        message={attempt.outcome?.error?.message ?? t(`attempt.message.${status}`)}
      />
      <ListCard>
        <DetailRow label={t('attempt.operation')} value={attempt.summary.title} />
        {attempt.summary.amountCents > 0 && (
          <DetailRow label={t('common.amount')} value={formatCents(attempt.summary.amountCents)} />
        )}
      </ListCard>
    </Screen>
  );
}

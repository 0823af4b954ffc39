import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAction } from './useAction';
import { buildAttempt, retryAttempt, sendAttempt } from '../services/attempts';
import { getDeviceAdapters } from '../services/deviceAdapters';
import { ExpectedError, reportUnexpectedError } from '../services/errors';
import { findAttempt, removeAttempt, useAttemptStore, useCustomerAttempts } from '../stores/attemptStore';

/**
 * Sends a money move or a security change with a passkey confirmation. Show it with `ConfirmAction`
 * or `ReviewLayout`. While the outcome is unknown, `confirm` retries the same request with the same key.
 *
 * @param {object} options
 * @param {{method?: string, path: string, body?: object}} options.request
 * @param {import('../stores/attemptStore').AttemptSummary} options.summary What Home shows if the response is lost.
 * @param {(result: any) => void} options.onSuccess
 * @param {(error: ExpectedError) => void} [options.onRefusal]
 */
export function useConfirmedMutation({ request, summary, onSuccess, onRefusal }) {
  const [idempotencyKey, setIdempotencyKey] = useState(null);
  // The outcome can arrive before the render that has the key.
  const idempotencyKeyRef = useRef(null);

  const action = useAction(() => {
    const unresolvedAttempt = findAttempt(idempotencyKeyRef.current);
    if (unresolvedAttempt) {
      return retryAttempt(unresolvedAttempt);
    }
    const attempt = buildAttempt(request, summary);
    idempotencyKeyRef.current = attempt.idempotencyKey;
    setIdempotencyKey(attempt.idempotencyKey);
    return sendAttempt(attempt);
  });

  const handleOutcome = useEffectEvent(() => {
    const outcome = findAttempt(idempotencyKeyRef.current)?.outcome;
    if (!outcome) {
      return;
    }
    removeAttempt(idempotencyKeyRef.current).catch(reportUnexpectedError);
    if (outcome.status === 'completed') {
      getDeviceAdapters().haptics.signalSuccess();
      onSuccess(outcome.result);
    } else if (outcome.status === 'refused') {
      const refusal = new ExpectedError('refused', outcome.error);
      action.setError(refusal);
      onRefusal?.(refusal);
    } else {
      action.setError(new ExpectedError('notExecuted'));
    }
  });
  useEffect(() => useAttemptStore.subscribe(() => handleOutcome()), []);

  const attempts = useCustomerAttempts();
  const isSimilarAttempt = (attempt) =>
    attempt.idempotencyKey !== idempotencyKey &&
    attempt.path === request.path &&
    attempt.summary.recipientKey === summary.recipientKey &&
    (!attempt.outcome || attempt.outcome.status === 'completed');

  return {
    confirm: action.run,
    isSubmitting: action.isRunning,
    error: action.error,
    isOutcomeUnknown: attempts.some((attempt) => attempt.idempotencyKey === idempotencyKey),
    /** An earlier request to the same recipient that may have been executed unseen. */
    similarAttempt: attempts.find(isSimilarAttempt),
  };
}

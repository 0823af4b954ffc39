import { useCanFetch } from './useCanFetch';
import { useInterval } from './useInterval';
import { POLL_INTERVAL_MS } from '../constants/timing';
import { checkAttempt } from '../services/attempts';
import { reportUnexpectedError } from '../services/errors';
import { useCustomerAttempts } from '../stores/attemptStore';
import { selectIsSignedIn, useSessionStore } from '../stores/sessionStore';

/** Reads the outcome of each unknown attempt: at the start, on reconnection, and then periodically. */
export function useAttemptResolution() {
  const unknownAttempts = useCustomerAttempts().filter((attempt) => !attempt.outcome);
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const isEnabled = useCanFetch() && isSignedIn && unknownAttempts.length > 0;

  function checkAttempts() {
    for (const attempt of unknownAttempts) {
      checkAttempt(attempt.idempotencyKey).catch(reportUnexpectedError);
    }
  }

  useInterval(checkAttempts, POLL_INTERVAL_MS, { isEnabled, runsAtOnce: true });
}

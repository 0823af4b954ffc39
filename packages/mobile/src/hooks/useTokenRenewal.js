import { useCanFetch } from './useCanFetch';
import { useInterval } from './useInterval';
import { reportUnexpectedError } from '../services/errors';
import { renewTokenIfDue } from '../services/session';
import { selectIsSignedIn, useSessionStore } from '../stores/sessionStore';

const CHECK_INTERVAL_MS = 60_000;

/** Keeps the token valid while the app is in use. */
export function useTokenRenewal() {
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const isEnabled = useCanFetch() && isSignedIn;
  useInterval(() => renewTokenIfDue().catch(reportUnexpectedError), CHECK_INTERVAL_MS, { isEnabled, runsAtOnce: true });
}

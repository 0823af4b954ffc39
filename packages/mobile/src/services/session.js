import { TOKEN_RENEWAL_AGE_MS } from '../constants/timing';
import { openQueryCache } from '../stores/queryCacheStore';
import { clearSession, loadSession, saveSession, useSessionStore } from '../stores/sessionStore';
import { createSignInChallenge, deleteSession, renewSession, verifySignIn } from './api/auth';
import { getDeviceAdapters } from './deviceAdapters';
import { reportUnexpectedError } from './errors';

/** Restores the stored session, locked, with its cache. An expired token still opens the cache. */
export async function restoreSession() {
  const session = await loadSession();
  if (session) {
    await openQueryCache(session.customer.id);
    useSessionStore.setState({ ...session, isLocked: true });
  }
}

export async function signIn(taxId) {
  const { passkeys, deviceInfo } = getDeviceAdapters();
  const { challengeId, options } = await createSignInChallenge(taxId);
  const credential = await passkeys.getAssertion({ options, taxId });
  await startSession(await verifySignIn({ challengeId, credential, deviceName: deviceInfo.getDeviceName() }));
}

/** @param {import('./api/schema').SessionToken} sessionToken */
export async function startSession({ token, customer }) {
  const previousCustomer = useSessionStore.getState().customer;
  if (previousCustomer?.id !== customer.id) {
    await clearSession();
    await openQueryCache(customer.id);
  }
  await saveSession({ token, customer, tokenIssuedAt: Date.now(), isLocked: false, signInReason: null });
}

export async function renewTokenIfDue() {
  const { token, tokenIssuedAt } = useSessionStore.getState();
  if (Math.abs(Date.now() - tokenIssuedAt) < TOKEN_RENEWAL_AGE_MS) {
    return;
  }
  const renewed = await renewSession();
  if (useSessionStore.getState().token === token) {
    await saveSession({ ...renewed, tokenIssuedAt: Date.now() });
  }
}

/** Signs out at once, with or without signal. Without it, the server's session expires by itself. */
export async function signOut() {
  deleteSession().catch(reportUnexpectedError);
  await clearSession();
}

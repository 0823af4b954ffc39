import { create } from 'zustand';

import { deleteQueryCache } from './queryCacheStore';
import { getDeviceAdapters } from '../services/deviceAdapters';

const STORAGE_NAME = 'session';

export const useSessionStore = create(() => ({
  token: null,
  tokenIssuedAt: null,
  /** @type {import('../services/api/schema').SessionCustomer | null} */
  customer: null,
  isLocked: false,
  /** True while the app switcher could show the screen. */
  isCovered: false,
  /** @type {'expired' | 'revoked' | 'requested' | null} Why Welcome is shown to a returning customer. */
  signInReason: null,
  lastTaxId: '',
}));

export function selectIsSignedIn(state) {
  return state.customer !== null && state.signInReason === null;
}

/** @returns {import('../navigation/routes').Audience} */
export function selectAudience(state) {
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  return ['active', 'blocked'].includes(state.customer.status) ? 'accountHolder' : 'applicant';
}

export function selectIsLocked(state) {
  return selectIsSignedIn(state) && state.isLocked;
}

export async function loadSession() {
  return JSON.parse(await getDeviceAdapters().secureStorage.getItem(STORAGE_NAME));
}

export function saveSession(changes) {
  useSessionStore.setState(changes);
  const { token, tokenIssuedAt, customer } = useSessionStore.getState();
  return getDeviceAdapters().secureStorage.setItem(STORAGE_NAME, JSON.stringify({ token, tokenIssuedAt, customer }));
}

/** Applies a status that the server reports, such as an approval or a block. */
export async function updateSessionCustomer(customer) {
  const current = useSessionStore.getState().customer;
  if (current?.id === customer.id && JSON.stringify(current) !== JSON.stringify(customer)) {
    await saveSession({ customer });
  }
}

/** Shows Welcome with the tax ID filled in. The cache is kept. */
export function requireSignIn(signInReason) {
  useSessionStore.setState((state) => ({ signInReason, isLocked: true, lastTaxId: state.customer.taxId }));
}

/** Forgets the session and deletes the customer's cache. */
export async function clearSession() {
  useSessionStore.setState({ token: null, tokenIssuedAt: null, customer: null, isLocked: false });
  await Promise.all([getDeviceAdapters().secureStorage.removeItem(STORAGE_NAME), deleteQueryCache()]);
}

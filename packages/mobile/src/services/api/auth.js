import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Challenge>} */
export function createSignInChallenge(taxId) {
  return sendRequest({ method: 'POST', url: '/auth/passkey/challenge', data: { taxId }, isPublic: true });
}

/** @returns {Promise<import('./schema').SessionToken>} */
export function verifySignIn(data) {
  return sendRequest({ method: 'POST', url: '/auth/passkey/verify', data, isPublic: true });
}

/** @returns {Promise<import('./schema').SessionToken>} */
export function renewSession() {
  return sendRequest({ method: 'POST', url: '/auth/session/renew' });
}

export function deleteSession() {
  return sendRequest({ method: 'DELETE', url: '/auth/session' });
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Profile>} */
export function getProfile() {
  return sendRequest({ url: '/profile' });
}

/** @returns {Promise<import('./schema').Challenge>} */
export function createPasskeyChallenge() {
  return sendRequest({ method: 'POST', url: '/profile/passkey-challenges' });
}

// Each request below is confirmed with a passkey, and returns the changed Profile.

export function buildActivityRequest(activity) {
  return { method: 'PUT', path: '/profile/activity', body: { activity } };
}

export function buildPhoneChangeRequest(phone) {
  return { path: '/profile/phone-change', body: { phone } };
}

export function buildPhoneChangeCancellation() {
  return { method: 'DELETE', path: '/profile/phone-change' };
}

export function buildNightLimitChangeRequest(limitCents) {
  return { path: '/profile/night-limit-change', body: { limitCents } };
}

export function buildNightLimitChangeCancellation() {
  return { method: 'DELETE', path: '/profile/night-limit-change' };
}

export function buildPasskeyRegistration({ challengeId, credential, name }) {
  return { path: '/profile/passkeys', body: { challengeId, credential, name } };
}

export function buildPasskeyRemoval(passkeyId) {
  return { method: 'DELETE', path: `/profile/passkeys/${passkeyId}` };
}

export function buildDeviceSignOut(deviceId) {
  return { method: 'DELETE', path: `/profile/devices/${deviceId}` };
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Challenge>} */
export function createConfirmation(data) {
  return sendRequest({ method: 'POST', url: '/auth/confirmations', data });
}

/** @returns {Promise<import('./schema').Outcome>} */
export function getOutcome(idempotencyKey) {
  return sendRequest({ url: `/idempotency-keys/${idempotencyKey}` });
}

/** @param {import('../../stores/attemptStore').Attempt} attempt */
export function sendConfirmedRequest({ method, path, body, idempotencyKey }, confirmation) {
  return sendRequest({
    method,
    url: path,
    idempotencyKey,
    data: body || undefined,
    // The server hashes the bytes that it receives, so axios must not serialize them again.
    transformRequest: [],
    headers: {
      'Content-Type': 'application/json',
      'Passkey-Confirmation': encodeBase64Url(JSON.stringify(confirmation)),
    },
  });
}

function encodeBase64Url(asciiText) {
  return btoa(asciiText).replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').ReceivingOverview>} */
export function getReceivingOverview() {
  return sendRequest({ url: '/receiving' });
}

/** @param {import('./schema').PixKeyRequest} keyRequest */
export function buildPixKeyRequest(keyRequest) {
  return { path: '/pix/keys', body: keyRequest };
}

export function buildPixKeyDeletionRequest(pixKeyId) {
  return { method: 'DELETE', path: `/pix/keys/${pixKeyId}` };
}

/** @returns {Promise<import('./schema').PixEmailCode>} */
export function sendEmailCode(email, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/pix/email-codes', data: { email }, idempotencyKey });
}

/** @returns {Promise<import('./schema').PixEmailCode>} */
export function verifyEmailCode(emailCodeId, code) {
  return sendRequest({ method: 'POST', url: `/pix/email-codes/${emailCodeId}/verify`, data: { code } });
}

/** @returns {Promise<import('./schema').PixChargePage>} */
export function listCharges(cursor) {
  return sendRequest({ url: '/pix/charges', params: { cursor } });
}

/**
 * @param {import('./schema').PixChargeRequest} charge
 * @returns {Promise<import('./schema').PixCharge>}
 */
export function createCharge(charge, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/pix/charges', data: charge, idempotencyKey });
}

/** @returns {Promise<import('./schema').PixCharge>} */
export function getCharge(chargeId) {
  return sendRequest({ url: `/pix/charges/${chargeId}` });
}

/** @returns {Promise<import('./schema').PixCharge>} */
export function cancelCharge(chargeId) {
  return sendRequest({ method: 'POST', url: `/pix/charges/${chargeId}/cancel` });
}

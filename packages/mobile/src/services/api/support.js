import { sendRequest } from './client';

/**
 * @param {{cursor?: string, after?: number}} [params]
 * @returns {Promise<import('./schema').SupportMessagePage>}
 */
export function listMessages(params) {
  return sendRequest({ url: '/messages', params });
}

/**
 * @param {import('./schema').SupportMessageRequest} request
 * @returns {Promise<import('./schema').SupportMessage>}
 */
export function createMessage(request, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/messages', data: request, idempotencyKey });
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Transaction>} */
export function getTransaction(transactionId) {
  return sendRequest({ url: `/transactions/${transactionId}` });
}

import { sendRequest } from './client';

const EXPORT_TIMEOUT_MS = 120_000;

/** @returns {Promise<import('./schema').Transaction>} */
export function getTransaction(transactionId) {
  return sendRequest({ url: `/transactions/${transactionId}` });
}

/**
 * @param {import('./schema').operations['listTransactions']['parameters']['query']} params
 * @returns {Promise<import('./schema').TransactionPage>}
 */
export function listTransactions(params) {
  return sendRequest({ url: '/transactions', params });
}

/**
 * @param {'csv' | 'ofx'} format
 * @param {{from: string, to: string}} dates
 * @returns {Promise<string>} The file's text.
 */
export function exportStatement(format, dates) {
  return sendRequest({ url: `/statement/${format}`, params: dates, timeout: EXPORT_TIMEOUT_MS });
}

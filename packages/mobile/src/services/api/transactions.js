import { sendRequest } from './client';
import { LONG_RUNNING_TIMEOUT_MS } from '../../constants/timing';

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
  return sendRequest({ url: `/statement/${format}`, params: dates, timeout: LONG_RUNNING_TIMEOUT_MS });
}

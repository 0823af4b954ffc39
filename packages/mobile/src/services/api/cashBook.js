import { sendRequest } from './client';
import { LONG_RUNNING_TIMEOUT_MS } from '../../constants/timing';

/** @typedef {{from: string, to: string}} DateRange */

/** @returns {Promise<import('./schema').FarmProperty[]>} */
export function listProperties() {
  return sendRequest({ url: '/properties' });
}

/**
 * Renames the property of `propertyId`, or creates one without it.
 * @returns {Promise<import('./schema').FarmProperty>}
 */
export function saveProperty({ propertyId, name }, idempotencyKey) {
  return propertyId
    ? sendRequest({ method: 'PUT', url: `/properties/${propertyId}`, data: { name } })
    : sendRequest({ method: 'POST', url: '/properties', data: { name }, idempotencyKey });
}

export function deleteProperty(propertyId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/properties/${propertyId}`, idempotencyKey });
}

/** @returns {Promise<import('./schema').AnnotationDetail>} */
export function getAnnotation(transactionId) {
  return sendRequest({ url: `/transactions/${transactionId}/annotation` });
}

/**
 * @param {import('./schema').Annotation} [annotation] Without it, the annotation is removed.
 * @returns {Promise<import('./schema').AnnotationDetail>}
 */
export function setAnnotation(transactionId, annotation) {
  return sendRequest({
    method: annotation ? 'PUT' : 'DELETE',
    url: `/transactions/${transactionId}/annotation`,
    data: annotation,
  });
}

/**
 * @param {DateRange} dates
 * @returns {Promise<import('./schema').CashBook>}
 */
export function getCashBook(dates) {
  return sendRequest({ url: '/cash-book', params: dates });
}

/**
 * @param {import('./schema').operations['listCashBookEntries']['parameters']['query']} params
 * @returns {Promise<import('./schema').TransactionPage>}
 */
export function listCashBookEntries(params) {
  return sendRequest({ url: '/cash-book/entries', params });
}

/**
 * @param {DateRange} dates
 * @returns {Promise<import('./schema').UnclassifiedOverview>}
 */
export function getUnclassifiedOverview(dates) {
  return sendRequest({ url: '/cash-book/unclassified', params: dates });
}

/**
 * @param {import('./schema').CounterpartyClassificationRequest} classification
 * @returns {Promise<import('./schema').CounterpartyClassificationResult>}
 */
export function classifyCounterparty(classification, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: '/cash-book/classifications',
    data: classification,
    idempotencyKey,
    timeout: LONG_RUNNING_TIMEOUT_MS,
  });
}

/**
 * @param {DateRange} dates
 * @returns {Promise<string>} The file's text.
 */
export function exportCashBook(dates) {
  return sendRequest({ url: '/cash-book/csv', params: dates, timeout: LONG_RUNNING_TIMEOUT_MS });
}

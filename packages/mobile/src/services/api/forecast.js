import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Forecast>} */
export function getForecast(monthCount) {
  return sendRequest({ url: '/forecast', params: { monthCount } });
}

/**
 * @param {import('./schema').operations['previewForecast']['parameters']['query']} params
 * @returns {Promise<import('./schema').ForecastPreview>}
 */
export function previewForecast(params) {
  return sendRequest({ url: '/forecast/preview', params });
}

/**
 * Replaces the entry of `entryId`, or creates one without it.
 * @param {import('./schema').PlannedEntryRequest & {entryId?: string}} entry
 * @returns {Promise<import('./schema').PlannedEntry>}
 */
export function savePlannedEntry({ entryId, ...entry }, idempotencyKey) {
  return entryId
    ? sendRequest({ method: 'PUT', url: `/planned-entries/${entryId}`, data: entry })
    : sendRequest({ method: 'POST', url: '/planned-entries', data: entry, idempotencyKey });
}

export function deletePlannedEntry(entryId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/planned-entries/${entryId}`, idempotencyKey });
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').HedgeOverview>} */
export function getHedgeOverview() {
  return sendRequest({ url: '/hedge-overview' });
}

/** @returns {Promise<import('./schema').FxRate[]>} */
export function listFxRates() {
  return sendRequest({ url: '/fx-rates' });
}

/** @returns {Promise<import('./schema').HedgeMaturities>} */
export function getHedgeMaturities() {
  return sendRequest({ url: '/hedge-maturities' });
}

/** @returns {Promise<import('./schema').HedgePage>} */
export function listHedges(cursor) {
  return sendRequest({ url: '/hedges', params: { cursor } });
}

/** @returns {Promise<import('./schema').HedgeRequest>} */
export function getHedge(hedgeId) {
  return sendRequest({ url: `/hedges/${hedgeId}` });
}

/**
 * @param {import('./schema').HedgeInput} input
 * @returns {Promise<import('./schema').HedgePreview>}
 */
export function previewHedge(input) {
  return sendRequest({ method: 'POST', url: '/hedges/preview', data: input });
}

/**
 * @param {import('./schema').HedgeInput} input
 * @returns {Promise<import('./schema').HedgeRequest>}
 */
export function createHedge(input, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/hedges', data: input, idempotencyKey });
}

/** @returns {Promise<import('./schema').HedgeRequest>} */
export function cancelHedge(hedgeId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/hedges/${hedgeId}/cancel`, idempotencyKey });
}

/** @returns {Promise<import('./schema').HedgeRequest>} */
export function requoteHedge(hedgeId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/hedges/${hedgeId}/requote`, idempotencyKey });
}

export function buildQuoteAcceptance(quoteId, isRiskAcknowledged) {
  return { path: `/quotes/${quoteId}/accept`, body: { isRiskAcknowledged } };
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').ConsortiumGroup[]>} */
export function listGroups() {
  return sendRequest({ url: '/groups' });
}

/** @returns {Promise<import('./schema').ConsortiumGroupDetail>} */
export function getGroup(groupId) {
  return sendRequest({ url: `/groups/${groupId}` });
}

/** @returns {Promise<import('./schema').Quota[]>} */
export function listQuotas() {
  return sendRequest({ url: '/quotas' });
}

/** @returns {Promise<import('./schema').QuotaDetail>} */
export function getQuota(quotaId) {
  return sendRequest({ url: `/quotas/${quotaId}` });
}

/** @returns {Promise<import('./schema').QuotaContract>} */
export function getQuotaContract(quotaId) {
  return sendRequest({ url: `/quotas/${quotaId}/contract` });
}

/** @returns {Promise<import('./schema').Instalment[]>} */
export function listInstalments(quotaId) {
  return sendRequest({ url: `/quotas/${quotaId}/instalments` });
}

/** @returns {Promise<import('./schema').CreditLetter>} */
export function getCreditLetter(quotaId) {
  return sendRequest({ url: `/quotas/${quotaId}/credit-letter` });
}

/** @returns {Promise<import('./schema').DrawResult>} */
export function getDraw(drawId) {
  return sendRequest({ url: `/draws/${drawId}` });
}

/** @returns {Promise<import('./schema').Disbursement>} */
export function getDisbursement(disbursementId) {
  return sendRequest({ url: `/disbursements/${disbursementId}` });
}

/**
 * @param {import('./schema').BidRequest} bid
 * @returns {Promise<import('./schema').BidPreview>}
 */
export function previewBid(bid) {
  return sendRequest({ method: 'POST', url: '/bids/preview', data: bid });
}

export function withdrawBid(bidId) {
  return sendRequest({ method: 'DELETE', url: `/bids/${bidId}` });
}

/**
 * @param {import('./schema').DisbursementRequest} disbursement
 * @returns {Promise<import('./schema').DisbursementPreview>}
 */
export function previewDisbursement(disbursement) {
  return sendRequest({ method: 'POST', url: '/disbursements/preview', data: disbursement });
}

/** @param {import('./schema').QuotaRequest} quota */
export function buildQuotaRequest(quota) {
  return { path: '/quotas', body: quota };
}

/** @param {import('./schema').Instalment} instalment */
export function buildInstalmentPaymentRequest(quotaId, { number, totalCents }) {
  return { path: `/quotas/${quotaId}/payments`, body: { number, totalCents } };
}

export function buildAutoDebitRequest(quotaId, isEnabled) {
  return { method: 'PUT', path: `/quotas/${quotaId}/auto-debit`, body: { isEnabled } };
}

export function buildCancellationRequest(quotaId, refundCents) {
  return { path: `/quotas/${quotaId}/cancellation`, body: { amountCents: refundCents } };
}

export function buildLetterRemainderRequest(quotaId, availableCents) {
  return { path: `/quotas/${quotaId}/credit-letter/remainder`, body: { amountCents: availableCents } };
}

/** @param {import('./schema').BidRequest} bid */
export function buildBidRequest(bid) {
  return { path: '/bids', body: bid };
}

/** @param {import('./schema').DisbursementRequest} disbursement */
export function buildDisbursementRequest(disbursement) {
  return { path: '/disbursements', body: disbursement };
}

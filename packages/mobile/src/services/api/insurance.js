import { sendRequest } from './client';

/** @typedef {import('./schema').InsuranceProposal} InsuranceProposal */

const PROPOSALS_PATH = '/insurance/proposals';

/** @returns {Promise<import('./schema').InsuranceOverview>} */
export function getInsuranceOverview() {
  return sendRequest({ url: '/insurance' });
}

/** @returns {Promise<import('./schema').InsuranceProposalPage>} */
export function listProposals(cursor) {
  return sendRequest({ url: PROPOSALS_PATH, params: { cursor } });
}

/** @returns {Promise<InsuranceProposal>} */
export function getProposal(proposalId) {
  return sendRequest({ url: `${PROPOSALS_PATH}/${proposalId}` });
}

/**
 * @param {import('./schema').InsuranceProposalRequest} proposal
 * @returns {Promise<InsuranceProposal>}
 */
export function createProposal(proposal, idempotencyKey) {
  return sendRequest({ method: 'POST', url: PROPOSALS_PATH, data: proposal, idempotencyKey });
}

/** @returns {Promise<InsuranceProposal>} */
export function updateDraft({ proposalId, fields, isDraft }, idempotencyKey) {
  return sendRequest({
    method: 'PUT',
    url: `${PROPOSALS_PATH}/${proposalId}`,
    data: { fields, isDraft },
    idempotencyKey,
  });
}

export function deleteDraft(proposalId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `${PROPOSALS_PATH}/${proposalId}`, idempotencyKey });
}

/** @returns {Promise<InsuranceProposal>} */
export function withdrawProposal(proposalId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `${PROPOSALS_PATH}/${proposalId}/withdraw`, idempotencyKey });
}

/** @returns {Promise<InsuranceProposal>} */
export function resubmitProposal(proposalId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `${PROPOSALS_PATH}/${proposalId}/resubmit`, idempotencyKey });
}

/** @param {InsuranceProposal} proposal */
export function buildAcceptanceRequest(proposal) {
  return { path: `${PROPOSALS_PATH}/${proposal.id}/accept`, body: { quoteId: proposal.quote.id } };
}

/**
 * @param {import('./schema').InsuranceClaimRequest & {proposalId: string}} claim
 * @returns {Promise<import('./schema').InsuranceClaim>}
 */
export function createClaim({ proposalId, ...claim }, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `${PROPOSALS_PATH}/${proposalId}/claims`, data: claim, idempotencyKey });
}

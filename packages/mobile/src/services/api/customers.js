import { sendRequest } from './client';
import { sendUpload } from './upload';

/** @returns {Promise<import('./schema').Challenge>} */
export function createEnrolmentChallenge(taxId) {
  return sendRequest({ method: 'POST', url: '/auth/passkey/enrolment', data: { taxId }, isPublic: true });
}

/** @param {import('./schema').ApplicantIdentity} identity */
export function previewApplicantIdentity(identity) {
  return sendRequest({ method: 'POST', url: '/customers/preview', data: identity, isPublic: true });
}

/** @returns {Promise<import('./schema').SessionToken>} */
export function createCustomer(upload) {
  return sendUpload({ method: 'POST', url: '/customers', isPublic: true }, upload);
}

/** @returns {Promise<import('./schema').AccountApplication>} */
export function getApplication() {
  return sendRequest({ url: '/application' });
}

/** @returns {Promise<import('./schema').AccountApplication>} */
export function resubmitApplication(upload, idempotencyKey) {
  return sendUpload({ method: 'PUT', url: '/application', idempotencyKey }, upload);
}

import { sendRequest } from './client';
import { sendUpload } from './upload';

/** @returns {Promise<import('./schema').RecoveryProgress>} */
export function createRecovery(upload) {
  return sendUpload({ method: 'POST', url: '/recoveries', isPublic: true }, upload);
}

/** @returns {Promise<import('./schema').RecoveryProgress>} */
export function getRecoveryProgress(requestToken) {
  return sendRequest({ method: 'POST', url: '/recoveries/progress', data: { requestToken }, isPublic: true });
}

/** @returns {Promise<import('./schema').PendingRecovery[]>} */
export function listPendingRecoveries() {
  return sendRequest({ url: '/recoveries' });
}

export function buildRecoveryCancellationRequest() {
  return { path: '/recoveries/cancel' };
}

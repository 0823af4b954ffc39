import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Partner[]>} */
export function listPartners() {
  return sendRequest({ url: '/partners' });
}

import { sendRequest } from './client';

/** @returns {Promise<import('./schema').Home>} */
export function getHome() {
  return sendRequest({ url: '/home' });
}

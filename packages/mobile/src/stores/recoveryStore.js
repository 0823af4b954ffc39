import { create } from 'zustand';

import { readEncryptedItem, removeEncryptedItem, writeEncryptedItem } from '../services/encryptedStorage';

const STORAGE_NAME = 'recovery';

/**
 * This phone's lost-phone request. It is stored from just before it is sent, so that neither a lost
 * response nor a restart loses its code.
 *
 * @typedef {object} StoredRecovery
 * @property {string} requestToken
 * @property {string} taxId
 * @property {import('../services/api/schema').RecoveryProgress} [progress] The upload's response, if it arrived.
 */

export const useRecoveryStore = create(() => ({
  /** @type {StoredRecovery | null} */
  recovery: null,
}));

export async function loadRecovery() {
  useRecoveryStore.setState({ recovery: await readEncryptedItem(STORAGE_NAME) });
}

/** Stores a request. Screens show it after `loadRecovery`. */
export function storeRecovery(recovery) {
  return writeEncryptedItem(STORAGE_NAME, recovery);
}

export function deleteRecovery() {
  useRecoveryStore.setState({ recovery: null });
  return removeEncryptedItem(STORAGE_NAME);
}

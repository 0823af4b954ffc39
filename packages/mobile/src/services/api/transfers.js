import { sendRequest } from './client';

/** @returns {Promise<import('./schema').PixResolution>} */
export function resolvePix(pixKeyOrBrCode) {
  return sendRequest({ method: 'POST', url: '/pix/resolve', data: { pixKeyOrBrCode } });
}

/** @returns {Promise<import('./schema').RecentRecipient[]>} */
export function listRecentRecipients() {
  return sendRequest({ url: '/pix/recent-recipients' });
}

/**
 * @param {import('./schema').TransferRequest} transfer
 * @returns {Promise<import('./schema').TransferPreview>}
 */
export function previewTransfer(transfer) {
  return sendRequest({ method: 'POST', url: '/transfers/preview', data: transfer });
}

/** @param {import('./schema').TransferRequest} transfer */
export function buildTransferRequest(transfer) {
  return { path: '/transfers', body: transfer };
}

/** @returns {Promise<import('./schema').WireOverview>} */
export function getWireOverview() {
  return sendRequest({ url: '/wires' });
}

/**
 * @param {import('./schema').WireAccount} account
 * @returns {Promise<import('./schema').WireRecipient>}
 */
export function resolveWireAccount(account) {
  return sendRequest({ method: 'POST', url: '/wires/resolve', data: account });
}

export function buildWireCancellationRequest(transactionId) {
  return { path: `/wires/${transactionId}/cancel` };
}

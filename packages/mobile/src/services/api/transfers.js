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

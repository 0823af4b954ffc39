import { sendRequest } from './client';

/**
 * @param {import('./schema').BillPreviewRequest} bill
 * @returns {Promise<import('./schema').BillPreview>}
 */
export function previewBill(bill) {
  return sendRequest({ method: 'POST', url: '/bills/preview', data: bill });
}

/** @param {import('./schema').BillPaymentRequest} payment */
export function buildBillPaymentRequest(payment) {
  return { path: '/bills/pay', body: payment };
}

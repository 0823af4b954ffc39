import { sendRequest } from './client';

/** @returns {Promise<import('./schema').InvestorSuitability>} */
export function getInvestorSuitability() {
  return sendRequest({ url: '/investor-profile' });
}

/**
 * @param {import('./schema').InvestorAnswer[]} answers
 * @returns {Promise<import('./schema').InvestorSuitability>}
 */
export function submitInvestorAnswers(answers, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/investor-profile', data: { answers }, idempotencyKey });
}

/** @returns {Promise<import('./schema').InvestmentCatalogue>} */
export function listProducts() {
  return sendRequest({ url: '/products' });
}

/** @returns {Promise<import('./schema').InvestmentProductDetail>} */
export function getProduct(productId) {
  return sendRequest({ url: `/products/${productId}` });
}

/** @returns {Promise<import('./schema').Portfolio>} */
export function getPortfolio() {
  return sendRequest({ url: '/portfolio' });
}

/** @returns {Promise<import('./schema').InvestmentPositionDetail>} */
export function getPosition(positionId) {
  return sendRequest({ url: `/positions/${positionId}` });
}

/**
 * @param {import('./schema').OrderRequest} orderRequest
 * @returns {Promise<import('./schema').OrderPreview>}
 */
export function previewOrder(orderRequest) {
  return sendRequest({ method: 'POST', url: '/orders/preview', data: orderRequest });
}

/** @returns {Promise<import('./schema').OrderPage>} */
export function listOrders(cursor) {
  return sendRequest({ url: '/orders', params: { cursor } });
}

/** @returns {Promise<import('./schema').Order>} */
export function getOrder(orderId) {
  return sendRequest({ url: `/orders/${orderId}` });
}

/** @param {import('./schema').OrderRequest} orderRequest */
export function buildOrderRequest(orderRequest) {
  return { path: '/orders', body: orderRequest };
}

export function buildOrderCancellationRequest(orderId) {
  return { path: `/orders/${orderId}/cancel` };
}

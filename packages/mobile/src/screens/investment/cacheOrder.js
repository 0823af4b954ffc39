import { setQueryData } from '../../stores/queryCacheStore';

/** Caches an order, so that its screen opens with no request, and returns that screen's params. */
export function cacheOrder(order) {
  setQueryData(`orders/${order.id}`, order);
  return { orderId: order.id };
}

import { useState } from 'react';

import { useSessionStore } from '../stores/sessionStore';

/**
 * Returns the signed-in customer. A screen that is closing after sign-out keeps its last one.
 * @returns {import('../services/api/schema').SessionCustomer}
 */
export function useCustomer() {
  const customer = useSessionStore((state) => state.customer);
  const [initialCustomer] = useState(customer);
  return customer ?? initialCustomer;
}

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getCharge, getReceivingOverview } from '../../services/api/receiving';
import { setQueryData } from '../../stores/queryCacheStore';

export function useReceivingQuery(options) {
  return useCachedQuery('receiving', getReceivingOverview, options);
}

/** Polls, so that the payment appears while the payer is still there. */
export function useChargeQuery(chargeId) {
  return useCachedQuery(`charges/${chargeId}`, () => getCharge(chargeId), { isPolling: true });
}

/** Lets the charge's screen open with no request, and returns its route parameters. */
export function cacheCharge(charge) {
  setQueryData(`charges/${charge.id}`, charge);
  return { chargeId: charge.id };
}

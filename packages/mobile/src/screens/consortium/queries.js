import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getCreditLetter, getQuota } from '../../services/api/consortiums';

export function useQuotaQuery(quotaId) {
  return useCachedQuery(`quotas/${quotaId}`, () => getQuota(quotaId));
}

export function useCreditLetterQuery(quotaId, options) {
  return useCachedQuery(`quotas/${quotaId}/credit-letter`, () => getCreditLetter(quotaId), options);
}

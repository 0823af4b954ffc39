import { useRef } from 'react';

import { getDeviceAdapters } from '../services/deviceAdapters';
import { invalidateQueries } from '../stores/queryCacheStore';

/**
 * Wraps a write that moves no money. Sending the same values again after an unknown outcome reuses
 * the idempotency key, so nothing is created twice.
 *
 * @template Values, Result
 * @param {(values: Values, idempotencyKey: string) => Promise<Result>} sendWrite
 * @returns {(values: Values) => Promise<Result>}
 */
export function useIdempotentWrite(sendWrite) {
  const unresolvedKeys = useRef(new Map());

  return async function writeOnce(values) {
    const valuesJson = JSON.stringify(values);
    const idempotencyKey = unresolvedKeys.current.get(valuesJson) ?? getDeviceAdapters().crypto.createUuid();
    unresolvedKeys.current.delete(valuesJson);
    try {
      const result = await sendWrite(values, idempotencyKey);
      invalidateQueries();
      return result;
    } catch (error) {
      const isStoredRefusal = error.kind === 'refused' && error.code !== 'rate_limited';
      if (!isStoredRefusal) {
        unresolvedKeys.current.set(valuesJson, idempotencyKey);
      }
      throw error;
    }
  };
}

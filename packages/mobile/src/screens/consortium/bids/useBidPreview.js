import { useEffect, useState } from 'react';

import { useCanFetch } from '../../../hooks/useCanFetch';
import { previewBid } from '../../../services/api/consortiums';
import { reportUnexpectedError } from '../../../services/errors';

const DEBOUNCE_DELAY_MS = 250;

/**
 * Asks the server for a bid's figures once the percentage stops changing. Until the answer
 * arrives, `preview` is the previous one and `isCurrent` is false.
 */
export function useBidPreview({ quotaId, pct, embedded }) {
  const canFetch = useCanFetch();
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!pct || !canFetch) {
      return undefined;
    }
    let isSuperseded = false;
    const storeResult = (outcome) => !isSuperseded && setResult({ pct, embedded, ...outcome });
    const timer = setTimeout(async () => {
      try {
        storeResult({ preview: await previewBid({ quotaId, pct, embedded }) });
      } catch (error) {
        reportUnexpectedError(error);
        storeResult({ error });
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [quotaId, pct, embedded, canFetch]);

  const isCurrent = result.pct === pct && result.embedded === embedded;
  return { preview: pct ? result.preview : undefined, error: isCurrent ? result.error : undefined, isCurrent };
}

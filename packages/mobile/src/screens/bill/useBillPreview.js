import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { previewBill } from '../../services/api/bills';

/**
 * Holds the reviewed bill, and reloads it when the customer returns to the review, as after adding money.
 * @param {import('../../services/api/schema').BillPreview} initialPreview
 */
export function useBillPreview(initialPreview) {
  const [preview, setPreview] = useState(initialPreview);
  const { digitableLine, amountCents } = initialPreview;
  const reload = useAction(async () => setPreview(await previewBill({ digitableLine, amountCents })));
  const reloadPreview = useEffectEvent(reload.run);
  const isFocused = useIsFocused();
  const hasLostFocus = useRef(false);

  useEffect(() => {
    if (!isFocused) {
      hasLostFocus.current = true;
    } else if (hasLostFocus.current) {
      reloadPreview();
    }
  }, [isFocused]);

  return { preview, reload };
}

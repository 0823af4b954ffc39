import { Mask } from 'maska';

import { previewBill } from '../../services/api/bills';
import { resolvePix } from '../../services/api/transfers';
import { cleanText } from '../../utils/text';

// Every BR Code starts with its format indicator. No bill does, because no bank has the code 000.
const BR_CODE_PREFIX = '000201';

const bankLineMask = new Mask({ mask: '#####.##### #####.###### #####.###### # ##############' });
const collectionLineMask = new Mask({ mask: '###########-# ###########-# ###########-# ###########-#' });

/** Punctuates a line as the bill prints it. Text that the mask would shorten is returned unchanged. */
export function formatBillLine(text) {
  const characters = cleanText(text).replace(/[\s.-]/g, '');
  const mask = characters.startsWith('8') ? collectionLineMask : bankLineMask;
  return mask.unmasked(characters) === characters ? mask.masked(characters) : text;
}

/**
 * Looks up a bill or a Pix BR Code, and returns the screen that continues its payment.
 * @returns {Promise<[routeName: string, params: object]>}
 */
export async function resolvePaymentRoute(code) {
  if (cleanText(code).startsWith(BR_CODE_PREFIX)) {
    return ['TransferAmount', { resolution: await resolvePix(code) }];
  }
  const preview = await previewBill({ digitableLine: code });
  return [preview.amountCents === null ? 'BillAmount' : 'BillReview', { preview }];
}

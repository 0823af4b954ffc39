import { formatPixKey } from '../../utils/pixKey';

/**
 * What the recipient step has established about a transfer.
 *
 * @typedef {object} TransferDraft
 * @property {Partial<import('../../services/api/schema').TransferRequest>} destination The fields that say where it goes.
 * @property {import('../../services/api/schema').Party} party
 * @property {boolean} isVerified The name is the account holder's, as the bank knows it.
 * @property {{amountCents: number, description: string, recipientName?: string}} initialValues The fields that the amount step shows.
 */

/**
 * @param {import('../../services/api/schema').PixResolution} resolution
 * @returns {TransferDraft}
 */
export function buildPixDraft({
  pixKey,
  txid,
  isFromBrCode,
  recipient,
  amountCents,
  description = '',
  recipientName = '',
}) {
  return {
    destination: { type: 'pix', pixKey, txid, isFromBrCode, expectedRecipientId: recipient?.id ?? 'external' },
    party: recipient ?? { name: recipientName || formatPixKey(pixKey) },
    isVerified: Boolean(recipient),
    initialValues: { amountCents: amountCents ?? 0, description, ...(!recipient && { recipientName }) },
  };
}

/**
 * @param {import('../../services/api/schema').WireRecipient} wireRecipient
 * @returns {TransferDraft}
 */
export function buildWireDraft({ account, institution, isVerified }) {
  return {
    destination: { type: 'ted', wireAccount: account },
    party: { name: account.name, taxId: account.taxId, institution },
    isVerified,
    initialValues: { amountCents: 0, description: '' },
  };
}

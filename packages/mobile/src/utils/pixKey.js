import { formatPhone } from './phone';
import { formatTaxId } from './taxId';

/** Formats a Pix key in its stored form. E-mail and random keys are shown as stored. */
export function formatPixKey(pixKey) {
  if (/^\+55\d{11}$/.test(pixKey)) {
    return formatPhone(pixKey);
  }
  return /^[0-9A-Z]+$/.test(pixKey) ? formatTaxId(pixKey) : pixKey;
}

import { formatDate, parseDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';
import { formatTaxId } from '../../utils/taxId';

export const EMPTY_VALUES = { taxId: '', legalName: '', birthDate: '', activity: '', phone: '', photo: null };

/** Returns the kind that a whole or partial tax ID suggests, to choose the form's wording. */
export function getCustomerKind(taxId) {
  return formatTaxId(taxId).includes('/') ? 'company' : 'individual';
}

/** @param {import('../../services/api/schema').AccountApplication} application */
export function toFormValues({ customer, birthDate, activity, phone }) {
  return {
    taxId: formatTaxId(customer.taxId),
    legalName: customer.legalName,
    birthDate: formatDate(birthDate, 'numeric'),
    activity,
    phone: formatPhone(phone),
    photo: null,
  };
}

export function toUploadFields({ legalName, birthDate, activity, phone, photo }) {
  return { legalName, birthDate: parseDate(birthDate), activity, phone, document: photo.file };
}

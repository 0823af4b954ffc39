import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { Mask } from 'maska';

import { cleanText } from './text';

const CPF_LENGTH = 11;
const CNPJ_LENGTH = 14;
const cpfMask = new Mask({ mask: '###.###.###-##' });
const cnpjMask = new Mask({ mask: '**.***.***/****-**' });

function removeSeparators(input) {
  return cleanText(input)
    .replace(/[\s./-]/g, '')
    .toUpperCase();
}

export function isCpf(taxId) {
  return removeSeparators(taxId).length === CPF_LENGTH;
}

/**
 * Parses a CPF or CNPJ as typed or pasted.
 * @returns {{value: string} | {error: string}} The stored form, or a key of `validation.taxId`.
 */
export function parseTaxId(input) {
  const value = removeSeparators(input);
  if (value === '') {
    return { error: 'empty' };
  }
  if (/[^0-9A-Z]/.test(value)) {
    return { error: 'invalid_character' };
  }
  if (value.length !== CPF_LENGTH && value.length !== CNPJ_LENGTH) {
    return { error: 'invalid_length' };
  }
  if (!/^(\d{9}|\w{12})\d{2}$/.test(value)) {
    return { error: 'invalid_character' };
  }
  if (/^(\d)\1+$/.test(value)) {
    return { error: 'repeated_digits' };
  }
  const isValid = isCpf(value) ? isValidCpf(value) : isValidCnpj(value, { version: 2 });
  return isValid ? { value } : { error: 'invalid_check_digit' };
}

/** Adds the separators to a whole or partial tax ID. Text that a mask would shorten is left as typed. */
export function formatTaxId(input) {
  const value = removeSeparators(input);
  if (/^\d{0,11}$/.test(value)) {
    return cpfMask.masked(value);
  }
  return /^[0-9A-Z]{0,14}$/.test(value) ? cnpjMask.masked(value) : input;
}

/** Returns "CPF" or "CNPJ" for a tax ID as the server formats it, masked or not. */
export function getTaxIdLabel(taxId) {
  return isCpf(taxId) ? 'CPF' : 'CNPJ';
}

export function replaceMaskWithBullets(taxId) {
  return taxId.replace(/\*/g, '•');
}

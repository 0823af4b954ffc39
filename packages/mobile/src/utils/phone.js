import { Mask } from 'maska';

import { cleanText } from './text';

const NATIONAL_DIGIT_COUNT = 11;
const MOBILE_PATTERN = /^(1[1-9]|2[12478]|3[1-578]|4[1-9]|5[13-5]|6[1-9]|7[13-579]|8[1-9]|9[1-9])9\d{8}$/;
const mobileMask = new Mask({ mask: '(##) #####-####' });

// 55 is also an area code, so with no plus sign it is the country code only before a whole number.
function removePrefixes(input) {
  return cleanText(input)
    .replace(/[\s().-]/g, '')
    .replace(/^(\+55|55(?=\d{11}))?0?(?=[1-9])/, '');
}

/** Writes a stored, pasted or partial number as `(66) 99900-0142`. Text that the mask would shorten is left as typed. */
export function formatPhone(input) {
  const digits = removePrefixes(input);
  return /^[1-9]\d{0,10}$/.test(digits) ? mobileMask.masked(digits) : input;
}

/**
 * Parses a Brazilian mobile number as typed or pasted.
 * @returns {{value: string} | {error: string}} The stored form, or a key of `phoneField.errors`.
 */
export function parsePhone(input) {
  const digits = removePrefixes(input);
  if (MOBILE_PATTERN.test(digits)) {
    return { value: `+55${digits}` };
  }
  if (digits === '') {
    return { error: 'empty' };
  }
  return { error: /^\d+$/.test(digits) && digits.length < NATIONAL_DIGIT_COUNT ? 'too_short' : 'invalid' };
}

import { Mask } from 'maska';

const mobileMask = new Mask({ mask: '(##) #####-####' });

/** Writes a stored number, `+5566999000142`, or its national digits as `(66) 99900-0142`. */
export function formatPhone(phone) {
  return mobileMask.masked(phone.replace(/^\+55/, ''));
}

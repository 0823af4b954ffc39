const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;
const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

/** Removes what pasting adds: invisible characters, unusual spaces and dashes, and outer space. */
export function cleanText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNICODE_DASHES, '-')
    .replace(/[^\S\n]/g, ' ')
    .trim();
}

/** Returns text in lower case with no accents, for searching. */
export function foldText(text) {
  return cleanText(text).normalize('NFD').replace(COMBINING_ACCENTS, '').replace(/\s+/g, ' ').toLowerCase();
}

export function getInitials(name) {
  const words = name.split(' ').filter((word, index) => index === 0 || word.length > 3);
  return words
    .slice(0, 2)
    .map((word) => word[0])
    .join('')
    .toUpperCase();
}

export function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

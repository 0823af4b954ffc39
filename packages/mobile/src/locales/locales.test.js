import { english } from './en';
import { portuguese } from './pt-BR';

/** Returns each key without its plural suffix, since the two languages have different plural forms. */
function listKeys(translations, prefix = '') {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|many|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

test('both languages have the same keys', () => {
  expect(listKeys(portuguese)).toEqual(listKeys(english));
});

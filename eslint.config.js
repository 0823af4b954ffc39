const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes lacks this on at least one platform, although Jest and browsers have it.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@porteira/**', group: 'external' }],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './packages', from: './dev' },
            { target: './packages/mobile/src/!(device)/**', from: './packages/mobile/src/device/**' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/mobile/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Pass a fake from an entry point under dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'RelativeTimeFormat', 'ListFormat', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'packages/mobile/src/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['**/*.config.js', 'scripts/**', 'e2e/**', 'dev/*.js'], languageOptions: { globals: globals.node } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);

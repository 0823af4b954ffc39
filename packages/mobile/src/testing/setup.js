import { configure } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { applyLanguage } from '../services/i18n';

// expo-linking reads the scheme from a native manifest, which Jest does not have.
jest.mock('expo-linking', () => ({ createURL: (path) => `porteira://${path}` }));

// @react-navigation/stack reads InteractionManager on import, which warns once in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

configure({ asyncUtilTimeout: 2_000 });

beforeEach(async () => {
  // Friday 2027-01-08 at 10:00, Brasília time.
  jest.setSystemTime(Date.parse('2027-01-08T13:00:00Z'));
  Linking.getInitialURL.mockResolvedValue(null);
  await applyLanguage('en');
});

afterEach(() => {
  jest.clearAllTimers();
});

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { httpClient } from './src/services/api/client';
import './index';

// Only native modules are replaced. The entry, the adapters and the app are the production ones.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiBaseUrl: 'https://porteira.example' } } }));
jest.mock('expo-crypto', () => ({ AESEncryptionKey: { generate: async () => ({ encoded: async () => 'key' }) } }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: false }),
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

test('the production entry opens Welcome against the configured server', async () => {
  const [[ProductionApp]] = registerRootComponent.mock.calls;

  render(<ProductionApp />);

  expect(await screen.findByRole('button', { name: 'Sign in with passkey' })).toBeVisible();
  expect(httpClient.defaults.baseURL).toBe('https://porteira.example');
});

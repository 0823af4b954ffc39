import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';

import { createFakeCrashReporting } from './adapters/crashReporting';
import { createFakeNotifications } from './adapters/notifications';
import { createFakePhotoPicker } from './adapters/photoPicker';
import { createFakeScanner } from './adapters/scanner';
import { createFakeSharing } from './adapters/sharing';

function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, value) => items.set(name, value),
    removeItem: async (name) => items.delete(name),
  };
}

function createFakeNetwork() {
  let hasNetwork = true;
  let reportChange = null;
  return {
    watchConnection(onChange) {
      reportChange = onChange;
      onChange(hasNetwork);
      return () => (reportChange = null);
    },
    setHasNetwork(value) {
      hasNetwork = value;
      reportChange?.(value);
    },
  };
}

/** A phone on which every prompt succeeds. Pass the same object to two renders to restart the app. */
export function createFakeAdapters() {
  return {
    browser: { openUrl: jest.fn(async () => {}) },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn(async () => {}) },
    crashReporting: createFakeCrashReporting(),
    crypto: {
      createUuid: randomUUID,
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
      generateKey: async () => 'key',
      encryptText: async (text) => Buffer.from(text).toString('hex'),
      decryptText: async (ciphertext) => Buffer.from(ciphertext, 'hex').toString(),
    },
    deviceInfo: { getDeviceName: () => 'Moto G', getLanguageCode: jest.fn(() => 'en') },
    haptics: { signalSuccess: jest.fn() },
    localAuthentication: { verifyUser: jest.fn(async () => 'verified') },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(async () => ({ id: 'new-credential' })),
      getAssertion: jest.fn(async () => ({ id: 'credential' })),
    },
    photoPicker: createFakePhotoPicker(),
    scanner: createFakeScanner(),
    screenCapture: { blockCapture: jest.fn(), allowCapture: jest.fn() },
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  };
}

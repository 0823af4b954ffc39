import { getDeviceAdapters } from './deviceAdapters';

const ENCRYPTION_KEY_NAME = 'encryptionKey';

let encryptionKey = null;
let lastWrite = Promise.resolve();

/** Reads the key from the secure store, creating it on first use. Call it before any other function. */
export async function openEncryptedStorage() {
  const { secureStorage, crypto } = getDeviceAdapters();
  encryptionKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (!encryptionKey) {
    encryptionKey = await crypto.generateKey();
    await secureStorage.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  }
}

/** Returns null for a missing item, and for one encrypted with a key that the phone no longer has. */
export async function readEncryptedItem(name) {
  const { storage, crypto } = getDeviceAdapters();
  await lastWrite;
  const ciphertext = await storage.getItem(name);
  if (!ciphertext) {
    return null;
  }
  try {
    return JSON.parse(await crypto.decryptText(ciphertext, encryptionKey));
  } catch {
    return null;
  }
}

export function writeEncryptedItem(name, value) {
  const { storage, crypto } = getDeviceAdapters();
  return enqueueWrite(async () =>
    storage.setItem(name, await crypto.encryptText(JSON.stringify(value), encryptionKey)),
  );
}

export function removeEncryptedItem(name) {
  return enqueueWrite(() => getDeviceAdapters().storage.removeItem(name));
}

// Encryption is asynchronous, so without a queue an earlier write could land after a later one.
function enqueueWrite(performWrite) {
  const write = lastWrite.then(performWrite);
  lastWrite = Promise.allSettled([write]);
  return write;
}

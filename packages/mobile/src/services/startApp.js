import { loadAttempts } from '../stores/attemptStore';
import { loadPreferences } from '../stores/preferencesStore';
import { httpClient } from './api/client';
import { setDeviceAdapters } from './deviceAdapters';
import { openEncryptedStorage } from './encryptedStorage';
import { restoreSession } from './session';

/** Loads everything stored on the phone. It makes no request. */
export async function startApp({ deviceAdapters, apiBaseUrl }) {
  setDeviceAdapters(deviceAdapters);
  httpClient.defaults.baseURL = apiBaseUrl;
  await Promise.all([loadPreferences(), openEncryptedStorage()]);
  await Promise.all([loadAttempts(), restoreSession()]);
  deviceAdapters.sharing.deleteExpiredFiles();
}

import { create } from 'zustand';

import { invalidateQueries } from './queryCacheStore';
import { getDeviceAdapters } from '../services/deviceAdapters';
import { applyLanguage } from '../services/i18n';

const STORAGE_NAME = 'preferences';

export const usePreferencesStore = create(() => ({
  /** @type {'dark' | 'light' | 'system'} */
  theme: 'dark',
  /** @type {'pt-BR' | 'en' | null} Null follows the phone. */
  language: null,
  isBalanceHidden: false,
  hasAnsweredReminderOffer: false,
}));

export async function loadPreferences() {
  const { storage, deviceInfo } = getDeviceAdapters();
  usePreferencesStore.setState(JSON.parse(await storage.getItem(STORAGE_NAME)) ?? {});
  const phoneLanguage = deviceInfo.getLanguageCode() === 'pt' ? 'pt-BR' : 'en';
  await applyLanguage(usePreferencesStore.getState().language ?? phoneLanguage);
}

export async function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
  if (changes.language) {
    await applyLanguage(changes.language);
    // Responses hold text in the language of their request.
    invalidateQueries();
  }
  await getDeviceAdapters().storage.setItem(STORAGE_NAME, JSON.stringify(usePreferencesStore.getState()));
}

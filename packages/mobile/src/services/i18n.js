import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { english } from '../locales/en';
import { portuguese } from '../locales/pt-BR';

i18next.use(initReactI18next).init({
  resources: { en: { translation: english }, 'pt-BR': { translation: portuguese } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders text, not HTML. PDFs escape their own values.
  interpolation: { escapeValue: false },
});

/** @param {'pt-BR' | 'en'} language */
export function applyLanguage(language) {
  return i18next.changeLanguage(language);
}

import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as ja from './ja';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ja;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { ja: { ...ja }, en: { ...en } },
    initAsync: false,
    // React escapes rendered text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

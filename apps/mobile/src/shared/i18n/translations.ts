import { createInstance, type i18n as I18n } from 'i18next';

import * as en from './locales/en';
import * as es from './locales/es';

export type Language = 'en' | 'es';

const resources: Record<Language, typeof en> = { en, es };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function isLanguage(code: string | null | undefined): code is Language {
  return code != null && code in resources;
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // The resources are bundled, so initialization completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

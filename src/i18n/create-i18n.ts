import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../types';
import * as en from './locales/en';
import * as es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}

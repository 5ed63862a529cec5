import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../types/common';
import { en } from './locales/en';
import { ja } from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    // Messages are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

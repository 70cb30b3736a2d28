// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import type { Language } from './languages';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    // React Native renders text as text. A title such as "$t(a)" or "{{b}}" is not interpolated.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void instance.init();
  return instance;
}

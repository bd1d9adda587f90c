// Hermes has no Intl.PluralRules. Without the polyfill i18next would use only "one" and "other".
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../types/language';
import type { Locale } from './locale';

/** Loads `language` and the English fallback, and no other language. */
export function createI18n(language: Language, loadLocale: (language: Language) => Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: loadLocale('en').messages },
      [language]: { translation: loadLocale(language).messages },
    },
    // React Native renders strings as text, so HTML escaping would corrupt users' text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

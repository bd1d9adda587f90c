import type { Language } from '../types/language';
import type { Locale } from './locale';

// Metro evaluates a module on its first require, so an unused language costs nothing at launch.
const LOCALE_LOADERS: Record<Language, () => Locale> = {
  en: () => require('./locales/en'),
  es: () => require('./locales/es'),
  fr: () => require('./locales/fr'),
  de: () => require('./locales/de'),
  it: () => require('./locales/it'),
  pt: () => require('./locales/pt'),
  pl: () => require('./locales/pl'),
  tr: () => require('./locales/tr'),
  ja: () => require('./locales/ja'),
  zh: () => require('./locales/zh'),
};

export function loadLocale(language: Language): Locale {
  return LOCALE_LOADERS[language]();
}

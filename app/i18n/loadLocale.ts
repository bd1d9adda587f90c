import type { Language } from '../types/language';
import type { Locale } from './locale';

// Metro evaluates a module on its first require, so an unused language costs nothing at launch.
const LOCALE_LOADERS: Record<Language, () => Locale> = {
  en: () => require('./locales/en'),
  es: () => require('./locales/en'),
  fr: () => require('./locales/en'),
  de: () => require('./locales/de'),
  it: () => require('./locales/en'),
  pt: () => require('./locales/en'),
  pl: () => require('./locales/en'),
  tr: () => require('./locales/en'),
  ja: () => require('./locales/en'),
  zh: () => require('./locales/en'),
};

export function loadLocale(language: Language): Locale {
  return LOCALE_LOADERS[language]();
}

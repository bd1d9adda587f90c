import { LANGUAGES, type Language } from '../types/language';

const DEFAULT_LOCALE_TAGS: Partial<Record<Language, string>> = { pt: 'pt-BR', zh: 'zh-CN' };

const getLanguageCode = (languageTag: string) => languageTag.split('-')[0];

/** Returns the first device language that the app supports, else English. */
export function getDeviceLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === getLanguageCode(tag)),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Returns the tag for dates and numbers: the device's regional form of `language`, if it has one. */
export function getLocaleTag(language: Language, languageTags: string[]): string {
  const regionalTag = languageTags.find((tag) => getLanguageCode(tag) === language);
  // Extensions can select another calendar or digits, and zh-Hant would mix Traditional into Simplified text.
  const isUsable =
    regionalTag !== undefined && language !== 'zh' && /^[a-z]{2}(-[A-Z]{2})?$/.test(regionalTag);
  return isUsable ? regionalTag : (DEFAULT_LOCALE_TAGS[language] ?? language);
}

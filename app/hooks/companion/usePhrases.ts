import { useTranslation } from 'react-i18next';
import {
  getPhraseTranslations,
  PHRASES,
  type Phrase,
  type PhraseTranslation,
} from '../../catalog/phrasebook';

export interface TranslatedPhrase extends Phrase, PhraseTranslation {
  languageCode: string;
  /** In the interface language. */
  meaning: string;
}

/** Empty when the phrasebook lacks `languageCode`. */
export function usePhrases(languageCode: string): TranslatedPhrase[] {
  const { t } = useTranslation();
  const translations = getPhraseTranslations(languageCode);
  return PHRASES.flatMap((phrase) => {
    const translation = translations?.[phrase.id];
    if (!translation) return [];
    return { ...phrase, ...translation, languageCode, meaning: t(`phrases.meanings.${phrase.id}`) };
  });
}

import {
  getPhraseTranslations,
  PHRASE_CATEGORIES,
  PHRASEBOOK_LANGUAGE_CODES,
  PHRASES,
} from '../../app/catalog/phrasebook';
import { getRegionTemplate, REGION_TEMPLATES } from '../../app/catalog/regions';
import { getAllScenarios } from '../../app/catalog/scenarios';
import phraseTexts from '../../app/i18n/locales/en/phrases.json';

const PHRASE_IDS = PHRASES.map((phrase) => phrase.id);

// The Common script includes modifier letters, such as the ʿ of romanized Arabic.
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{Letter}/u;

describe('phrasebook', () => {
  test('has at least 30 phrases', () => {
    expect(PHRASES.length).toBeGreaterThanOrEqual(30);
  });

  test('has at least 25 languages', () => {
    expect(PHRASEBOOK_LANGUAGE_CODES.length).toBeGreaterThanOrEqual(25);
  });

  test('has unique phrase ids', () => {
    expect(new Set(PHRASE_IDS).size).toBe(PHRASES.length);
  });

  test('has exactly one meaning for each phrase', () => {
    expect(Object.keys(phraseTexts.meanings)).toEqual(PHRASE_IDS);
  });

  test('has exactly one name for each category', () => {
    expect(Object.keys(phraseTexts.categories)).toEqual(PHRASE_CATEGORIES);
  });

  test('has a name for the language of every region', () => {
    expect(REGION_TEMPLATES.filter((region) => !phraseTexts.languages[region.languageCode])).toEqual([]);
  });

  test('covers at least 95% of the scenarios', () => {
    const scenarios = getAllScenarios();
    const coveredScenarios = scenarios.filter((scenario) =>
      PHRASEBOOK_LANGUAGE_CODES.includes(getRegionTemplate(scenario).languageCode),
    );
    expect(coveredScenarios.length / scenarios.length).toBeGreaterThanOrEqual(0.95);
  });

  test('returns undefined for an unknown language', () => {
    expect(getPhraseTranslations('xx')).toBeUndefined();
  });
});

describe.each(PHRASEBOOK_LANGUAGE_CODES)('translations in %s', (languageCode) => {
  const translationsById = getPhraseTranslations(languageCode);
  const translations = Object.values(translationsById);

  test('cover every phrase', () => {
    expect(PHRASE_IDS.filter((id) => !translationsById[id]?.text)).toEqual([]);
  });

  test('have a distinct text for each phrase', () => {
    expect(new Set(translations.map(({ text }) => text)).size).toBe(PHRASES.length);
  });

  test('have a romanization exactly where the script is not Latin', () => {
    expect(
      translations.filter(({ text, romanization }) => NON_LATIN_LETTER.test(text) !== Boolean(romanization)),
    ).toEqual([]);
  });

  test('have only Latin letters in romanizations', () => {
    expect(translations.filter(({ romanization = '' }) => NON_LATIN_LETTER.test(romanization))).toEqual([]);
  });
});

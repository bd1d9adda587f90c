import { createI18n } from '../../app/i18n/createI18n';
import { loadLocale } from '../../app/i18n/loadLocale';
import { ARCHETYPE_IDS } from '../../app/types/catalog';
import { LANGUAGES } from '../../app/types/language';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const MAX_TITLE_LENGTH = 52;
const MIN_SENTENCE_LENGTH = 40;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

const loadMessages = (language) => new Map(flattenMessages(loadLocale(language).messages));
const loadScenarioTexts = (language) =>
  Object.assign(
    {},
    ...ARCHETYPE_IDS.map((archetypeId) => loadLocale(language).scenarioTextLoaders[archetypeId]()),
  );
const getPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

const englishMessages = loadMessages('en');
const englishScenarioTexts = new Map(flattenMessages(loadScenarioTexts('en')));

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = loadMessages(language);
  const scenarioTexts = new Map(flattenMessages(loadScenarioTexts(language)));

  it('has every English key, with each plural form of the language, and no other key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );
    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders in every message', () => {
    const mismatchedKeys = [...messages]
      .filter(([key, text]) => {
        const englishText =
          englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
        return String(getPlaceholders(text)) !== String(getPlaceholders(englishText));
      })
      .map(([key]) => key);
    expect(mismatchedKeys).toEqual([]);
  });

  it('has all four texts of every scenario', () => {
    const filledKeys = [...scenarioTexts].filter(([, text]) => text !== '').map(([key]) => key);
    expect(filledKeys).toEqual([...englishScenarioTexts.keys()]);
  });

  it(`keeps every scenario title within ${MAX_TITLE_LENGTH} characters`, () => {
    const longTitles = [...scenarioTexts].filter(
      ([key, text]) => key.endsWith('.title') && text.length > MAX_TITLE_LENGTH,
    );
    expect(longTitles).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  it('copies no English sentence', () => {
    const englishTexts = new Map([...englishMessages, ...englishScenarioTexts]);
    const copiedTexts = [...loadMessages(language), ...flattenMessages(loadScenarioTexts(language))].filter(
      ([key, text]) =>
        text === englishTexts.get(key) && text.replace(/{{.*?}}/g, '').length >= MIN_SENTENCE_LENGTH,
    );
    expect(copiedTexts).toEqual([]);
  });
});

describe('createI18n', () => {
  it('loads only the active language and English', () => {
    const loadLocaleSpy = jest.fn(loadLocale);
    createI18n('pl', loadLocaleSpy);
    expect(loadLocaleSpy.mock.calls.flat().sort()).toEqual(['en', 'pl']);
  });

  it('inserts template characters from a value as typed', () => {
    const title = '{{count}} $t(home) <b>';
    expect(createI18n('en', loadLocale).t('scenario.saveLabel', { title })).toBe(`Save ${title}`);
  });
});

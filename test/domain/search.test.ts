import fc from 'fast-check';
import { getSearchTerms, matchesQuery, normalizeSearchText } from '../../app/domain/search';
import { PROPERTY_OPTIONS } from './scenarioFixtures';

const wordArbitrary = fc.string({ unit: fc.constantFrom(...'abzAZéÉŁłİıßçñ9(+.*ダだバハ湖'), minLength: 1 });
const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1 });

describe('matchesQuery', () => {
  test.each([
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['CAFE', 'café'],
    ['だめ', 'ダメ'],
    ['kadikoy', 'Kadıköy'],
    ['strasse', 'Straße'],
    ['tromso', 'Tromsø'],
    ['Łódź', 'lodz'],
    ['ﾀﾞﾒ', 'ダメ'],
    ['ｌａｋｅ', 'Lake'],
    ["didn't", 'didn’t'],
    ['café', 'cafe\u0301'],
  ])('query "%s" finds "%s"', (query, text) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  test.each([
    ['バス', 'ハス'],
    ['ハス', 'バス'],
    ['ハ', 'パ'],
  ])('query "%s" does not find "%s", which differs in voicing', (query, text) => {
    expect(matchesQuery(text, query)).toBe(false);
  });

  test.each(['(copy)', 'c++', '.*', '[', '\\'])('finds the symbols "%s" as text', (query) => {
    expect(matchesQuery(`Bohinj ${query} notes`, query)).toBe(true);
  });

  test.each(['(copy)', 'c++', '.*'])('does not interpret "%s" as a pattern', (query) => {
    expect(matchesQuery('copy cc', query)).toBe(false);
  });

  test('finds several words in any order', () => {
    expect(matchesQuery('A quiet lake', 'lake quiet')).toBe(true);
  });

  test('requires every word', () => {
    expect(matchesQuery('A quiet lake', 'lake loud')).toBe(false);
  });

  test('matches any text with a blank query', () => {
    expect(matchesQuery('A quiet lake', '  ')).toBe(true);
  });

  test('finds any text by its own words in reverse order', () => {
    const property = fc.property(wordsArbitrary, (words) =>
      matchesQuery(words.join(' '), [...words].reverse().join(' ')),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getSearchTerms', () => {
  test('splits at an ideographic space', () => {
    expect(getSearchTerms('湖\u3000静か')).toEqual(['湖', '静か']);
  });
});

describe('normalizeSearchText', () => {
  test('is idempotent', () => {
    const property = fc.property(wordArbitrary, (word) => {
      const normalizedWord = normalizeSearchText(word);
      expect(normalizeSearchText(normalizedWord)).toBe(normalizedWord);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

import fc from 'fast-check';
import { filterPhrases, getFullScreenFontSize } from '../../../app/domain/companion/phrases';

const THANKS = {
  category: 'courtesy',
  meaning: 'Thank you.',
  text: 'ありがとう。',
  romanization: 'Arigatō.',
};
const TOILET = { category: 'directions', meaning: 'Where is the toilet?', text: 'トイレはどこですか。' };
const PHRASES = [THANKS, TOILET];
const LINE_WIDTH = 296;

describe('filterPhrases', () => {
  it.each([
    ['the meaning', 'toilet where', [TOILET]],
    ['the native text, in either kana', 'といれ', [TOILET]],
    ['the romanization, without diacritics', 'ARIGATO', [THANKS]],
    ['symbols as text', '.*', []],
  ])('searches %s', (_, query, expectedPhrases) => {
    expect(filterPhrases(PHRASES, null, query)).toEqual(expectedPhrases);
  });

  it('searches only the selected category', () => {
    expect(filterPhrases(PHRASES, 'courtesy', 'toilet')).toEqual([]);
  });
});

describe('getFullScreenFontSize', () => {
  it('is smaller for a long phrase', () => {
    expect(getFullScreenFontSize('Ja. '.repeat(25), LINE_WIDTH)).toBeLessThan(
      getFullScreenFontSize('Ja.', LINE_WIDTH),
    );
  });

  it('is smaller for a long word than for short words of the same total length', () => {
    expect(getFullScreenFontSize('Entschuldigung.', LINE_WIDTH)).toBeLessThan(
      getFullScreenFontSize('Wo ist der Zug?', LINE_WIDTH),
    );
  });

  it('does not treat Japanese text as one word', () => {
    expect(getFullScreenFontSize('あ'.repeat(30), LINE_WIDTH)).toBe(40);
  });

  it('is at least 24 for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 120 }), (text) => {
        expect(getFullScreenFontSize(text, LINE_WIDTH)).toBeGreaterThanOrEqual(24);
      }),
      { seed: 7 },
    );
  });
});

import fc from 'fast-check';
import { formatAmount, formatMoney, parseAmount, validateAmount } from '../../app/domain/amount';
import { getLocaleTag } from '../../app/domain/language';
import { LANGUAGES } from '../../app/types/language';
import { MAX_AMOUNT } from '../../app/types/userData';

const LOCALES = [
  ...LANGUAGES.map((language) => getLocaleTag(language, [])),
  'en-IN',
  'en-ZA',
  'de-CH',
  'de-AT',
  'es-MX',
  'pt-PT',
];
const PROPERTY_OPTIONS = { seed: 20270530, numRuns: 500 };
const amounts = fc.oneof(
  fc.integer({ min: 0, max: MAX_AMOUNT }),
  fc.integer({ min: 0, max: 2_000_000 }).map((units) => units * 100),
  fc.integer({ min: 0, max: 20_000 }).map((units) => units * 100),
);

describe('parseAmount', () => {
  it.each(LOCALES)('accepts a decimal comma and a decimal point in %s', (locale) => {
    expect([parseAmount('39,99', locale), parseAmount('39.99', locale)]).toEqual([3999, 3999]);
  });

  it.each([
    ['1 200,50', 'pl', 120_050],
    ['1.200,50', 'de', 120_050],
    ['1,200.50', 'en', 120_050],
    ['1,200', 'en', 120_000],
    ['1.200', 'de', 120_000],
    ['1.200,50', 'en', 120_050],
    ['1.200.000', 'en', 120_000_000],
    ['１２０００', 'ja', 1_200_000],
    ['１２。５', 'zh', 1250],
    [' 45 ', 'en', 4500],
    ['.5', 'en', 50],
    ['45.', 'en', 4500],
    ['0', 'en', 0],
    ['999999999.99', 'en', MAX_AMOUNT],
  ])('reads "%s" in %s as %i hundredths', (text, locale, expected) => {
    expect(parseAmount(text, locale)).toBe(expected);
  });

  it.each(['1.200', '-5', '1e3', '12abc', '1,2,3'])('returns null for "%s" in English', (text) => {
    expect(parseAmount(text, 'en')).toBeNull();
  });

  it('returns null or a storable amount for any text', () => {
    const texts = fc.oneof(fc.string(), fc.stringMatching(/^[\d., -]{0,16}$/));
    const property = fc.property(texts, fc.constantFrom(...LOCALES), (text, locale) => {
      const amount = parseAmount(text, locale);
      return amount === null || (Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('validateAmount: the error', () => {
  it.each([
    [' ', 'en', 'empty'],
    ['-5', 'en', 'negative'],
    ['−5', 'en', 'negative'],
    ['1e3', 'en', 'notANumber'],
    ['12abc', 'en', 'notANumber'],
    ['1,2,3', 'en', 'notANumber'],
    ['1,200,50', 'en', 'notANumber'],
    ['12 50', 'en', 'notANumber'],
    ['.', 'en', 'notANumber'],
    ['2²', 'en', 'notANumber'],
    ['1.200', 'en', 'tooManyDecimals'],
    ['1,200', 'de', 'tooManyDecimals'],
    ['0,200', 'en', 'tooManyDecimals'],
    ['1000000000', 'en', 'tooLarge'],
  ])('rejects "%s" in %s with the error %s', (text, locale, expected) => {
    expect(validateAmount(text, locale).error).toBe(expected);
  });
});

describe('formatAmount', () => {
  it.each(LOCALES)('round-trips through validateAmount in %s', (locale) => {
    const property = fc.property(
      amounts,
      (amount) => parseAmount(formatAmount(amount, locale), locale) === amount,
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatMoney', () => {
  it.each([
    [150_000, 'JPY', 'en', '¥1,500'],
    [3990, 'eur', 'en', '€39.90'],
    [3990, 'EUR', 'de', '39,90 €'],
    [3990, '$', 'en', '$39.90'],
    [3990, '$', 'de', '39,90 $'],
    [3990, 'kr', 'en', '39.90 kr'],
    [3990, '', 'en', '39.90'],
  ])('shows %i hundredths of "%s" in %s as %s', (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale).replace(/\s/g, ' ')).toBe(expected);
  });
});

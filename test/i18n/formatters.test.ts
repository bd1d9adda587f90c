import { createFormatters } from '../../app/i18n/formatters';

describe('createFormatters', () => {
  it.each([
    ['en-GB', '30 October 2027'],
    ['pl', '30 października 2027'],
    ['ja', '2027年10月30日'],
  ])('formats a date in %s', (localeTag, expectedText) => {
    expect(createFormatters(localeTag).formatDate(new Date(2027, 9, 30, 23, 30), 'full')).toBe(expectedText);
  });

  it('names a Polish month in the nominative', () => {
    expect(createFormatters('pl').formatMonth(10, 'monthLong')).toBe('październik');
  });

  it('puts the Turkish percent sign first', () => {
    expect(createFormatters('tr').formatPercent(96)).toBe('%96');
  });
});

// An amount is an integer number of hundredths.
import { MAX_AMOUNT } from '../types/userData';

export type AmountError = 'empty' | 'negative' | 'notANumber' | 'tooManyDecimals' | 'tooLarge';
export type AmountResult = { amount: number; error: null } | { amount: null; error: AmountError };

const HUNDREDTHS_PER_UNIT = 100;
/** Groups of three digits with one kind of separator, or Indian grouping such as `12,34,567`. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;
const CURRENCY_CODE = /^[a-z]{3}$/i;
const CURRENCY_SYMBOL = /^\p{Sc}$/u;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an Intl formatter is slow on Hermes, so each one is cached. A whole amount has no decimals. */
function formatWithIntl(amount: number, locale: string, currencyCode?: string): string {
  const digitCount = amount % HUNDREDTHS_PER_UNIT === 0 ? 0 : 2;
  const cacheKey = [locale, digitCount, currencyCode].join();
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      ...(currencyCode && { style: 'currency', currency: currencyCode }),
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(amount / HUNDREDTHS_PER_UNIT);
}

/** The inverse of `validateAmount` for the same `locale`. */
export function formatAmount(amount: number, locale: string): string {
  return formatWithIntl(amount, locale);
}

/** `currency` is free text. A three-letter code or a symbol takes the position that `locale` gives it. */
export function formatMoney(amount: number, currency: string, locale: string): string {
  if (CURRENCY_CODE.test(currency)) return formatWithIntl(amount, locale, currency.toUpperCase());
  if (CURRENCY_SYMBOL.test(currency))
    return formatWithIntl(amount, locale, 'EUR').replace(/€|EUR/, () => currency);
  return `${formatAmount(amount, locale)}\u00a0${currency}`.trim();
}

/** Trims `currency`, and converts a three-letter code to upper case. */
export function normalizeCurrency(currency: string): string {
  const text = currency.trim();
  return CURRENCY_CODE.test(text) ? text.toUpperCase() : text;
}

/** Converts full-width characters to ASCII, and no-break spaces and Swiss apostrophes to spaces. */
function normalizeAmountText(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/。/g, '.')
    .replace(/[\s'’]/g, ' ')
    .trim();
}

/** Only one separator before three digits, as in `1.200`, depends on `locale`. */
function isGroupedInteger(text: string, locale: string): boolean {
  const decimalSeparator = formatAmount(50, locale).includes(',') ? ',' : '.';
  return GROUPED_INTEGER.test(text) && text.split(decimalSeparator).length !== 2;
}

function createErrorResult(error: AmountError): AmountResult {
  return { amount: null, error };
}

/** Parses `text` into hundredths, or returns the error. A comma or a point may precede the decimals. */
export function validateAmount(text: string, locale: string): AmountResult {
  const amountText = normalizeAmountText(text);
  if (amountText === '') return createErrorResult('empty');
  if (/^[-−–] ?[\d.,]/.test(amountText)) return createErrorResult('negative');
  if (!/\d/.test(amountText)) return createErrorResult('notANumber');

  const decimalMatch = isGroupedInteger(amountText, locale) ? null : /^(.*)([.,])(\d*)$/.exec(amountText);
  const [, integerText = amountText, decimalSeparator, decimalDigits = ''] = decimalMatch ?? [];
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const isSeparatorRepeated = decimalSeparator !== undefined && integerText.includes(decimalSeparator);
  if (!isIntegerValid || isSeparatorRepeated) return createErrorResult('notANumber');
  if (decimalDigits.length > 2) return createErrorResult('tooManyDecimals');

  const amount = Number(integerText.replace(/\D/g, '') + decimalDigits.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? createErrorResult('tooLarge') : { amount, error: null };
}

/** Returns hundredths, or null when `text` is not an amount. A form calls `validateAmount` for the cause. */
export function parseAmount(text: string, locale: string): number | null {
  return validateAmount(text, locale).amount;
}

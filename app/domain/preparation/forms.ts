import { MAX_AMOUNT } from '../../types/userData';
import { validateAmount, type AmountResult } from '../amount';

/** Returns the user's text to store. An unchanged built-in name stays null, so it follows the language. */
export function getNameToStore(text: string, builtInName: string): string | null {
  return text.trim() === builtInName ? null : text.trim();
}

/** An empty planned or spent field means 0. */
export function validateOptionalAmount(text: string, locale: string): AmountResult {
  return validateAmount(text.trim() || '0', locale);
}

/** An expense is above 0, and keeps the category's `spent` within MAX_AMOUNT. */
export function validateExpense(text: string, spent: number, locale: string): AmountResult {
  const result = validateAmount(text, locale);
  if (result.error) return result;
  if (result.amount === 0) return { amount: null, error: 'empty' };
  return spent + result.amount > MAX_AMOUNT ? { amount: null, error: 'tooLarge' } : result;
}

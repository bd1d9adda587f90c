import type { BudgetCategory, ChangeContext, UserData, UserDataChange } from '../../types/userData';
import { normalizeCurrency } from '../amount';
import { getTripRecords, hasTrip } from '../trips/tripRecords';
import { upsertRecord } from '../records';

/** Keys of `preparation.suggestions`. Categories store them as `nameId`, so an id never changes. */
export const SUGGESTION_IDS = ['stay', 'transport', 'food', 'activities', 'shopping', 'other'] as const;
export type SuggestionId = (typeof SUGGESTION_IDS)[number];

export type CategoryFields = Omit<BudgetCategory, 'updatedAt'>;

export interface CurrencyTotal {
  currency: string;
  planned: number;
  spent: number;
  categories: BudgetCategory[];
}

function isSameCurrency(left: string, right: string): boolean {
  return left.trim().toUpperCase() === right.trim().toUpperCase();
}

/** One total for each currency, in order of first use. Currencies that differ only in case are the same. */
export function getCurrencyTotals(categories: BudgetCategory[]): CurrencyTotal[] {
  const totals: CurrencyTotal[] = [];
  for (const category of categories) {
    let total = totals.find(({ currency }) => isSameCurrency(currency, category.currency));
    if (!total) {
      total = { currency: normalizeCurrency(category.currency), planned: 0, spent: 0, categories: [] };
      totals.push(total);
    }
    total.planned += category.planned;
    total.spent += category.spent;
    total.categories.push(category);
  }
  return totals;
}

export function getDefaultCurrency(categories: BudgetCategory[], deviceCurrencyCode: string | null): string {
  return categories.at(-1)?.currency ?? deviceCurrencyCode ?? '';
}

export function getUnusedSuggestionIds(categories: BudgetCategory[]): SuggestionId[] {
  return SUGGESTION_IDS.filter((suggestionId) => !categories.some(({ nameId }) => nameId === suggestionId));
}

export function createEmptyCategory(
  fields: Pick<BudgetCategory, 'id' | 'tripId' | 'nameId' | 'currency'>,
): CategoryFields {
  return { ...fields, name: null, planned: 0, spent: 0 };
}

/** A new category is inserted at `index`, by default last. A category of a deleted trip changes nothing. */
export function saveCategory(
  data: UserData,
  fields: CategoryFields,
  context: ChangeContext,
  index?: number,
): UserDataChange {
  if (!hasTrip(data, fields.tripId)) return {};
  const category = { ...fields, currency: normalizeCurrency(fields.currency), updatedAt: context.now };
  return { budget: upsertRecord(data.budget, category, index) };
}

/** Changes nothing when the trip has the suggestion, so a double tap adds one category. */
export function addSuggestedCategory(
  data: UserData,
  fields: { tripId: string; nameId: SuggestionId; currency: string },
  context: ChangeContext,
): UserDataChange {
  if (!getUnusedSuggestionIds(getTripRecords(data.budget, fields.tripId)).includes(fields.nameId)) return {};
  return saveCategory(data, createEmptyCategory({ ...fields, id: context.createId() }), context);
}

/** Increases the spent amount of `category`, and creates the category if it is not stored. */
export function addExpense(
  data: UserData,
  category: CategoryFields,
  amount: number,
  context: ChangeContext,
): UserDataChange {
  const latestCategory = data.budget.find(({ id }) => id === category.id) ?? category;
  return saveCategory(data, { ...latestCategory, spent: latestCategory.spent + amount }, context);
}

export function deleteCategory(data: UserData, categoryId: string): UserDataChange {
  return { budget: data.budget.filter(({ id }) => id !== categoryId) };
}

/** Relabels the trip's categories in `oldCurrency`. It converts no amount. */
export function replaceCurrency(
  data: UserData,
  { tripId, oldCurrency, newCurrency }: { tripId: string; oldCurrency: string; newCurrency: string },
  context: ChangeContext,
): UserDataChange {
  return {
    budget: data.budget.map((category) =>
      category.tripId === tripId && isSameCurrency(category.currency, oldCurrency)
        ? { ...category, currency: normalizeCurrency(newCurrency), updatedAt: context.now }
        : category,
    ),
  };
}

/** Returns `spent / planned`, capped at 1. Any spending with a `planned` of 0 gives 1. */
export function getSpentFraction({ planned, spent }: { planned: number; spent: number }): number {
  return spent === 0 ? 0 : spent / Math.max(planned, spent);
}

/** One segment for each category with spending. `start` and `length` are fractions of the whole chart. */
export function getChartSegments(total: CurrencyTotal) {
  const scale = Math.max(total.planned, total.spent);
  let start = 0;
  return total.categories
    .filter(({ spent }) => spent > 0)
    .map((category) => {
      const segment = { category, start, length: category.spent / scale };
      start += segment.length;
      return segment;
    });
}

/** What is left of the plan, or how far it is exceeded. Without a planned amount, what is spent. */
export function getBalance({ planned, spent }: { planned: number; spent: number }) {
  if (planned === 0) return { kind: 'spent', amount: spent } as const;
  return { kind: spent > planned ? 'over' : 'left', amount: Math.abs(planned - spent) } as const;
}

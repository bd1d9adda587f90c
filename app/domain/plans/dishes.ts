import type { DishCategory, Scenario } from '../../types/catalog';
import type { TimeOfDay } from '../../types/plan';

export interface Dish {
  name: string;
  category: DishCategory;
}

const MEAL_CATEGORIES: DishCategory[] = [
  'meat',
  'seafood',
  'soup',
  'noodles',
  'rice',
  'dumplings',
  'vegetable',
  'meal',
];
const MEAL_TIMES: TimeOfDay[] = ['midday', 'evening'];

/** Used when two dishes of one category have taken its sentence. */
const FALLBACK_SENTENCE_IDS = ['dishAskLocally', 'dishOneMore'];

export function getDishes({ dishes, dishCategories }: Scenario): Dish[] {
  return dishes.map((name, index) => ({ name, category: dishCategories[index] ?? 'meal' }));
}

/** Meal-like dishes are served at lunch and dinner only, and all others between meals only. */
export function isServedAt(dish: Dish, timeOfDay: TimeOfDay): boolean {
  return MEAL_CATEGORIES.includes(dish.category) === MEAL_TIMES.includes(timeOfDay);
}

/** Returns the sentence ids for `dish` at `timeOfDay`, in descending preference. */
export function getDishSentenceIds({ category }: Dish, timeOfDay: TimeOfDay): string[] {
  if (!MEAL_CATEGORIES.includes(category)) {
    return [`${category}Break`, `${category}Taste`, ...FALLBACK_SENTENCE_IDS];
  }
  return [`${category}${timeOfDay === 'midday' ? 'Lunch' : 'Dinner'}`, ...FALLBACK_SENTENCE_IDS];
}

import type { DishCategory, Scenario } from '../../types/catalog';
import type { TimeOfDay } from '../../types/plan';
import { getCountryCode } from '../countryCode';

export interface Dish {
  name: string;
  category: DishCategory;
  /** The category, or `pasta` where that is the usual word for `noodles`. */
  sentencePrefix: DishCategory | 'pasta';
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
const PASTA_COUNTRY_CODES = ['IT', 'MT', 'GR', 'HR', 'SI', 'FR', 'ES', 'CH', 'TR', 'AR', 'BR', 'UY'];
const MEAL_TIMES: TimeOfDay[] = ['midday', 'evening'];

/** Extra sentences for the categories that a destination most often has twice. */
const REPEAT_SENTENCE_IDS: Partial<Record<DishCategory, string[]>> = {
  meat: ['meatAnother'],
  seafood: ['seafoodAnother'],
};
/** Used when other dishes have taken all sentences of a category. */
const FALLBACK_SENTENCE_IDS = ['dishAskLocally', 'dishOneMore'];

export function getDishes(scenario: Scenario): Dish[] {
  const isPastaCountry = PASTA_COUNTRY_CODES.includes(getCountryCode(scenario));
  return scenario.dishes.map((name, index) => {
    const category = scenario.dishCategories[index] ?? 'meal';
    return { name, category, sentencePrefix: category === 'noodles' && isPastaCountry ? 'pasta' : category };
  });
}

/** Meal-like dishes are served at lunch and dinner only, and all others between meals only. */
export function isServedAt(dish: Dish, timeOfDay: TimeOfDay): boolean {
  return MEAL_CATEGORIES.includes(dish.category) === MEAL_TIMES.includes(timeOfDay);
}

/** Returns the sentence ids for `dish` at `timeOfDay`, in descending preference. */
export function getDishSentenceIds(
  { category, sentencePrefix }: Dish,
  timeOfDay: TimeOfDay,
): [string, ...string[]] {
  if (!MEAL_CATEGORIES.includes(category)) {
    return [`${sentencePrefix}Break`, `${sentencePrefix}Taste`, ...FALLBACK_SENTENCE_IDS];
  }
  return [
    `${sentencePrefix}${timeOfDay === 'midday' ? 'Lunch' : 'Dinner'}`,
    ...(REPEAT_SENTENCE_IDS[category] ?? []),
    ...FALLBACK_SENTENCE_IDS,
  ];
}

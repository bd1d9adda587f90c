import fc from 'fast-check';

import { QUIZ_QUESTIONS } from '../../app/catalog/quizQuestions';
import { getChosenOptions, scoreQuiz } from '../../app/domain/quiz';
import {
  ARCHETYPE_IDS,
  DISH_CATEGORIES,
  IDEAL_DAY_COUNTS,
  LEVELS,
  POINT_CATEGORIES,
  POINT_DURATIONS,
  POINT_TAGS,
  REASON_KEYS,
} from '../../app/types/catalog';

export const PROPERTY_OPTIONS = { seed: 780, numRuns: 200 };

export function createPoint(name, overrides = {}) {
  return { name, category: 'lake', effort: 'low', duration: 'short', tags: [], ...overrides };
}

export function createScenario(overrides = {}) {
  return {
    id: 'si-lake',
    archetypeId: 'lakeSilence',
    secondaryArchetypeId: 'forestHideaway',
    regionTemplateId: 'si-julian-alps',
    destinationName: 'Lake',
    latitude: 46,
    longitude: 14,
    landscape: 'alpine',
    bestMonths: [6, 7],
    idealDayCount: 3,
    crowd: 'low',
    energy: 'low',
    familyFriendly: true,
    reasonKeys: ['stillWater', 'fewPeople'],
    dishes: ['Trout', 'Cream cake'],
    dishCategories: ['seafood', 'sweet'],
    pointsOfInterest: Array.from({ length: 8 }, (_, index) => createPoint(`Point ${index}`)),
    ...overrides,
  };
}

export function createProfile(optionIds) {
  const options = getChosenOptions(QUIZ_QUESTIONS, optionIds);
  return { options, result: { id: 'result', takenAt: '2027-01-10T08:00:00.000Z', ...scoreQuiz(options) } };
}

/** A profile from any set of answers in which at least one question is not skipped. */
export const profileArbitrary = fc
  .tuple(...QUIZ_QUESTIONS.map(({ options }) => fc.constantFrom(null, ...options.map((option) => option.id))))
  .map((optionIds) => optionIds.filter((optionId) => optionId !== null))
  .filter((optionIds) => optionIds.length > 0)
  .map(createProfile);

export function assertForAllProfiles(predicate) {
  fc.assert(fc.property(profileArbitrary, predicate), PROPERTY_OPTIONS);
}

const pointArbitrary = fc
  .record({
    category: fc.constantFrom(...POINT_CATEGORIES),
    effort: fc.constantFrom(...LEVELS),
    duration: fc.constantFrom(...POINT_DURATIONS),
    tags: fc.subarray([...POINT_TAGS], { maxLength: 3 }),
  })
  .filter(({ duration, tags }) => !(tags.includes('evening') && duration === 'fullDay'));

export const scenarioArbitrary = fc
  .record({
    id: fc.tuple(fc.constantFrom('si', 'it', 'jp'), fc.nat()).map((parts) => parts.join('-')),
    archetypeId: fc.constantFrom(...ARCHETYPE_IDS),
    idealDayCount: fc.constantFrom(...IDEAL_DAY_COUNTS),
    familyFriendly: fc.boolean(),
    reasonKeys: fc.shuffledSubarray([...REASON_KEYS], { minLength: 4, maxLength: 6 }),
    dishCategories: fc.array(fc.constantFrom(...DISH_CATEGORIES), { minLength: 2, maxLength: 3 }),
    points: fc.array(pointArbitrary, { minLength: 8, maxLength: 12 }),
  })
  .map(({ points, ...fields }) =>
    createScenario({
      ...fields,
      dishes: fields.dishCategories.map((_, index) => `Dish ${index}`),
      pointsOfInterest: points.map((point, index) => createPoint(`Point ${index}`, point)),
    }),
  );

import * as v from 'valibot';

import {
  ARCHETYPE_IDS,
  DISH_CATEGORIES,
  IDEAL_DAY_COUNTS,
  LANDSCAPES,
  LEVELS,
  POINT_CATEGORIES,
  POINT_DURATIONS,
  POINT_TAGS,
  REASON_KEYS,
} from '../../app/types/catalog';
import { isUnique } from '../collections';

const createTextSchema = (maxLength) => v.pipe(v.string(), v.regex(/^\S(.*\S)?$/), v.maxLength(maxLength));
const createRangeSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const createListSchema = (itemSchema, minLength, maxLength) =>
  v.pipe(v.array(itemSchema), v.minLength(minLength), v.maxLength(maxLength));
const createSetSchema = (itemSchema, minLength, maxLength) =>
  v.pipe(createListSchema(itemSchema, minLength, maxLength), v.check(isUnique, 'items must be unique'));

const idSchema = v.pipe(v.string(), v.regex(/^[a-z]{2}(-[a-z0-9]+)+$/));

const pointSchema = v.pipe(
  v.strictObject({
    name: createTextSchema(80),
    localName: v.optional(createTextSchema(80)),
    category: v.picklist(POINT_CATEGORIES),
    effort: v.picklist(LEVELS),
    duration: v.picklist(POINT_DURATIONS),
    tags: createSetSchema(v.picklist(POINT_TAGS), 0, POINT_TAGS.length),
  }),
  v.check(({ name, localName }) => name !== localName, 'localName must differ from name'),
  v.check(
    ({ duration, tags }) => !(duration === 'fullDay' && tags.includes('evening')),
    'an evening point cannot be fullDay',
  ),
);

export const scenarioSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    archetypeId: v.picklist(ARCHETYPE_IDS),
    secondaryArchetypeId: v.optional(v.picklist(ARCHETYPE_IDS)),
    regionTemplateId: idSchema,
    destinationName: createTextSchema(80),
    latitude: createRangeSchema(-90, 90),
    longitude: createRangeSchema(-180, 180),
    landscape: v.picklist(LANDSCAPES),
    bestMonths: createSetSchema(v.pipe(createRangeSchema(1, 12), v.integer()), 1, 12),
    idealDayCount: v.picklist(IDEAL_DAY_COUNTS),
    crowd: v.picklist(LEVELS),
    energy: v.picklist(LEVELS),
    familyFriendly: v.boolean(),
    reasonKeys: createSetSchema(v.picklist(REASON_KEYS), 4, 6),
    dishes: createSetSchema(createTextSchema(80), 2, 3),
    dishCategories: v.array(v.picklist(DISH_CATEGORIES)),
    pointsOfInterest: createListSchema(pointSchema, 8, 12),
  }),
  v.check(
    (scenario) => scenario.secondaryArchetypeId !== scenario.archetypeId,
    'secondaryArchetypeId must differ from archetypeId',
  ),
  v.check(
    ({ dishes, dishCategories }) => dishes.length === dishCategories.length,
    'dishCategories must have one item per dish',
  ),
  v.check(
    ({ pointsOfInterest }) => isUnique(pointsOfInterest.map(({ name }) => name)),
    'point names must be unique',
  ),
  v.check(
    ({ reasonKeys, crowd }) => !reasonKeys.includes('fewPeople') || crowd === 'low',
    'fewPeople requires crowd "low"',
  ),
  v.check(
    ({ reasonKeys, familyFriendly }) => !reasonKeys.includes('childFriendly') || familyFriendly,
    'childFriendly requires familyFriendly',
  ),
);

export const scenarioTextSchema = v.strictObject({
  title: createTextSchema(52),
  destination: createTextSchema(52),
  summary: createTextSchema(200),
  caveat: createTextSchema(140),
});

export const regionSchema = v.strictObject({
  id: idSchema,
  countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  languageCode: v.pipe(v.string(), v.regex(/^[a-z]{2}$/)),
});

/** Returns one message per schema issue, prefixed with the record's id and the field's path. */
export function findSchemaIssues(schema, entries) {
  return entries.flatMap(([id, record]) =>
    (v.safeParse(schema, record).issues ?? []).map(
      (issue) => `${id} ${v.getDotPath(issue) ?? ''}: ${issue.message}`,
    ),
  );
}

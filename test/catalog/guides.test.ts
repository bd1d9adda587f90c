import {
  DAY_BAG_PRESETS,
  findDayBagPreset,
  findMicroChallenge,
  MICRO_CHALLENGES,
  REMINDER_CATEGORIES,
  TRANSIT_CARDS,
  TRANSIT_TIP_KEYS,
  TRAVEL_REMINDERS,
} from '../../app/catalog/guides';
import guideTexts from '../../app/i18n/locales/en/guides.json';
import { ARCHETYPE_IDS } from '../../app/types/catalog';

const TEXT = expect.stringMatching(/\S/);

describe.each([
  {
    name: 'transitCards',
    records: TRANSIT_CARDS,
    expectedCount: 10,
    expectedText: { title: TEXT, tips: Object.fromEntries(TRANSIT_TIP_KEYS.map((key) => [key, TEXT])) },
  },
  {
    name: 'dayBagPresets',
    records: DAY_BAG_PRESETS,
    expectedCount: 10,
    expectedText: { title: TEXT, description: TEXT },
  },
  { name: 'microChallenges', records: MICRO_CHALLENGES, expectedCount: 50, expectedText: TEXT },
  {
    name: 'travelReminders',
    records: TRAVEL_REMINDERS,
    expectedCount: 16,
    expectedText: { title: TEXT, text: TEXT },
  },
])('$name', ({ name, records, expectedCount, expectedText }) => {
  test(`have ${expectedCount} records`, () => {
    expect(records).toHaveLength(expectedCount);
  });

  test('have unique ids', () => {
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  });

  test('have exactly one text entry for each id', () => {
    expect(guideTexts[name]).toEqual(Object.fromEntries(records.map(({ id }) => [id, expectedText])));
  });
});

describe('day bag presets', () => {
  test('hold 6 to 8 items', () => {
    expect(DAY_BAG_PRESETS.filter(({ itemIds }) => itemIds.length < 6 || itemIds.length > 8)).toEqual([]);
  });

  test('repeat no item', () => {
    expect(DAY_BAG_PRESETS.filter(({ itemIds }) => new Set(itemIds).size !== itemIds.length)).toEqual([]);
  });

  test('have exactly one label for each item', () => {
    const itemIds = DAY_BAG_PRESETS.flatMap((preset) => preset.itemIds);
    expect(new Set(Object.keys(guideTexts.dayBagItems))).toEqual(new Set(itemIds));
  });

  test('cover every archetype', () => {
    expect(new Set(DAY_BAG_PRESETS.flatMap((preset) => preset.archetypeIds))).toEqual(new Set(ARCHETYPE_IDS));
  });

  test('findDayBagPreset returns the preset with that id', () => {
    expect(findDayBagPreset('beachDay')).toMatchObject({ id: 'beachDay' });
  });

  test('findDayBagPreset returns undefined for an unknown id', () => {
    expect(findDayBagPreset('unknown')).toBeUndefined();
  });
});

describe('micro challenges', () => {
  test.each(ARCHETYPE_IDS)('include five with the primary archetype %s', (archetypeId) => {
    expect(MICRO_CHALLENGES.filter(({ archetypeIds }) => archetypeIds[0] === archetypeId)).toHaveLength(5);
  });

  test('findMicroChallenge returns the challenge with that id', () => {
    expect(findMicroChallenge('drawSkyline')).toMatchObject({ id: 'drawSkyline' });
  });

  test('findMicroChallenge returns undefined for an unknown id', () => {
    expect(findMicroChallenge('unknown')).toBeUndefined();
  });
});

describe('travel reminders', () => {
  test('cover every category', () => {
    expect(new Set(TRAVEL_REMINDERS.map(({ category }) => category))).toEqual(new Set(REMINDER_CATEGORIES));
  });

  test('have exactly one title for each category', () => {
    expect(Object.keys(guideTexts.reminderCategories)).toEqual(REMINDER_CATEGORIES);
  });
});

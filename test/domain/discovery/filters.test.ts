import fc from 'fast-check';
import { COUNTRY_CODES_BY_CONTINENT } from '../../../app/catalog/continents';
import { COUNTRY_CODES } from '../../../app/catalog/countries';
import { getAllScenarios } from '../../../app/catalog/scenarios';
import { filterScenarios, findBestFilterRemoval } from '../../../app/domain/discovery/filters';
import { ARCHETYPE_IDS, IDEAL_DAY_COUNTS, LEVELS, SEASONS } from '../../../app/types/catalog';
import { createScenario, PROPERTY_OPTIONS } from '../scenarioFixtures';

const calendar = { month: 6, hemisphere: 'north' };

const filtersArbitrary = fc.record(
  {
    archetypeId: fc.constantFrom(...ARCHETYPE_IDS),
    dayCount: fc.constantFrom(...IDEAL_DAY_COUNTS),
    period: fc.constantFrom('now', 11, ...SEASONS),
    region: fc.constantFrom(...COUNTRY_CODES).map((id) => ({ id, countryCodes: [id] })),
    crowd: fc.constantFrom(...LEVELS),
    isFamilyFriendly: fc.constant(true),
  },
  { requiredKeys: [] },
);

test.each([
  [{ archetypeId: 'lakeSilence' }, { archetypeId: 'cityWander' }],
  [{ dayCount: 3 }, { idealDayCount: 2 }],
  [{ period: 'now' }, { bestMonths: [7] }],
  [{ period: 'summer' }, { bestMonths: [5, 9] }],
  [{ period: 7 }, { bestMonths: [6, 8] }],
  [{ region: { id: 'SI', countryCodes: ['SI'] } }, { id: 'it-lake' }],
  [{ crowd: 'low' }, { crowd: 'high' }],
  [{ isFamilyFriendly: true }, { familyFriendly: false }],
])('filter %j excludes a scenario with %j', (filters, fields) => {
  expect(filterScenarios([createScenario(), createScenario(fields)], filters, calendar)).toEqual([
    createScenario(),
  ]);
});

test('no single removal yields more results than the suggested one', () => {
  fc.assert(
    fc.property(filtersArbitrary, (filters) => {
      const resultCounts = Object.keys(filters).map(
        (filterName) =>
          filterScenarios(getAllScenarios(), { ...filters, [filterName]: undefined }, calendar).length,
      );
      const removal = findBestFilterRemoval(getAllScenarios(), filters, calendar);
      expect(removal?.resultCount ?? 0).toBe(Math.max(0, ...resultCounts));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no removal is suggested when two filters each exclude everything', () => {
  expect(findBestFilterRemoval([createScenario()], { crowd: 'high', dayCount: 1 }, calendar)).toBeNull();
});

test('every catalog country is in exactly one continent', () => {
  expect(Object.values(COUNTRY_CODES_BY_CONTINENT).flat().sort()).toEqual([...COUNTRY_CODES].sort());
});

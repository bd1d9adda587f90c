import fc from 'fast-check';
import { getAllScenarios } from '../../../app/catalog/scenarios';
import { getLegDistancesKm, orderStops } from '../../../app/domain/discovery/routeOrder';
import { buildRoutePacks, prioritizeMonth } from '../../../app/domain/discovery/routePacks';
import { createScenario, PROPERTY_OPTIONS } from '../scenarioFixtures';

const PERIODS = [
  [3, 4, 5],
  [6, 7, 8],
  [9, 10, 11],
  [12, 1, 2],
  ...Array.from({ length: 12 }, (_, index) => [index + 1]),
];

describe.each(PERIODS.map((months) => [months]))('packs for months %j', (months) => {
  const packs = buildRoutePacks(getAllScenarios(), months, null);

  it('are at least five', () => {
    expect(packs.length).toBeGreaterThanOrEqual(5);
  });

  it('have 3 to 6 stops', () => {
    expect(packs.filter(({ stops }) => stops.length < 3 || stops.length > 6)).toEqual([]);
  });

  it('have a month in which every stop is in season', () => {
    const hasSharedMonth = ({ stops }) =>
      months.some((month) => stops.every(({ bestMonths }) => bestMonths.includes(month)));
    expect(packs.every(hasSharedMonth)).toBe(true);
  });

  it('have no leg above 400 km', () => {
    expect(Math.max(...packs.flatMap(({ stops }) => getLegDistancesKm(stops)))).toBeLessThanOrEqual(400);
  });

  it('share no scenario', () => {
    const stops = packs.flatMap((pack) => pack.stops);
    expect(new Set(stops).size).toBe(stops.length);
  });
});

test.each([
  ['across an open border', { id: 'it-third' }, 1],
  ['across a controlled border', { id: 'me-third' }, 0],
  ['of another theme', { id: 'si-third', archetypeId: 'cityWander' }, 0],
])('a third scenario %s, %j, gives %d packs', (_, fields, expectedCount) => {
  const scenarios = [{ id: 'si-first' }, { id: 'si-second' }, fields].map(createScenario);
  expect(buildRoutePacks(scenarios, [6], null)).toHaveLength(expectedCount);
});

test('prioritizeMonth lists the packs of the current month first', () => {
  const packs = [{ months: [3] }, { months: [4, 5] }];
  expect(prioritizeMonth(packs, 5)).toEqual([{ months: [4, 5] }, { months: [3] }]);
});

test('orderStops visits stops on a line in sequence, from the end nearest to home', () => {
  const latitudesArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 3, maxLength: 6 });
  fc.assert(
    fc.property(latitudesArbitrary, (latitudes) => {
      const stops = latitudes.map((latitude) => ({ latitude, longitude: 0 }));
      const route = orderStops(stops, { latitude: 0, longitude: 0 });
      expect(route.map(({ latitude }) => latitude)).toEqual(
        [...latitudes].sort((left, right) => left - right),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

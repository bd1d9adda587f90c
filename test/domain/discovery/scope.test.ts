import { filterByScope, findWiderScope, roundDistance } from '../../../app/domain/discovery/scope';

const KM_PER_DEGREE = 111.2;
const home = { latitude: 0, longitude: 0 };
const createLocations = (...distancesKm) =>
  distancesKm.map((distanceKm) => ({ latitude: distanceKm / KM_PER_DEGREE, longitude: 0 }));

describe('filterByScope', () => {
  it('keeps the items within the radius', () => {
    expect(filterByScope(createLocations(199, 201), { home, radiusKm: 200 })).toEqual(createLocations(199));
  });

  it('keeps every item without a home city', () => {
    expect(filterByScope(createLocations(9000), { home: null, radiusKm: 200 })).toHaveLength(1);
  });
});

describe('findWiderScope', () => {
  it('skips a radius that adds nothing', () => {
    expect(findWiderScope(createLocations(100, 900), { home, radiusKm: 200 })).toEqual({
      radiusKm: 1500,
      resultCount: 2,
    });
  });

  it('offers an unlimited radius last', () => {
    expect(findWiderScope(createLocations(9000), { home, radiusKm: 200 })).toEqual({
      radiusKm: null,
      resultCount: 1,
    });
  });

  it('returns null for five results', () => {
    expect(findWiderScope(createLocations(1, 2, 3, 4, 5, 900), { home, radiusKm: 200 })).toBeNull();
  });

  it('returns null when no radius adds a result', () => {
    expect(findWiderScope(createLocations(100), { home, radiusKm: 200 })).toBeNull();
  });
});

test.each([
  [1, 5],
  [43, 45],
  [236, 240],
])('roundDistance(%d) is %d', (distance, expectedDistance) => {
  expect(roundDistance(distance)).toBe(expectedDistance);
});

import { getAllScenarios, SCENARIO_COUNT } from '../../app/catalog/scenarios';
import { getDistanceKm } from '../../app/domain/distance';
import { ARCHETYPE_IDS } from '../../app/types/catalog';
import { featuresContaining } from './countryCoder';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** UN M49 area codes. */
const CONTINENT_CODES = {
  Africa: '002',
  Asia: '142',
  Europe: '150',
  Oceania: '009',
  'North America': '003',
  'South America': '005',
};

const HUBS = [
  ['London', 51.51, -0.13],
  ['Paris', 48.86, 2.35],
  ['Madrid', 40.42, -3.7],
  ['Berlin', 52.52, 13.4],
  ['Kraków', 50.06, 19.94],
  ['Rome', 41.9, 12.5],
  ['Istanbul', 41.01, 28.98],
  ['New York', 40.71, -74.01],
  ['Chicago', 41.88, -87.63],
  ['Los Angeles', 34.05, -118.24],
  ['Mexico City', 19.43, -99.13],
  ['São Paulo', -23.55, -46.63],
  ['Tokyo', 35.68, 139.69],
  ['Shanghai', 31.23, 121.47],
  ['Beijing', 39.9, 116.41],
  ['Melbourne', -37.81, 144.96],
];

const scenarios = getAllScenarios();
const countryPrefixes = scenarios.map(({ id }) => id.slice(0, 2));

const getScenariosOf = (archetypeId) => scenarios.filter((scenario) => scenario.archetypeId === archetypeId);

test('the catalog has SCENARIO_COUNT scenarios', () => {
  expect(scenarios.length).toBe(SCENARIO_COUNT);
});

test('the catalog covers at least 60 countries', () => {
  expect(new Set(countryPrefixes).size).toBeGreaterThanOrEqual(60);
});

test('no country has more than 14% of the scenarios', () => {
  const getShare = (prefix) => countryPrefixes.filter((other) => other === prefix).length / scenarios.length;
  expect([...new Set(countryPrefixes)].filter((prefix) => getShare(prefix) > 0.14)).toEqual([]);
});

test.each(Object.entries(CONTINENT_CODES))('the catalog covers %s', (_, areaCode) => {
  const isInContinent = ({ longitude, latitude }) =>
    featuresContaining([longitude, latitude]).some(({ properties }) => properties.m49 === areaCode);
  expect(scenarios.some(isInContinent)).toBe(true);
});

test('some archetype has no family-friendly, high-crowd scenario', () => {
  const lacksCombination = (archetypeId) =>
    !getScenariosOf(archetypeId).some(({ familyFriendly, crowd }) => familyFriendly && crowd === 'high');
  expect(ARCHETYPE_IDS.some(lacksCombination)).toBe(true);
});

describe.each(ARCHETYPE_IDS)('%s', (archetypeId) => {
  const ownScenarios = getScenariosOf(archetypeId);

  test('has 78 scenarios', () => {
    expect(ownScenarios.length).toBe(78);
  });

  test('has every other archetype as secondary at least twice', () => {
    const countPairs = (id) => ownScenarios.filter((scenario) => scenario.secondaryArchetypeId === id).length;
    expect(ARCHETYPE_IDS.filter((id) => id !== archetypeId && countPairs(id) < 2)).toEqual([]);
  });

  test('has at least three scenarios for every month', () => {
    const countInSeason = (month) =>
      ownScenarios.filter(({ bestMonths }) => bestMonths.includes(month)).length;
    expect(MONTHS.filter((month) => countInSeason(month) < 3)).toEqual([]);
  });
});

describe.each(HUBS)('within 500 km of %s', (_, latitude, longitude) => {
  const nearby = scenarios.filter((scenario) => getDistanceKm({ latitude, longitude }, scenario) <= 500);

  test('there are at least 10 scenarios', () => {
    expect(nearby.length).toBeGreaterThanOrEqual(10);
  });

  test('there are at least 5 archetypes', () => {
    expect(new Set(nearby.map(({ archetypeId }) => archetypeId)).size).toBeGreaterThanOrEqual(5);
  });
});

import fc from 'fast-check';
import { getAllScenarios, getScenario } from '../../../app/catalog/scenarios';
import { buildCatalogIndex, findMatchingPoint } from '../../../app/domain/discovery/catalogSearch';
import { buildSearchIndex, queryIndex } from '../../../app/domain/discovery/searchIndex';
import { messages, scenarioTextLoaders } from '../../../app/i18n/locales/en';
import { PROPERTY_OPTIONS } from '../scenarioFixtures';

const englishNames = {
  countries: messages.countries,
  regions: messages.regions,
  archetypes: messages.catalog.archetypes,
  getScenarioTexts: (archetypeId) => scenarioTextLoaders[archetypeId](),
};
const partialJapaneseNames = {
  countries: { PL: 'ポーランド' },
  regions: {},
  archetypes: {},
  getScenarioTexts: () => ({}),
};
const index = buildCatalogIndex(getAllScenarios(), [partialJapaneseNames, englishNames]);
const searchIds = (query) => queryIndex(index, query).map(({ id }) => id);

test.each([
  ['lodz', 'pl-lodz'],
  ['ISTANBUL', 'tr-istanbul'],
  ['rome', 'it-rome'],
  ['bohinj lake', 'si-lake-bohinj'],
  ['wawel', 'pl-krakow'],
])('the first result for "%s" is %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each(['poland', 'ぽーらんど'])('"%s" finds a scenario by its country', (query) => {
  expect(searchIds(query)).toContain('pl-krakow');
});

test('a region name finds its scenarios', () => {
  expect(searchIds(messages.regions[getScenario('si-lake-bohinj').regionTemplateId])).toContain(
    'si-lake-bohinj',
  );
});

test.each(['.*', 'c++'])('"%s" is matched as text', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('results are ordered by name, location, detail and infix match', () => {
  const items = [
    { names: ['Promenade'], locations: [], details: [] },
    { names: [], locations: [], details: ['Little Rome'] },
    { names: [], locations: ['Rome'], details: [] },
    { names: ['Saint-Rome'], locations: [], details: [] },
  ];
  expect(
    queryIndex(
      buildSearchIndex(items, (item) => item),
      'rome',
    ),
  ).toEqual([...items].reverse());
});

test('the name of any point of interest finds its scenario', () => {
  fc.assert(
    fc.property(fc.constantFrom(...getAllScenarios()), fc.nat(7), ({ id, pointsOfInterest }, pointIndex) => {
      expect(searchIds(pointsOfInterest[pointIndex].name)).toContain(id);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('findMatchingPoint', () => {
  it('returns the point that has the words missing from the visible text', () => {
    expect(findMatchingPoint(getScenario('pl-krakow'), 'Kraków', 'krakow wawel').name).toContain('Wawel');
  });

  it('returns undefined when the visible text matches', () => {
    expect(findMatchingPoint(getScenario('pl-krakow'), 'Kraków', 'krakow')).toBeUndefined();
  });
});

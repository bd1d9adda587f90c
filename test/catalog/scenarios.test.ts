import { getRegionTemplate, REGION_TEMPLATES } from '../../app/catalog/regions';
import { getAllScenarios } from '../../app/catalog/scenarios';
import regionNames from '../../app/i18n/locales/en/regions.json';
import { ARCHETYPE_IDS } from '../../app/types/catalog';
import { getIds } from '../collections';
import { iso1A2Codes } from './countryCoder';
import { findSchemaIssues, regionSchema, scenarioSchema, scenarioTextSchema } from './scenarioSchemas';

const scenarios = getAllScenarios();

const loadTexts = (archetypeId) => require(`../../app/i18n/locales/en/scenarios/${archetypeId}.json`);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const toEntries = (records) => records.map((record) => [record.id, record]);

describe('scenarios', () => {
  test('match the schema', () => {
    expect(findSchemaIssues(scenarioSchema, toEntries(scenarios))).toEqual([]);
  });

  test('have unique ids', () => {
    expect(findDuplicates(getIds(scenarios))).toEqual([]);
  });

  test('have unique destinations within a country', () => {
    expect(
      findDuplicates(
        scenarios.map(({ id, destinationName }) => `${id.slice(0, 2)} ${destinationName.toLowerCase()}`),
      ),
    ).toEqual([]);
  });

  test('have unique coordinates', () => {
    expect(findDuplicates(scenarios.map(({ latitude, longitude }) => `${latitude},${longitude}`))).toEqual(
      [],
    );
  });

  test('have ids that start with the country code of their region', () => {
    const mismatches = scenarios.filter(
      (scenario) => !scenario.id.startsWith(`${getRegionTemplate(scenario).countryCode.toLowerCase()}-`),
    );
    expect(getIds(mismatches)).toEqual([]);
  });

  test('lie inside their country', () => {
    const misplaced = scenarios.filter(
      (scenario) =>
        !iso1A2Codes([scenario.longitude, scenario.latitude]).includes(
          getRegionTemplate(scenario).countryCode,
        ),
    );
    expect(getIds(misplaced)).toEqual([]);
  });

  test.each(ARCHETYPE_IDS)('in %s.json have that archetype', (archetypeId) => {
    const records = require(`../../app/catalog/scenarios/${archetypeId}.json`);
    expect(getIds(records.filter((record) => record.archetypeId !== archetypeId))).toEqual([]);
  });
});

describe('English scenario texts', () => {
  const entries = ARCHETYPE_IDS.flatMap((archetypeId) => Object.entries(loadTexts(archetypeId)));

  test('match the schema', () => {
    expect(findSchemaIssues(scenarioTextSchema, entries)).toEqual([]);
  });

  test.each(ARCHETYPE_IDS)('exist for exactly the scenarios of %s', (archetypeId) => {
    const expectedIds = getIds(scenarios.filter((scenario) => scenario.archetypeId === archetypeId));
    expect(Object.keys(loadTexts(archetypeId)).sort()).toEqual(expectedIds.sort());
  });

  test.each(['title', 'summary'])('have a unique %s', (field) => {
    expect(findDuplicates(entries.map(([, text]) => text[field]))).toEqual([]);
  });
});

describe('regions', () => {
  test('match the schema', () => {
    expect(findSchemaIssues(regionSchema, toEntries(REGION_TEMPLATES))).toEqual([]);
  });

  test('are exactly those that scenarios refer to', () => {
    const usedIds = new Set(scenarios.map((scenario) => scenario.regionTemplateId));
    expect(getIds(REGION_TEMPLATES).sort()).toEqual([...usedIds].sort());
  });

  test('each have an English name', () => {
    expect(Object.keys(regionNames).sort()).toEqual(getIds(REGION_TEMPLATES).sort());
  });
});

import type { ArchetypeId, PointOfInterest, Scenario, ScenarioText } from '../../types/catalog';
import { matchesQuery } from '../search';
import { getCountryCode } from '../countryCode';
import { buildSearchIndex, type SearchIndex } from './searchIndex';

/** One language's names by id. An untranslated name is absent. */
export interface CatalogNames {
  countries: Record<string, string>;
  regions: Record<string, string>;
  archetypes: Record<string, string>;
  getScenarioTexts(archetypeId: ArchetypeId): Record<string, ScenarioText>;
}

export function buildCatalogIndex(
  scenarios: readonly Scenario[],
  namesByLanguage: CatalogNames[],
): SearchIndex<Scenario> {
  return buildSearchIndex(scenarios, (scenario) => {
    const { id, archetypeId, regionTemplateId, destinationName, pointsOfInterest } = scenario;
    const texts = namesByLanguage.flatMap((names) => names.getScenarioTexts(archetypeId)[id] ?? []);
    return {
      names: [destinationName, ...texts.map(({ destination }) => destination)],
      locations: namesByLanguage.flatMap(({ countries, regions }) => [
        countries[getCountryCode(scenario)] ?? '',
        regions[regionTemplateId] ?? '',
      ]),
      details: [
        ...texts.map(({ title }) => title),
        ...namesByLanguage.map(({ archetypes }) => archetypes[archetypeId] ?? ''),
        ...pointsOfInterest.flatMap(({ name, localName }) => [name, localName ?? name]),
      ],
    };
  });
}

/** Returns the point of interest that explains a search result, unless `visibleText` already matches `query`. */
export function findMatchingPoint(
  scenario: Scenario,
  visibleText: string,
  query: string,
): PointOfInterest | undefined {
  if (matchesQuery(visibleText, query)) return undefined;
  return scenario.pointsOfInterest.find(({ name, localName = '' }) =>
    matchesQuery(`${visibleText} ${name} ${localName}`, query),
  );
}

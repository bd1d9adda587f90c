import { ARCHETYPE_IDS, type ArchetypeId, type Scenario } from '../types/catalog';

export const SCENARIO_COUNT = 780;

// Each file is evaluated on first use, to keep it out of the launch time.
const SCENARIO_LOADERS: Record<ArchetypeId, () => Scenario[]> = {
  forestHideaway: () => require('./scenarios/forestHideaway.json'),
  mountainReset: () => require('./scenarios/mountainReset.json'),
  cityWander: () => require('./scenarios/cityWander.json'),
  lakeSilence: () => require('./scenarios/lakeSilence.json'),
  coastalBreak: () => require('./scenarios/coastalBreak.json'),
  oldTownWeekend: () => require('./scenarios/oldTownWeekend.json'),
  villageSlowTrip: () => require('./scenarios/villageSlowTrip.json'),
  creativeEscape: () => require('./scenarios/creativeEscape.json'),
  adventureDay: () => require('./scenarios/adventureDay.json'),
  softFamilyTrip: () => require('./scenarios/softFamilyTrip.json'),
};

let allScenarios: Scenario[] | undefined;
let scenariosById: Map<string, Scenario> | undefined;

export function getAllScenarios(): Scenario[] {
  allScenarios ??= ARCHETYPE_IDS.flatMap((archetypeId) => SCENARIO_LOADERS[archetypeId]());
  return allScenarios;
}

/** Returns undefined for an id that this release does not have, such as one from a restored backup. */
export function getScenario(scenarioId: string): Scenario | undefined {
  scenariosById ??= new Map(getAllScenarios().map((scenario) => [scenario.id, scenario]));
  return scenariosById.get(scenarioId);
}

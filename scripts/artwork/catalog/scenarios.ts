import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ARCHETYPE_IDS, type Scenario } from '../../../app/types/catalog';
import { SCENARIO_DIRECTORY } from '../paths';

/** Reads the whole catalog, sorted by id. */
export function readScenarios(): Scenario[] {
  return ARCHETYPE_IDS.flatMap(
    (archetypeId) =>
      JSON.parse(readFileSync(path.join(SCENARIO_DIRECTORY, `${archetypeId}.json`), 'utf8')) as Scenario[],
  ).sort((first, second) => (first.id < second.id ? -1 : 1));
}

import type { ResourceKey } from 'i18next';
import type { ArchetypeId, ScenarioText } from '../types/catalog';

/** What each `locales/<language>/index.ts` exports. */
export interface Locale {
  messages: ResourceKey;
  /** Scenario text is most of a language's size, so each file is evaluated on first use. */
  scenarioTextLoaders: Record<ArchetypeId, () => Record<string, ScenarioText>>;
}

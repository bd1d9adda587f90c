import type { ArchetypeId, CollectionId, ReasonKey, Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';

export type CuratedListId = CollectionId | 'quietNature' | 'cityEnergy';

interface ListRule {
  includes(scenario: Scenario): boolean;
  /** The variant that the list opens and saves. Without it, each scenario uses its ideal length. */
  variantKind?: VariantKind;
}

const FOOD_REASON_KEYS: ReasonKey[] = ['localFood', 'markets'];
const NATURE_ARCHETYPE_IDS: ArchetypeId[] = ['forestHideaway', 'lakeSilence', 'mountainReset'];
const URBAN_ARCHETYPE_IDS: ArchetypeId[] = ['cityWander', 'oldTownWeekend'];

const LIST_RULES: Record<CuratedListId, ListRule> = {
  oneDay: { includes: ({ idealDayCount }) => idealDayCount === 1, variantKind: 'oneDay' },
  weekend: { includes: ({ idealDayCount }) => idealDayCount === 2, variantKind: 'weekend' },
  longer: { includes: ({ idealDayCount }) => idealDayCount >= 3 },
  noCrowd: { includes: ({ crowd }) => crowd === 'low', variantKind: 'noCrowd' },
  family: { includes: ({ familyFriendly }) => familyFriendly, variantKind: 'familyEasy' },
  foodWalk: {
    includes: ({ reasonKeys }) => reasonKeys.some((reasonKey) => FOOD_REASON_KEYS.includes(reasonKey)),
    variantKind: 'foodSlow',
  },
  photoWalk: { includes: ({ reasonKeys }) => reasonKeys.includes('photography'), variantKind: 'photoWalk' },
  creativeReset: { includes: (scenario) => hasArchetype(scenario, 'creativeEscape') },
  quietNature: {
    includes: ({ archetypeId, crowd }) => NATURE_ARCHETYPE_IDS.includes(archetypeId) && crowd === 'low',
  },
  cityEnergy: {
    includes: ({ archetypeId, energy }) => URBAN_ARCHETYPE_IDS.includes(archetypeId) && energy !== 'low',
  },
};

/** True when `archetypeId` is the scenario's primary or secondary archetype. */
export function hasArchetype(scenario: Scenario, archetypeId: ArchetypeId): boolean {
  return scenario.archetypeId === archetypeId || scenario.secondaryArchetypeId === archetypeId;
}

export function isCuratedListId(listId: CuratedListId | ArchetypeId): listId is CuratedListId {
  return listId in LIST_RULES;
}

export function getListScenarios(
  scenarios: readonly Scenario[],
  listId: CuratedListId | ArchetypeId,
): Scenario[] {
  return isCuratedListId(listId)
    ? scenarios.filter(LIST_RULES[listId].includes)
    : scenarios.filter((scenario) => scenario.archetypeId === listId);
}

export function getListVariantKind(listId: CuratedListId | ArchetypeId): VariantKind | undefined {
  return isCuratedListId(listId) ? LIST_RULES[listId].variantKind : undefined;
}

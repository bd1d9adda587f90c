import type { Scenario } from '../../types/catalog';
import type { TimeOfDay, VariantKind } from '../../types/plan';
import {
  ARCHETYPE_ACTIVITIES,
  COMMON_ACTIVITIES,
  TRAIT_ACTIVITIES,
  VARIANT_ACTIVITIES,
  type ActivityPool,
} from './activityPools';
import { pickUnused } from './pickUnused';

/** Variants whose constraint (indoors, children, one subject) the general activities do not meet. */
const SELF_CONTAINED_VARIANTS: VariantKind[] = ['rainyDay', 'photoWalk', 'foodSlow', 'familyEasy'];

/** Returns the filler activity pools of a plan, in descending preference. */
export function getActivityPools(scenario: Scenario, variantKind: VariantKind): ActivityPool[] {
  const variantPool = VARIANT_ACTIVITIES[variantKind] ?? {};
  if (SELF_CONTAINED_VARIANTS.includes(variantKind)) {
    return [variantPool];
  }
  const allowsTraits = variantKind !== 'noCrowd' && variantKind !== 'lowEnergy';
  const traitPools = allowsTraits ? scenario.reasonKeys.map((key) => TRAIT_ACTIVITIES[key] ?? {}) : [];
  return [variantPool, ...traitPools, ARCHETYPE_ACTIVITIES[scenario.archetypeId], COMMON_ACTIVITIES];
}

/** Returns an unused activity id for `timeOfDay` from the first pool that has one. `offset` varies the choice. */
export function pickActivityId(
  pools: ActivityPool[],
  timeOfDay: TimeOfDay,
  usedIds: string[],
  offset: number,
): string | undefined {
  for (const pool of pools) {
    const activityId = pickUnused(pool[timeOfDay] ?? [], usedIds, offset);
    if (activityId) {
      return activityId;
    }
  }
  return undefined;
}

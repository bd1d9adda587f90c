import type { IdealDayCount, Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';

export const VARIANT_DAY_COUNTS: Record<VariantKind, number> = {
  oneDay: 1,
  weekend: 2,
  threeDay: 3,
  sevenDay: 7,
  rainyDay: 1,
  lowEnergy: 2,
  active: 2,
  noCrowd: 2,
  photoWalk: 1,
  foodSlow: 1,
  familyEasy: 2,
};

const VARIANT_KINDS_BY_DAY_COUNT: Record<IdealDayCount, VariantKind> = {
  1: 'oneDay',
  2: 'weekend',
  3: 'threeDay',
  7: 'sevenDay',
};

/** Returns the variant whose length equals the scenario's `idealDayCount`. */
export function getDefaultVariantKind(scenario: Pick<Scenario, 'idealDayCount'>): VariantKind {
  return VARIANT_KINDS_BY_DAY_COUNT[scenario.idealDayCount];
}

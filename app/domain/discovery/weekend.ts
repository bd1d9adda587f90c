import { type ArchetypeId, type Level, type Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { getLevelDistance } from '../levels';
import { rankScenarios, type RankingContext } from '../matching';
import { hasArchetype } from './lists';
import { isInHomeCity } from './scope';
import { isInSeason } from './seasons';

export interface WeekendRequest {
  archetypeId: ArchetypeId;
  energy: Level;
}

/** All three are two-day variants. */
export const WEEKEND_VARIANT_KINDS: Record<Level, VariantKind> = {
  low: 'lowEnergy',
  medium: 'weekend',
  high: 'active',
};

const MAX_IDEAL_DAY_COUNT = 3;
const MIN_EASY_POINT_COUNT = 2;
const PENALTIES = { outOfSeason: 6, secondaryArchetype: 5, perEnergyLevel: 2, otherLength: 1 };

/** True when the scenario has points of interest that give a plan of this `energy`. */
function supportsEnergy({ pointsOfInterest }: Scenario, energy: Level): boolean {
  if (energy === 'high') return pointsOfInterest.some(({ effort }) => effort !== 'low');
  // The weekend variant always visits the first point, which is the signature sight.
  if (energy === 'medium') return pointsOfInterest[0]?.effort !== 'high';
  const easyPoints = pointsOfInterest.filter(
    ({ effort, duration, tags }) => effort === 'low' && duration !== 'fullDay' && !tags.includes('evening'),
  );
  return easyPoints.length >= MIN_EASY_POINT_COUNT;
}

function getPenalty(scenario: Scenario, { archetypeId, energy }: WeekendRequest, month: number): number {
  return (
    (isInSeason(scenario, [month]) ? 0 : PENALTIES.outOfSeason) +
    (scenario.archetypeId === archetypeId ? 0 : PENALTIES.secondaryArchetype) +
    PENALTIES.perEnergyLevel * getLevelDistance(scenario.energy, energy) +
    (scenario.idealDayCount === 2 ? 0 : PENALTIES.otherLength)
  );
}

/** Returns the scenarios that suit a weekend away, best first. */
export function rankWeekendScenarios(
  scenarios: readonly Scenario[],
  request: WeekendRequest,
  context: Omit<RankingContext, 'profile'>,
): Scenario[] {
  const candidates = scenarios.filter(
    (scenario) =>
      hasArchetype(scenario, request.archetypeId) &&
      scenario.idealDayCount <= MAX_IDEAL_DAY_COUNT &&
      supportsEnergy(scenario, request.energy) &&
      !isInHomeCity(scenario, context.home),
  );
  // Without a profile, equal penalties are ordered by distance from home.
  return rankScenarios(candidates, { ...context, profile: null })
    .map((scenario, rank) => ({ scenario, rank, penalty: getPenalty(scenario, request, context.month) }))
    .sort((first, second) => first.penalty - second.penalty || first.rank - second.rank)
    .map(({ scenario }) => scenario);
}

import type { ArchetypeId, Coordinate, Scenario } from '../types/catalog';
import type { QuizOption, QuizResult, TravelPreferences } from '../types/quiz';
import { getCountryCode } from './countryCode';
import { getDistanceKm } from './distance';
import { hashText } from './hash';
import { getLevelDistance } from './levels';

export interface MatchProfile {
  result: QuizResult;
  options: QuizOption[];
}

export interface RankingContext {
  profile: MatchProfile | null;
  /** The current calendar month, 1 to 12. */
  month: number;
  home: Coordinate | null;
}

interface RankedScenario {
  scenario: Scenario;
  /** Countries alternate only within one tier: a match score or, without a profile, the in-season flag. */
  tier: number;
}

const PRIMARY_WEIGHT = 70;
const SECONDARY_WEIGHT = 30;
const DAY_COUNT_PENALTY = 2;
/** Exceeds all other penalties combined, so that suitability for children decides first. */
const CHILDREN_PENALTY = 7;

/** Returns an integer from 0 to 100, where 100 is a scenario with both of the result's top archetypes. */
export function getMatchScore(scenario: Scenario, { scores, primaryId, secondaryId }: QuizResult): number {
  const { archetypeId, secondaryArchetypeId } = scenario;
  const score =
    PRIMARY_WEIGHT * scores[archetypeId] +
    (secondaryArchetypeId ? SECONDARY_WEIGHT * scores[secondaryArchetypeId] : 0);
  const bestScore =
    PRIMARY_WEIGHT * scores[primaryId] + (secondaryId ? SECONDARY_WEIGHT * scores[secondaryId] : 0);
  return Math.round((100 * score) / bestScore);
}

/** Returns 0 when `scenario` meets every stated preference, and a larger number the more it deviates. */
function getFitPenalty(
  scenario: Scenario,
  { crowd, energy, hasChildren, dayCount }: TravelPreferences,
): number {
  return (
    (crowd ? getLevelDistance(crowd, scenario.crowd) : 0) +
    (energy ? getLevelDistance(energy, scenario.energy) : 0) +
    (dayCount && dayCount !== scenario.idealDayCount ? DAY_COUNT_PENALTY : 0) +
    (hasChildren && !scenario.familyFriendly ? CHILDREN_PENALTY : 0)
  );
}

function isInSeasonSoon({ bestMonths }: Scenario, month: number): boolean {
  return bestMonths.includes(month) || bestMonths.includes((month % 12) + 1);
}

function compareIds(first: Scenario, second: Scenario): number {
  return first.id < second.id ? -1 : 1;
}

function sortByMatch(
  scenarios: readonly Scenario[],
  profile: MatchProfile,
  month: number,
  home: Coordinate | null,
): RankedScenario[] {
  const preferences = profile.options.reduce<TravelPreferences>(
    (merged, option) => ({ ...merged, ...option.preferences }),
    {},
  );
  return scenarios
    .map((scenario) => ({
      scenario,
      tier: getMatchScore(scenario, profile.result),
      fitPenalty: getFitPenalty(scenario, preferences),
      seasonPenalty: isInSeasonSoon(scenario, month) ? 0 : 1,
      distanceKm: home ? getDistanceKm(home, scenario) : 0,
    }))
    .sort(
      (first, second) =>
        second.tier - first.tier ||
        first.fitPenalty - second.fitPenalty ||
        first.seasonPenalty - second.seasonPenalty ||
        first.distanceKm - second.distanceKm ||
        compareIds(first.scenario, second.scenario),
    );
}

/** Orders by distance from `home`, or by id hash without one, then takes one scenario of each archetype per round. */
function interleaveArchetypes(scenarios: Scenario[], home: Coordinate | null): Scenario[] {
  const sortedEntries = scenarios
    .map((scenario) => ({ scenario, sortKey: home ? getDistanceKm(home, scenario) : hashText(scenario.id) }))
    .sort((first, second) => first.sortKey - second.sortKey || compareIds(first.scenario, second.scenario));
  const counts: Partial<Record<ArchetypeId, number>> = {};
  const rounds: Scenario[][] = [];
  for (const { scenario } of sortedEntries) {
    const roundIndex = counts[scenario.archetypeId] ?? 0;
    counts[scenario.archetypeId] = roundIndex + 1;
    (rounds[roundIndex] ??= []).push(scenario);
  }
  return rounds.flat();
}

function sortBySeason(
  scenarios: readonly Scenario[],
  month: number,
  home: Coordinate | null,
): RankedScenario[] {
  const inSeason = scenarios.filter((scenario) => scenario.bestMonths.includes(month));
  const outOfSeason = scenarios.filter((scenario) => !scenario.bestMonths.includes(month));
  return [
    ...interleaveArchetypes(inSeason, home).map((scenario) => ({ scenario, tier: 1 })),
    ...interleaveArchetypes(outOfSeason, home).map((scenario) => ({ scenario, tier: 0 })),
  ];
}

/** Defers a scenario that would follow its own country until another country of the same tier separates them. */
function alternateCountries(entries: RankedScenario[]): Scenario[] {
  const scenarios: Scenario[] = [];
  // Every deferred scenario is in `lastCountryCode`.
  const deferred: Scenario[] = [];
  let lastCountryCode = '';
  let currentTier = entries[0]?.tier;
  for (const { scenario, tier } of entries) {
    if (tier !== currentTier) {
      scenarios.push(...deferred.splice(0));
      currentTier = tier;
      lastCountryCode = '';
    }
    const countryCode = getCountryCode(scenario);
    if (countryCode === lastCountryCode) {
      deferred.push(scenario);
      continue;
    }
    scenarios.push(scenario);
    const resumed = deferred.shift();
    if (resumed) {
      scenarios.push(resumed);
    } else {
      lastCountryCode = countryCode;
    }
  }
  return scenarios.concat(deferred);
}

/**
 * With a profile, orders by match score, fit with the answers, season, distance from `home` and id.
 * Without one, puts the scenarios that are in season in `month` first and mixes the archetypes.
 */
export function rankScenarios(
  scenarios: readonly Scenario[],
  { profile, month, home }: RankingContext,
): Scenario[] {
  return alternateCountries(
    profile ? sortByMatch(scenarios, profile, month, home) : sortBySeason(scenarios, month, home),
  );
}

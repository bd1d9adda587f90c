import type { ArchetypeId, IdealDayCount, Level, Scenario } from '../../types/catalog';
import { getCountryCode } from '../countryCode';
import { getPeriodMonths, isInSeason, type LocalCalendar, type TravelPeriod } from './seasons';

/** A continent or a single country. */
export interface RegionFilter {
  id: string;
  countryCodes: readonly string[];
}

/** An undefined field matches every scenario. */
export interface ScenarioFilters {
  archetypeId?: ArchetypeId;
  dayCount?: IdealDayCount;
  period?: TravelPeriod;
  region?: RegionFilter;
  crowd?: Level;
  isFamilyFriendly?: true;
}

/** Order is significant: of two filters that exclude equally many scenarios, the first is suggested. */
const FILTER_NAMES = ['crowd', 'period', 'dayCount', 'region', 'archetypeId', 'isFamilyFriendly'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export interface FilterRemoval {
  filterName: FilterName;
  resultCount: number;
}

export function filterScenarios(
  scenarios: readonly Scenario[],
  { archetypeId, dayCount, period, region, crowd, isFamilyFriendly }: ScenarioFilters,
  calendar: LocalCalendar,
): Scenario[] {
  const months = period === undefined ? null : getPeriodMonths(period, calendar);
  return scenarios.filter(
    (scenario) =>
      (!archetypeId || scenario.archetypeId === archetypeId) &&
      (!dayCount || scenario.idealDayCount === dayCount) &&
      (!crowd || scenario.crowd === crowd) &&
      (!isFamilyFriendly || scenario.familyFriendly) &&
      (!months || isInSeason(scenario, months)) &&
      (!region || region.countryCodes.includes(getCountryCode(scenario))),
  );
}

export function getActiveFilterNames(filters: ScenarioFilters): FilterName[] {
  return FILTER_NAMES.filter((filterName) => filters[filterName] !== undefined);
}

/** Returns the filter whose removal yields the most results, or null when no single removal yields any. */
export function findBestFilterRemoval(
  scenarios: readonly Scenario[],
  filters: ScenarioFilters,
  calendar: LocalCalendar,
): FilterRemoval | null {
  let bestRemoval: FilterRemoval | null = null;
  for (const filterName of getActiveFilterNames(filters)) {
    const resultCount = filterScenarios(scenarios, { ...filters, [filterName]: undefined }, calendar).length;
    if (resultCount > (bestRemoval?.resultCount ?? 0)) bestRemoval = { filterName, resultCount };
  }
  return bestRemoval;
}

import type { ArchetypeId, Coordinate, Scenario } from '../../types/catalog';
import { getDistanceKm } from '../distance';
import { hashText } from '../hash';
import { getCountryCode } from '../countryCode';
import { orderStops, sortByDistance } from './routeOrder';
import { isInSeason } from './seasons';

export type PackThemeId = 'wild' | 'urban' | 'slow';

/** Its coordinate is that of its first stop. */
export interface RoutePack extends Coordinate {
  id: string;
  themeId: PackThemeId;
  /** In travelling order. */
  stops: Scenario[];
  firstStop: Scenario;
  lastStop: Scenario;
  /** The requested months in which every stop is in season. */
  months: number[];
  dayCount: number;
}

const THEME_IDS: Record<ArchetypeId, PackThemeId> = {
  forestHideaway: 'wild',
  mountainReset: 'wild',
  lakeSilence: 'wild',
  adventureDay: 'wild',
  cityWander: 'urban',
  oldTownWeekend: 'urban',
  creativeEscape: 'urban',
  coastalBreak: 'slow',
  villageSlowTrip: 'slow',
  softFamilyTrip: 'slow',
};

/**
 * A pack crosses a border only within one of these areas, which have no border checks. Kaliningrad separates
 * the Baltic countries from the Polish coast, and the sea separates Norway and Sweden from the rest.
 */
// prettier-ignore
const OPEN_BORDER_AREAS = [
  [
    'AT', 'BE', 'BG', 'CH', 'CZ', 'DE', 'DK', 'ES', 'FR', 'GR', 'HR',
    'HU', 'IT', 'NL', 'PL', 'PT', 'RO', 'SI', 'SK',
  ],
  ['NO', 'SE'],
  ['EE', 'FI', 'LT', 'LV'],
];

const MIN_STOP_COUNT = 3;
const MAX_STOP_COUNT = 6;
const MAX_DAY_COUNT = 16;
/** Every stop is within this distance of one anchor stop. */
const PACK_RADIUS_KM = 200;

function groupByThemeAndArea(scenarios: Scenario[]): Scenario[][] {
  const groups: Record<string, Scenario[]> = {};
  for (const scenario of scenarios) {
    const countryCode = getCountryCode(scenario);
    const areaId = OPEN_BORDER_AREAS.find((area) => area.includes(countryCode))?.[0] ?? countryCode;
    (groups[`${THEME_IDS[scenario.archetypeId]}:${areaId}`] ??= []).push(scenario);
  }
  return Object.values(groups);
}

function countDays(stops: Scenario[]): number {
  return stops.reduce((sum, stop) => sum + stop.idealDayCount, 0);
}

function getSharedMonths(stops: Scenario[], months: readonly number[]): number[] {
  return months.filter((month) => stops.every((stop) => stop.bestMonths.includes(month)));
}

/** Starts from `anchor` and adds the nearest candidates that keep a shared month and fit the limits. */
function collectStops(anchor: Scenario, candidates: Scenario[], months: readonly number[]): Scenario[] {
  const neighbors = candidates.filter(
    (candidate) => candidate !== anchor && getDistanceKm(anchor, candidate) <= PACK_RADIUS_KM,
  );
  let stops = [anchor];
  for (const neighbor of sortByDistance(neighbors, anchor)) {
    const extendedStops = [...stops, neighbor];
    const isWithinLimits =
      extendedStops.length <= MAX_STOP_COUNT && countDays(extendedStops) <= MAX_DAY_COUNT;
    if (isWithinLimits && getSharedMonths(extendedStops, months).length > 0) stops = extendedStops;
  }
  return stops;
}

function createPack(anchor: Scenario, stops: Scenario[], months: readonly number[]): RoutePack {
  const firstStop = stops[0] ?? anchor;
  return {
    id: anchor.id,
    themeId: THEME_IDS[anchor.archetypeId],
    stops,
    firstStop,
    lastStop: stops.at(-1) ?? anchor,
    latitude: firstStop.latitude,
    longitude: firstStop.longitude,
    months: getSharedMonths(stops, months),
    dayCount: countDays(stops),
  };
}

/**
 * Returns packs of 3 to 6 nearby scenarios of one theme that are all in season in one of `months`. A scenario
 * is in at most one pack. Packs are ordered by distance from `home`, or in a fixed pseudo-random order.
 */
export function buildRoutePacks(
  scenarios: readonly Scenario[],
  months: readonly number[],
  home: Coordinate | null,
): RoutePack[] {
  const packs: RoutePack[] = [];
  for (const group of groupByThemeAndArea(scenarios.filter((scenario) => isInSeason(scenario, months)))) {
    let candidates = group;
    for (const anchor of group) {
      if (!candidates.includes(anchor)) continue;
      const stops = collectStops(anchor, candidates, months);
      if (stops.length < MIN_STOP_COUNT) continue;
      packs.push(createPack(anchor, orderStops(stops, home), months));
      candidates = candidates.filter((candidate) => !stops.includes(candidate));
    }
  }
  return home
    ? sortByDistance(packs, home)
    : packs.sort((first, second) => hashText(first.id) - hashText(second.id));
}

/** Moves the packs that are in season in `month` to the front and keeps the order otherwise. */
export function prioritizeMonth(packs: readonly RoutePack[], month: number): RoutePack[] {
  return [
    ...packs.filter(({ months }) => months.includes(month)),
    ...packs.filter(({ months }) => !months.includes(month)),
  ];
}

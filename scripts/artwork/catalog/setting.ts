import type { Landscape, Scenario, Season } from '../../../app/types/catalog';
import { BUILT_COMPOSITIONS, type Composition, type Setting } from '../types';
import { getArchitecture } from './architecture';
import { selectComposition } from './composition';
import { findCompositionOverride, SETTING_OVERRIDES } from './overrides';

const NORTHERN_MONTHS: Record<Season, number[]> = {
  spring: [3, 4, 5],
  summer: [6, 7, 8],
  autumn: [9, 10, 11],
  winter: [12, 1, 2],
};

/** The lowest absolute latitude at which each landscape has snow on the ground in winter. */
const MIN_SNOW_LATITUDES: Partial<Record<Landscape, number>> = { alpine: 36, nordic: 45, temperate: 40 };

const WINTER_COMPOSITIONS: Composition[] = [
  'peaks',
  'highlands',
  'volcano',
  'railway',
  'cabin',
  'mountainLake',
  'lowlandLake',
  'village',
  'square',
  'fairground',
];

/** Counts the scenario's best months that fall in `season` in its own hemisphere. */
export function countBestMonths({ bestMonths, latitude }: Scenario, season: Season): number {
  const toNorthernMonth = (month: number) => (latitude < 0 ? ((month + 5) % 12) + 1 : month);
  return bestMonths.filter((month) => NORTHERN_MONTHS[season].includes(toNorthernMonth(month))).length;
}

function isWinterDestination(scenario: Scenario): boolean {
  const hasSnow = Math.abs(scenario.latitude) >= (MIN_SNOW_LATITUDES[scenario.landscape] ?? Infinity);
  const winterMonthCount = countBestMonths(scenario, 'winter');
  return hasSnow && winterMonthCount === 3 && winterMonthCount >= countBestMonths(scenario, 'summer');
}

/** Merges landscapes that a composition draws alike, so that they share cards. */
function normalizeLandscape(composition: Composition, landscape: Landscape): Landscape {
  if (composition === 'bamboo') return 'temperate';
  if (composition === 'skyline' || composition === 'square')
    return landscape === 'tropical' ? landscape : 'temperate';
  if (composition === 'canyon' || composition === 'dunes') return 'arid';
  return landscape;
}

export function getSetting(scenario: Scenario): Setting {
  const overrides = SETTING_OVERRIDES[scenario.id];
  const composition =
    overrides?.composition ?? findCompositionOverride(scenario.id) ?? selectComposition(scenario);
  const hasBuildings = BUILT_COMPOSITIONS.some((builtComposition) => builtComposition === composition);
  return {
    composition,
    landscape: overrides?.landscape ?? normalizeLandscape(composition, scenario.landscape),
    architecture: hasBuildings ? (overrides?.architecture ?? getArchitecture(scenario)) : undefined,
    isWinter:
      overrides?.isWinter ?? (WINTER_COMPOSITIONS.includes(composition) && isWinterDestination(scenario)),
  };
}

/** Returns a lower-case key such as `rivertown-temperate-european`, which prefixes the setting's card ids. */
export function formatSettingKey({ composition, landscape, architecture, isWinter }: Setting): string {
  return [composition, landscape, architecture, isWinter && 'winter'].filter(Boolean).join('-').toLowerCase();
}

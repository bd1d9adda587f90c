import type { Scenario } from '../../../app/types/catalog';
import { createRange } from '../engine/math';
import type { Picture } from '../engine/render';
import type { Setting } from '../types';
import { createCard, SEASONAL_PALETTE_IDS } from './cards';
import { countBestMonths, formatSettingKey, getSetting } from './setting';

export interface SettingGroup {
  setting: Setting;
  scenarios: Scenario[];
  cardCount: number;
}

/** Autumn leaves and spring blossom are not typical nearer to the equator than this latitude. */
const MIN_SEASONAL_LATITUDE = 30;

/** Groups `scenarios` by setting, with one card for each group. */
export function groupScenarios(scenarios: Scenario[]): SettingGroup[] {
  const groups = new Map<string, SettingGroup>();
  for (const scenario of scenarios) {
    const setting = getSetting(scenario);
    const group = groups.get(formatSettingKey(setting)) ?? { setting, scenarios: [], cardCount: 1 };
    group.scenarios.push(scenario);
    groups.set(formatSettingKey(setting), group);
  }
  return [...groups.values()];
}

/** Weighs how likely `scenario` is to appear in one list of matches with each of `others`. */
function computeOverlap(scenario: Scenario, others: Scenario[]): number {
  return others.reduce((sum, other) => {
    if (other.archetypeId !== scenario.archetypeId)
      return sum + (other.archetypeId === scenario.secondaryArchetypeId ? 8 : 2);
    return sum + (other.secondaryArchetypeId === scenario.secondaryArchetypeId ? 100 : 12);
  }, 0);
}

/** Assigns each scenario in `group` the suitable card with the least overlap, and returns the total overlap. */
function distributeScenarios({ setting, scenarios, cardCount }: SettingGroup) {
  const slots = createRange(cardCount).map((index) => ({
    card: createCard(setting, index),
    scenarios: [] as Scenario[],
  }));
  let totalOverlap = 0;
  for (const scenario of scenarios) {
    const slot = slots
      .filter(({ card }) => isInSeason(card, scenario))
      .reduce((best, candidate) =>
        computeOverlap(scenario, candidate.scenarios) < computeOverlap(scenario, best.scenarios)
          ? candidate
          : best,
      );
    totalOverlap += computeOverlap(scenario, slot.scenarios);
    slot.scenarios.push(scenario);
  }
  return { slots, totalOverlap };
}

function isInSeason(card: Picture, scenario: Scenario): boolean {
  const season = SEASONAL_PALETTE_IDS.find((id) => id === card.paletteId);
  return (
    !season || (Math.abs(scenario.latitude) >= MIN_SEASONAL_LATITUDE && countBestMonths(scenario, season) > 0)
  );
}

/** Adds cards one at a time to the group where they remove the most overlap, until there are `totalCardCount`. */
export function allocateCards(groups: SettingGroup[], totalCardCount: number): SettingGroup[] {
  const entries = groups.map((group) => ({ ...group, overlap: distributeScenarios(group).totalOverlap }));
  const getPriority = ({ overlap, cardCount }: (typeof entries)[number]) => overlap / (cardCount + 1);
  for (let cardCount = groups.length; cardCount < totalCardCount; cardCount++) {
    const entry = entries.reduce((best, candidate) =>
      getPriority(candidate) > getPriority(best) ? candidate : best,
    );
    entry.cardCount++;
    entry.overlap = distributeScenarios(entry).totalOverlap;
  }
  return entries;
}

export interface CardAssignment {
  card: Picture;
  scenarios: Scenario[];
}

export function assignCards(groups: SettingGroup[]): CardAssignment[] {
  return groups
    .flatMap((group) => distributeScenarios(group).slots)
    .sort((first, second) => (first.card.id < second.card.id ? -1 : 1));
}

import type { ArchetypeId, PointCategory, ReasonKey, Scenario } from '../../../app/types/catalog';
import { getCyclicItem } from '../engine/math';
import { hashText } from '../engine/random';
import type { Composition } from '../types';
import { getArchitecture } from './architecture';

type Rule = (scenario: Scenario) => Composition;

function hasReason({ reasonKeys }: Scenario, ...keys: ReasonKey[]): boolean {
  return keys.some((key) => reasonKeys.includes(key));
}

function countPoints({ pointsOfInterest }: Scenario, ...categories: PointCategory[]): number {
  return pointsOfInterest.filter(({ category }) => categories.includes(category)).length;
}

/** Tests the first two points of interest, which are the destination's signature sights. */
function hasSignatureSight({ pointsOfInterest }: Scenario, ...categories: PointCategory[]): boolean {
  return pointsOfInterest.slice(0, 2).some(({ category }) => categories.includes(category));
}

/** Spreads scenarios over `compositions` that suit them equally well. */
function pickById({ id }: Scenario, ...compositions: Composition[]): Composition {
  return getCyclicItem(compositions, hashText(id) >>> 4);
}

const selectTown: Rule = (scenario) => {
  if (hasReason(scenario, 'seaAir', 'beaches') && countPoints(scenario, 'waterfront') > 0) return 'harbor';
  if (scenario.landscape !== 'arid' && countPoints(scenario, 'river', 'bridge', 'waterfront', 'boatTrip') > 0)
    return 'riverTown';
  const isHilly =
    countPoints(scenario, 'viewpoint', 'summit', 'castle') > 1 ||
    hasSignatureSight(scenario, 'castle', 'viewpoint');
  return isHilly && scenario.archetypeId !== 'cityWander' ? 'hillTown' : 'square';
};

const selectLake: Rule = (scenario) => {
  const hasVillages =
    hasReason(scenario, 'villageLife', 'historicStreets') ||
    countPoints(scenario, 'village', 'castle', 'church') > 3;
  if (hasVillages && getArchitecture(scenario) !== 'newWorld') return 'lakeTown';
  return scenario.landscape === 'alpine' || hasReason(scenario, 'mountainViews')
    ? 'mountainLake'
    : 'lowlandLake';
};

const selectCoast: Rule = (scenario) => {
  const isSettled =
    hasReason(scenario, 'villageLife', 'historicStreets') &&
    countPoints(scenario, 'waterfront', 'district') > 0;
  if (isSettled && scenario.landscape !== 'tropical') return 'harbor';
  const hasCliffs = hasSignatureSight(scenario, 'coast', 'lighthouse') || countPoints(scenario, 'coast') > 1;
  return hasCliffs || !hasReason(scenario, 'beaches') ? 'cliffs' : 'beach';
};

const selectMountain: Rule = (scenario) => {
  if (scenario.landscape === 'arid')
    return countPoints(scenario, 'gorge', 'landform') > 0 ? 'canyon' : 'peaks';
  if (hasSignatureSight(scenario, 'railway')) return 'railway';
  if (hasSignatureSight(scenario, 'lake')) return 'mountainLake';
  if (scenario.pointsOfInterest[0]?.category === 'waterfall') return 'waterfall';
  if (scenario.landscape === 'alpine' || scenario.landscape === 'nordic') return 'peaks';
  return countPoints(scenario, 'landform', 'gorge', 'cableCar') > 0 ? 'peaks' : 'highlands';
};

const selectForest: Rule = (scenario) => {
  if (hasSignatureSight(scenario, 'waterfall')) return 'waterfall';
  if (scenario.pointsOfInterest.some(({ name }) => /bamboo/i.test(name))) return 'bamboo';
  return pickById(scenario, 'cabin', 'forestTrail');
};

const selectVillage: Rule = (scenario) => {
  if (hasReason(scenario, 'seaAir')) return 'harbor';
  if (hasReason(scenario, 'stillWater')) return 'lakeTown';
  return scenario.pointsOfInterest.some(({ name }) => /rice terrace|tea terrace/i.test(name))
    ? 'terraces'
    : 'village';
};

const selectCreative: Rule = (scenario) => {
  if (hasSignatureSight(scenario, 'garden')) return 'garden';
  if (hasReason(scenario, 'seaAir', 'beaches')) return 'harbor';
  if (hasReason(scenario, 'villageLife', 'wildLandscapes', 'vineyards', 'deepForest')) return 'painter';
  return 'atelier';
};

const selectAdventure: Rule = (scenario) => {
  if (scenario.landscape === 'arid') return 'canyon';
  if (hasReason(scenario, 'seaAir', 'beaches')) return 'cliffs';
  const isOnRiver =
    hasSignatureSight(scenario, 'waterSport', 'river', 'gorge') &&
    countPoints(scenario, 'waterSport', 'boatTrip') > 0;
  if (isOnRiver) return 'rapids';
  return hasSignatureSight(scenario, 'waterfall') ? 'waterfall' : selectMountain(scenario);
};

const selectFamily: Rule = (scenario) => {
  if (hasSignatureSight(scenario, 'themePark')) return 'fairground';
  if (hasReason(scenario, 'beaches')) return 'beach';
  if (hasReason(scenario, 'stillWater')) return selectLake(scenario);
  if (hasReason(scenario, 'gardens') && getArchitecture(scenario) === 'eastAsian') return 'garden';
  if (countPoints(scenario, 'themePark') > 0) return 'fairground';
  return hasReason(scenario, 'seaAir') ? 'beach' : 'meadow';
};

const RULES: Record<ArchetypeId, Rule> = {
  forestHideaway: selectForest,
  mountainReset: selectMountain,
  cityWander: selectTown,
  lakeSilence: selectLake,
  coastalBreak: selectCoast,
  oldTownWeekend: selectTown,
  villageSlowTrip: selectVillage,
  creativeEscape: selectCreative,
  adventureDay: selectAdventure,
  softFamilyTrip: selectFamily,
};

export function selectComposition(scenario: Scenario): Composition {
  return RULES[scenario.archetypeId](scenario);
}

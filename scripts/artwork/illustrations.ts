import type { ArchetypeId, CollectionId, Landscape, Season } from '../../app/types/catalog';
import type { QuizOptionId } from '../../app/types/quiz';
import type { Scene } from './engine/canvas';
import type { Picture } from './engine/render';
import type { PaletteId } from './palettes';
import { SCENES } from './scenes';
import { drawCanyonCrossing } from './scenes/canyons';
import { drawHilltopVillage } from './scenes/countryside';
import * as people from './scenes/quizPeople';
import * as views from './scenes/quizViews';
import { drawBridgeSkyline } from './scenes/skyline';
import { drawVillageLane } from './scenes/streets';
import { drawCafeSquare, drawMarketSquare } from './scenes/towns';
import type { Architecture } from './types';

type Illustration = Omit<Picture, 'id'>;

function defineIllustration(
  drawScene: Scene,
  landscape: Landscape,
  paletteId: PaletteId,
  variantIndex = 0,
  architecture?: Architecture,
): Illustration {
  return { drawScene, landscape, paletteId, variantIndex, architecture };
}

const QUIZ_ILLUSTRATIONS: Record<QuizOptionId, Illustration> = {
  viewWater: defineIllustration(views.drawMistyLake, 'alpine', 'dawn'),
  viewRooftops: defineIllustration(views.drawRooftops, 'temperate', 'amber', 1, 'european'),
  viewTrees: defineIllustration(views.drawTreetops, 'nordic', 'forest'),
  viewSea: defineIllustration(views.drawWideSea, 'temperate', 'seaside'),
  needSilence: defineIllustration(views.drawQuietPier, 'nordic', 'blueHour'),
  needInspiration: defineIllustration(views.drawInspiredPainter, 'mediterranean', 'lilac'),
  needThrill: defineIllustration(drawCanyonCrossing, 'arid', 'canyon'),
  needTogetherness: defineIllustration(views.drawKiteFlying, 'temperate', 'spring'),
  paceResting: defineIllustration(people.drawHammock, 'tropical', 'lagoon'),
  paceStrolling: defineIllustration(drawVillageLane, 'mediterranean', 'golden', 0, 'mediterranean'),
  paceExploring: defineIllustration(views.drawSightseeing, 'temperate', 'coral', 1, 'european'),
  paceClimbing: defineIllustration(people.drawSummit, 'alpine', 'blueHour'),
  crowdNobody: defineIllustration(views.drawEmptyMoor, 'nordic', 'dawn'),
  crowdLocals: defineIllustration(drawHilltopVillage, 'temperate', 'golden', 1, 'european'),
  crowdCafes: defineIllustration(drawCafeSquare, 'mediterranean', 'seaside', 0, 'mediterranean'),
  crowdCity: defineIllustration(SCENES.skyline, 'temperate', 'dusk', 0, 'newWorld'),
  afternoonBoat: defineIllustration(views.drawRowing, 'temperate', 'dawn'),
  afternoonRidge: defineIllustration(people.drawRidgeWalk, 'alpine', 'noon'),
  afternoonSketchbook: defineIllustration(SCENES.atelier, 'mediterranean', 'lilac', 0, 'mediterranean'),
  afternoonMarket: defineIllustration(drawMarketSquare, 'temperate', 'amber', 2, 'european'),
  companySolo: defineIllustration(people.drawSoloTraveler, 'nordic', 'dawn'),
  companyPartner: defineIllustration(people.drawCouple, 'temperate', 'dusk'),
  companyFriends: defineIllustration(people.drawFriends, 'temperate', 'seaside'),
  companyChildren: defineIllustration(people.drawFamilyWalk, 'temperate', 'golden'),
  eveningStars: defineIllustration(people.drawStargazing, 'nordic', 'nightBlue'),
  eveningDinner: defineIllustration(people.drawLongTable, 'temperate', 'dusk'),
  eveningLights: defineIllustration(drawBridgeSkyline, 'temperate', 'nightPlum'),
  eveningBeach: defineIllustration(people.drawBeachSunset, 'tropical', 'coral'),
  lengthDay: defineIllustration(views.drawBicycleTrip, 'temperate', 'spring'),
  lengthWeekend: defineIllustration(views.drawTrainTrip, 'alpine', 'dawn'),
  lengthThreeDays: defineIllustration(views.drawRoadTrip, 'arid', 'canyon'),
  lengthWeek: defineIllustration(views.drawSeaVoyage, 'temperate', 'blueHour'),
};

const ARCHETYPE_ILLUSTRATIONS: Record<ArchetypeId, Illustration> = {
  forestHideaway: defineIllustration(SCENES.cabin, 'nordic', 'forest'),
  mountainReset: defineIllustration(SCENES.peaks, 'alpine', 'blueHour', 1),
  cityWander: defineIllustration(drawBridgeSkyline, 'temperate', 'dusk'),
  lakeSilence: defineIllustration(SCENES.mountainLake, 'alpine', 'dawn'),
  coastalBreak: defineIllustration(SCENES.cliffs, 'temperate', 'seaside'),
  oldTownWeekend: defineIllustration(SCENES.riverTown, 'temperate', 'amber', 0, 'european'),
  villageSlowTrip: defineIllustration(drawHilltopVillage, 'mediterranean', 'golden', 2, 'mediterranean'),
  creativeEscape: defineIllustration(SCENES.painter, 'mediterranean', 'lilac'),
  adventureDay: defineIllustration(SCENES.canyon, 'arid', 'canyon', 1),
  softFamilyTrip: defineIllustration(SCENES.meadow, 'temperate', 'spring'),
};

const COLLECTION_ILLUSTRATIONS: Record<CollectionId, Illustration> = {
  oneDay: defineIllustration(SCENES.beach, 'temperate', 'seaside'),
  weekend: defineIllustration(SCENES.riverTown, 'temperate', 'dusk', 5, 'european'),
  longer: defineIllustration(SCENES.railway, 'alpine', 'noon'),
  noCrowd: defineIllustration(SCENES.cabin, 'nordic', 'autumn'),
  family: defineIllustration(SCENES.meadow, 'temperate', 'spring', 1),
  foodWalk: defineIllustration(drawMarketSquare, 'mediterranean', 'golden', 0, 'mediterranean'),
  photoWalk: defineIllustration(SCENES.lakeTown, 'alpine', 'blueHour', 0, 'european'),
  creativeReset: defineIllustration(SCENES.painter, 'mediterranean', 'coral', 3),
};

const SEASON_ILLUSTRATIONS: Record<Season, Illustration> = {
  spring: defineIllustration(SCENES.garden, 'temperate', 'spring', 0, 'eastAsian'),
  summer: defineIllustration(SCENES.beach, 'tropical', 'lagoon'),
  autumn: defineIllustration(SCENES.forestTrail, 'temperate', 'autumn', 1),
  winter: defineIllustration(SCENES.peaks, 'alpine', 'winter', 1),
};

/** `width` is in pixels. */
export const ILLUSTRATION_SETS = [
  { name: 'archetype', keyType: 'ArchetypeId', width: 1080, illustrations: ARCHETYPE_ILLUSTRATIONS },
  { name: 'collection', keyType: 'CollectionId', width: 900, illustrations: COLLECTION_ILLUSTRATIONS },
  { name: 'quiz', keyType: 'QuizOptionId', width: 600, illustrations: QUIZ_ILLUSTRATIONS },
  { name: 'season', keyType: 'Season', width: 1080, illustrations: SEASON_ILLUSTRATIONS },
];

export function getIllustrationId(setName: string, key: string): string {
  return `${setName}-${key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

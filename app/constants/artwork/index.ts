import adventure from '../../assets/artwork/cards/adventure.webp';
import city from '../../assets/artwork/cards/city.webp';
import coast from '../../assets/artwork/cards/coast.webp';
import creative from '../../assets/artwork/cards/creative.webp';
import family from '../../assets/artwork/cards/family.webp';
import forest from '../../assets/artwork/cards/forest.webp';
import lake from '../../assets/artwork/cards/lake.webp';
import mountain from '../../assets/artwork/cards/mountain.webp';
import oldtown from '../../assets/artwork/cards/oldtown.webp';
import village from '../../assets/artwork/cards/village.webp';
import type { ArchetypeId, CollectionId, Season } from '../../types/catalog';
import type { QuizOptionId } from '../../types/quiz';

export { BACKGROUNDS, SCENE_BY_ARCHETYPE, type Background, type SceneId } from './backgrounds';

const CARDS = [forest, mountain, city, lake, coast, oldtown, village, creative, adventure, family];

export function getScenarioArtwork(scenarioId: string): number {
  return CARDS[scenarioId.length % CARDS.length] ?? lake;
}

export const ARCHETYPE_ARTWORK: Record<ArchetypeId, number> = {
  forestHideaway: forest,
  mountainReset: mountain,
  cityWander: city,
  lakeSilence: lake,
  coastalBreak: coast,
  oldTownWeekend: oldtown,
  villageSlowTrip: village,
  creativeEscape: creative,
  adventureDay: adventure,
  softFamilyTrip: family,
};

export const QUIZ_ARTWORK: Record<QuizOptionId, number> = {
  viewWater: forest,
  viewRooftops: mountain,
  viewTrees: city,
  viewSea: lake,
  needSilence: coast,
  needInspiration: oldtown,
  needThrill: village,
  needTogetherness: creative,
  paceResting: adventure,
  paceStrolling: family,
  paceExploring: forest,
  paceClimbing: mountain,
  crowdNobody: city,
  crowdLocals: lake,
  crowdCafes: coast,
  crowdCity: oldtown,
  afternoonBoat: village,
  afternoonRidge: creative,
  afternoonSketchbook: adventure,
  afternoonMarket: family,
  companySolo: forest,
  companyPartner: mountain,
  companyFriends: city,
  companyChildren: lake,
  eveningStars: coast,
  eveningDinner: oldtown,
  eveningLights: village,
  eveningBeach: creative,
  lengthDay: adventure,
  lengthWeekend: family,
  lengthThreeDays: forest,
  lengthWeek: mountain,
};

export const COLLECTION_ARTWORK: Record<CollectionId, number> = {
  oneDay: forest,
  weekend: mountain,
  longer: city,
  noCrowd: lake,
  family: coast,
  foodWalk: oldtown,
  photoWalk: village,
  creativeReset: creative,
};

export const SEASON_ARTWORK: Record<Season, number> = {
  spring: forest,
  summer: mountain,
  autumn: city,
  winter: lake,
};

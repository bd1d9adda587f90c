import type guideTexts from '../../i18n/locales/en/guides.json';
import type { ArchetypeId } from '../../types/catalog';

export type MicroChallengeId = keyof typeof guideTexts.microChallenges;

export interface MicroChallenge {
  /** Saved trips refer to it, so it never changes. */
  id: MicroChallengeId;
  /** The archetypes that the challenge suits. The first is its primary archetype. */
  archetypeIds: [ArchetypeId, ...ArchetypeId[]];
}

export const MICRO_CHALLENGES: MicroChallenge[] = [
  { id: 'countForestSounds', archetypeIds: ['forestHideaway'] },
  { id: 'findFiveGreens', archetypeIds: ['forestHideaway', 'mountainReset'] },
  { id: 'compareTreeBark', archetypeIds: ['forestHideaway'] },
  { id: 'watchTreetops', archetypeIds: ['forestHideaway', 'lakeSilence'] },
  { id: 'spotAnimalSigns', archetypeIds: ['forestHideaway', 'adventureDay'] },
  { id: 'takeTenSummitBreaths', archetypeIds: ['mountainReset'] },
  { id: 'drawSkyline', archetypeIds: ['mountainReset', 'creativeEscape'] },
  { id: 'learnPeakName', archetypeIds: ['mountainReset'] },
  { id: 'followCloud', archetypeIds: ['mountainReset', 'lakeSilence'] },
  { id: 'lookBackOnRoute', archetypeIds: ['mountainReset', 'adventureDay'] },
  { id: 'getOffOneStopEarly', archetypeIds: ['cityWander'] },
  { id: 'askForLunchTip', archetypeIds: ['cityWander', 'oldTownWeekend'] },
  { id: 'lookAboveShopfronts', archetypeIds: ['cityWander', 'oldTownWeekend'] },
  { id: 'orderInLocalLanguage', archetypeIds: ['cityWander', 'villageSlowTrip'] },
  { id: 'findPocketPark', archetypeIds: ['cityWander'] },
  { id: 'sitByWaterInSilence', archetypeIds: ['lakeSilence', 'coastalBreak'] },
  { id: 'photographReflection', archetypeIds: ['lakeSilence', 'creativeEscape'] },
  { id: 'compareWaterColours', archetypeIds: ['lakeSilence'] },
  { id: 'readOnShore', archetypeIds: ['lakeSilence', 'coastalBreak'] },
  { id: 'watchWaterBird', archetypeIds: ['lakeSilence'] },
  { id: 'countTwentyWaves', archetypeIds: ['coastalBreak'] },
  { id: 'collectShoreLitter', archetypeIds: ['coastalBreak', 'lakeSilence'] },
  { id: 'recordSeaSound', archetypeIds: ['coastalBreak'] },
  { id: 'inventBoatStory', archetypeIds: ['coastalBreak', 'softFamilyTrip'] },
  { id: 'watchEveningSky', archetypeIds: ['coastalBreak', 'lakeSilence'] },
  { id: 'findOldestDate', archetypeIds: ['oldTownWeekend', 'villageSlowTrip'] },
  { id: 'chooseFavouriteDoor', archetypeIds: ['oldTownWeekend', 'creativeEscape'] },
  { id: 'walkBeforeShopsOpen', archetypeIds: ['oldTownWeekend', 'cityWander'] },
  { id: 'learnStreetName', archetypeIds: ['oldTownWeekend', 'cityWander'] },
  { id: 'spotOldTrade', archetypeIds: ['oldTownWeekend'] },
  { id: 'buyLocalBreakfast', archetypeIds: ['villageSlowTrip'] },
  { id: 'greetThreePeople', archetypeIds: ['villageSlowTrip'] },
  { id: 'readNoticeboard', archetypeIds: ['villageSlowTrip'] },
  { id: 'walkToLastHouse', archetypeIds: ['villageSlowTrip'] },
  { id: 'askWhatIsInSeason', archetypeIds: ['villageSlowTrip', 'cityWander'] },
  { id: 'sketchForFiveMinutes', archetypeIds: ['creativeEscape'] },
  { id: 'photographOneColour', archetypeIds: ['creativeEscape', 'cityWander'] },
  { id: 'writeSixWordStory', archetypeIds: ['creativeEscape'] },
  { id: 'studyOneArtwork', archetypeIds: ['creativeEscape', 'oldTownWeekend'] },
  { id: 'copyLocalPattern', archetypeIds: ['creativeEscape', 'villageSlowTrip'] },
  { id: 'tryNewActivity', archetypeIds: ['adventureDay'] },
  { id: 'navigateByPaperMap', archetypeIds: ['adventureDay', 'mountainReset'] },
  { id: 'learnOutdoorSkill', archetypeIds: ['adventureDay'] },
  { id: 'guessDistance', archetypeIds: ['adventureDay', 'mountainReset'] },
  { id: 'noteBravestMoment', archetypeIds: ['adventureDay'] },
  { id: 'letChildChoose', archetypeIds: ['softFamilyTrip'] },
  { id: 'findRainbowColours', archetypeIds: ['softFamilyTrip', 'creativeEscape'] },
  { id: 'shareNewSnack', archetypeIds: ['softFamilyTrip'] },
  { id: 'drawPostcardTogether', archetypeIds: ['softFamilyTrip'] },
  { id: 'shareBestMoment', archetypeIds: ['softFamilyTrip'] },
];

/** Returns `undefined` if a stored `challengeId` is not in the catalog. */
export function findMicroChallenge(challengeId: string): MicroChallenge | undefined {
  return MICRO_CHALLENGES.find((challenge) => challenge.id === challengeId);
}

import type { ArchetypeId, ReasonKey } from '../../types/catalog';
import type { TimeOfDay, VariantKind } from '../../types/plan';

/** Filler activity ids by the time of day that they suit. */
export type ActivityPool = Partial<Record<TimeOfDay, string[]>>;

/** Each of these is easy and avoids crowds, because the low-energy and no-crowd variants use them. */
export const ARCHETYPE_ACTIVITIES: Record<ArchetypeId, ActivityPool> = {
  forestHideaway: {
    morning: ['forestBirdsong'],
    afternoon: ['forestSit', 'forestSmallThings'],
    evening: ['forestNightSounds', 'forestHideawayEvening'],
  },
  mountainReset: {
    morning: ['mountainMorning'],
    afternoon: ['mountainClouds', 'mountainNames'],
    evening: ['mountainSupper', 'mountainEveningAir'],
  },
  cityWander: {
    morning: ['cityBreakfast'],
    afternoon: ['cityRide', 'cityShops'],
    evening: ['cityLights', 'cityNeighbourhoodDinner'],
  },
  lakeSilence: {
    morning: ['lakeMorning'],
    afternoon: ['lakeReading', 'lakeIdle'],
    evening: ['lakeEvening', 'lakeSupper'],
  },
  coastalBreak: {
    morning: ['coastMorning'],
    afternoon: ['coastWaves', 'coastIdle'],
    evening: ['coastSupper', 'coastEvening'],
  },
  oldTownWeekend: {
    morning: ['oldTownMorning'],
    afternoon: ['oldTownLanes', 'oldTownDoors'],
    evening: ['oldTownLamplight', 'oldTownDinner'],
  },
  villageSlowTrip: {
    morning: ['villageErrand'],
    afternoon: ['villageBench', 'villageEdge'],
    evening: ['villageSupper', 'villageEvening'],
  },
  creativeEscape: {
    morning: ['creativePages'],
    afternoon: ['creativeSketch', 'creativeColours'],
    evening: ['creativeMake', 'creativeListings'],
  },
  adventureDay: {
    morning: ['adventureLocalAdvice'],
    afternoon: ['adventureScout', 'adventureBreather'],
    evening: ['adventureStories', 'adventureKit'],
  },
  softFamilyTrip: {
    morning: ['togetherBreakfast'],
    afternoon: ['togetherTreat', 'togetherPlay'],
    evening: ['togetherGames', 'togetherBestBits'],
  },
};

/** Offered only where the scenario has the reason key. */
export const TRAIT_ACTIVITIES: Partial<Record<ReasonKey, ActivityPool>> = {
  starrySkies: { evening: ['stargazing'] },
  nightlife: { evening: ['nightOut'] },
  cafeCulture: { afternoon: ['cafeHour'] },
  vineyards: { evening: ['localWine'] },
  hotSprings: { evening: ['eveningSoak'] },
  artAndCraft: { afternoon: ['localMakers'] },
};

export const VARIANT_ACTIVITIES: Partial<Record<VariantKind, ActivityPool>> = {
  oneDay: { evening: ['slowFinish'] },
  rainyDay: {
    morning: ['rainyBreakfast'],
    afternoon: ['rainyReading', 'rainyLetters'],
    evening: ['rainyEveningIn', 'rainyLongDinner'],
  },
  photoWalk: { morning: ['photoOneColour'], afternoon: ['photoTextures'] },
  foodSlow: { morning: ['foodShopping'], afternoon: ['foodPause'], evening: ['foodCooksChoice'] },
  familyEasy: {
    morning: ['familyTreasureHunt', 'familySlowMorning'],
    afternoon: ['familyFreePlay', 'familyDrawing'],
    evening: ['familyEarlySupper', 'familyStory'],
  },
  noCrowd: { afternoon: ['quietCorner'], evening: ['quietDinner'] },
  active: { afternoon: ['briskLoop'] },
};

export const COMMON_ACTIVITIES: ActivityPool = {
  morning: ['freeMorning', 'morningStroll', 'picnicShopping'],
  midday: ['lastLunch'],
  afternoon: ['freeAfternoon', 'postcards', 'afternoonNap'],
  dusk: ['feetUp', 'freshenUp'],
  evening: ['freeEvening', 'journalEvening', 'earlyNight', 'hostsTip', 'photoEvening'],
};

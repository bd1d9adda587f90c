import type { QuizQuestion } from '../types/quiz';

/** After changing a weight, run test/catalog/quizQuestions.test.ts: it checks the balance of all combinations. */
export const QUIZ_QUESTIONS: QuizQuestion[] = [
  {
    id: 'view',
    options: [
      {
        id: 'viewWater',
        weights: { lakeSilence: 7, villageSlowTrip: 1, mountainReset: 1 },
        reasonKeys: ['stillWater', 'waterfalls'],
      },
      {
        id: 'viewRooftops',
        weights: { oldTownWeekend: 5, cityWander: 3, villageSlowTrip: 3, creativeEscape: 1 },
        reasonKeys: ['historicStreets', 'architecture', 'sacredSites', 'villageLife'],
      },
      {
        id: 'viewTrees',
        weights: { forestHideaway: 6, mountainReset: 3 },
        reasonKeys: ['deepForest', 'wildlife', 'waterfalls', 'gardens'],
      },
      { id: 'viewSea', weights: { coastalBreak: 7, adventureDay: 1 }, reasonKeys: ['seaAir', 'beaches'] },
    ],
  },
  {
    id: 'need',
    options: [
      {
        id: 'needSilence',
        weights: { lakeSilence: 3, forestHideaway: 3, mountainReset: 2, villageSlowTrip: 1 },
        reasonKeys: ['fewPeople', 'stillWater', 'deepForest', 'gardens', 'sacredSites'],
      },
      {
        id: 'needInspiration',
        weights: { creativeEscape: 6, cityWander: 2, oldTownWeekend: 2 },
        reasonKeys: ['artAndCraft', 'museums', 'architecture', 'photography'],
      },
      {
        id: 'needThrill',
        weights: { adventureDay: 6, mountainReset: 2, cityWander: 1 },
        reasonKeys: ['adrenaline', 'wildLandscapes', 'bigHikes'],
      },
      {
        id: 'needTogetherness',
        weights: { softFamilyTrip: 3, villageSlowTrip: 3, oldTownWeekend: 1, coastalBreak: 1 },
        reasonKeys: ['localFood', 'easyWalks', 'scenicRides', 'boatRides'],
      },
    ],
  },
  {
    id: 'pace',
    options: [
      {
        id: 'paceResting',
        weights: { lakeSilence: 2, coastalBreak: 2, forestHideaway: 2, softFamilyTrip: 1 },
        reasonKeys: ['hotSprings', 'beaches', 'gardens', 'scenicRides'],
        preferences: { energy: 'low' },
      },
      {
        id: 'paceStrolling',
        weights: { villageSlowTrip: 3, oldTownWeekend: 2, creativeEscape: 1, softFamilyTrip: 1 },
        reasonKeys: ['easyWalks', 'villageLife', 'historicStreets', 'gardens'],
        preferences: { energy: 'low' },
      },
      {
        id: 'paceExploring',
        weights: { cityWander: 4, oldTownWeekend: 2, creativeEscape: 2 },
        reasonKeys: ['museums', 'architecture', 'historicStreets', 'cityBuzz'],
        preferences: { energy: 'medium' },
      },
      {
        id: 'paceClimbing',
        weights: { mountainReset: 5, adventureDay: 4 },
        reasonKeys: ['bigHikes', 'mountainViews', 'adrenaline'],
        preferences: { energy: 'high' },
      },
    ],
  },
  {
    id: 'crowd',
    options: [
      {
        id: 'crowdNobody',
        weights: { forestHideaway: 3, lakeSilence: 3, mountainReset: 2 },
        reasonKeys: ['fewPeople', 'wildLandscapes', 'wildlife'],
        preferences: { crowd: 'low' },
      },
      {
        id: 'crowdLocals',
        weights: { villageSlowTrip: 5, coastalBreak: 1, softFamilyTrip: 1, adventureDay: 1 },
        reasonKeys: ['villageLife', 'fewPeople', 'markets'],
        preferences: { crowd: 'low' },
      },
      {
        id: 'crowdCafes',
        weights: { oldTownWeekend: 3, creativeEscape: 2, coastalBreak: 1 },
        reasonKeys: ['cafeCulture', 'historicStreets'],
        preferences: { crowd: 'medium' },
      },
      {
        id: 'crowdCity',
        weights: { cityWander: 5, creativeEscape: 1 },
        reasonKeys: ['cityBuzz', 'nightlife', 'markets'],
        preferences: { crowd: 'high' },
      },
    ],
  },
  {
    id: 'afternoon',
    options: [
      {
        id: 'afternoonBoat',
        weights: { lakeSilence: 3, coastalBreak: 2, softFamilyTrip: 1 },
        reasonKeys: ['boatRides', 'stillWater'],
      },
      {
        id: 'afternoonRidge',
        weights: { mountainReset: 4, adventureDay: 3, forestHideaway: 1 },
        reasonKeys: ['mountainViews', 'bigHikes', 'wildLandscapes'],
      },
      {
        id: 'afternoonSketchbook',
        weights: { creativeEscape: 5, forestHideaway: 1 },
        reasonKeys: ['artAndCraft', 'photography', 'gardens', 'architecture'],
      },
      {
        id: 'afternoonMarket',
        weights: { oldTownWeekend: 3, villageSlowTrip: 2, cityWander: 2 },
        reasonKeys: ['markets', 'localFood'],
      },
    ],
  },
  {
    id: 'company',
    options: [
      {
        id: 'companySolo',
        weights: { creativeEscape: 1, forestHideaway: 1, mountainReset: 1 },
        reasonKeys: [],
      },
      {
        id: 'companyPartner',
        weights: { oldTownWeekend: 1, lakeSilence: 1, villageSlowTrip: 1 },
        reasonKeys: [],
      },
      { id: 'companyFriends', weights: { adventureDay: 2, cityWander: 1, coastalBreak: 1 }, reasonKeys: [] },
      {
        id: 'companyChildren',
        weights: { softFamilyTrip: 10 },
        reasonKeys: ['childFriendly', 'easyWalks', 'wildlife'],
        preferences: { hasChildren: true },
      },
    ],
  },
  {
    id: 'evening',
    options: [
      {
        id: 'eveningStars',
        weights: { forestHideaway: 3, mountainReset: 1, lakeSilence: 1, adventureDay: 1 },
        reasonKeys: ['starrySkies', 'wildLandscapes'],
      },
      {
        id: 'eveningDinner',
        weights: { villageSlowTrip: 3, oldTownWeekend: 2 },
        reasonKeys: ['localFood', 'vineyards'],
      },
      {
        id: 'eveningLights',
        weights: { cityWander: 3, creativeEscape: 2 },
        reasonKeys: ['nightlife', 'cityBuzz'],
      },
      {
        id: 'eveningBeach',
        weights: { coastalBreak: 4, softFamilyTrip: 1 },
        reasonKeys: ['beaches', 'seaAir'],
      },
    ],
  },
  {
    id: 'length',
    options: [
      { id: 'lengthDay', weights: { adventureDay: 2 }, reasonKeys: [], preferences: { dayCount: 1 } },
      {
        id: 'lengthWeekend',
        weights: { oldTownWeekend: 2, forestHideaway: 1 },
        reasonKeys: [],
        preferences: { dayCount: 2 },
      },
      {
        id: 'lengthThreeDays',
        weights: { cityWander: 1, lakeSilence: 1, creativeEscape: 1 },
        reasonKeys: [],
        preferences: { dayCount: 3 },
      },
      {
        id: 'lengthWeek',
        weights: { villageSlowTrip: 1, coastalBreak: 1, mountainReset: 1 },
        reasonKeys: [],
        preferences: { dayCount: 7 },
      },
    ],
  },
];

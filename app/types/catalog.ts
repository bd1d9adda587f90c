/** Order is significant: a tie in the quiz goes to the archetype listed first. */
export const ARCHETYPE_IDS = [
  'forestHideaway',
  'mountainReset',
  'cityWander',
  'lakeSilence',
  'coastalBreak',
  'oldTownWeekend',
  'villageSlowTrip',
  'creativeEscape',
  'adventureDay',
  'softFamilyTrip',
] as const;
export type ArchetypeId = (typeof ARCHETYPE_IDS)[number];

export const LANDSCAPES = ['alpine', 'temperate', 'nordic', 'mediterranean', 'tropical', 'arid'] as const;
export type Landscape = (typeof LANDSCAPES)[number];

export const LEVELS = ['low', 'medium', 'high'] as const;
export type Level = (typeof LEVELS)[number];

export const IDEAL_DAY_COUNTS = [1, 2, 3, 7] as const;
export type IdealDayCount = (typeof IDEAL_DAY_COUNTS)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const COLLECTION_IDS = [
  'oneDay',
  'weekend',
  'longer',
  'noCrowd',
  'family',
  'foodWalk',
  'photoWalk',
  'creativeReset',
] as const;
export type CollectionId = (typeof COLLECTION_IDS)[number];

export const REASON_KEYS = [
  'stillWater',
  'deepForest',
  'mountainViews',
  'seaAir',
  'beaches',
  'waterfalls',
  'wildLandscapes',
  'wildlife',
  'starrySkies',
  'gardens',
  'hotSprings',
  'fewPeople',
  'villageLife',
  'easyWalks',
  'bigHikes',
  'adrenaline',
  'boatRides',
  'scenicRides',
  'historicStreets',
  'architecture',
  'sacredSites',
  'museums',
  'artAndCraft',
  'cityBuzz',
  'nightlife',
  'cafeCulture',
  'localFood',
  'markets',
  'vineyards',
  'photography',
  'childFriendly',
] as const;
export type ReasonKey = (typeof REASON_KEYS)[number];

export const POINT_CATEGORIES = [
  'viewpoint',
  'trail',
  'summit',
  'waterfall',
  'lake',
  'river',
  'beach',
  'coast',
  'island',
  'forest',
  'gorge',
  'cave',
  'landform',
  'countryside',
  'wildlife',
  'park',
  'garden',
  'baths',
  'vineyard',
  'farm',
  'district',
  'square',
  'village',
  'waterfront',
  'bridge',
  'lighthouse',
  'castle',
  'palace',
  'ruins',
  'church',
  'temple',
  'mosque',
  'monastery',
  'landmark',
  'memorial',
  'museum',
  'gallery',
  'publicArt',
  'workshop',
  'venue',
  'market',
  'animalPark',
  'themePark',
  'boatTrip',
  'railway',
  'cableCar',
  'cycleRoute',
  'scenicDrive',
  'waterSport',
  'ropeSport',
] as const;
export type PointCategory = (typeof POINT_CATEGORIES)[number];

export const POINT_DURATIONS = ['short', 'halfDay', 'fullDay'] as const;
export type PointDuration = (typeof POINT_DURATIONS)[number];

/**
 * - `anyHour`: outdoors, ungated and safe to reach at dawn or dusk.
 * - `evening`: operates only or mainly after dark.
 */
export const POINT_TAGS = ['indoor', 'photo', 'busy', 'family', 'anyHour', 'evening'] as const;
export type PointTag = (typeof POINT_TAGS)[number];

export const DISH_CATEGORIES = [
  'meat',
  'seafood',
  'soup',
  'noodles',
  'rice',
  'dumplings',
  'vegetable',
  'meal',
  'bread',
  'cheese',
  'snack',
  'sweet',
  'fruit',
] as const;
export type DishCategory = (typeof DISH_CATEGORIES)[number];

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface PointOfInterest {
  name: string;
  localName?: string;
  category: PointCategory;
  effort: Level;
  duration: PointDuration;
  tags: PointTag[];
}

export interface Scenario extends Coordinate {
  /** Starts with the lower-case ISO country code. Saved trips refer to it, so it never changes. */
  id: string;
  archetypeId: ArchetypeId;
  secondaryArchetypeId?: ArchetypeId;
  regionTemplateId: string;
  destinationName: string;
  landscape: Landscape;
  /** Calendar months, 1 to 12. */
  bestMonths: number[];
  idealDayCount: IdealDayCount;
  crowd: Level;
  energy: Level;
  familyFriendly: boolean;
  reasonKeys: ReasonKey[];
  dishes: string[];
  /** The category of the dish at the same index in `dishes`. */
  dishCategories: DishCategory[];
  /** Ordered so that adjacent points are near each other; the first is a signature sight. */
  pointsOfInterest: PointOfInterest[];
}

export interface ScenarioText {
  title: string;
  destination: string;
  summary: string;
  caveat: string;
}

export interface RegionTemplate {
  id: string;
  /** Upper-case ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** ISO 639-1 code of the language that a visitor meets in the region. */
  languageCode: string;
}

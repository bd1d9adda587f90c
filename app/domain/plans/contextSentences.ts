import type { PointCategory } from '../../types/catalog';

export type SentenceContext =
  | 'fullDay'
  | 'evening'
  | 'beforeCrowds'
  | 'dawn'
  | 'dusk'
  | 'demanding'
  | 'rainyDay'
  | 'lowEnergy'
  | 'photoWalk'
  | 'foodSlow'
  | 'familyEasy';

interface ContextSentence {
  id: string;
  /** Omitted when the sentence holds for every category. */
  categories?: PointCategory[];
}

/** Sentences for a duration, time of day or variant, in descending preference. */
export const CONTEXT_SENTENCES: Record<SentenceContext, ContextSentence[]> = {
  fullDay: [
    { id: 'fullDayTrail', categories: ['trail'] },
    { id: 'fullDayHike', categories: ['trail', 'gorge', 'forest'] },
    { id: 'fullDaySummit', categories: ['summit'] },
    { id: 'fullDayPeak', categories: ['summit'] },
    { id: 'fullDayIsland', categories: ['island'] },
    { id: 'fullDayBoat', categories: ['boatTrip'] },
    { id: 'fullDayThemePark', categories: ['themePark'] },
    { id: 'fullDayAnimals', categories: ['wildlife', 'animalPark'] },
    { id: 'fullDayCycle', categories: ['cycleRoute'] },
    { id: 'fullDayRoute', categories: ['scenicDrive', 'railway'] },
    { id: 'fullDayGuided', categories: ['waterSport', 'ropeSport'] },
    {
      id: 'fullDayNature',
      categories: [
        'lake',
        'river',
        'waterfall',
        'landform',
        'countryside',
        'coast',
        'forest',
        'gorge',
        'viewpoint',
      ],
    },
    { id: 'fullDayOuting' },
    { id: 'fullDayUnhurried' },
  ],
  evening: [
    { id: 'eveningMarket', categories: ['market'] },
    { id: 'eveningDistrict', categories: ['district', 'square', 'waterfront'] },
    { id: 'eveningVenue', categories: ['venue'] },
    { id: 'eveningWildlife', categories: ['wildlife'] },
    { id: 'eveningBoat', categories: ['boatTrip', 'waterSport'] },
    { id: 'eveningOuting' },
  ],
  beforeCrowds: [
    { id: 'beforeCrowdsStreets', categories: ['district', 'square', 'village', 'waterfront', 'bridge'] },
    { id: 'beforeCrowdsView', categories: ['viewpoint'] },
    { id: 'beforeCrowdsWater', categories: ['lake', 'beach', 'river', 'coast', 'waterfall'] },
    { id: 'beforeCrowdsEarly' },
    { id: 'beforeCrowdsAlarm' },
  ],
  dawn: [
    { id: 'dawnViewpoint', categories: ['viewpoint'] },
    { id: 'dawnLake', categories: ['lake', 'river'] },
    { id: 'dawnShore', categories: ['beach', 'coast', 'lighthouse', 'waterfront'] },
    { id: 'dawnStreets', categories: ['district', 'square', 'village'] },
    { id: 'dawnGreen', categories: ['forest', 'park', 'garden', 'trail', 'countryside'] },
    { id: 'dawnBridge', categories: ['bridge'] },
    {
      id: 'dawnBuilding',
      categories: ['castle', 'palace', 'ruins', 'church', 'temple', 'mosque', 'monastery', 'landmark'],
    },
    { id: 'dawnLight' },
  ],
  dusk: [
    { id: 'duskViewpoint', categories: ['viewpoint'] },
    { id: 'duskLake', categories: ['lake', 'river'] },
    { id: 'duskBeach', categories: ['beach'] },
    { id: 'duskCoast', categories: ['coast', 'lighthouse'] },
    { id: 'duskWaterfront', categories: ['waterfront'] },
    { id: 'duskStreets', categories: ['district', 'village'] },
    { id: 'duskSquare', categories: ['square'] },
    { id: 'duskBridge', categories: ['bridge'] },
    { id: 'duskGreen', categories: ['forest', 'park', 'garden', 'trail', 'countryside'] },
    {
      id: 'duskBuilding',
      categories: ['castle', 'palace', 'ruins', 'church', 'temple', 'mosque', 'monastery', 'landmark'],
    },
    { id: 'duskLight' },
  ],
  demanding: [
    { id: 'demandingTrail', categories: ['trail'] },
    { id: 'demandingHike', categories: ['trail', 'forest', 'gorge', 'countryside', 'coast'] },
    { id: 'demandingSummit', categories: ['summit'] },
    { id: 'demandingViewpoint', categories: ['viewpoint'] },
    { id: 'demandingWater', categories: ['waterfall', 'lake'] },
    { id: 'demandingCycle', categories: ['cycleRoute'] },
    { id: 'demandingHistory', categories: ['castle', 'ruins'] },
  ],
  rainyDay: [
    { id: 'rainyMuseum', categories: ['museum'] },
    { id: 'rainyGallery', categories: ['gallery'] },
    { id: 'rainyWorship', categories: ['church', 'temple', 'mosque', 'monastery'] },
    { id: 'rainyResidence', categories: ['palace', 'castle'] },
    { id: 'rainyMarket', categories: ['market'] },
    { id: 'rainyBaths', categories: ['baths'] },
    { id: 'rainyWorkshop', categories: ['workshop'] },
    { id: 'rainyAnimals', categories: ['animalPark'] },
    { id: 'rainyCave', categories: ['cave'] },
    { id: 'rainyRide', categories: ['railway', 'boatTrip', 'cableCar'] },
    {
      id: 'rainyShelter',
      categories: [
        'garden',
        'farm',
        'vineyard',
        'district',
        'village',
        'park',
        'ruins',
        'landmark',
        'themePark',
        'publicArt',
      ],
    },
    {
      id: 'rainyIndoors',
      categories: [
        'garden',
        'farm',
        'vineyard',
        'district',
        'village',
        'park',
        'ruins',
        'landmark',
        'themePark',
        'publicArt',
        'castle',
      ],
    },
  ],
  lowEnergy: [
    { id: 'gentleWater', categories: ['lake', 'river', 'beach', 'waterfront'] },
    { id: 'gentleGreen', categories: ['park', 'garden', 'forest'] },
    { id: 'gentleMuseum', categories: ['museum', 'gallery'] },
    { id: 'gentleStreets', categories: ['district', 'square', 'village'] },
    { id: 'gentleRide', categories: ['boatTrip', 'railway', 'cableCar'] },
    { id: 'gentleTrail', categories: ['trail'] },
    { id: 'gentleViewpoint', categories: ['viewpoint'] },
  ],
  photoWalk: [
    { id: 'photoStreets', categories: ['district', 'square', 'village'] },
    { id: 'photoWater', categories: ['lake', 'river', 'waterfront', 'beach', 'coast'] },
    { id: 'photoWaterfall', categories: ['waterfall'] },
    { id: 'photoView', categories: ['viewpoint', 'summit', 'cableCar', 'countryside', 'landform'] },
    { id: 'photoGreen', categories: ['forest', 'garden', 'park', 'trail'] },
    { id: 'photoBuilding', categories: ['castle', 'palace', 'ruins', 'landmark', 'bridge', 'lighthouse'] },
    { id: 'photoWorship', categories: ['church', 'temple', 'mosque', 'monastery'] },
    { id: 'photoMarket', categories: ['market', 'workshop'] },
    { id: 'photoCollection', categories: ['museum', 'gallery'] },
    { id: 'photoRide', categories: ['boatTrip', 'railway'] },
  ],
  foodSlow: [
    { id: 'foodMarket', categories: ['market'] },
    { id: 'foodStreets', categories: ['district', 'square', 'village', 'waterfront'] },
    { id: 'foodStroll', categories: ['park', 'garden', 'lake', 'river', 'beach'] },
  ],
  familyEasy: [
    { id: 'familyBeach', categories: ['beach'] },
    { id: 'familyWater', categories: ['lake', 'river', 'waterfront'] },
    { id: 'familyWaterfall', categories: ['waterfall'] },
    { id: 'familyTrail', categories: ['trail', 'forest'] },
    { id: 'familyPark', categories: ['park', 'garden'] },
    { id: 'familyMuseum', categories: ['museum', 'gallery'] },
    { id: 'familyCastle', categories: ['castle', 'palace', 'ruins'] },
    { id: 'familyAnimals', categories: ['animalPark', 'farm'] },
    { id: 'familyWildlife', categories: ['wildlife'] },
    { id: 'familyRide', categories: ['boatTrip', 'railway', 'cableCar'] },
    { id: 'familyStreets', categories: ['district', 'square', 'village'] },
    { id: 'familyMarket', categories: ['market'] },
    { id: 'familyViewpoint', categories: ['viewpoint'] },
    { id: 'familyThemePark', categories: ['themePark'] },
    { id: 'familyCave', categories: ['cave'] },
    { id: 'familyBaths', categories: ['baths'] },
  ],
};

import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ArchetypeId, PointCategory } from '../types/catalog';
import type { TimeOfDay, VariantKind } from '../types/plan';
import type { TripStatus } from '../types/userData';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ARCHETYPE_ICONS: Record<ArchetypeId, IconName> = {
  forestHideaway: 'leaf',
  mountainReset: 'triangle',
  cityWander: 'business',
  lakeSilence: 'water',
  coastalBreak: 'boat',
  oldTownWeekend: 'library',
  villageSlowTrip: 'home',
  creativeEscape: 'color-palette',
  adventureDay: 'flash',
  softFamilyTrip: 'balloon',
};

export const VARIANT_ICONS: Record<VariantKind, IconName> = {
  oneDay: 'sunny-outline',
  weekend: 'calendar-outline',
  threeDay: 'calendar-number-outline',
  sevenDay: 'map-outline',
  rainyDay: 'rainy-outline',
  lowEnergy: 'cafe-outline',
  active: 'walk-outline',
  noCrowd: 'leaf-outline',
  photoWalk: 'camera-outline',
  foodSlow: 'restaurant-outline',
  familyEasy: 'balloon-outline',
};

export const STATUS_ICONS: Record<TripStatus, IconName> = {
  Idea: 'bulb',
  Planned: 'calendar',
  Packed: 'bag-check',
  Completed: 'checkmark-circle',
};

export const TIME_OF_DAY_ICONS: Record<TimeOfDay, IconName> = {
  dawn: 'partly-sunny',
  morning: 'sunny',
  midday: 'cafe',
  afternoon: 'footsteps',
  dusk: 'partly-sunny',
  evening: 'moon',
};

export const POINT_CATEGORY_ICONS: Record<PointCategory, IconName> = {
  viewpoint: 'binoculars',
  trail: 'trail-sign',
  summit: 'flag',
  waterfall: 'water',
  lake: 'water',
  river: 'water',
  beach: 'sunny',
  coast: 'compass',
  island: 'boat',
  forest: 'leaf',
  gorge: 'trail-sign',
  cave: 'flashlight',
  landform: 'earth',
  countryside: 'flower',
  wildlife: 'paw',
  park: 'leaf',
  garden: 'flower',
  baths: 'thermometer',
  vineyard: 'wine',
  farm: 'nutrition',
  district: 'walk',
  square: 'people',
  village: 'home',
  waterfront: 'boat',
  bridge: 'footsteps',
  lighthouse: 'bonfire',
  castle: 'shield',
  palace: 'diamond',
  ruins: 'hourglass',
  church: 'flame',
  temple: 'flame',
  mosque: 'moon',
  monastery: 'flame',
  landmark: 'location',
  memorial: 'rose',
  museum: 'library',
  gallery: 'image',
  publicArt: 'brush',
  workshop: 'hammer',
  venue: 'musical-notes',
  market: 'basket',
  animalPark: 'paw',
  themePark: 'balloon',
  boatTrip: 'boat',
  railway: 'train',
  cableCar: 'trending-up',
  cycleRoute: 'bicycle',
  scenicDrive: 'car',
  waterSport: 'help-buoy',
  ropeSport: 'flash',
};

import type { IconName } from '../../constants/icons';
import type guideTexts from '../../i18n/locales/en/guides.json';
import type { ArchetypeId } from '../../types/catalog';

export type DayBagPresetId = keyof typeof guideTexts.dayBagPresets;
export type DayBagItemId = keyof typeof guideTexts.dayBagItems;

export interface DayBagPreset {
  /** Saved trips refer to it, so it never changes. */
  id: DayBagPresetId;
  icon: IconName;
  /** The archetypes that the preset suits, closest match first. */
  archetypeIds: ArchetypeId[];
  itemIds: DayBagItemId[];
}

export const DAY_BAG_PRESETS: DayBagPreset[] = [
  {
    id: 'forestWalk',
    icon: 'leaf-outline',
    archetypeIds: ['forestHideaway'],
    itemIds: [
      'waterBottle',
      'snacks',
      'rainJacket',
      'insectRepellent',
      'offlineMap',
      'binoculars',
      'rubbishBag',
    ],
  },
  {
    id: 'mountainHike',
    icon: 'triangle-outline',
    archetypeIds: ['mountainReset', 'adventureDay'],
    itemIds: [
      'waterBottle',
      'packedLunch',
      'rainJacket',
      'warmLayer',
      'offlineMap',
      'firstAidKit',
      'headTorch',
      'sunscreen',
    ],
  },
  {
    id: 'cityDay',
    icon: 'business-outline',
    archetypeIds: ['cityWander', 'oldTownWeekend'],
    itemIds: ['waterBottle', 'transitPass', 'powerBank', 'umbrella', 'blisterPlasters', 'sunglasses'],
  },
  {
    id: 'lakesidePicnic',
    icon: 'water-outline',
    archetypeIds: ['lakeSilence', 'forestHideaway'],
    itemIds: ['picnicBlanket', 'packedLunch', 'flask', 'book', 'warmLayer', 'insectRepellent', 'rubbishBag'],
  },
  {
    id: 'beachDay',
    icon: 'sunny-outline',
    archetypeIds: ['coastalBreak', 'lakeSilence'],
    itemIds: ['swimwear', 'sunscreen', 'sunHat', 'sunglasses', 'waterBottle', 'sandals', 'dryBag'],
  },
  {
    id: 'heritageWalk',
    icon: 'library-outline',
    archetypeIds: ['oldTownWeekend', 'cityWander'],
    itemIds: ['waterBottle', 'scarf', 'cash', 'offlineMap', 'camera', 'blisterPlasters'],
  },
  {
    id: 'marketMorning',
    icon: 'basket-outline',
    archetypeIds: ['villageSlowTrip', 'oldTownWeekend'],
    itemIds: ['toteBag', 'cash', 'cutlery', 'waterBottle', 'sunHat', 'notebook'],
  },
  {
    id: 'sketchAndPhoto',
    icon: 'color-palette-outline',
    archetypeIds: ['creativeEscape'],
    itemIds: ['sketchbook', 'camera', 'notebook', 'powerBank', 'warmLayer', 'waterBottle'],
  },
  {
    id: 'activeDay',
    icon: 'flash-outline',
    archetypeIds: ['adventureDay'],
    itemIds: [
      'waterBottle',
      'snacks',
      'dryBag',
      'spareSocks',
      'firstAidKit',
      'whistle',
      'sunscreen',
      'powerBank',
    ],
  },
  {
    id: 'familyOuting',
    icon: 'balloon-outline',
    archetypeIds: ['softFamilyTrip'],
    itemIds: [
      'waterBottle',
      'snacks',
      'wipes',
      'spareClothes',
      'sunscreen',
      'sunHat',
      'firstAidKit',
      'comfortToy',
    ],
  },
];

/** Returns `undefined` if a stored `presetId` is not in the catalog. */
export function findDayBagPreset(presetId: string): DayBagPreset | undefined {
  return DAY_BAG_PRESETS.find((preset) => preset.id === presetId);
}

// Label ids are keys of `checklistItems`. Trips store them, so an id never changes.
import type { ArchetypeId, Landscape, Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import type { ChangeContext, ChecklistItem, ChecklistKind } from '../../types/userData';
import { VARIANT_DAY_COUNTS } from '../plans/variants';

const PACKING_BASICS = ['phoneCharger', 'medication', 'waterBottle'];
const PACKING_OVERNIGHT = ['clothes', 'toiletries'];

const PACKING_BY_ARCHETYPE: Record<ArchetypeId, string[]> = {
  forestHideaway: ['trailShoes', 'insectRepellent', 'torch'],
  mountainReset: ['hikingBoots', 'warmLayer', 'offlineMap'],
  cityWander: ['walkingShoes', 'powerBank', 'dayBag'],
  lakeSilence: ['trailShoes', 'swimwear', 'book'],
  coastalBreak: ['swimwear', 'sunscreen', 'sandals'],
  oldTownWeekend: ['walkingShoes', 'eveningOutfit', 'scarf'],
  villageSlowTrip: ['walkingShoes', 'book', 'toteBag'],
  creativeEscape: ['walkingShoes', 'sketchbook', 'camera'],
  adventureDay: ['trailShoes', 'firstAidKit', 'quickDryClothes'],
  softFamilyTrip: ['snacks', 'spareClothes', 'firstAidKit'],
};

const PACKING_BY_LANDSCAPE: Record<Landscape, string[]> = {
  alpine: ['rainJacket', 'warmLayer', 'sunglasses'],
  temperate: ['rainJacket'],
  nordic: ['rainJacket', 'hatAndGloves'],
  mediterranean: ['sunscreen', 'sunHat'],
  tropical: ['sunscreen', 'insectRepellent', 'umbrella'],
  arid: ['sunscreen', 'sunHat', 'warmLayer'],
};

const PACKING_BY_VARIANT: Record<VariantKind, string[]> = {
  oneDay: ['snacks'],
  weekend: [],
  threeDay: ['dayBag'],
  sevenDay: ['dayBag', 'laundryKit'],
  rainyDay: ['umbrella', 'spareSocks'],
  lowEnergy: ['book', 'earplugs'],
  active: ['snacks', 'blisterPlasters'],
  noCrowd: ['torch', 'flask'],
  photoWalk: ['camera', 'powerBank'],
  foodSlow: ['toteBag', 'wipes'],
  familyEasy: ['snacks', 'wipes', 'comfortToy'],
};

const DOCUMENT_BASICS = ['identityDocument', 'tickets', 'paymentCard', 'emergencyContacts'];
const DOCUMENTS_OVERNIGHT = ['accommodationBooking', 'insurance'];

const ESSENTIAL_LABEL_IDS = new Set([
  'phoneCharger',
  'medication',
  'rainJacket',
  'trailShoes',
  'hikingBoots',
  'walkingShoes',
  'firstAidKit',
  'sunscreen',
  'identityDocument',
  'tickets',
  'paymentCard',
  'accommodationBooking',
]);

export function createSeedItems(
  tripId: string,
  scenario: Pick<Scenario, 'archetypeId' | 'landscape'>,
  variantKind: VariantKind,
  context: ChangeContext,
): ChecklistItem[] {
  const isOvernight = VARIANT_DAY_COUNTS[variantKind] > 1;
  const createItems = (list: ChecklistKind, labelIds: string[]) =>
    [...new Set(labelIds)].map((labelId) => ({
      id: context.createId(),
      tripId,
      list,
      labelId,
      label: null,
      checked: false,
      essential: ESSENTIAL_LABEL_IDS.has(labelId),
      updatedAt: context.now,
    }));

  return [
    ...createItems('packing', [
      ...PACKING_BY_ARCHETYPE[scenario.archetypeId],
      ...PACKING_BY_LANDSCAPE[scenario.landscape],
      ...PACKING_BY_VARIANT[variantKind],
      ...PACKING_BASICS,
      ...(isOvernight ? PACKING_OVERNIGHT : []),
    ]),
    ...createItems('documents', [...DOCUMENT_BASICS, ...(isOvernight ? DOCUMENTS_OVERNIGHT : [])]),
  ];
}

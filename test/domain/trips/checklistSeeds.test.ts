import { createSeedItems } from '../../../app/domain/trips/checklistSeeds';
import labels from '../../../app/i18n/locales/en/checklistItems.json';
import { ARCHETYPE_IDS, LANDSCAPES } from '../../../app/types/catalog';
import { VARIANT_KINDS } from '../../../app/types/plan';
import { createContext } from '../../fakes/records';

function createItems({ archetypeId = 'cityWander', landscape = 'temperate', variantKind = 'oneDay' } = {}) {
  return createSeedItems('trip-1', { archetypeId, landscape }, variantKind, createContext());
}

const getLabelIds = (items) => items.map((item) => item.labelId);

const ALL_SEEDS = ARCHETYPE_IDS.flatMap((archetypeId) =>
  LANDSCAPES.flatMap((landscape) =>
    VARIANT_KINDS.map((variantKind) => createItems({ archetypeId, landscape, variantKind })),
  ),
);

describe('createSeedItems', () => {
  it.each([
    ['hikingBoots', { archetypeId: 'mountainReset' }],
    ['hatAndGloves', { landscape: 'nordic' }],
    ['umbrella', { variantKind: 'rainyDay' }],
    ['accommodationBooking', { variantKind: 'weekend' }],
  ])('adds %s for %j', (labelId, options) => {
    expect(getLabelIds(createItems())).not.toContain(labelId);
    expect(getLabelIds(createItems(options))).toContain(labelId);
  });

  it('checks no item', () => {
    expect(ALL_SEEDS.flat().filter((item) => item.checked)).toEqual([]);
  });

  it('repeats no item within a trip', () => {
    expect(ALL_SEEDS.filter((items) => new Set(getLabelIds(items)).size < items.length)).toEqual([]);
  });

  it.each(['packing', 'documents'])('gives every %s list an essential item', (list) => {
    expect(ALL_SEEDS.filter((items) => !items.some((item) => item.list === list && item.essential))).toEqual(
      [],
    );
  });

  it('uses exactly the labels of checklistItems.json', () => {
    expect(new Set(getLabelIds(ALL_SEEDS.flat()))).toEqual(new Set(Object.keys(labels)));
  });
});

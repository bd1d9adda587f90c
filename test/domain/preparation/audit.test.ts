import fc from 'fast-check';
import { auditTrip, getChecklistProgress } from '../../../app/domain/preparation/audit';
import { getReadiness } from '../../../app/domain/trips/readiness';
import {
  createBudgetCategory,
  createChecklist,
  createChecklistItem,
  createTrip,
  createUserData,
} from '../../fakes/records';

/** `packing` and `documents` are [checkedCount, itemCount]. */
function getMissingParts({ packing = [1, 1], documents = [1, 1], startDate = null, budget = [] }) {
  const checklist = [
    ...createChecklist('packing', ...packing),
    ...createChecklist('documents', ...documents),
  ];
  return auditTrip(createTrip({ startDate }), createUserData({ checklist, budget })).missingParts;
}

describe('auditTrip', () => {
  it('orders missing parts by unearned points', () => {
    expect(getMissingParts({ packing: [7, 8], documents: [0, 2] })).toEqual([
      'documents',
      'startDate',
      'budget',
      'packing',
    ]);
  });

  it('breaks a tie in the order packing, documents, start date, budget', () => {
    expect(getMissingParts({ packing: [5, 8], documents: [1, 2] })).toEqual([
      'packing',
      'documents',
      'startDate',
      'budget',
    ]);
  });

  it('treats a floating-point difference as a tie', () => {
    const firstParts = Array.from({ length: 60 }, (_, index) => {
      const itemCount = index + 5;
      return getMissingParts({
        packing: [itemCount - 3, itemCount],
        documents: [itemCount - 4, itemCount],
      }).find((part) => part === 'packing' || part === 'documents');
    });
    expect(new Set(firstParts)).toEqual(new Set(['packing']));
  });

  it('counts an empty list as missing', () => {
    expect(getMissingParts({ packing: [0, 0] })[0]).toBe('packing');
  });

  it('finds no missing part in a complete trip', () => {
    expect(getMissingParts({ startDate: '2027-06-11', budget: [createBudgetCategory()] })).toEqual([]);
  });

  it('lists only unchecked essential items', () => {
    const missingItem = createChecklistItem({ essential: true });
    const checklist = [
      missingItem,
      createChecklistItem({ essential: true, checked: true }),
      createChecklistItem(),
    ];
    expect(auditTrip(createTrip(), createUserData({ checklist })).missingEssentials).toEqual([missingItem]);
  });
});

describe('getChecklistProgress', () => {
  it('stays below 100 percent while an item is unchecked', () => {
    expect(getChecklistProgress(createChecklist('packing', 299, 300), 'packing').percent).toBe(99);
  });
});

it('shows parts that total the readiness score', () => {
  const countsArbitrary = fc
    .integer({ min: 1, max: 25 })
    .chain((itemCount) => fc.tuple(fc.integer({ min: 0, max: itemCount }), fc.constant(itemCount)));
  fc.assert(
    fc.property(countsArbitrary, countsArbitrary, (packingCounts, documentCounts) => {
      const data = {
        budget: [],
        checklist: [
          ...createChecklist('packing', ...packingCounts),
          ...createChecklist('documents', ...documentCounts),
        ],
      };
      const { packing, documents } = auditTrip(createTrip(), data).points;
      expect(packing + documents).toBe(getReadiness(createTrip(), data));
    }),
    { seed: 1, numRuns: 500 },
  );
});

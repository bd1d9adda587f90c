import { auditTrip, getChecklistProgress } from '../../../app/domain/preparation/audit';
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

import fc from 'fast-check';
import { getReadiness } from '../../../app/domain/trips/readiness';
import {
  createBudgetCategory,
  createChecklist,
  createChecklistItem,
  createTrip,
  createUserData,
} from '../../fakes/records';

const DATED_TRIP = createTrip({ startDate: '2027-06-11' });

describe('getReadiness', () => {
  it('counts an empty checklist as 0', () => {
    expect(getReadiness(createTrip(), createUserData())).toBe(0);
  });

  it('gives 40 points for complete packing', () => {
    expect(getReadiness(createTrip(), createUserData({ checklist: createChecklist('packing', 3, 3) }))).toBe(
      40,
    );
  });

  it('gives 30 points for complete documents', () => {
    expect(
      getReadiness(createTrip(), createUserData({ checklist: createChecklist('documents', 2, 2) })),
    ).toBe(30);
  });

  it('gives 15 points for any budget category', () => {
    expect(
      getReadiness(createTrip(), createUserData({ budget: [createBudgetCategory({ planned: 0 })] })),
    ).toBe(15);
  });

  it('gives 15 points for a start date', () => {
    expect(getReadiness(DATED_TRIP, createUserData())).toBe(15);
  });

  it('rounds the sum, not each part', () => {
    // 26.67 + 7.5 = 34.17, while 27 + 8 = 35.
    const checklist = [...createChecklist('packing', 2, 3), ...createChecklist('documents', 1, 4)];
    expect(getReadiness(createTrip(), createUserData({ checklist }))).toBe(34);
  });

  it('ignores the records of another trip', () => {
    const checklist = [createChecklistItem({ tripId: 'trip-2', checked: true })];
    const budget = [createBudgetCategory({ tripId: 'trip-2' })];
    expect(getReadiness(createTrip(), createUserData({ checklist, budget }))).toBe(0);
  });

  it('is 100 only when every item is checked', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 300 }),
      fc.nat(1),
      (checkedCount, uncheckedCount) => {
        const checklist = [
          ...createChecklist('packing', checkedCount, checkedCount + uncheckedCount),
          ...createChecklist('documents', 1, 1),
        ];
        const readiness = getReadiness(
          DATED_TRIP,
          createUserData({ checklist, budget: [createBudgetCategory()] }),
        );
        return (readiness === 100) === (uncheckedCount === 0);
      },
    );
    fc.assert(property, { seed: 20270530 });
  });
});

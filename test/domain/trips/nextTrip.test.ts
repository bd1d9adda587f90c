import { findNextTrip } from '../../../app/domain/trips/nextTrip';
import { createTrip } from '../../fakes/records';

const TODAY = '2027-05-30';

describe('findNextTrip', () => {
  it('prefers the trip in progress to a later one', () => {
    const currentTrip = createTrip({ startDate: '2027-05-29', dayTitleIds: ['first', 'second'] });
    expect(findNextTrip([createTrip({ startDate: '2027-06-02' }), currentTrip], TODAY)).toBe(currentTrip);
  });

  it('prefers a dated trip to an undated one', () => {
    const datedTrip = createTrip({ startDate: '2028-01-01' });
    expect(findNextTrip([datedTrip, createTrip()], TODAY)).toBe(datedTrip);
  });

  it('ignores past and completed trips', () => {
    const trips = [createTrip({ startDate: '2027-05-29' }), createTrip({ status: 'Completed' })];
    expect(findNextTrip(trips, TODAY)).toBeUndefined();
  });
});

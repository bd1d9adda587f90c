import fc from 'fast-check';
import {
  setChallengeAttached,
  setChallengeChecked,
  setDayBagPreset,
} from '../../../app/domain/companion/tripGuides';
import { createContext, createTrip, createUserData } from '../../fakes/records';

const context = createContext();
const createData = (tripFields) => createUserData({ trips: [createTrip(tripFields)] });

describe('setDayBagPreset', () => {
  it('replaces the attached preset', () => {
    const { trips } = setDayBagPreset(
      createData({ dayBagPresetId: 'cityDay' }),
      'trip-1',
      'beachDay',
      context,
    );
    expect(trips[0].dayBagPresetId).toBe('beachDay');
  });

  it('sets updatedAt', () => {
    expect(setDayBagPreset(createData(), 'trip-1', 'beachDay', context).trips[0].updatedAt).toBe(context.now);
  });

  it('changes no trip for an unknown tripId', () => {
    const data = createData();
    expect(setDayBagPreset(data, 'deleted', 'beachDay', context).trips).toEqual(data.trips);
  });
});

describe('setChallengeAttached', () => {
  const checkedData = createData({ challengeIds: ['a', 'b'], checkedChallengeIds: ['a'] });

  it('appends a new challenge', () => {
    const { trips } = setChallengeAttached(checkedData, 'trip-1', 'c', true, context);
    expect(trips[0].challengeIds).toEqual(['a', 'b', 'c']);
  });

  it('keeps the order and the state of a challenge that is attached again', () => {
    const { trips } = setChallengeAttached(checkedData, 'trip-1', 'a', true, context);
    expect(trips[0]).toMatchObject({ challengeIds: ['a', 'b'], checkedChallengeIds: ['a'] });
  });

  it('unchecks a detached challenge', () => {
    const { trips } = setChallengeAttached(checkedData, 'trip-1', 'a', false, context);
    expect(trips[0]).toMatchObject({ challengeIds: ['b'], checkedChallengeIds: [] });
  });
});

test('checkedChallengeIds stays a duplicate-free subset of challengeIds after any operations', () => {
  const operationArbitrary = fc.tuple(
    fc.constantFrom(setChallengeAttached, setChallengeChecked),
    fc.constantFrom('a', 'b', 'c'),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(operationArbitrary, { maxLength: 30 }), (operations) => {
      let data = createData();
      for (const [operation, challengeId, isOn] of operations) {
        data = { ...data, ...operation(data, 'trip-1', challengeId, isOn, context) };
      }
      const { challengeIds, checkedChallengeIds } = data.trips[0];
      expect(checkedChallengeIds).toEqual(
        [...new Set(checkedChallengeIds)].filter((id) => challengeIds.includes(id)),
      );
    }),
    { seed: 7 },
  );
});

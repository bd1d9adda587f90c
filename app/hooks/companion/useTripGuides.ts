import { findMicroChallenge, type MicroChallenge } from '../../catalog/guides';
import { useUserData } from '../../contexts/UserDataContext';
import {
  setChallengeAttached,
  setChallengeChecked,
  setDayBagPreset,
} from '../../domain/companion/tripGuides';
import type { Trip } from '../../types/userData';
import { useOptimisticSave } from '../useOptimisticSave';
import { useSave } from '../useSave';

type Toggle = [boolean, (isOn: boolean) => void];

/** Re-renders only when the result of `predicate` changes. False once the trip is deleted. */
function useTripPredicate(tripId: string, predicate: (trip: Trip) => boolean): boolean {
  return useUserData((data) => data.trips.some((trip) => trip.id === tripId && predicate(trip)));
}

export function useDayBagAttached(tripId: string, presetId: string): Toggle {
  const save = useSave();
  const isStored = useTripPredicate(tripId, (trip) => trip.dayBagPresetId === presetId);
  return useOptimisticSave(isStored, (isAttached) =>
    save((data, context) => setDayBagPreset(data, tripId, isAttached ? presetId : null, context)),
  );
}

export function useChallengeAttached(tripId: string, challengeId: string): Toggle {
  const save = useSave();
  const isStored = useTripPredicate(tripId, (trip) => trip.challengeIds.includes(challengeId));
  return useOptimisticSave(isStored, (isAttached) =>
    save((data, context) => setChallengeAttached(data, tripId, challengeId, isAttached, context)),
  );
}

export function useChallengeChecked(tripId: string, challengeId: string): Toggle {
  const save = useSave();
  const isStored = useTripPredicate(tripId, (trip) => trip.checkedChallengeIds.includes(challengeId));
  return useOptimisticSave(isStored, (isChecked) =>
    save((data, context) => setChallengeChecked(data, tripId, challengeId, isChecked, context)),
  );
}

/** Omits stored ids that this release does not have. */
export function findChallenges(challengeIds: string[]): MicroChallenge[] {
  return challengeIds.flatMap((challengeId) => findMicroChallenge(challengeId) ?? []);
}

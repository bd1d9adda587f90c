import type { ChangeContext, UserData, UserDataChange } from '../../types/userData';
import { updateTrip } from '../trips/updateTrip';

/** Adds `id` once, or removes it. The other ids keep their order. */
function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  if (!isMember) return ids.filter((otherId) => otherId !== id);
  return ids.includes(id) ? ids : [...ids, id];
}

/** A trip has at most one day bag. A null `presetId` removes it. */
export function setDayBagPreset(
  data: UserData,
  tripId: string,
  presetId: string | null,
  context: ChangeContext,
): UserDataChange {
  return updateTrip(data, tripId, () => ({ dayBagPresetId: presetId }), context);
}

/** Detaching a challenge also unchecks it. */
export function setChallengeAttached(
  data: UserData,
  tripId: string,
  challengeId: string,
  isAttached: boolean,
  context: ChangeContext,
): UserDataChange {
  return updateTrip(
    data,
    tripId,
    (trip) => ({
      challengeIds: setMembership(trip.challengeIds, challengeId, isAttached),
      checkedChallengeIds: isAttached
        ? trip.checkedChallengeIds
        : setMembership(trip.checkedChallengeIds, challengeId, false),
    }),
    context,
  );
}

/** A challenge that is not attached to the trip stays unchecked. */
export function setChallengeChecked(
  data: UserData,
  tripId: string,
  challengeId: string,
  isChecked: boolean,
  context: ChangeContext,
): UserDataChange {
  return updateTrip(
    data,
    tripId,
    (trip) => ({
      checkedChallengeIds: setMembership(
        trip.checkedChallengeIds,
        challengeId,
        isChecked && trip.challengeIds.includes(challengeId),
      ),
    }),
    context,
  );
}

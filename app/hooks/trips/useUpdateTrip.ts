import { updateTrip } from '../../domain/trips/updateTrip';
import type { Trip } from '../../types/userData';
import { useSave, useSilentSave } from '../useSave';

type GetFields = (trip: Trip) => Partial<Trip>;

/** Saves fields of one trip. `saveTripFieldsSilently` is for a Dialog, which shows a failure itself. */
export function useUpdateTrip(tripId: string) {
  const save = useSave();
  const saveSilently = useSilentSave();
  return {
    saveTripFields: (getFields: GetFields) =>
      save((data, context) => updateTrip(data, tripId, getFields, context)),
    saveTripFieldsSilently: (getFields: GetFields) =>
      saveSilently((data, context) => updateTrip(data, tripId, getFields, context)),
  };
}

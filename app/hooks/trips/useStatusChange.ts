import { useState } from 'react';
import { useRepository } from '../../contexts/UserDataContext';
import { countUnpackedItems, needsPackingWarning } from '../../domain/trips/tripStatus';
import type { TripStatus } from '../../types/userData';
import { useOptimisticSave } from '../useOptimisticSave';
import { useUpdateTrip } from './useUpdateTrip';

export interface PackingWarning {
  /** Null when the packing list is empty. */
  unpackedItemCount: number | null;
  onConfirm: () => Promise<boolean>;
  onClose: () => void;
}

/** `requestStatus` saves at once, unless the move needs confirmation: then it sets `warning`. */
export function useStatusChange(tripId: string, savedStatus: TripStatus) {
  const repository = useRepository();
  const { saveTripFields, saveTripFieldsSilently } = useUpdateTrip(tripId);
  const [shownStatus, saveStatus] = useOptimisticSave(savedStatus, (status) =>
    saveTripFields(() => ({ status })),
  );
  const [warning, setWarning] = useState<PackingWarning | null>(null);

  function requestStatus(status: TripStatus) {
    const unpackedItemCount = countUnpackedItems(repository.getSnapshot().data.checklist, tripId);
    if (needsPackingWarning(shownStatus, status, unpackedItemCount)) {
      setWarning({
        unpackedItemCount,
        onConfirm: () => saveTripFieldsSilently(() => ({ status })),
        onClose: () => setWarning(null),
      });
    } else if (status !== shownStatus) {
      saveStatus(status);
    }
  }

  return { shownStatus, requestStatus, warning };
}

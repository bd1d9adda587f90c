import { setStepChecked } from '../../domain/trips/planSteps';
import type { TripStep } from '../../types/userData';
import { useOptimisticSave } from '../useOptimisticSave';
import { useUpdateTrip } from '../trips/useUpdateTrip';

export function useStepChecked(tripId: string, step: TripStep) {
  const { saveTripFields } = useUpdateTrip(tripId);
  return useOptimisticSave(step.checked, (checked) =>
    saveTripFields((trip) => setStepChecked(trip, step.id, checked)),
  );
}

import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/ToastContext';
import { deleteStep, moveStep, upsertStep, type MoveDirection } from '../../domain/trips/planSteps';
import { createStepForPoint, type StepSlot } from '../../domain/trips/pointChoices';
import type { PointOfInterest } from '../../types/catalog';
import type { Trip, TripStep } from '../../types/userData';
import { useUpdateTrip } from '../trips/useUpdateTrip';
import { useShowUndo } from '../useShowUndo';

export function usePlanEditing(trip: Trip) {
  const { t } = useTranslation();
  const { saveTripFields, saveTripFieldsSilently } = useUpdateTrip(trip.id);
  const showToast = useShowToast();
  const showUndo = useShowUndo();

  function offerUndo(message: string, previousStep: TripStep) {
    const previousIndex = trip.steps.indexOf(previousStep);
    showUndo(message, () =>
      saveTripFieldsSilently((latestTrip) => upsertStep(latestTrip, previousStep, previousIndex)),
    );
  }

  function saveMove(step: TripStep, direction: MoveDirection) {
    void saveTripFields((latestTrip) => moveStep(latestTrip, step.id, direction));
  }

  async function saveDeletion(step: TripStep) {
    if (await saveTripFields((latestTrip) => deleteStep(latestTrip, step.id))) {
      offerUndo(t('planning.editor.stepDeleted'), step);
    }
  }

  async function savePoint(point: PointOfInterest, slot: StepSlot) {
    const replacedStep = trip.steps.find((step) => step.id === slot.id);
    const pointStep = createStepForPoint(trip, point, slot);
    if (!(await saveTripFields((latestTrip) => upsertStep(latestTrip, pointStep)))) return;
    if (replacedStep) offerUndo(t('planning.editor.stepSwapped'), replacedStep);
    else showToast({ message: t('planning.editor.stepAdded') });
  }

  return { saveMove, saveDeletion, savePoint };
}

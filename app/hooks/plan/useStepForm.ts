import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { upsertStep } from '../../domain/trips/planSteps';
import {
  createStepFromForm,
  isStepFormValid,
  stepDraftSchema,
  type StepForm,
} from '../../domain/trips/stepForm';
import type { Trip, TripStep } from '../../types/userData';
import { useDraft } from '../useDraft';
import { useStepText } from './useStepText';
import { useUpdateTrip } from '../trips/useUpdateTrip';

/** Edits `step`, or creates a step on `day` when `step` is undefined. */
export function useStepForm(trip: Trip, day: number, step?: TripStep) {
  const { createId } = useServices();
  const getStepText = useStepText(trip.scenarioId);
  const { saveTripFieldsSilently } = useUpdateTrip(trip.id);
  const [newStepId] = useState(createId);
  const [isRejected, setIsRejected] = useState(false);

  const original = step && { step, ...getStepText(step) };
  const draftId = step ? `trip-step:${trip.id}:${step.id}` : `trip-new-step:${trip.id}:${day}`;
  const {
    value: editedFields,
    setValue,
    discardDraft,
  } = useDraft(draftId, stepDraftSchema, { stepId: step?.id ?? newStepId });
  const form: StepForm = {
    heading: original?.heading ?? '',
    description: original?.description ?? '',
    day,
    timeOfDay: step?.timeOfDay ?? 'afternoon',
    ...editedFields,
  };

  async function saveStep() {
    const isSaved = await saveTripFieldsSilently((latestTrip) =>
      upsertStep(latestTrip, createStepFromForm(form, original)),
    );
    if (isSaved) discardDraft();
    return isSaved;
  }

  function submitForm() {
    const isValid = isStepFormValid(form);
    setIsRejected(!isValid);
    return isValid ? saveStep() : undefined;
  }

  return {
    form,
    isHeadingMissing: isRejected && form.heading.trim() === '',
    changeForm: (fields: Partial<StepForm>) => setValue({ ...editedFields, ...fields }),
    submitForm,
    discardDraft,
  };
}

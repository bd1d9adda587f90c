import * as v from 'valibot';
import { TIMES_OF_DAY } from '../../types/plan';
import { MAX_LENGTHS, type TripStep } from '../../types/userData';
import { fitsLength, isValidName } from '../text';

/** A draft holds only edited fields, so an old one does not undo a later move of its step. */
export const stepDraftSchema = v.object({
  stepId: v.string(),
  heading: v.exactOptional(v.string()),
  description: v.exactOptional(v.string()),
  day: v.exactOptional(v.number()),
  timeOfDay: v.exactOptional(v.picklist(TIMES_OF_DAY)),
});

export type StepForm = Required<v.InferOutput<typeof stepDraftSchema>>;

/** A stored step with the text that the interface shows for it. */
interface DisplayedStep {
  step: TripStep;
  heading: string;
  description: string;
}

export function isStepFormValid(form: StepForm): boolean {
  return (
    isValidName(form.heading, MAX_LENGTHS.stepHeading) && fitsLength(form.description, MAX_LENGTHS.stepNote)
  );
}

/** Text that is unchanged from `original` stays stored as a key, so it still follows the language. */
export function createStepFromForm(form: StepForm, original?: DisplayedStep): TripStep {
  const heading = form.heading.trim();
  const description = form.description.trim();
  return {
    id: form.stepId,
    day: form.day,
    timeOfDay: form.timeOfDay,
    heading: heading === original?.heading ? original.step.heading : { kind: 'custom', text: heading },
    sentenceId: original?.step.sentenceId ?? null,
    note: description === original?.description ? original.step.note : description,
    checked: original?.step.checked ?? false,
  };
}

// Each function returns trip fields for updateTrip, with steps ordered by day and time of day.
import { TIMES_OF_DAY } from '../../types/plan';
import type { Trip, TripStep } from '../../types/userData';
import { upsertRecord } from '../records';

type PlanFields = Pick<Trip, 'steps' | 'isPlanEdited'>;
export type MoveDirection = 'earlier' | 'later';

const getTimeIndex = (step: TripStep) => TIMES_OF_DAY.indexOf(step.timeOfDay);

/** The sort is stable, so steps at the same time keep their order. */
function createEditedPlan(steps: TripStep[]): PlanFields {
  return {
    steps: [...steps].sort(
      (first, second) => first.day - second.day || getTimeIndex(first) - getTimeIndex(second),
    ),
    isPlanEdited: true,
  };
}

export function setStepChecked(trip: Trip, stepId: string, checked: boolean): Pick<Trip, 'steps'> {
  return { steps: trip.steps.map((step) => (step.id === stepId ? { ...step, checked } : step)) };
}

/** Replaces the step with the same id, else inserts at `insertIndex`. A `day` past the plan becomes its last day. */
export function upsertStep(trip: Trip, step: TripStep, insertIndex = trip.steps.length): PlanFields {
  const savedStep = { ...step, day: Math.max(1, Math.min(step.day, trip.dayTitleIds.length)) };
  return createEditedPlan(upsertRecord(trip.steps, savedStep, insertIndex));
}

export function deleteStep(trip: Trip, stepId: string): PlanFields {
  return createEditedPlan(trip.steps.filter((step) => step.id !== stepId));
}

const MOVE_OFFSETS = { earlier: -1, later: 1 };

export function canMoveStep(trip: Trip, step: TripStep, direction: MoveDirection): boolean {
  const offset = MOVE_OFFSETS[direction];
  const adjacentStep = trip.steps[trip.steps.indexOf(step) + offset];
  return adjacentStep !== undefined || trip.dayTitleIds[step.day - 1 + offset] !== undefined;
}

/**
 * Within a day, the step exchanges its index and time of day with the adjacent step. From either end of
 * a day, it moves to the nearer end of the adjacent day.
 */
export function moveStep(trip: Trip, stepId: string, direction: MoveDirection): Partial<PlanFields> {
  const steps = [...trip.steps];
  const index = steps.findIndex(({ id }) => id === stepId);
  const step = steps[index];
  if (!step || !canMoveStep(trip, step, direction)) return {};

  const offset = MOVE_OFFSETS[direction];
  const adjacentStep = steps[index + offset];
  if (adjacentStep?.day === step.day) {
    steps[index] = { ...adjacentStep, timeOfDay: step.timeOfDay };
    steps[index + offset] = { ...step, timeOfDay: adjacentStep.timeOfDay };
  } else {
    const day = step.day + offset;
    steps[index] = {
      ...step,
      day,
      timeOfDay: adjacentStep?.day === day ? adjacentStep.timeOfDay : step.timeOfDay,
    };
  }
  return createEditedPlan(steps);
}

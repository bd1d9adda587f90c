import type { PointOfInterest } from '../../types/catalog';
import type { TimeOfDay } from '../../types/plan';
import type { Trip, TripStep } from '../../types/userData';
import { createPointStep } from '../plans/createPointStep';
import { getVisitTimes } from '../plans/visitTimes';

export interface PointChoice {
  point: PointOfInterest;
  /** The day on which the plan already visits the point. */
  plannedDay?: number;
}

/** The step that a point will become: an existing step for a swap, or a new id and a day. */
export interface StepSlot {
  id: string;
  day: number;
  timeOfDay?: TimeOfDay;
}

/** Lists every point except the one in `slot`, with those that the plan lacks first. */
export function getPointChoices(
  points: PointOfInterest[],
  steps: TripStep[],
  slot: StepSlot,
): Record<'indoor' | 'outdoor', PointChoice[]> {
  const choices = points.flatMap((point) => {
    const visits = steps.filter(({ heading }) => heading.kind === 'point' && heading.name === point.name);
    return visits.some((step) => step.id === slot.id) ? [] : [{ point, plannedDay: visits[0]?.day }];
  });
  choices.sort((first, second) => (first.plannedDay ?? 0) - (second.plannedDay ?? 0));
  return {
    indoor: choices.filter(({ point }) => point.tags.includes('indoor')),
    outdoor: choices.filter(({ point }) => !point.tags.includes('indoor')),
  };
}

/** Keeps `slot.timeOfDay` when `point` can be visited then, else takes the point's preferred time. */
export function createStepForPoint(trip: Trip, point: PointOfInterest, slot: StepSlot): TripStep {
  const visitTimes = getVisitTimes(point);
  const timeOfDay = visitTimes.find((time) => time === slot.timeOfDay) ?? visitTimes[0] ?? 'morning';
  const usedSentenceIds = trip.steps.flatMap((step) => step.sentenceId ?? []);
  return {
    ...createPointStep(point, slot.day, timeOfDay, usedSentenceIds),
    id: slot.id,
    note: null,
    checked: false,
  };
}

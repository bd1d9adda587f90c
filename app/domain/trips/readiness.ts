import type { ChecklistItem, ChecklistKind, Trip, UserData } from '../../types/userData';
import { getTripRecords } from './tripRecords';

/** Key order breaks a tie for the next best action. */
export const READINESS_WEIGHTS = { packing: 40, documents: 30, startDate: 15, budget: 15 } as const;
export type ReadinessPart = keyof typeof READINESS_WEIGHTS;

type ReadinessData = Pick<UserData, 'checklist' | 'budget'>;

function getCheckedFraction(items: ChecklistItem[], list: ChecklistKind): number {
  const listItems = items.filter((item) => item.list === list);
  return listItems.length === 0 ? 0 : listItems.filter((item) => item.checked).length / listItems.length;
}

/** Returns the exact points that each part has earned. */
export function getReadinessPoints(trip: Trip, data: ReadinessData): Record<ReadinessPart, number> {
  const items = getTripRecords(data.checklist, trip.id);
  return {
    packing: READINESS_WEIGHTS.packing * getCheckedFraction(items, 'packing'),
    documents: READINESS_WEIGHTS.documents * getCheckedFraction(items, 'documents'),
    startDate: trip.startDate === null ? 0 : READINESS_WEIGHTS.startDate,
    budget: getTripRecords(data.budget, trip.id).length === 0 ? 0 : READINESS_WEIGHTS.budget,
  };
}

/** Rounds to a whole number, and reaches `maximum` only when `value` does. */
export function roundProgress(value: number, maximum: number): number {
  return value >= maximum ? maximum : Math.min(maximum - 1, Math.round(value));
}

export function getReadiness(trip: Trip, data: ReadinessData): number {
  const { packing, documents, startDate, budget } = getReadinessPoints(trip, data);
  return roundProgress(packing + documents + startDate + budget, 100);
}

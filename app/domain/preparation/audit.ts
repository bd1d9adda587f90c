import type { ChecklistItem, ChecklistKind, Trip, UserData } from '../../types/userData';
import { getReadinessPoints, READINESS_WEIGHTS, roundProgress, type ReadinessPart } from '../trips/readiness';
import { getTripRecords } from '../trips/tripRecords';

export interface ChecklistProgress {
  checkedCount: number;
  itemCount: number;
  /** A whole number that is 100 only when every item is checked. */
  percent: number;
}

export interface TripAudit {
  /** Whole points, for display. */
  points: Record<ReadinessPart, number>;
  progress: Record<ChecklistKind, ChecklistProgress>;
  /** Most unearned points first, so the first part is the next best action. */
  missingParts: ReadinessPart[];
  missingEssentials: ChecklistItem[];
}

const READINESS_PARTS = Object.keys(READINESS_WEIGHTS) as ReadinessPart[];
/** Unearned points that differ by less than this are a floating-point tie. */
const TIE_TOLERANCE = 1e-9;

export function getChecklistProgress(tripItems: ChecklistItem[], list: ChecklistKind): ChecklistProgress {
  const items = tripItems.filter((item) => item.list === list);
  const checkedCount = items.filter((item) => item.checked).length;
  const percent = items.length === 0 ? 0 : roundProgress((100 * checkedCount) / items.length, 100);
  return { checkedCount, itemCount: items.length, percent };
}

export function getMissingEssentials(items: ChecklistItem[]): ChecklistItem[] {
  return items.filter((item) => item.essential && !item.checked);
}

/** When both checklists have fractional points, documents absorb the rounding so that the parts total the score. */
function roundPoints(points: Record<ReadinessPart, number>): Record<ReadinessPart, number> {
  const packing = roundProgress(points.packing, READINESS_WEIGHTS.packing);
  if (Number.isInteger(points.documents)) return { ...points, packing };
  const documents = Math.round(points.packing + points.documents) - packing;
  return { ...points, packing, documents: Math.min(documents, READINESS_WEIGHTS.documents - 1) };
}

export function auditTrip(trip: Trip, data: Pick<UserData, 'checklist' | 'budget'>): TripAudit {
  const items = getTripRecords(data.checklist, trip.id);
  const exactPoints = getReadinessPoints(trip, data);
  const getUnearnedPoints = (part: ReadinessPart) => READINESS_WEIGHTS[part] - exactPoints[part];

  function compareParts(left: ReadinessPart, right: ReadinessPart): number {
    const difference = getUnearnedPoints(right) - getUnearnedPoints(left);
    const isTie = Math.abs(difference) < TIE_TOLERANCE;
    return isTie ? READINESS_PARTS.indexOf(left) - READINESS_PARTS.indexOf(right) : difference;
  }

  return {
    points: roundPoints(exactPoints),
    progress: {
      packing: getChecklistProgress(items, 'packing'),
      documents: getChecklistProgress(items, 'documents'),
    },
    missingParts: READINESS_PARTS.filter((part) => getUnearnedPoints(part) > 0).sort(compareParts),
    missingEssentials: getMissingEssentials(items),
  };
}

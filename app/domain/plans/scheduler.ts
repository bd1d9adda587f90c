import type { PointDuration, PointOfInterest } from '../../types/catalog';
import type { TimeOfDay } from '../../types/plan';
import { hasFullDayVisit, type Visit } from './outline';
import { getVisitTimes } from './visitTimes';

/** The share of a day that a visit takes, in quarters. */
export const DURATION_LOADS: Record<PointDuration, number> = { short: 1, halfDay: 2, fullDay: 4 };

export interface DayLimits {
  times: TimeOfDay[];
  /** The maximum sum of `DURATION_LOADS`. */
  maxLoad: number;
  maxVisitCount: number;
  /** The maximum distance, in `pointsOfInterest` indexes, between the day's first visit and any other. */
  maxIndexDistance: number;
}

export const FULL_DAY_LIMITS: DayLimits = {
  times: ['morning', 'midday', 'afternoon', 'dusk', 'evening'],
  maxLoad: 4,
  maxVisitCount: 3,
  maxIndexDistance: 2,
};

/** Assigns the points of one scenario to the days of one plan, each point at most once. */
export interface Scheduler {
  getUnusedPoints(): PointOfInterest[];
  /** Schedules the first unused candidate that fits. Returns that visit, or no visit when none fits. */
  startDay(candidates: PointOfInterest[], limits: DayLimits): Visit[];
  /** Returns `visits` plus the unused candidates that fit, nearest to the first visit first. */
  extendDay(visits: Visit[], candidates: PointOfInterest[], limits: DayLimits): Visit[];
  /** Runs `startDay`, then `extendDay`. */
  scheduleDay(candidates: PointOfInterest[], limits: DayLimits): Visit[];
  /** Schedules the first unused candidate at `timeOfDay`. The caller ensures that the time suits every candidate. */
  scheduleAt(candidates: PointOfInterest[], timeOfDay: TimeOfDay): Visit[];
}

export function sumLoads(visits: Visit[]): number {
  return visits.reduce((sum, { point }) => sum + DURATION_LOADS[point.duration], 0);
}

/** A half-day visit runs into midday, so the two cannot share a day. */
function overlapsAtMidday(visits: Visit[]): boolean {
  return (
    visits.some((visit) => visit.timeOfDay === 'midday') &&
    visits.some((visit) => visit.point.duration === 'halfDay')
  );
}

function findVisitTime(point: PointOfInterest, visits: Visit[], limits: DayLimits): TimeOfDay | undefined {
  const load = sumLoads(visits) + DURATION_LOADS[point.duration];
  const sharesFullDay = visits.length > 0 && (point.duration === 'fullDay' || hasFullDayVisit(visits));
  if (visits.length >= limits.maxVisitCount || load > limits.maxLoad || sharesFullDay) {
    return undefined;
  }
  return getVisitTimes(point).find(
    (timeOfDay) =>
      limits.times.includes(timeOfDay) &&
      !visits.some((visit) => visit.timeOfDay === timeOfDay) &&
      !overlapsAtMidday([...visits, { point, timeOfDay }]),
  );
}

export function createScheduler(points: PointOfInterest[]): Scheduler {
  const usedPoints = new Set<PointOfInterest>();
  const isUnused = (point: PointOfInterest) => !usedPoints.has(point);

  function createVisit(point: PointOfInterest, timeOfDay: TimeOfDay): Visit {
    usedPoints.add(point);
    return { point, timeOfDay };
  }

  function startDay(candidates: PointOfInterest[], limits: DayLimits): Visit[] {
    for (const point of candidates) {
      const timeOfDay = isUnused(point) && findVisitTime(point, [], limits);
      if (timeOfDay) {
        return [createVisit(point, timeOfDay)];
      }
    }
    return [];
  }

  function extendDay(visits: Visit[], candidates: PointOfInterest[], limits: DayLimits): Visit[] {
    const firstVisit = visits[0];
    if (!firstVisit) {
      return visits;
    }
    const firstIndex = points.indexOf(firstVisit.point);
    const getIndexDistance = (point: PointOfInterest) => Math.abs(points.indexOf(point) - firstIndex);
    const neighbors = candidates
      .filter((point) => isUnused(point) && getIndexDistance(point) <= limits.maxIndexDistance)
      .sort((first, second) => getIndexDistance(first) - getIndexDistance(second));

    const extendedVisits = [...visits];
    for (const point of neighbors) {
      const timeOfDay = findVisitTime(point, extendedVisits, limits);
      if (timeOfDay) {
        extendedVisits.push(createVisit(point, timeOfDay));
      }
    }
    return extendedVisits;
  }

  return {
    getUnusedPoints: () => points.filter(isUnused),
    startDay,
    extendDay,
    scheduleDay: (candidates, limits) => extendDay(startDay(candidates, limits), candidates, limits),
    scheduleAt: (candidates, timeOfDay) => {
      const point = candidates.find(isUnused);
      return point ? [createVisit(point, timeOfDay)] : [];
    },
  };
}

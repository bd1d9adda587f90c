import type { PointOfInterest } from '../../types/catalog';
import type { TimeOfDay } from '../../types/plan';

export interface Visit {
  point: PointOfInterest;
  timeOfDay: TimeOfDay;
}

/** One day of a plan before dishes, filler activities and sentences are chosen. */
export interface DayOutline {
  visits: Visit[];
  /** Activity ids that the variant requires, such as the arrival or a midday rest. */
  fixedActivities?: Partial<Record<TimeOfDay, string>>;
  /** Times at which a dish may be added, in descending preference. */
  dishTimes: TimeOfDay[];
  /** Defaults to 1. */
  maxDishCount?: number;
  /** Times that receive a filler activity while they are free, in descending priority. */
  fillerTimes: TimeOfDay[];
  /** Defaults to a title derived from `visits`. */
  titleId?: string;
}

export interface PlanOutline {
  days: DayOutline[];
  noticeId?: string;
}

export function hasFullDayVisit(visits: Visit[]): boolean {
  return visits.some((visit) => visit.point.duration === 'fullDay');
}

/** Returns the outline of a day without travel. A full-day outing leaves only dusk and the evening free. */
export function outlineSightseeingDay(visits: Visit[]): DayOutline {
  return hasFullDayVisit(visits)
    ? { visits, dishTimes: ['evening', 'dusk'], fillerTimes: ['evening', 'dusk'] }
    : {
        visits,
        dishTimes: ['midday', 'evening', 'afternoon'],
        fillerTimes: ['morning', 'afternoon', 'evening'],
      };
}

/** Returns the points that take neither high effort nor a full day. */
export function getLightPoints(points: PointOfInterest[]): PointOfInterest[] {
  return points.filter((point) => point.effort !== 'high' && point.duration !== 'fullDay');
}

import type { PointCategory, PointOfInterest } from '../../types/catalog';
import {
  getLightPoints,
  hasFullDayVisit,
  outlineSightseeingDay,
  type DayOutline,
  type PlanOutline,
  type Visit,
} from './outline';
import { createScheduler, FULL_DAY_LIMITS, type DayLimits } from './scheduler';

const ARRIVAL_LIMITS: DayLimits = {
  times: ['midday', 'afternoon', 'dusk', 'evening'],
  maxLoad: 3,
  maxVisitCount: 2,
  maxIndexDistance: 2,
};
const DEPARTURE_LIMITS: DayLimits = {
  times: ['morning', 'midday'],
  maxLoad: 3,
  maxVisitCount: 2,
  maxIndexDistance: 2,
};
const REST_LIMITS: DayLimits = { times: ['afternoon'], maxLoad: 2, maxVisitCount: 1, maxIndexDistance: 0 };

const RESTFUL_CATEGORIES: PointCategory[] = [
  'baths',
  'garden',
  'park',
  'beach',
  'lake',
  'river',
  'waterfront',
  'square',
  'village',
];
const WEEK_SIGHTSEEING_DAY_COUNT = 4;

function outlineArrivalDay(visits: Visit[]): DayOutline {
  return {
    visits,
    fixedActivities: { morning: 'arrival' },
    dishTimes: ['evening', 'midday', 'afternoon'],
    fillerTimes: ['afternoon', 'evening'],
    titleId: 'arrival',
  };
}

function outlineDepartureDay(visits: Visit[]): DayOutline {
  return {
    visits,
    fixedActivities: { afternoon: 'departure' },
    dishTimes: ['midday', 'morning'],
    fillerTimes: ['morning', 'midday'],
    titleId: 'departure',
  };
}

function outlineRestDay(visits: Visit[]): DayOutline {
  return {
    visits,
    fixedActivities: { morning: 'restDay' },
    dishTimes: ['midday', 'afternoon'],
    fillerTimes: ['afternoon', 'evening'],
    titleId: 'rest',
  };
}

export function outlineOneDay(points: PointOfInterest[]): PlanOutline {
  const visits = createScheduler(points).scheduleDay(points, { ...FULL_DAY_LIMITS, maxIndexDistance: 4 });
  const day = outlineSightseeingDay(visits);
  const overrides: Partial<DayOutline> = hasFullDayVisit(visits)
    ? { fixedActivities: { dawn: 'earlyStart' }, fillerTimes: ['evening'] }
    : { maxDishCount: 2 };
  return { days: [{ ...day, ...overrides }] };
}

export function outlineWeekend(points: PointOfInterest[]): PlanOutline {
  const scheduler = createScheduler(points);
  const lightPoints = getLightPoints(points);
  // A signature sight that is too demanding for a travel day takes day 1, and the arrival precedes the plan.
  const isSignatureLight = lightPoints[0] === points[0];
  const firstDay = isSignatureLight
    ? outlineArrivalDay(scheduler.scheduleDay(lightPoints, ARRIVAL_LIMITS))
    : outlineSightseeingDay(scheduler.scheduleDay(points, FULL_DAY_LIMITS));
  return {
    days: [firstDay, outlineDepartureDay(scheduler.scheduleDay(lightPoints, DEPARTURE_LIMITS))],
    noticeId: isSignatureLight ? undefined : 'arriveNightBefore',
  };
}

export function outlineThreeDays(points: PointOfInterest[]): PlanOutline {
  const scheduler = createScheduler(points);
  const lightPoints = getLightPoints(points);
  // The middle day is scheduled first, so that it has the signature sight.
  const middleDay = outlineSightseeingDay(scheduler.scheduleDay(points, FULL_DAY_LIMITS));
  const arrivalDay = outlineArrivalDay(scheduler.scheduleDay(lightPoints, ARRIVAL_LIMITS));
  const departureDay = outlineDepartureDay(scheduler.scheduleDay(lightPoints, DEPARTURE_LIMITS));
  return { days: [arrivalDay, middleDay, departureDay] };
}

export function outlineSevenDays(points: PointOfInterest[]): PlanOutline {
  const scheduler = createScheduler(points);
  // The three light days take one point each, never the signature sight, before the other days share the rest.
  const lightPoints = getLightPoints(points.slice(1));
  const easyPoints = lightPoints.filter((point) => point.effort === 'low');
  const shortPoints = easyPoints.filter((point) => point.duration === 'short');
  const restfulPoints = easyPoints.filter((point) => RESTFUL_CATEGORIES.includes(point.category));
  const arrivalDay = outlineArrivalDay(scheduler.startDay([...shortPoints, ...lightPoints], ARRIVAL_LIMITS));
  const departureDay = outlineDepartureDay(
    scheduler.startDay([...shortPoints, ...lightPoints], DEPARTURE_LIMITS),
  );
  const restDay = outlineRestDay(scheduler.startDay(restfulPoints, REST_LIMITS));

  const sightseeingDays: DayOutline[] = [];
  for (let remainingDayCount = WEEK_SIGHTSEEING_DAY_COUNT; remainingDayCount > 0; remainingDayCount -= 1) {
    const evenShare = Math.ceil(scheduler.getUnusedPoints().length / remainingDayCount);
    const maxVisitCount = Math.min(evenShare, FULL_DAY_LIMITS.maxVisitCount);
    sightseeingDays.push(
      outlineSightseeingDay(
        scheduler.scheduleDay(points, { ...FULL_DAY_LIMITS, maxVisitCount, maxIndexDistance: 3 }),
      ),
    );
  }
  return {
    days: [arrivalDay, ...sightseeingDays.slice(0, 2), restDay, ...sightseeingDays.slice(2), departureDay],
  };
}

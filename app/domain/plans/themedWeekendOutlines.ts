import type { PointOfInterest } from '../../types/catalog';
import { LEVEL_RANKS } from '../levels';
import {
  hasFullDayVisit,
  outlineSightseeingDay,
  type DayOutline,
  type PlanOutline,
  type Visit,
} from './outline';
import {
  createScheduler,
  DURATION_LOADS,
  FULL_DAY_LIMITS,
  sumLoads,
  type DayLimits,
  type Scheduler,
} from './scheduler';
import { isOpenAtTwilight } from './visitTimes';

const LOW_ENERGY_LIMITS: DayLimits = {
  times: ['midday', 'afternoon', 'dusk'],
  maxLoad: 3,
  maxVisitCount: 2,
  maxIndexDistance: 2,
};
const ACTIVE_LIMITS: DayLimits = {
  ...FULL_DAY_LIMITS,
  times: ['morning', 'afternoon', 'dusk'],
  maxIndexDistance: 3,
};
const NO_CROWD_LIMITS: DayLimits = {
  ...FULL_DAY_LIMITS,
  times: ['morning', 'afternoon', 'dusk'],
  maxVisitCount: 2,
  maxIndexDistance: 3,
};
const FAMILY_LIMITS: DayLimits = {
  times: ['morning', 'afternoon'],
  maxLoad: 4,
  maxVisitCount: 2,
  maxIndexDistance: 3,
};

/** Schedules two days, and gives the second its first visit before the first takes any more. */
function scheduleTwoDays(
  scheduler: Scheduler,
  candidates: PointOfInterest[],
  limits: DayLimits,
): [Visit[], Visit[]] {
  const firstVisits = scheduler.startDay(candidates, limits);
  const hasSurplusPoints = candidates.length > limits.maxVisitCount + 1;
  if (hasSurplusPoints) {
    return [scheduler.extendDay(firstVisits, candidates, limits), scheduler.scheduleDay(candidates, limits)];
  }
  const secondVisits = scheduler.startDay(candidates, limits);
  return [
    scheduler.extendDay(firstVisits, candidates, limits),
    scheduler.extendDay(secondVisits, candidates, limits),
  ];
}

export function outlineLowEnergy(points: PointOfInterest[]): PlanOutline {
  const easyPoints = points.filter((point) => point.effort === 'low' && point.duration !== 'fullDay');
  const visitsByDay = scheduleTwoDays(createScheduler(points), easyPoints, LOW_ENERGY_LIMITS);
  return {
    days: visitsByDay.map((visits, dayIndex) => ({
      visits,
      fixedActivities: { morning: dayIndex === 0 ? 'lateStart' : 'slowBreakfast' },
      dishTimes: ['evening', 'midday', 'afternoon'],
      fillerTimes: ['afternoon', 'evening'],
    })),
    noticeId: visitsByDay.some((visits) => visits.length === 0) ? 'fewEasySights' : undefined,
  };
}

function compareDemand(first: PointOfInterest, second: PointOfInterest): number {
  return (
    LEVEL_RANKS[second.effort] - LEVEL_RANKS[first.effort] ||
    Number(first.tags.includes('indoor')) - Number(second.tags.includes('indoor')) ||
    DURATION_LOADS[second.duration] - DURATION_LOADS[first.duration]
  );
}

export function outlineActive(points: PointOfInterest[]): PlanOutline {
  const scheduler = createScheduler(points);
  const candidates = [...points].sort(compareDemand);
  const outdoorPoints = candidates.filter((point) => !point.tags.includes('indoor'));
  const morningLimits: DayLimits = { ...ACTIVE_LIMITS, times: ['morning'] };
  const firstVisits = scheduler.startDay(candidates, morningLimits);
  const secondVisits = scheduler.startDay(candidates, morningLimits);
  const outlineDay = (startVisits: Visit[]) => {
    const visits = scheduler.extendDay(startVisits, outdoorPoints, ACTIVE_LIMITS);
    // Indoor points are added only when the outdoor ones fill less than half a day.
    const isUnderfilled = sumLoads(visits) < DURATION_LOADS.halfDay;
    return outlineSightseeingDay(
      isUnderfilled ? scheduler.extendDay(visits, candidates, ACTIVE_LIMITS) : visits,
    );
  };
  return {
    days: [
      outlineDay(firstVisits),
      { ...outlineDay(secondVisits), fixedActivities: { evening: 'recovery' } },
    ],
    noticeId: points.every((point) => point.effort === 'low') ? 'noDemandingSights' : undefined,
  };
}

export function outlineNoCrowd(points: PointOfInterest[]): PlanOutline {
  const scheduler = createScheduler(points);
  const quietPoints = points.filter((point) => !point.tags.includes('busy'));
  const dawnPoints = points.filter(
    (point) => point.tags.includes('busy') && point.duration === 'short' && isOpenAtTwilight(point),
  );
  const visitsByDay = scheduleTwoDays(scheduler, quietPoints, NO_CROWD_LIMITS);
  return {
    days: visitsByDay.map((visits) =>
      outlineSightseeingDay(
        sumLoads(visits) < NO_CROWD_LIMITS.maxLoad
          ? [...scheduler.scheduleAt(dawnPoints, 'dawn'), ...visits]
          : visits,
      ),
    ),
    noticeId: visitsByDay.some((visits) => visits.length === 0) ? 'fewQuietSights' : undefined,
  };
}

function outlineFamilyDay(visits: Visit[], dayIndex: number): DayOutline {
  return {
    visits,
    fixedActivities: { midday: dayIndex === 0 ? 'middayRest' : 'middayQuietHour' },
    dishTimes: hasFullDayVisit(visits) ? ['evening'] : ['evening', 'afternoon'],
    fillerTimes: hasFullDayVisit(visits) ? ['evening'] : ['morning', 'afternoon', 'evening'],
  };
}

export function outlineFamilyEasy(points: PointOfInterest[], isFamilyFriendly: boolean): PlanOutline {
  const familyPoints = points.filter((point) => point.tags.includes('family') && point.effort !== 'high');
  const visitsByDay = scheduleTwoDays(createScheduler(points), familyPoints, FAMILY_LIMITS);
  const days = visitsByDay.map(outlineFamilyDay);
  if (!isFamilyFriendly) {
    return { days, noticeId: 'notFamilyFriendly' };
  }
  return {
    days,
    noticeId: visitsByDay.some((visits) => visits.length === 0) ? 'fewFamilySights' : undefined,
  };
}

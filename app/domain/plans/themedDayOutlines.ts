import type { PointCategory, PointOfInterest } from '../../types/catalog';
import { getLightPoints, type PlanOutline } from './outline';
import { createScheduler, FULL_DAY_LIMITS, type DayLimits } from './scheduler';
import { isOpenAtTwilight } from './visitTimes';

const RAINY_LIMITS: DayLimits = { ...FULL_DAY_LIMITS, maxIndexDistance: Infinity };
/** Three visits leave the day's fourth step for lunch. */
const PHOTO_LIMITS: DayLimits = {
  times: ['morning', 'afternoon'],
  maxLoad: 5,
  maxVisitCount: 3,
  maxIndexDistance: 4,
};
const FOOD_LIMITS: DayLimits = {
  times: ['morning', 'afternoon', 'evening'],
  maxLoad: 4,
  maxVisitCount: 2,
  maxIndexDistance: Infinity,
};

const STROLL_CATEGORIES: PointCategory[] = [
  'district',
  'square',
  'village',
  'waterfront',
  'park',
  'garden',
  'lake',
  'river',
  'beach',
];

export function outlineRainyDay(points: PointOfInterest[]): PlanOutline {
  const indoorPoints = points.filter((point) => point.tags.includes('indoor'));
  const visits = createScheduler(points).scheduleDay(indoorPoints, RAINY_LIMITS);
  const isFullDay = visits[0]?.point.duration === 'fullDay';
  return {
    days: [
      {
        visits,
        dishTimes: isFullDay ? ['evening'] : ['midday', 'evening'],
        fillerTimes: isFullDay ? ['evening'] : ['morning', 'afternoon', 'evening'],
        titleId: 'rainyDay',
      },
    ],
    noticeId: indoorPoints.length < 2 ? 'fewIndoorSights' : undefined,
  };
}

export function outlinePhotoWalk(points: PointOfInterest[]): PlanOutline {
  const scheduler = createScheduler(points);
  const walkablePoints = getLightPoints(points).filter((point) => point.category !== 'memorial');
  const photoPoints = walkablePoints.filter((point) => point.tags.includes('photo'));
  const twilightPoints = [...photoPoints, ...walkablePoints].filter(isOpenAtTwilight);
  const viewpoints = twilightPoints.filter((point) => point.category === 'viewpoint');

  const duskVisits = scheduler.scheduleAt(viewpoints, 'dusk');
  const dawnVisits = scheduler.scheduleAt(twilightPoints, 'dawn');
  const twilightVisits = [
    ...dawnVisits,
    ...(duskVisits.length > 0 ? duskVisits : scheduler.scheduleAt(twilightPoints, 'dusk')),
  ];
  const visits =
    twilightVisits.length > 0
      ? scheduler.extendDay(twilightVisits, photoPoints, PHOTO_LIMITS)
      : scheduler.scheduleDay(photoPoints, { ...PHOTO_LIMITS, maxLoad: 4 });
  const usedTimes = visits.map((visit) => visit.timeOfDay);
  return {
    days: [
      {
        visits,
        fixedActivities: {
          dawn: usedTimes.includes('dawn') ? undefined : 'firstLight',
          dusk: usedTimes.includes('dusk') ? undefined : 'lastLight',
        },
        dishTimes: ['midday'],
        fillerTimes: ['morning', 'afternoon'],
        titleId: 'photoWalk',
      },
    ],
    noticeId: twilightVisits.length < 2 ? 'fewTwilightSights' : undefined,
  };
}

export function outlineFoodDay(points: PointOfInterest[], dishCount: number): PlanOutline {
  const lightPoints = getLightPoints(points);
  const foodPoints = [
    ...lightPoints.filter((point) => point.category === 'market'),
    ...lightPoints.filter((point) => point.category === 'vineyard'),
  ];
  const strollPoints = lightPoints.filter(
    (point) =>
      point.effort === 'low' && STROLL_CATEGORIES.includes(point.category) && !point.tags.includes('evening'),
  );
  const visits = createScheduler(points).scheduleDay(foodPoints.length > 0 ? foodPoints : strollPoints, {
    ...FOOD_LIMITS,
    maxVisitCount: foodPoints.length > 0 ? FOOD_LIMITS.maxVisitCount : 1,
  });
  return {
    days: [
      {
        visits,
        dishTimes: ['midday', 'evening', 'afternoon', 'morning', 'dusk'],
        maxDishCount: dishCount,
        fillerTimes: ['morning', 'evening', 'afternoon'],
        titleId: 'foodSlow',
      },
    ],
    noticeId: foodPoints.length === 0 ? 'noMarket' : undefined,
  };
}

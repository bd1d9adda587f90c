import type { PointCategory, PointOfInterest } from '../../types/catalog';
import type { TimeOfDay } from '../../types/plan';

/** Categories that are unsafe, closed or inappropriate in poor light, whatever the point's tags say. */
const DAYLIGHT_CATEGORIES: PointCategory[] = [
  'summit',
  'gorge',
  'cave',
  'ropeSport',
  'waterSport',
  'memorial',
  'museum',
  'gallery',
  'workshop',
  'market',
  'animalPark',
  'themePark',
  'cableCar',
  'railway',
  'boatTrip',
  'baths',
  'cycleRoute',
];

/** Returns whether `point` may be scheduled at dawn or dusk. */
export function isOpenAtTwilight({ category, duration, effort, tags }: PointOfInterest): boolean {
  return (
    tags.includes('anyHour') &&
    !tags.includes('indoor') &&
    !tags.includes('evening') &&
    effort !== 'high' &&
    (duration === 'short' || (duration === 'halfDay' && effort === 'low')) &&
    !DAYLIGHT_CATEGORIES.includes(category)
  );
}

/** Returns the times at which a visit to `point` may start, in descending preference. */
export function getVisitTimes(point: PointOfInterest): TimeOfDay[] {
  const { category, duration, effort, tags } = point;
  if (tags.includes('evening')) {
    return ['evening'];
  }
  if (duration === 'fullDay' || effort === 'high' || (category === 'summit' && duration === 'halfDay')) {
    return ['morning'];
  }
  if (category === 'market') {
    return ['morning', 'midday'];
  }
  const daytimes: TimeOfDay[] =
    category === 'vineyard' || category === 'baths' ? ['afternoon', 'morning'] : ['morning', 'afternoon'];
  // A mosque is closed to visitors during the midday prayer.
  if (duration === 'halfDay' || category === 'mosque') {
    return daytimes;
  }
  return isOpenAtTwilight(point) ? [...daytimes, 'dusk', 'midday', 'dawn'] : [...daytimes, 'midday'];
}

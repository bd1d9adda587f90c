import type { Coordinate } from '../../types/catalog';
import { getDistanceKm } from '../distance';

export function sortByDistance<Item extends Coordinate>(items: readonly Item[], origin: Coordinate): Item[] {
  return items
    .map((item) => ({ item, distanceKm: getDistanceKm(origin, item) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ item }) => item);
}

/** Returns the straight-line distance from the previous stop to each stop, and 0 for the first. */
export function getLegDistancesKm(stops: readonly Coordinate[]): number[] {
  return stops.map((stop, index) => getDistanceKm(stops[index - 1] ?? stop, stop));
}

function getRouteLengthKm(stops: readonly Coordinate[]): number {
  return getLegDistancesKm(stops).reduce((sum, distanceKm) => sum + distanceKm, 0);
}

function buildNearestNeighborRoute<Stop extends Coordinate>(start: Stop, stops: readonly Stop[]): Stop[] {
  const remainingStops = stops.filter((stop) => stop !== start);
  const [nearestStop] = sortByDistance(remainingStops, start);
  return nearestStop ? [start, ...buildNearestNeighborRoute(nearestStop, remainingStops)] : [start];
}

/** Returns the shortest nearest-neighbor route over all starts, beginning at the end that is closer to `home`. */
export function orderStops<Stop extends Coordinate>(stops: readonly Stop[], home: Coordinate | null): Stop[] {
  const route = stops
    .map((start) => buildNearestNeighborRoute(start, stops))
    .reduce((shortest, candidate) =>
      getRouteLengthKm(candidate) < getRouteLengthKm(shortest) ? candidate : shortest,
    );
  const firstStop = route[0];
  const lastStop = route.at(-1);
  const isReversed =
    home && firstStop && lastStop && getDistanceKm(home, lastStop) < getDistanceKm(home, firstStop);
  return isReversed ? route.reverse() : route;
}

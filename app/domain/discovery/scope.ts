import type { Coordinate } from '../../types/catalog';
import { NEAR_HOME_RADII_KM } from '../../types/userData';
import { getDistanceKm } from '../distance';

/** Null is unlimited: the "Anywhere" scope. */
export type RadiusKm = (typeof NEAR_HOME_RADII_KM)[number] | null;

export interface Scope {
  home: Coordinate | null;
  radiusKm: RadiusKm;
}

export interface WiderScope {
  radiusKm: RadiusKm;
  resultCount: number;
}

const MIN_RESULT_COUNT = 5;

export function filterByScope<Item extends Coordinate>(
  items: readonly Item[],
  { home, radiusKm }: Scope,
): readonly Item[] {
  if (home === null || radiusKm === null) return items;
  return items.filter((item) => getDistanceKm(home, item) <= radiusKm);
}

/** Returns the smallest wider radius that adds a result, or null when `scope` has enough results or none adds one. */
export function findWiderScope(items: readonly Coordinate[], scope: Scope): WiderScope | null {
  const { home, radiusKm: currentRadiusKm } = scope;
  const currentCount = filterByScope(items, scope).length;
  if (currentRadiusKm === null || currentCount >= MIN_RESULT_COUNT) return null;

  const widerRadii = [...NEAR_HOME_RADII_KM.filter((radiusKm) => radiusKm > currentRadiusKm), null];
  for (const radiusKm of widerRadii) {
    const resultCount = filterByScope(items, { home, radiusKm }).length;
    if (resultCount > currentCount) return { radiusKm, resultCount };
  }
  return null;
}

/** Rounds a straight-line distance in any unit to 5 below 100, and to 10 from there on. */
export function roundDistance(distance: number): number {
  const step = distance < 100 ? 5 : 10;
  return Math.max(step, Math.round(distance / step) * step);
}

const HOME_CITY_RADIUS_KM = 15;

export function isInHomeCity(location: Coordinate, home: Coordinate | null): boolean {
  return home !== null && getDistanceKm(home, location) <= HOME_CITY_RADIUS_KM;
}

import type { Coordinate } from '../types/catalog';

export interface HomeCity extends Coordinate {
  /** Starts with the lower-case ISO country code. Saved settings refer to it, so it never changes. */
  id: string;
  /** Upper-case ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** IANA time zone name. */
  timeZone: string;
}

/**
 * Order is significant: the first city of a time zone is its largest, and is the one to suggest.
 * The file is evaluated on first use, to keep it out of the launch time.
 */
export function getHomeCities(): HomeCity[] {
  return require('./homeCities.json');
}

/** Returns undefined for an id that this release does not have, such as one from a restored backup. */
export function getHomeCity(cityId: string): HomeCity | undefined {
  return getHomeCities().find((city) => city.id === cityId);
}

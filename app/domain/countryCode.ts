import type { Scenario } from '../types/catalog';

/** Returns the upper-case ISO 3166-1 alpha-2 code that prefixes the scenario's id. */
export function getCountryCode({ id }: Scenario): string {
  return id.slice(0, 2).toUpperCase();
}

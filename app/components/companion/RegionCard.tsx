import type { Scenario } from '../../types/catalog';

export function RegionCard(_: { scenario: Scenario }) {
  return null;
}

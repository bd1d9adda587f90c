import type { Level } from '../types/catalog';

export const LEVEL_RANKS: Record<Level, number> = { low: 0, medium: 1, high: 2 };

/** Returns 0 for equal levels, 1 for adjacent ones, and 2 for `low` and `high`. */
export function getLevelDistance(first: Level, second: Level): number {
  return Math.abs(LEVEL_RANKS[first] - LEVEL_RANKS[second]);
}

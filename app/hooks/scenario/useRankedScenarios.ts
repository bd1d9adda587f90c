import { rankScenarios } from '../../domain/matching';
import type { Scenario } from '../../types/catalog';
import { useHomeCity } from '../discovery/useHomeCity';
import { useLocalCalendar } from '../discovery/useLocalCalendar';
import { useMatchProfile } from './useMatchProfile';
import { useScopedItems } from '../discovery/useScope';

/**
 * Limits `candidates` to the scope and ranks them. `travelMonth` replaces the current month in the ranking.
 */
export function useRankedScenarios(candidates: readonly Scenario[], travelMonth?: number) {
  const profile = useMatchProfile();
  const home = useHomeCity();
  const { month } = useLocalCalendar();
  const { items, widerScope } = useScopedItems(candidates);
  return { scenarios: rankScenarios(items, { profile, month: travelMonth ?? month, home }), widerScope };
}

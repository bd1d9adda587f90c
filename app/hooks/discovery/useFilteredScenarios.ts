import { filterScenarios, type ScenarioFilters } from '../../domain/discovery/filters';
import { getPeriodMonths } from '../../domain/discovery/seasons';
import type { Scenario } from '../../types/catalog';
import { useLocalCalendar } from './useLocalCalendar';
import { useRankedScenarios } from '../scenario/useRankedScenarios';

/** Applies `filters` and the scope, and ranks the results for the middle of the chosen period. */
export function useFilteredScenarios(candidates: readonly Scenario[], filters: ScenarioFilters) {
  const calendar = useLocalCalendar();
  const months = getPeriodMonths(filters.period ?? 'now', calendar);
  return useRankedScenarios(
    filterScenarios(candidates, filters, calendar),
    months[Math.floor(months.length / 2)],
  );
}

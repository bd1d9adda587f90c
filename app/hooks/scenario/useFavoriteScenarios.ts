import { getScenario } from '../../catalog/scenarios';
import { useUserData } from '../../contexts/UserDataContext';
import type { Scenario } from '../../types/catalog';

/** Newest first. A favorite that this release's catalog lacks stays stored and is not listed. */
export function useFavoriteScenarios(): Scenario[] {
  const favorites = useUserData((data) => data.favorites);
  return favorites.flatMap((favorite) => getScenario(favorite.scenarioId) ?? []).reverse();
}

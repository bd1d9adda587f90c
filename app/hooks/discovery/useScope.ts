import { useUserData } from '../../contexts/UserDataContext';
import { filterByScope, findWiderScope, type RadiusKm, type Scope } from '../../domain/discovery/scope';
import type { Coordinate } from '../../types/catalog';
import { useHomeCity } from './useHomeCity';
import { useUpdateSettings } from '../useUpdateSettings';

/** The radius is null in the "Anywhere" scope, and without a home city. */
export function useScope(): Scope {
  const home = useHomeCity();
  const radiusKm = useUserData(({ settings }) =>
    settings.scope === 'nearHome' ? settings.nearHomeRadiusKm : null,
  );
  return { home, radiusKm: home ? radiusKm : null };
}

export function useSetRadius(): (radiusKm: RadiusKm) => Promise<boolean> {
  const updateSettings = useUpdateSettings();
  return (radiusKm) =>
    updateSettings(
      radiusKm === null ? { scope: 'anywhere' } : { scope: 'nearHome', nearHomeRadiusKm: radiusKm },
    );
}

/** Returns the candidates within the scope, and a wider scope to offer when they are too few. */
export function useScopedItems<Item extends Coordinate>(candidates: readonly Item[]) {
  const scope = useScope();
  return { items: filterByScope(candidates, scope), widerScope: findWiderScope(candidates, scope) };
}

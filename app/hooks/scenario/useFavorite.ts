import { useUserData } from '../../contexts/UserDataContext';
import { setFavorite } from '../../domain/favorites';
import { useOptimisticSave } from '../useOptimisticSave';
import { useSave } from '../useSave';

export function useFavorite(scenarioId: string): [boolean, (isFavorite: boolean) => void] {
  const save = useSave();
  const isStored = useUserData((data) =>
    data.favorites.some((favorite) => favorite.scenarioId === scenarioId),
  );
  return useOptimisticSave(isStored, (isFavorite) =>
    save((data, context) => setFavorite(data, scenarioId, isFavorite, context)),
  );
}

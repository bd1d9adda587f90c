import type { ChangeContext, UserData, UserDataChange } from '../types/userData';

export function setFavorite(
  data: UserData,
  scenarioId: string,
  isFavorite: boolean,
  context: ChangeContext,
): UserDataChange {
  const otherFavorites = data.favorites.filter((favorite) => favorite.scenarioId !== scenarioId);
  return {
    favorites: isFavorite ? [...otherFavorites, { scenarioId, addedAt: context.now }] : otherFavorites,
  };
}

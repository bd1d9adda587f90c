import { getHomeCity, type HomeCity } from '../../catalog/homeCities';
import { useUserData } from '../../contexts/UserDataContext';

/** Null when no city is set, or when this release does not have the stored id. */
export function useHomeCity(): HomeCity | null {
  const homeCityId = useUserData((data) => data.settings.homeCityId);
  return homeCityId === null ? null : (getHomeCity(homeCityId) ?? null);
}

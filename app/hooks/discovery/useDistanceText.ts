import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { isInHomeCity, roundDistance } from '../../domain/discovery/scope';
import { getDistanceKm } from '../../domain/distance';
import { convertKmToMiles } from '../../i18n/formatters';
import type { Coordinate } from '../../types/catalog';
import { useHomeCity } from './useHomeCity';

export function useDistanceText() {
  const { t } = useTranslation();
  const { device, formatNumber } = useLanguage();
  const home = useHomeCity();

  /** Rounds, and converts to miles where the device uses them. */
  function formatDistance(distanceKm: number): string {
    const distance = formatNumber(
      roundDistance(device.usesMiles ? convertKmToMiles(distanceKm) : distanceKm),
    );
    return device.usesMiles ? t('common.miles', { distance }) : t('common.kilometres', { distance });
  }

  /** Returns null without a home city. */
  function formatDistanceFromHome(location: Coordinate): string | null {
    if (!home) return null;
    if (isInHomeCity(location, home)) return t('discovery.scope.atHome');
    return t('discovery.scope.distanceAway', { distance: formatDistance(getDistanceKm(home, location)) });
  }

  return { formatDistance, formatDistanceFromHome };
}

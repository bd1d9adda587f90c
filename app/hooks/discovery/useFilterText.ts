import { useTranslation } from 'react-i18next';
import { CONTINENT_IDS } from '../../catalog/continents';
import { useLanguage } from '../../contexts/LanguageContext';
import type { RegionFilter } from '../../domain/discovery/filters';
import type { TravelPeriod } from '../../domain/discovery/seasons';
import { useCatalogText } from '../useCatalogText';

export function useFilterText() {
  const { t } = useTranslation();
  const { formatMonth, language } = useLanguage();
  const { getCountryName } = useCatalogText();

  function getPeriodLabel(period: TravelPeriod): string {
    if (period === 'now') return t('discovery.inSeasonNow');
    if (typeof period !== 'number') return t(`discovery.seasons.names.${period}`);
    // Many languages write months in lower case, but a label starts with a capital.
    const monthName = formatMonth(period, 'monthLong');
    return monthName.charAt(0).toLocaleUpperCase(language) + monthName.slice(1);
  }

  function getRegionLabel({ id }: RegionFilter): string {
    const continentId = CONTINENT_IDS.find((candidateId) => candidateId === id);
    return continentId ? t(`discovery.continents.${continentId}`) : getCountryName(id);
  }

  return { getPeriodLabel, getRegionLabel };
}

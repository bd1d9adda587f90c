import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getHomeCities } from '../../catalog/homeCities';
import { useLanguage } from '../../contexts/LanguageContext';
import { prioritizeCountry, suggestHomeCity } from '../../domain/discovery/homeCitySuggestion';
import { buildSearchIndex, queryIndex } from '../../domain/discovery/searchIndex';

/** Searches the names in the current language and in English. A blank query lists every city, local ones first. */
export function useHomeCitySearch(query: string) {
  const { i18n } = useTranslation();
  const { language, device } = useLanguage();
  const suggestedCity = suggestHomeCity(getHomeCities(), device.timeZone);
  const localCountryCode = suggestedCity?.countryCode ?? device.regionCode;

  const index = useMemo(() => {
    const getNames = (key: string): string[] =>
      [language, 'en'].map((nameLanguage) => i18n.getResource(nameLanguage, 'translation', key) ?? '');
    return buildSearchIndex(prioritizeCountry(getHomeCities(), localCountryCode), (city) => ({
      names: getNames(`cities.${city.id}`),
      locations: getNames(`countries.${city.countryCode}`),
      details: [],
    }));
  }, [i18n, language, localCountryCode]);

  return { cities: queryIndex(index, query), suggestedCity };
}

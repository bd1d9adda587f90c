import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../../catalog/scenarios';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { buildCatalogIndex, type CatalogNames } from '../../domain/discovery/catalogSearch';
import { queryIndex } from '../../domain/discovery/searchIndex';
import { rankScenarios } from '../../domain/matching';
import type { Scenario } from '../../types/catalog';
import type { Language } from '../../types/language';
import { useHomeCity } from './useHomeCity';
import { useLocalCalendar } from './useLocalCalendar';
import { useMatchProfile } from '../scenario/useMatchProfile';

/** Searches the names in the current language and in English. A blank query has no results. */
export function useCatalogSearch(query: string): Scenario[] {
  const { i18n } = useTranslation();
  const { language } = useLanguage();
  const { loadLocale } = useServices();
  const profile = useMatchProfile();
  const home = useHomeCity();
  const { month } = useLocalCalendar();

  // Building the index takes several frames, so the screen's first render goes without it.
  const isIndexNeeded = useDeferredValue(true, false);

  const index = useMemo(() => {
    if (!isIndexNeeded) return [];
    const loadNames = (nameLanguage: Language): CatalogNames => ({
      countries: i18n.getResource(nameLanguage, 'translation', 'countries') ?? {},
      regions: i18n.getResource(nameLanguage, 'translation', 'regions') ?? {},
      archetypes: i18n.getResource(nameLanguage, 'translation', 'catalog.archetypes') ?? {},
      getScenarioTexts: (archetypeId) => loadLocale(nameLanguage).scenarioTextLoaders[archetypeId](),
    });
    const languages: Language[] = language === 'en' ? ['en'] : [language, 'en'];
    // Equally relevant results keep the index order, so a query needs no ranking of its own.
    return buildCatalogIndex(
      rankScenarios(getAllScenarios(), { profile, month, home }),
      languages.map(loadNames),
    );
  }, [isIndexNeeded, i18n, language, loadLocale, profile, month, home]);

  return query.trim() === '' ? [] : queryIndex(index, query);
}

import { useTranslation } from 'react-i18next';
import { getRegionTemplate } from '../catalog/regions';
import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import type { ArchetypeId, Scenario, ScenarioText } from '../types/catalog';
import type { Trip } from '../types/userData';

/** Text for ids that come from the catalog or from storage, which the typed translation keys cannot check. */
export function useCatalogText() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { loadLocale } = useServices();

  /** Returns '' for an id that this release does not have. */
  function getContentText(section: string, id: string): string {
    return t(`${section}.${id}`, { defaultValue: '' });
  }

  function findScenarioText(archetypeId: ArchetypeId, scenarioId: string): ScenarioText | undefined {
    return (
      loadLocale(language).scenarioTextLoaders[archetypeId]()[scenarioId] ??
      loadLocale('en').scenarioTextLoaders[archetypeId]()[scenarioId]
    );
  }

  function getScenarioText(scenario: Scenario): ScenarioText {
    const text = findScenarioText(scenario.archetypeId, scenario.id);
    if (!text) throw new Error(`Scenario "${scenario.id}" has no English text`);
    return text;
  }

  function getTripTitle(trip: Pick<Trip, 'title' | 'archetypeId' | 'scenarioId'>): string {
    return (
      trip.title ?? findScenarioText(trip.archetypeId, trip.scenarioId)?.title ?? t('catalog.unknownScenario')
    );
  }

  function getCountryName(countryCode: string): string {
    return getContentText('countries', countryCode);
  }

  function getLocationNames(scenario: Scenario): { countryName: string; regionName: string } {
    const region = getRegionTemplate(scenario);
    return {
      countryName: getCountryName(region.countryCode),
      regionName: getContentText('regions', region.id),
    };
  }

  return { getContentText, getScenarioText, getTripTitle, getCountryName, getLocationNames };
}

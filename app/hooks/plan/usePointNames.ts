import { getRegionTemplate } from '../../catalog/regions';
import { getScenario } from '../../catalog/scenarios';
import { useLanguage } from '../../contexts/LanguageContext';
import type { PointOfInterest } from '../../types/catalog';

export interface PointNames {
  heading: string;
  /** The other name of a point of interest that has both a guidebook name and a local name. */
  alternateName?: string;
}

/** The local name is the heading when the interface is in the destination's language. */
export function usePointNames(
  scenarioId: string,
): (point: Pick<PointOfInterest, 'name' | 'localName'>) => PointNames {
  const { language } = useLanguage();
  // Guidebook names are English, so an English interface never needs the local one first.
  const scenario = language === 'en' ? undefined : getScenario(scenarioId);
  const isLocalLanguage = scenario !== undefined && getRegionTemplate(scenario).languageCode === language;
  return ({ name, localName }) =>
    localName && isLocalLanguage
      ? { heading: localName, alternateName: name }
      : { heading: name, alternateName: localName };
}

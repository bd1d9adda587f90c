import { getRegionTemplate } from '../catalog/regions';
import { getScenario } from '../catalog/scenarios';
import { useLanguage } from '../contexts/LanguageContext';
import type { PlanStep } from '../types/plan';
import type { TripStep } from '../types/userData';
import { useCatalogText } from './useCatalogText';

export interface StepText {
  heading: string;
  /** The other name of a point of interest that has both a guidebook name and a local name. */
  alternateName?: string;
  description: string;
}

export function useStepText(scenarioId: string): (step: PlanStep | TripStep) => StepText {
  const { language } = useLanguage();
  const { getContentText } = useCatalogText();

  function isLocalLanguage(): boolean {
    const scenario = getScenario(scenarioId);
    return scenario !== undefined && getRegionTemplate(scenario).languageCode === language;
  }

  function getHeadingText({ heading }: PlanStep | TripStep): Omit<StepText, 'description'> {
    switch (heading.kind) {
      case 'activity':
        return { heading: getContentText('plans.activities', heading.activityId) };
      case 'custom':
        return { heading: heading.text };
      case 'dish':
        return { heading: heading.name };
      case 'point':
        // Guidebook names are English, so an English interface never needs the swap.
        return heading.localName && language !== 'en' && isLocalLanguage()
          ? { heading: heading.localName, alternateName: heading.name }
          : { heading: heading.name, alternateName: heading.localName };
    }
  }

  return (step) => {
    const note = 'note' in step ? step.note : null;
    const sentence = step.sentenceId === null ? '' : getContentText('plans.sentences', step.sentenceId);
    return { ...getHeadingText(step), description: note ?? sentence };
  };
}

import type { PlanStep } from '../../types/plan';
import type { TripStep } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';
import { usePointNames, type PointNames } from './usePointNames';

interface StepText extends PointNames {
  description: string;
}

export function useStepText(scenarioId: string): (step: PlanStep | TripStep) => StepText {
  const getPointNames = usePointNames(scenarioId);
  const { getContentText } = useCatalogText();

  function getHeadingText({ heading }: PlanStep | TripStep): PointNames {
    switch (heading.kind) {
      case 'activity':
        return { heading: getContentText('plans.activities', heading.activityId) };
      case 'custom':
        return { heading: heading.text };
      case 'dish':
        return { heading: heading.name };
      case 'point':
        return getPointNames(heading);
    }
  }

  return (step) => {
    const note = 'note' in step ? step.note : null;
    const sentence = step.sentenceId === null ? '' : getContentText('plans.sentences', step.sentenceId);
    return { ...getHeadingText(step), description: note ?? sentence };
  };
}

import type { PointOfInterest } from '../../types/catalog';
import type { PlanStep, TimeOfDay, VariantKind } from '../../types/plan';
import { CATEGORY_SENTENCE_IDS, FALLBACK_SENTENCE_IDS } from './categorySentences';
import { CONTEXT_SENTENCES, type SentenceContext } from './contextSentences';
import { pickUnused } from './pickUnused';
import { isOpenAtTwilight } from './visitTimes';

function getSentenceContext(
  point: PointOfInterest,
  timeOfDay: TimeOfDay,
  variantKind?: VariantKind,
): SentenceContext | undefined {
  if (point.tags.includes('evening')) {
    return 'evening';
  }
  if (point.duration === 'fullDay') {
    return 'fullDay';
  }
  if (timeOfDay === 'dawn' && isOpenAtTwilight(point)) {
    return variantKind === 'noCrowd' ? 'beforeCrowds' : 'dawn';
  }
  if (timeOfDay === 'dusk' && isOpenAtTwilight(point)) {
    return 'dusk';
  }
  switch (variantKind) {
    case 'rainyDay':
    case 'lowEnergy':
    case 'photoWalk':
    case 'foodSlow':
    case 'familyEasy':
      return variantKind;
    default:
      return point.effort === 'high' || (variantKind === 'active' && point.effort === 'medium')
        ? 'demanding'
        : undefined;
  }
}

function pickContextSentenceId(
  point: PointOfInterest,
  context: SentenceContext,
  usedSentenceIds: readonly string[],
): string | undefined {
  return CONTEXT_SENTENCES[context].find(
    ({ id, categories }) =>
      (!categories || categories.includes(point.category)) && !usedSentenceIds.includes(id),
  )?.id;
}

/**
 * Returns a step for `point` with the most specific sentence that `usedSentenceIds` lacks.
 * A sentence repeats only when every applicable one is in use.
 */
export function createPointStep(
  point: PointOfInterest,
  day: number,
  timeOfDay: TimeOfDay,
  usedSentenceIds: readonly string[],
  variantKind?: VariantKind,
): PlanStep {
  const { name, localName, category } = point;
  const context = getSentenceContext(point, timeOfDay, variantKind);
  const sentenceId =
    (context && pickContextSentenceId(point, context, usedSentenceIds)) ??
    // The name's length varies the wording between destinations.
    pickUnused(CATEGORY_SENTENCE_IDS[category], usedSentenceIds, name.length) ??
    pickUnused(FALLBACK_SENTENCE_IDS, usedSentenceIds) ??
    CATEGORY_SENTENCE_IDS[category][0];
  return {
    day,
    timeOfDay,
    heading: { kind: 'point', name, ...(localName && { localName }), category },
    sentenceId,
  };
}

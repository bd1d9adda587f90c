import { ARCHETYPE_IDS, type ArchetypeId } from '../types/catalog';
import type { QuizOption, QuizOptionId, QuizQuestion, QuizResult } from '../types/quiz';

type ArchetypeValues = Record<ArchetypeId, number>;

const TOTAL_SHARE = 100;

function mapArchetypes(getValue: (id: ArchetypeId) => number): ArchetypeValues {
  return Object.fromEntries(ARCHETYPE_IDS.map((id) => [id, getValue(id)])) as ArchetypeValues;
}

function sumValues(values: ArchetypeValues): number {
  return ARCHETYPE_IDS.reduce((sum, id) => sum + values[id], 0);
}

/** Returns the archetype ids by descending value. Equal values keep the order of `ARCHETYPE_IDS`. */
function sortArchetypeIds(values: ArchetypeValues): ArchetypeId[] {
  return [...ARCHETYPE_IDS].sort(
    (first, second) =>
      values[second] - values[first] || ARCHETYPE_IDS.indexOf(first) - ARCHETYPE_IDS.indexOf(second),
  );
}

/**
 * Sums the weights of `options` and normalizes them to exact shares that total 100.
 * @throws RangeError if `options` is empty.
 */
export function scoreQuiz(
  options: QuizOption[],
): Pick<QuizResult, 'scores' | 'primaryId' | 'secondaryId' | 'optionIds'> {
  const weights = mapArchetypes((id) => options.reduce((sum, option) => sum + (option.weights[id] ?? 0), 0));
  const totalWeight = sumValues(weights);
  if (totalWeight === 0) {
    throw new RangeError('options must contain at least one option with a positive weight');
  }
  const [primaryId, secondId] = sortArchetypeIds(weights) as [ArchetypeId, ArchetypeId];
  return {
    scores: mapArchetypes((id) => (weights[id] * TOTAL_SHARE) / totalWeight),
    primaryId,
    secondaryId: weights[secondId] > 0 ? secondId : null,
    optionIds: options.map((option) => option.id),
  };
}

/** Rounds exact shares to integers that total 100, by the largest remainder method. */
export function roundShares(scores: ArchetypeValues): ArchetypeValues {
  const floors = mapArchetypes((id) => Math.floor(scores[id]));
  const remainders = mapArchetypes((id) => scores[id] - floors[id]);
  const roundedUpIds = sortArchetypeIds(remainders).slice(0, TOTAL_SHARE - sumValues(floors));
  return mapArchetypes((id) => floors[id] + (roundedUpIds.includes(id) ? 1 : 0));
}

/** Returns the options named by `optionIds`, in question order. Unknown ids are ignored. */
export function getChosenOptions(
  questions: QuizQuestion[],
  optionIds: readonly QuizOptionId[],
): QuizOption[] {
  return questions.flatMap((question) => question.options.filter((option) => optionIds.includes(option.id)));
}

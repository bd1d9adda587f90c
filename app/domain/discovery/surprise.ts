import type { Scenario } from '../../types/catalog';
import type { QuizResult } from '../../types/quiz';
import { getMatchScore } from '../matching';

export interface SurpriseDraw {
  /** A number in [0, 1). */
  randomValue: number;
  previousScenarioId: string | null;
}

/**
 * Draws in proportion to the match score, or uniformly when `result` is null or every score is 0.
 * The previous scenario is drawn again only when it is the only one. Returns undefined for an empty list.
 */
export function drawScenario(
  scenarios: readonly Scenario[],
  result: QuizResult | null,
  { randomValue, previousScenarioId }: SurpriseDraw,
): Scenario | undefined {
  const candidates =
    scenarios.length > 1 ? scenarios.filter(({ id }) => id !== previousScenarioId) : scenarios;
  const weights = candidates.map((scenario) => (result ? getMatchScore(scenario, result) : 0));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  if (totalWeight === 0) return candidates[Math.floor(randomValue * candidates.length)];

  const threshold = randomValue * totalWeight;
  let cumulativeWeight = 0;
  for (const [index, weight] of weights.entries()) {
    cumulativeWeight += weight;
    if (cumulativeWeight > threshold) return candidates[index];
  }
  return candidates.at(-1);
}

import type { ReasonKey, Scenario } from '../types/catalog';
import type { QuizOption } from '../types/quiz';
import { hashText } from './hash';

/** Each reason key has the texts `<key>1` to `<key>3` in reasons.json. */
export const REASON_WORDING_COUNT = 3;

const REASON_COUNT = 2;
const MAX_ANSWER_STRENGTH = 4;
const TRAIT_INDEX_PENALTY = 0.25;
const COMMON_KEY_PENALTY = 2.5;
/** Traits that so many scenarios share that they rarely distinguish one result from the next. */
const COMMON_KEYS: ReasonKey[] = ['fewPeople', 'easyWalks', 'photography', 'localFood'];

/** Returns how strongly `options` ask for `key`: 3 from an option that lists it first, 2 from any other. */
function getAnswerStrength(key: ReasonKey, options: QuizOption[]): number {
  let strength = 0;
  for (const { reasonKeys } of options) {
    if (reasonKeys.includes(key)) {
      strength += reasonKeys[0] === key ? 3 : 2;
    }
  }
  return Math.min(strength, MAX_ANSWER_STRENGTH);
}

/** Returns up to two keys of reasons.json, each for a trait that `scenario` has and one of `options` asks for. */
export function getReasonIds(scenario: Scenario, options: QuizOption[]): string[] {
  return scenario.reasonKeys
    .map((key, index) => ({
      key,
      strength: getAnswerStrength(key, options),
      penalty: index * TRAIT_INDEX_PENALTY + (COMMON_KEYS.includes(key) ? COMMON_KEY_PENALTY : 0),
    }))
    .filter((match) => match.strength > 0)
    .sort((first, second) => second.strength - second.penalty - (first.strength - first.penalty))
    .slice(0, REASON_COUNT)
    .map(({ key }) => `${key}${(hashText(key + scenario.id) % REASON_WORDING_COUNT) + 1}`);
}

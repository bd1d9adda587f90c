import { countDaysBetween } from '../calendarDate';

const EPOCH_DATE = '2000-01-01';
/** A prime step visits every prompt once per cycle, and skips past the neighbours in the same category. */
const INDEX_STEP = 11;

/** Returns the same prompt for the whole of the calendar date `today`. */
export function getDailyPrompt<Prompt>(prompts: [Prompt, ...Prompt[]], today: string): Prompt {
  const dayIndex = Math.abs(countDaysBetween(EPOCH_DATE, today));
  return prompts[(dayIndex * INDEX_STEP) % prompts.length] ?? prompts[0];
}

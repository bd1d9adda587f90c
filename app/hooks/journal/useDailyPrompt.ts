import { PROMPTS, type Prompt } from '../../catalog/prompts';
import { toCalendarDate } from '../../domain/calendarDate';
import { getDailyPrompt } from '../../domain/journal/dailyPrompt';
import { useNow } from '../useNow';

export function useDailyPrompt(): Prompt {
  return getDailyPrompt(PROMPTS, toCalendarDate(useNow()));
}

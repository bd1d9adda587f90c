import { PROMPTS } from '../../app/catalog/prompts';
import { addCalendarDays } from '../../app/domain/calendarDate';
import { getDailyPrompt } from '../../app/domain/journal/dailyPrompt';
import journalTexts from '../../app/i18n/locales/en/journal.json';
import { JOURNAL_CATEGORIES } from '../../app/types/userData';

describe('PROMPTS', () => {
  test.each(JOURNAL_CATEGORIES)('has at least six prompts about %s', (category) => {
    expect(PROMPTS.filter((prompt) => prompt.category === category).length).toBeGreaterThanOrEqual(6);
  });

  test('has exactly one prompt for each English text', () => {
    expect(PROMPTS.map((prompt) => prompt.id)).toEqual(Object.keys(journalTexts.prompts));
  });

  test('offers every prompt as the daily prompt before one repeats', () => {
    const dailyPrompts = PROMPTS.map((_, dayIndex) =>
      getDailyPrompt(PROMPTS, addCalendarDays('2027-05-30', dayIndex)),
    );
    expect(new Set(dailyPrompts).size).toBe(PROMPTS.length);
  });
});

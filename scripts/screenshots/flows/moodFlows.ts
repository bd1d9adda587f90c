import { QUIZ_QUESTIONS } from '../../../app/catalog/quizQuestions';
import { ARCHETYPE_IDS, type ArchetypeId } from '../../../app/types/catalog';
import type { QuizOption, QuizQuestion } from '../../../app/types/quiz';
import type { Flow } from '../flow';

/** Particles fade in one after another. */
const PARTICLE_DELAY_MS = 6000;

/** Returns the option that favors `archetypeId` most over the other archetypes. */
function findBestOption({ options }: QuizQuestion, archetypeId: ArchetypeId): QuizOption {
  const getLead = ({ weights }: QuizOption) =>
    2 * (weights[archetypeId] ?? 0) - Math.max(...Object.values(weights));
  return options.reduce((best, option) => (getLead(option) > getLead(best) ? option : best));
}

export const MOOD_FLOWS: Flow[] = [
  {
    name: 'moods-results',
    async run({ t, tap, scroll, capture }) {
      await tap(t('home.takeQuiz'));
      for (const archetypeId of ARCHETYPE_IDS) {
        for (const question of QUIZ_QUESTIONS)
          await tap(t(`questions.options.${findBestOption(question, archetypeId).id}`));
        await capture(`moods-${archetypeId}`);
        await scroll(440);
        await capture(`moods-${archetypeId}-matches`);
        await tap(t('results.retake'));
      }
    },
  },
  {
    name: 'moods-particles',
    async run({ page, t, tap, capture }) {
      await tap(t('home.makeItYours'));
      await tap(t('settings.particles.title'));
      await tap(t('common.back'));
      await page.waitForTimeout(PARTICLE_DELAY_MS);
      await capture('moods-particles');
    },
  },
  {
    name: 'moods-quiz',
    async run({ t, tap, capture }) {
      await tap(t('home.takeQuiz'));
      for (const question of QUIZ_QUESTIONS) {
        await capture(`moods-question-${question.id}`);
        await tap(t('quiz.skip'));
      }
    },
  },
];

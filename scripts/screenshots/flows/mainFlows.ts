import { QUIZ_QUESTIONS } from '../../../app/catalog/quizQuestions';
import type { Flow } from '../flow';

const FIRST_OPTION_IDS = QUIZ_QUESTIONS.flatMap((question) => question.options[0]?.id ?? []);

export const MAIN_FLOWS: Flow[] = [
  {
    name: 'main-first-run',
    async run({ t, tap, scroll, capture }) {
      await capture('home-first-run');
      await tap(t('home.noTrips'));
      await capture('board-empty');
      await tap(t('board.favorites'));
      await capture('board-favorites-empty');
      await tap(t('home.takeQuiz'));
      await capture('quiz');
      for (let index = 0; index < QUIZ_QUESTIONS.length; index++) await tap(t('quiz.skip'));
      await capture('quiz-all-skipped');
      await tap(t('questions.options.viewWater'));
      await tap(t('common.back'));
      await capture('quiz-answered');
      for (const optionId of FIRST_OPTION_IDS) await tap(t(`questions.options.${optionId}`));
      await capture('results');
      await scroll(520);
      await capture('results-scrolled');
      await tap(/100/);
      await capture('scenario');
      await scroll(640);
      await tap(t('scenario.saveToBoard'));
      await capture('scenario-plan');
    },
  },
  {
    name: 'main-returning',
    hasSampleData: true,
    async run({ t, tap, scroll, capture }) {
      await capture('home-returning');
      await tap(t('home.tripCount', { count: 5 }));
      await capture('board');
      await tap(t('board.favorites'));
      await capture('board-favorites');
      await tap(/\d+\s?%|%\d+/);
      await tap(t('catalog.variants.sevenDay'));
      await scroll(190);
      await capture('scenario-week');
      await tap(t('catalog.variants.oneDay'));
      await scroll(700);
      await capture('scenario-highlights');
      await scroll(9000);
      await capture('scenario-region');
    },
  },
];

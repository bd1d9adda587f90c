import { screen } from '@testing-library/react-native';
import questions from '../../../app/i18n/locales/en/questions.json';
import { LAKE_OPTION_IDS } from '../../fakes/records';
import { press, pressElement } from '../../renderApp';

export async function answerLakeQuiz() {
  await press('Take the quiz');
  for (const optionId of LAKE_OPTION_IDS) await press(questions.options[optionId]);
}

export async function saveFirstScenario() {
  await pressElement(screen.getAllByRole('button', { name: /^Save / })[0]);
}

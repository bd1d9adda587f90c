import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Chip } from '../components/common/Chip';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/screen/Screen';
import { QuestionCard } from '../components/quiz/QuestionCard';
import { QuizProgress } from '../components/quiz/QuizProgress';
import type { SceneId } from '../constants/artwork';
import { useQuiz } from '../hooks/quiz/useQuiz';
import type { ScreenProps } from '../navigation/routes';
import type { QuizQuestionId } from '../types/quiz';

const QUESTION_SCENES: Record<QuizQuestionId, SceneId> = {
  view: 'village',
  need: 'lake',
  pace: 'adventure',
  crowd: 'oldtown',
  afternoon: 'creative',
  company: 'family',
  evening: 'city',
  length: 'coast',
};

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>) {
  const { t } = useTranslation();
  // popTo returns to Results after a retake, and otherwise replaces the quiz with it.
  const quiz = useQuiz(() => navigation.popTo('Results'));
  const { question, selectedOption, answerQuestion } = quiz;
  return (
    <Screen
      sceneId={QUESTION_SCENES[question.id]}
      title={<QuizProgress questionNumber={quiz.questionIndex + 1} questionCount={quiz.questionCount} />}
      headerAction={<Chip role="button" isGlass label={t('quiz.skip')} onPress={() => answerQuestion()} />}
      onBack={quiz.goBack}
    >
      {quiz.isAnswerRequired && (
        <Notice
          tone="link"
          icon="sparkles"
          title={t('quiz.noAnswersTitle')}
          message={t('quiz.noAnswersMessage')}
        />
      )}
      <QuestionCard
        key={question.id}
        question={question}
        selectedOption={selectedOption}
        onAnswer={answerQuestion}
      />
      {selectedOption && (
        <Button
          label={quiz.isLastQuestion ? t('quiz.seeMatches') : t('quiz.next')}
          onPress={() => answerQuestion(selectedOption)}
        />
      )}
    </Screen>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { QUIZ_QUESTIONS } from '../../catalog/quizQuestions';
import { addQuizResult } from '../../domain/quizResults';
import type { QuizOption, QuizQuestionId } from '../../types/quiz';
import { useSave } from '../useSave';

type Answers = Partial<Record<QuizQuestionId, QuizOption>>;

/** `onFinish` is called once the result is stored. */
export function useQuiz(onFinish: () => void) {
  const navigation = useNavigation();
  const save = useSave();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({});
  const [isAnswerRequired, setIsAnswerRequired] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const isSaving = useRef(false);
  const question = QUIZ_QUESTIONS[questionIndex];
  if (!question) throw new RangeError(`questionIndex ${questionIndex} is out of range`);

  // The header's button, Android Back and the iOS swipe all return to the previous question.
  usePreventRemove(questionIndex > 0 && !isFinished, () => setQuestionIndex(questionIndex - 1));

  // `onFinish` navigates, so it runs after the render that disables `usePreventRemove`.
  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  async function finishQuiz(finalAnswers: Answers) {
    const options = QUIZ_QUESTIONS.flatMap(({ id }) => finalAnswers[id] ?? []);
    if (options.length === 0) {
      setIsAnswerRequired(true);
      setQuestionIndex(0);
      return;
    }
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await save((data, context) => addQuizResult(data, options, context));
    isSaving.current = isSaved;
    setIsFinished(isSaved);
  }

  const isLastQuestion = questionIndex === QUIZ_QUESTIONS.length - 1;

  /** Without `option`, skips the question and clears its earlier answer. */
  const answerQuestion = (option?: QuizOption) => {
    const nextAnswers = { ...answers, [question.id]: option };
    setAnswers(nextAnswers);
    setIsAnswerRequired(false);
    if (isLastQuestion) void finishQuiz(nextAnswers);
    else setQuestionIndex(questionIndex + 1);
  };

  return {
    question,
    questionIndex,
    questionCount: QUIZ_QUESTIONS.length,
    isLastQuestion,
    selectedOption: answers[question.id],
    isAnswerRequired,
    answerQuestion,
    goBack: () => (questionIndex > 0 ? setQuestionIndex(questionIndex - 1) : navigation.goBack()),
  };
}

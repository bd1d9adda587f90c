import { useMemo } from 'react';
import { QUIZ_QUESTIONS } from '../../catalog/quizQuestions';
import { useUserData } from '../../contexts/UserDataContext';
import type { MatchProfile } from '../../domain/matching';
import { getChosenOptions } from '../../domain/quiz';

/** The latest quiz result with its answers. Null before the first quiz. */
export function useMatchProfile(): MatchProfile | null {
  const result = useUserData((data) => data.quizResults.at(-1));
  return useMemo(
    () => (result ? { result, options: getChosenOptions(QUIZ_QUESTIONS, result.optionIds) } : null),
    [result],
  );
}

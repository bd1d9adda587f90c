import type { QuizOption } from '../types/quiz';
import type { ChangeContext, UserData, UserDataChange } from '../types/userData';
import { scoreQuiz } from './quiz';

export function addQuizResult(data: UserData, options: QuizOption[], context: ChangeContext): UserDataChange {
  const result = { id: context.createId(), takenAt: context.now, ...scoreQuiz(options) };
  return { quizResults: [...data.quizResults, result] };
}

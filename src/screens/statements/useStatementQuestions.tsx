import type { HomeQuestion } from '../../types/questions';

export function useStatementQuestions(): HomeQuestion[] {
  return [];
}

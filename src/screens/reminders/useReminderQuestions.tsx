import { useDepositQuestions, useFallenShort } from '../../hooks/reminders/useQuestions';
import type { HomeQuestion } from '../../types/questions';
import { DepositQuestion } from './DepositQuestion';
import { ReopenQuestion } from './ReopenQuestion';

/** Money that is owed is never in the number, so none of these has a stake in it. */
export function useReminderQuestions(): HomeQuestion[] {
  const reopenings = useFallenShort().map((reminders) => ({
    key: `reopen ${reminders[0]?.id}`,
    box: <ReopenQuestion reminders={reminders} />,
  }));
  const deposits = useDepositQuestions().map((question) => ({
    key: question.key,
    box: <DepositQuestion question={question} />,
  }));
  return [...reopenings, ...deposits].map((question) => ({ ...question, stakeCents: 0 }));
}

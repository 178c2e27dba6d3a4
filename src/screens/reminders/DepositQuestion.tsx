import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Question } from '../../../core/reminders/questions';
import { arrivalWords, coverWords, depositQuestion } from '../../../core/reminders/words';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useRepaymentActions } from '../../hooks/reminders/useRepaymentActions';

interface DepositQuestionProps {
  question: Question;
  /** What is on screen beside it, and need not be said again. */
  beside?: 'deposit' | 'reminder';
  style?: StyleProp<ViewStyle>;
}

export function DepositQuestion({ question, beside, style }: DepositQuestionProps): ReactElement {
  const { deposit, debts, typed } = question;
  const { accept, decline } = useRepaymentActions();
  const today = useToday();
  const accountName = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === deposit.accountId)?.name);
  const several = debts.length > 1;
  const lines = [
    beside !== 'deposit' && arrivalWords(deposit, accountName, today),
    (beside !== 'reminder' || several) && coverWords(question),
  ];
  return (
    <QuestionBox
      question={depositQuestion(question)}
      detail={lines.filter(Boolean).join('\n')}
      yesLabel={typed ? 'Yes, count it once' : several ? 'Yes, settle them' : 'Yes, count it'}
      onYes={() => accept(question)}
      onNo={() => decline(question)}
      style={style}
    />
  );
}

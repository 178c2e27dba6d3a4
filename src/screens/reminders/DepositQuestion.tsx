import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Deposit, Reminder } from '../../../core/api';
import { centsToTie } from '../../../core/reminders';
import { depositQuestion } from '../../../core/reminderWords';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useReminderActions } from '../../hooks/useReminderActions';

interface DepositQuestionProps {
  reminder: Reminder;
  deposit: Deposit;
  detail: string;
  style?: StyleProp<ViewStyle>;
}

export function DepositQuestion({ reminder, deposit, ...box }: DepositQuestionProps): ReactElement {
  const { repay, decline } = useReminderActions();
  return (
    <QuestionBox
      {...box}
      question={depositQuestion(reminder)}
      yesLabel="Yes, count it"
      onYes={() => repay(reminder, centsToTie(reminder, deposit), deposit)}
      onNo={() => decline(reminder, deposit)}
    />
  );
}

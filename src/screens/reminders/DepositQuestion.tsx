import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Deposit, Reminder } from '../../../core/reminders/api';
import { depositQuestion } from '../../../core/reminders/words';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';

interface DepositQuestionProps {
  reminder: Reminder;
  deposit: Deposit;
  detail: string;
  style?: StyleProp<ViewStyle>;
}

export function DepositQuestion({ reminder, deposit, ...box }: DepositQuestionProps): ReactElement {
  const { accept, decline } = useReminderActions();
  return (
    <QuestionBox
      {...box}
      question={depositQuestion(reminder)}
      yesLabel="Yes, count it"
      onYes={() => accept(reminder, deposit)}
      onNo={() => decline(reminder, deposit)}
    />
  );
}

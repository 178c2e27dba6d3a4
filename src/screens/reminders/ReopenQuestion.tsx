import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Reminder } from '../../../core/reminders/api';
import { chargesInWords, shortfallWords } from '../../../core/reminders/words';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';

interface ReopenQuestionProps {
  /** Done ones whose deposit fell short. */
  reminders: Reminder[];
  style?: StyleProp<ViewStyle>;
}

export function ReopenQuestion({ reminders, style }: ReopenQuestionProps): ReactElement {
  const { reopen, leaveDone } = useReminderActions();
  return (
    <QuestionBox
      question={`Reopen your ${reminders.length > 1 ? 'reminders' : 'reminder'} for ${chargesInWords(reminders)}?`}
      detail={shortfallWords(reminders)}
      yesLabel="Yes, reopen"
      noLabel="Leave done"
      onYes={() => reopen(reminders)}
      onNo={() => leaveDone(reminders)}
      style={style}
    />
  );
}

import { type ReactElement, useState } from 'react';
import type { Reminder } from '../../../core/reminders/api';
import { friendlyMessage } from '../../../core/reminders/words';
import { useToday } from '../../hooks/data/useSnapshot';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { MessageSheet } from './MessageSheet';
import { ReminderSheet } from './ReminderSheet';
import { RepaymentSheet } from './RepaymentSheet';

interface Opened {
  sheet: 'edit' | 'repay' | 'message';
  reminder: Reminder;
}

export type OpenSheet = (opened: Opened) => void;

/** The sheet is drawn apart from its card, so what is typed survives the card moving or leaving the list. */
export function useReminderSheets(): [ReactElement | null, OpenSheet] {
  const [opened, open] = useState<Opened | null>(null);
  return [opened && <OpenedSheet {...opened} onClose={() => open(null)} />, open];
}

function OpenedSheet({ sheet, reminder: asOpened, onClose }: Opened & { onClose: () => void }): ReactElement {
  const today = useToday();
  const reminder = useReminderOn(asOpened.transactionId) ?? asOpened;
  if (sheet === 'edit') return <ReminderSheet transaction={reminder.transaction} onClose={onClose} />;
  if (sheet === 'repay') return <RepaymentSheet reminder={reminder} onClose={onClose} />;
  return <MessageSheet message={friendlyMessage(reminder, today)} onClose={onClose} />;
}

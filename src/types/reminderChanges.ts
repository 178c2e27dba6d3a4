import type { Reminder, ReminderChange, Repayment } from '../../core/reminders/api';
import type { ReminderTerms } from '../../core/reminders/reminders';

/** `reminder` is the reminder as the member saw it, or for `setReminder` as it starts out. */
export type ReminderEdit = { reminder: Reminder } & (
  | { kind: 'setReminder'; terms: ReminderTerms }
  | { kind: 'changeReminder'; fields: ReminderChange }
  | { kind: 'repay'; repayment: Repayment }
  | { kind: 'undoRepay'; repayment: Repayment }
  | { kind: 'declineDeposit'; depositId: string }
);

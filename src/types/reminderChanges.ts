import type { Decline, Deposit, Reminder, ReminderTerms, Repayment } from '../../core/reminders/api';
import type { ReminderChange, Settlement } from '../../core/reminders/schemas';

/** `reminder` is the reminder as the member saw it, or for `setReminder` as it starts out. */
export type SingleEdit = { reminder: Reminder } & (
  | {
      kind: 'setReminder';
      terms: ReminderTerms;
      /** When it was set, if the device knew of no reminder on that transaction. */
      madeAt?: number;
    }
  | { kind: 'changeReminder'; fields: ReminderChange }
  | { kind: 'repay'; repayment: Repayment; deposit?: Deposit }
  | { kind: 'undoRepay'; repayment: Repayment }
  | ({ kind: 'declineDeposit' } & Decline)
);

export interface SettlingEdit extends Pick<Settlement, 'shares'> {
  kind: 'settle' | 'unsettle';
  reminders: Reminder[];
  deposit: Deposit;
}

export type ReminderEdit = SingleEdit | SettlingEdit;

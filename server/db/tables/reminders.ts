import type { Day } from '../../../core/days';
import type { ReminderState } from '../../../core/reminders/api';
import type { Millis } from '../columns';

interface RemindersTable {
  id: string;
  member_id: string;
  transaction_id: string;
  due_date: Day;
  /** Null follows the transaction. */
  amount_cents: number | null;
  from_whom: string | null;
  state: ReminderState;
  /** Its 9:00, and null once it has rung or is done. */
  ring_at: Millis | null;
  notified_at: Millis | null;
  updated_at: Millis;
}

interface RepaymentsTable {
  id: string;
  member_id: string;
  reminder_id: string;
  amount_cents: number;
  transaction_id: string | null;
  date: Day;
}

interface DeclinedDepositsTable {
  member_id: string;
  reminder_id: string;
  transaction_id: string;
}

export interface ReminderTables {
  reminders: RemindersTable;
  repayments: RepaymentsTable;
  declined_deposits: DeclinedDepositsTable;
}

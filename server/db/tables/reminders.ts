import type { Day } from '../../../core/days';
import type { ReminderState } from '../../../core/reminders/api';
import type { Flag, Millis } from '../columns';

interface RemindersTable {
  id: string;
  member_id: string;
  transaction_id: string;
  due_date: Day;
  /** Null follows the transaction. */
  amount_cents: number | null;
  from_whom: string | null;
  half: Flag;
  refund: Flag;
  /** A `Split`, as JSON. */
  split: string | null;
  state: ReminderState;
  fell_short: Flag;
  /** Its 9:00, and null once it has rung or is done. */
  ring_at: Millis | null;
  notified_at: Millis | null;
  done_at: Millis | null;
  /** Stands for the last request that set it, so that a repeat of that request changes nothing. */
  last_set: string | null;
  updated_at: Millis;
}

interface RepaymentsTable {
  id: string;
  member_id: string;
  reminder_id: string;
  share_id: string | null;
  amount_cents: number;
  /** How much of that its deposit no longer covers. */
  short_cents: number;
  released: Flag;
  transaction_id: string | null;
  date: Day;
}

interface DeclinesTable {
  member_id: string;
  reminder_id: string;
  transaction_id: string;
  /** Empty for the whole reminder. */
  about: string;
}

/** Only for the charges whose date the bank has moved later. */
interface EarliestDatesTable {
  transaction_id: string;
  member_id: string;
  date: Day;
}

export interface ReminderTables {
  reminders: RemindersTable;
  repayments: RepaymentsTable;
  declines: DeclinesTable;
  earliest_dates: EarliestDatesTable;
}

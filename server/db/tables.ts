// Days are text, instants are epoch milliseconds and flags are 0 or 1, so both databases store them alike.
import type { Generated, Kysely, Selectable } from 'kysely';
import type {
  BillWindow,
  PayRhythm,
  PushMessage,
  ReminderState,
  ReviewState,
  Role,
  SupportCategory,
  Thread,
} from '../../core/api';
import type { Day, Month } from '../../core/days';
import type { BankTables } from './bankTables';
import type { Flag, Millis } from './columns';

interface MembersTable {
  id: string;
  email: string;
  password_hash: string;
  role: Role;
  created_at: Millis;
  notify_out: Flag;
  notify_in: Flag;
  notify_min_amount_cents: number;
  hide_alert_details: Flag;
  quiet_start: string | null;
  quiet_end: string | null;
  bill_window: BillWindow;
  payday_date: Day | null;
  payday_every: PayRhythm | null;
  subtract_cards: Flag;
  subtract_bills: Flag;
  count_until_paid: Flag;
  cushion_cents: number;
  time_zone: string;
  push_token: string | null;
  /** Rises with every write to the member's records. Raising it is also the lock that puts those writes in order. */
  revision: Generated<number>;
  /** Rises only when bill matching could come out differently. */
  ledger_revision: Generated<number>;
  last_arrival: Generated<number>;
  last_message: Generated<number>;
  /** Kept by triggers on `transactions`, so that no write can leave it behind. */
  to_review_count: Generated<number>;
}

interface TransactionsTable {
  id: string;
  member_id: string;
  account_id: string;
  provider_txn_id: string;
  /** The provider's id for it while it was pending, if that was another. */
  hold_txn_id: string | null;
  /** Its account's generation when it was last reported. A lower one means that its ids are an old connection's. */
  generation: Generated<number>;
  arrival: number;
  amount_cents: number;
  merchant: string;
  date: Day;
  pending: Flag;
  /** Where it is listed, so `reviewed` while it is released. */
  state: ReviewState;
  /** The state that it returns to if its successor arrives. Null unless it is released. */
  released_from: ReviewState | null;
  /** Set once it has alerted, and from the start on history. */
  alert_spent: Flag;
  card_payment: Flag;
  earlier_amount_cents: number | null;
  earlier_pending: Flag | null;
  note: string | null;
  /** `foldText` of the merchant and of the note, since the two databases fold case differently. */
  merchant_folded: string;
  note_folded: string | null;
  /** The "Review all" that marked it, so that it can be undone. */
  review_batch: string | null;
  created_at: Millis;
}

interface BillsTable {
  id: string;
  member_id: string;
  name: string;
  amount_cents: number;
  due_day: number;
  account_id: string | null;
  included: Flag;
  pays_card_id: string | null;
  added_on: Day;
}

interface BillMarksTable {
  bill_id: string;
  member_id: string;
  month: Month;
  mark: 'paid' | 'skipped';
  transaction_id: string | null;
}

interface BillRejectionsTable {
  bill_id: string;
  member_id: string;
  month: Month;
  transaction_id: string;
}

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

interface OutboxTable {
  member_id: string;
  position: number;
  id: string;
  kind: PushMessage['kind'];
  body: string;
  transaction_id: string | null;
  created_at: Millis;
  /** When to hand it to the channel again, and null once that has happened. */
  send_at: Millis | null;
}

interface SessionsTable {
  token_hash: string;
  member_id: string;
  last_used_at: Millis;
}

interface SignInFailuresTable {
  email_hash: string;
  address_hash: string;
  failures: number;
  expires_at: Millis;
}

interface InstallationTable {
  name: 'key_fingerprint';
  value: string;
}

interface ThreadsTable {
  id: string;
  member_id: string;
  category: SupportCategory;
  institution_name: string | null;
  status: Thread['status'];
  updated_at: Millis;
}

interface ThreadMessagesTable {
  id: string;
  thread_id: string;
  author_role: Role;
  text: string;
  created_at: Millis;
}

export interface Tables extends BankTables {
  installation: InstallationTable;
  sign_in_failures: SignInFailuresTable;
  members: MembersTable;
  sessions: SessionsTable;
  transactions: TransactionsTable;
  bills: BillsTable;
  bill_marks: BillMarksTable;
  bill_rejections: BillRejectionsTable;
  reminders: RemindersTable;
  repayments: RepaymentsTable;
  declined_deposits: DeclinedDepositsTable;
  outbox: OutboxTable;
  threads: ThreadsTable;
  thread_messages: ThreadMessagesTable;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

import type { Generated } from 'kysely';
import type { PushMessage } from '../../../core/alerts/api';
import type { Day } from '../../../core/days';
import type { Flag, Millis } from '../columns';

interface OutboxTable {
  member_id: string;
  position: number;
  id: string;
  kind: PushMessage['kind'];
  body: string;
  detail: string | null;
  transaction_id: string | null;
  bill_id: string | null;
  created_at: Millis;
  /** When to hand it to the channel again, and null once that has happened. */
  send_at: Millis | null;
}

/** On `members`. */
export interface AlertColumns {
  notify_out: Flag;
  notify_in: Flag;
  notify_min_amount_cents: number;
  notify_shortfall: Flag;
  low_balance_cents: number | null;
  hide_alert_details: Flag;
  quiet_start: string | null;
  quiet_end: string | null;
  /** The smart balance at the last change or morning look, which tells a fall from a number that was low already. */
  last_number_cents: number | null;
  /** A heads-up has said that the number is below the line, and it has not been above since. */
  told_low: Generated<Flag>;
  /** The next 9:00, while there is anything to give a heads-up about. */
  morning_look_at: Millis | null;
}

/** The occurrences that have had their heads-up. */
interface ShortfallWarningsTable {
  member_id: string;
  bill_id: string;
  due_date: Day;
}

export interface AlertTables {
  outbox: OutboxTable;
  shortfall_warnings: ShortfallWarningsTable;
}

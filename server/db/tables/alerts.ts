import type { PushMessage } from '../../../core/alerts/api';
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
}

export interface AlertTables {
  outbox: OutboxTable;
}

import type { Generated } from 'kysely';
import type { Day } from '../../../core/days';
import type { ReviewState } from '../../../core/inbox/api';
import type { MovementCategory } from '../../../core/movements/api';
import type { Flag, Millis } from '../columns';
import type { InboxColumns } from './inbox';

export interface TransactionsTable extends InboxColumns {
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
  /** Null where it is the same as `merchant`. */
  bank_text: string | null;
  date: Day;
  pending: Flag;
  /** Where it is listed, so `reviewed` while it is released. */
  state: ReviewState;
  /** The state that it returns to if its successor arrives. Null unless it is released. */
  released_from: ReviewState | null;
  /** Set once it has alerted, and from the start on history. */
  alert_spent: Flag;
  category: MovementCategory | null;
  earlier_amount_cents: number | null;
  earlier_pending: Flag | null;
  /** `foldText` of the merchant and, on a second line, the bank's text. The two databases fold case differently. */
  merchant_folded: string;
  created_at: Millis;
}

/** The id of one that became part of another. A device that has been offline still knows it by this. */
export interface MergedTransactionsTable {
  id: string;
  member_id: string;
  kept_id: string;
}

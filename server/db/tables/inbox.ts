import type { LookReason } from '../../../core/inbox/api';

/** On `transactions`: what the member and the inbox add to the bank's word. */
export interface InboxColumns {
  note: string | null;
  note_folded: string | null;
  /** The "Review all" that marked it, so that it can be undone. */
  review_batch: string | null;
  flag: LookReason | null;
  /** The other side of its transfer, which names this one in turn. */
  transfer_id: string | null;
  transfer_account_id: string | null;
  /** One that the member says it is no transfer with. */
  not_transfer_id: string | null;
}

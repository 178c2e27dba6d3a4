/** On `transactions`: what the member and the inbox add to the bank's word. */
export interface InboxColumns {
  note: string | null;
  note_folded: string | null;
  /** The "Review all" that marked it, so that it can be undone. */
  review_batch: string | null;
}

export type InboxTables = object;

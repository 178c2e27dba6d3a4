import type { ReviewState, Transaction } from '../../core/inbox/api';

export interface ReviewBatch {
  id: string;
  throughArrival: number;
  count: number;
  /** The newest of those it covers, so that an undo can show them without the server. */
  head: Transaction[];
}

export type ReviewChange =
  | { kind: 'review'; transactions: Transaction[]; state: ReviewState }
  | { kind: 'reviewAll'; batch: ReviewBatch }
  | { kind: 'undoReviewAll'; batch: ReviewBatch };

export interface NoteChange {
  kind: 'note';
  transactionId: string;
  merchant: string;
  note: string | null;
  /** The texts that the member had seen, so that what another device wrote meanwhile is kept. */
  replaces?: string[];
}

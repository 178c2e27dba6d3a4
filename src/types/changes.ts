// What a member can do offline. Each change carries what the screen needs to show it before the server has it.
import type { Reminder, ReminderChange, Repayment, ReviewState, Transaction } from '../../core/api';
import type { ReminderTerms } from '../../core/reminders';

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

interface NoteChange {
  kind: 'note';
  transactionId: string;
  merchant: string;
  note: string | null;
}

/** `reminder` is the reminder as the member saw it, or for `setReminder` as it starts out. */
export type ReminderEdit = { reminder: Reminder } & (
  | { kind: 'setReminder'; terms: ReminderTerms }
  | { kind: 'changeReminder'; fields: ReminderChange }
  | { kind: 'repay'; repayment: Repayment }
  | { kind: 'undoRepay'; repayment: Repayment }
  | { kind: 'declineDeposit'; depositId: string }
);

export type Change = ReviewChange | NoteChange | ReminderEdit;

/** A change that the server would not take, kept until the member has read why. */
export interface RefusedChange {
  key: string;
  change: Change;
  reason: string;
}

/** A reply, with how many changes the server had accepted when it was asked for. Later ones are laid over it. */
export interface Fetched<Body> {
  body: Body;
  acceptedBefore: number;
}

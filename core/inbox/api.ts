import type { Listing } from '../api';
import type { Day } from '../days';
import type { Movement } from '../movements/api';

export const REVIEW_STATES = ['toReview', 'reviewed'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export type LookReason = 'fee' | 'duplicate' | 'priceRise' | 'returned' | 'largeNew' | 'grew';

export interface Transaction extends Movement {
  pending: boolean;
  /** The bank took it back with no successor. It is listed as reviewed while that lasts. */
  released: boolean;
  state: ReviewState;
  note: string | null;
  /** Rises with each of a member's transactions, in the order they came in. */
  arrival: number;
  /** What it was before its amount last changed. */
  earlier: { amountCents: number; pending: boolean } | null;
  /** Why it is worth a look. It stays once the item is reviewed. */
  flag: LookReason | null;
  /** The other side, if it is one of a transfer's two. Both are always in one state. */
  transferId: string | null;
  /** The account of that other side. */
  transferAccountId?: string;
}

export interface TransactionDetails extends Transaction {
  paidBill: { id: string; name: string; dueDate: Day } | null;
}

export interface TransactionPage extends Listing<Transaction> {
  nextCursor: string | null;
}

export interface InboxHead extends TransactionPage {
  toReviewCount: number;
  /** The highest `arrival` behind this count, which bounds "Review all". */
  lastArrival: number;
}

export interface InboxPart {
  inbox: InboxHead;
}

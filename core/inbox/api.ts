import type { Listing } from '../api';
import type { Day } from '../days';
import type { Movement } from '../movements/api';
import type { SpendingKind } from './spendingKinds';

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

interface BillNamed {
  id: string;
  name: string;
  dueDate: Day;
}

/** The month's charges from one merchant. */
export interface Visits {
  count: number;
  totalCents: number;
}

export interface TransactionDetails extends Transaction {
  /** The bill that it paid, with the price before if this is a new one. */
  paidBill: (BillNamed & { earlierPriceCents?: number }) | null;
  /** The bill whose payment came back, on both that payment and its return. */
  returnedBill: BillNamed | null;
  otherSide: Transaction | null;
  /** In the month of its date, itself included. Null for what is no purchase. */
  visits: Visits | null;
}

/** A transfer counts once and is neither in nor out. What was released counts as no money. */
export interface FoundTotals {
  count: number;
  inCents: number;
  /** Zero or less. */
  outCents: number;
  movedCents: number;
}

/** The last seven days of checking, savings and cards. Money out is negative. */
export interface WeekSummary {
  inCents: number;
  billsCents: number;
  otherCents: number;
  /** What transfers and card payments come to, which is zero while both sides are among these. */
  movedCents: number;
  /** Of `otherCents`, as positive amounts. */
  largest: { kind: SpendingKind; cents: number }[];
}

export interface TransactionPage extends Listing<Transaction> {
  nextCursor: string | null;
}

export interface InboxHead extends TransactionPage {
  /** A transfer counts once, though both of its sides are listed. */
  toReviewCount: number;
  /** The newest of those to review that have a flag, whether or not they are among `items`. */
  worthALook: Transaction[];
  worthALookCount: number;
  /** The highest `arrival` behind this count, which bounds "Review all". */
  lastArrival: number;
}

export interface InboxPart {
  inbox: InboxHead;
}

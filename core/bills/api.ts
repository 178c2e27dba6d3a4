import type { Day } from '../days';
import type { Movement } from '../movements/api';

export interface BillFields {
  name: string;
  amountCents: number;
  dueDay: number;
  accountId: string | null;
  includedInSmartBalance: boolean;
  paysCardId: string | null;
}

export interface Bill extends BillFields {
  id: string;
  addedOn: Day;
}

/**
 * `unpaid` takes back a `paid` or `skipped` and keeps earlier rejections. `auto` forgets what the member said about
 * the named transaction or, with none named, about the whole occurrence.
 */
export const BILL_DECISIONS = ['paid', 'skipped', 'notThisOne', 'unpaid', 'auto'] as const;

export interface BillDecision {
  decision: (typeof BILL_DECISIONS)[number];
  transactionId?: string | null;
}

/** One bill in one month. */
export interface Occurrence {
  billId: string;
  dueDate: Day;
  /** What the member said, which outranks matching. */
  mark: 'paid' | 'skipped' | null;
  paidBy: Movement | null;
  /** A likely payment that pays nothing until the member confirms it. */
  question: Movement | null;
  rejectedIds: string[];
}

export interface BillsPart {
  bills: Bill[];
  /** From last month to the month after next, and only those with a mark, payment, question or rejection. */
  occurrences: Occurrence[];
}

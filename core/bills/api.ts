import type { Day } from '../days';
import type { Movement, MovementCategory } from '../movements/api';
import type { Schedule } from './schedule';

export interface BillFields {
  name: string;
  /** The whole amount of the next unpaid occurrence. */
  amountCents: number;
  dueDay: number;
  schedule: Schedule;
  varies: boolean;
  spread: boolean;
  accountId: string | null;
  includedInSmartBalance: boolean;
  paysCardId: string | null;
}

export interface Bill extends BillFields {
  id: string;
  addedOn: Day;
  /** The merchant that it is paid to, once that is known. */
  payee: string | null;
  /** Of its latest payment. */
  category: MovementCategory | null;
  /** An unpaid occurrence due before this day does not wait, unless it is `missed`. */
  waitsFrom: Day;
  /** The latest due date that is paid or skipped. */
  lastSettled: Day | null;
  /** When the member last said that it is late and still to be paid. */
  notYetOn: Day | null;
}

/** A transaction as a bill remembers it. Its ids are null once its bank has been removed. */
export interface Payment extends Omit<Movement, 'id' | 'accountId'> {
  id: string | null;
  accountId: string | null;
}

export interface PriceChange {
  fromCents: number;
  toCents: number;
}

/** One due date of one bill. */
export interface Occurrence {
  billId: string;
  dueDate: Day;
  /** What the member said, which outranks matching. */
  mark: 'paid' | 'skipped' | null;
  /** Its latest payment. It is paid, unless there is a `part`. */
  paidBy: Payment | null;
  /** A likely payment that pays nothing until the member confirms it. */
  question: Movement | null;
  rejectedIds: string[];
  /** The part payments before `paidBy`. */
  earlierPayments?: Payment[];
  /** Its share of a payment that covered several occurrences. */
  shareCents?: number;
  /** Its payments do not add up to `ofCents` yet. `answered` once the member has said that there is more to pay. */
  part?: { ofCents: number; answered: boolean };
  /** Its payment changed the bill's amount, and the member has not answered that. */
  newPrice?: PriceChange;
  /** A payment that came back. `answered` once the member has seen that. */
  returned?: { payment: Payment; answered: boolean };
  /** It fell due before the bill was added, and the payee was paid for the one before. */
  missed?: true;
}

/** What one transaction paid. */
export interface BillPayment {
  billId: string;
  billName: string;
  dueDate: Day;
  /** It is one part of what was due. */
  part: boolean;
  price: PriceChange | null;
  returned: boolean;
}

export interface BillsPart {
  bills: Bill[];
  /** The recent and the future ones, and only those about which something is known. */
  occurrences: Occurrence[];
}

/**
 * `unpaid` takes back a `paid`, `part` or `skipped` and keeps earlier rejections. `auto` forgets what the member said
 * about the named transaction or, with none named, about the whole occurrence. The last five answer Home's questions.
 */
export const BILL_DECISIONS = [
  'paid',
  'part',
  'skipped',
  'notThisOne',
  'unpaid',
  'auto',
  'notYet',
  'stopped',
  'newPrice',
  'onlyOnce',
  'returnSeen',
] as const;

export interface BillDecision {
  decision: (typeof BILL_DECISIONS)[number];
  transactionId?: string | null;
}

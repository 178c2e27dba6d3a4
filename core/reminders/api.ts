import type { Instant } from '../api';
import type { Day } from '../days';
import type { Transaction } from '../inbox/api';
import type { Movement } from '../movements/api';

export const REMINDER_STATES = ['open', 'done'] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export interface Repayment {
  id: string;
  amountCents: number;
  /** The deposit that it is tied to. */
  transactionId: string | null;
  date: Day;
  /** On a split, one with no share counts toward each in turn. */
  shareId?: string;
  /** What it was before its deposit posted for less. */
  askedCents?: number;
  /** The bank took its deposit back, so it does not count. */
  released?: true;
}

/** Money in that is not a person paying the member back. */
export type DepositSource = 'pay' | 'interest' | 'transfer' | 'refund';

export interface Deposit extends Movement {
  /** What other repayments have not used. */
  unclaimedCents: number;
  source?: DepositSource;
}

/** What one person owes of a charge. A reminder that is not split is one share. */
export interface Share {
  id: string;
  fromWhom: string | null;
  amountCents: number;
  remainingCents: number;
}

export interface Split {
  people: string[];
  includeMe: boolean;
  /** One for each of `people`. Without them the shares are even, and follow the transaction. */
  amountsCents?: number[];
}

/** What the member chooses. */
export interface ReminderTerms {
  dueDate: Day;
  /** Null follows the transaction. */
  amountCents: number | null;
  fromWhom: string | null;
  half?: boolean;
  refund?: boolean;
  split?: Split | null;
}

/** A deposit that the member said no to. */
export interface Decline {
  depositId: string;
  /** The id of one share, or of the typed repayment that it is not. Without it, the whole reminder. */
  about?: string;
}

export interface Reminder {
  id: string;
  transactionId: string;
  dueDate: Day;
  amountCents: number;
  /** True unless an amount was typed, so that a tip changes it. */
  followsTransaction: boolean;
  remainingCents: number;
  fromWhom: string | null;
  state: ReminderState;
  notifiedAt: Instant | null;
  transaction: Transaction;
  shares: Share[];
  repayments: Repayment[];
  /** Deposits to ask about, likeliest first. */
  likelyRepayments: Deposit[];
  half?: true;
  refund?: true;
  split?: Pick<Split, 'includeMe'>;
  /** The charge's date before the bank moved it later. */
  earliestDate?: Day;
  declined?: Decline[];
  /** It is done, and a deposit that repaid it has since been taken back or posted for less. */
  fellShort?: true;
  /** The snapshot had no room for its transaction's note. */
  noteLeftOut?: true;
}

export interface RemindersPart {
  /** The open ones, soonest first. */
  reminders: Reminder[];
  /** The latest, and first any that fell short. */
  doneReminders: Reminder[];
  /** Those that the app needs to ask about and count repayments offline, newest first. */
  reminderDeposits: Deposit[];
  /** Names used in "from whom" before, latest first. */
  knownPayers: string[];
}

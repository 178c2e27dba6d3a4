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
  /** The bank took its deposit back, so it does not count. */
  released?: true;
}

export interface Deposit extends Movement {
  /** What other repayments have not used. */
  unclaimedCents: number;
}

export interface Reminder {
  id: string;
  transactionId: string;
  dueDate: Day;
  amountCents: number;
  /** True while the amount is left at its default, so that a tip changes it. */
  followsTransaction: boolean;
  remainingCents: number;
  fromWhom: string | null;
  state: ReminderState;
  notifiedAt: Instant | null;
  transaction: Transaction;
  repayments: Repayment[];
  /** Deposits to ask about, likeliest first. */
  likelyRepayments: Deposit[];
}

/** An `amountCents` of null is the default, which follows the transaction. */
export interface ReminderRequest {
  id?: string;
  dueDate: Day;
  amountCents?: number | null;
  fromWhom?: string | null;
}

export interface ReminderChange extends Partial<Omit<ReminderRequest, 'id'>> {
  state?: ReminderState;
  /** Takes back a snooze: `dueDate` is one that it has rung for, so it may be past and stays silent. */
  alreadyRang?: boolean;
}

export interface RepaymentRequest {
  amountCents: number;
  transactionId?: string | null;
}

export interface RemindersPart {
  /** The open ones. */
  reminders: Reminder[];
  /** Names used in "from whom" before, latest first. */
  knownPayers: string[];
}

// What is stored of a bill: what the member gave, and the record of its payments. All else follows from these.
import type { Day } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import type { Movement } from '../movements/api';
import { compareText } from '../text';
import type { Bill, Payment } from './api';

/** `arrival` rises with each transaction that reaches the member's ledger. */
export interface Arrived extends Movement {
  arrival: number;
  /** The member's own account that it went to. */
  toAccountId?: string | null;
}

/** A point in a member's time: the day, and the last transaction that had arrived. */
export interface Moment {
  today: Day;
  arrival: number;
}

export interface BillTerms extends Omit<Bill, 'amountCents' | 'dueDay' | 'payee' | 'category' | 'lastSettled'> {
  /** The amount that the member last typed, and when. */
  typed: Moment & { cents: number };
}

/** A `released` tie is one that the member made, kept in case its transaction comes back. */
export type TieRole = 'pays' | 'question' | 'rejected' | 'returned' | 'released';
/**
 * `found` came with the bill, `name` is name and amount, and `amount` is amount alone.
 * `kept` is an `amount` of the first release's, which nothing that the ledger already held then displaces.
 */
export type TieBasis = 'member' | 'found' | 'name' | 'payee' | 'amount' | 'kept';

export interface Tie {
  dueDate: Day;
  role: TieRole;
  basis: TieBasis;
  payment: Payment;
  arrival: number;
  /** What it pays of this occurrence. */
  cents: number;
  /** What the bill's amount then was. */
  dueCents: number;
  part: boolean;
  /** It is never a new price. */
  onlyOnce: boolean;
  /** The member has answered what it raised: a part payment, a new price or a return. */
  answered: boolean;
  /** The credit that brought it back. On a tie that pays, the member has overruled that. */
  returnId: string | null;
  /** The bill's amount before this payment changed it. */
  formerCents: number | null;
}

export interface BillRecord {
  terms: BillTerms;
  ties: Tie[];
  marks: Map<Day, 'paid' | 'skipped'>;
}

const PART_BELOW = 0.9;

export const isWithinOnePercent = (cents: number, ofCents: number): boolean =>
  Math.abs(cents - ofCents) * 100 <= ofCents;
export const isPartOf = (cents: number, ofCents: number): boolean => cents < ofCents * PART_BELOW;
export const isAQuarterOf = (cents: number, ofCents: number): boolean => cents * 4 >= ofCents;

export const copyOf = ({ terms, ties, marks }: BillRecord): BillRecord => ({
  terms,
  ties: ties.map((tie) => ({ ...tie })),
  marks: new Map(marks),
});

export const paymentOf = ({ arrival, toAccountId, ...payment }: Arrived): Payment => payment;

export function newTie(row: Arrived, fields: Pick<Tie, 'dueDate' | 'basis' | 'dueCents'> & Partial<Tie>): Tie {
  const plain = { part: false, onlyOnce: false, answered: false, returnId: null, formerCents: null };
  return { role: 'pays', payment: paymentOf(row), arrival: row.arrival, cents: -row.amountCents, ...plain, ...fields };
}

export const byPaymentDate = (one: Tie, other: Tie): number =>
  compareText(one.payment.date, other.payment.date) || one.arrival - other.arrival;

export const paymentsOn = (ties: readonly Tie[], dueDate: Day): Tie[] =>
  ties.filter((tie) => tie.role === 'pays' && tie.dueDate === dueDate);

/** By due date, each with its oldest payment first. */
export function paymentsByDueDate(ties: readonly Tie[]): Map<Day, Tie[]> {
  const paying = ties.filter(({ role }) => role === 'pays');
  paying.sort((one, other) => compareText(one.dueDate, other.dueDate) || byPaymentDate(one, other));
  return groupBy(paying, ({ dueDate }) => dueDate);
}

export const paidCentsOf = (payments: readonly Tie[]): number => sumCents(payments, ({ cents }) => cents);

/** Whether one occurrence's payments pay it: one is whole, or the parts add up. */
export function paysInFull(payments: readonly Tie[]): boolean {
  const last = payments.at(-1);
  return !!last && (payments.some(({ part }) => !part) || paidCentsOf(payments) * 100 >= last.dueCents * 99);
}

export function dropTies(record: BillRecord, isGone: (tie: Tie) => boolean): void {
  record.ties = record.ties.filter((tie) => !isGone(tie));
}

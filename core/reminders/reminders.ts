import { type Day, laterDay, shiftDay } from '../days';
import type { Transaction } from '../inbox/api';
import { sumCents } from '../money';
import { compareText, foldText, singleLine } from '../text';
import type { Deposit, Reminder, ReminderChange } from './api';

export interface ReminderTerms {
  dueDate: Day;
  /** Null follows the transaction. */
  amountCents: number | null;
  fromWhom: string | null;
}

export interface PayerGroup {
  /** Null for the reminders that name nobody. */
  name: string | null;
  owedCents: number;
  reminders: Reminder[];
}

export const weekAfter = (day: Day): Day => shiftDay(day, 7);

export const snoozedDate = (dueDate: Day, today: Day): Day => weekAfter(laterDay(dueDate, today));

/** An odd cent stays with the member, so nobody is asked for more than half. */
export const halfOf = (cents: number): number => Math.floor(cents / 2);

export const owedCents = (reminders: readonly Reminder[]): number =>
  sumCents(reminders, ({ remainingCents }) => remainingCents);

/** How much of a deposit one tap counts toward a reminder. */
export const centsToTie = ({ remainingCents }: Reminder, { unclaimedCents }: Deposit): number =>
  Math.min(remainingCents, unclaimedCents);

const payerKey = (name: string | null): string => foldText(singleLine(name ?? ''));

const soonestFirst = (one: Reminder, other: Reminder): number =>
  compareText(one.dueDate, other.dueDate) ||
  one.transaction.arrival - other.transaction.arrival ||
  compareText(one.id, other.id);

/** By person, whatever the letter case, and soonest first. Those that name nobody come last. */
export function groupByPayer(reminders: readonly Reminder[]): PayerGroup[] {
  const groups = new Map<string, PayerGroup>();
  for (const reminder of [...reminders].sort(soonestFirst)) {
    const key = payerKey(reminder.fromWhom);
    const group = groups.get(key) ?? { name: key ? reminder.fromWhom : null, owedCents: 0, reminders: [] };
    group.owedCents += reminder.remainingCents;
    group.reminders.push(reminder);
    groups.set(key, group);
  }
  return [...groups.values()].sort((one, other) => Number(one.name === null) - Number(other.name === null));
}

/** The names that could complete what is typed, each once, in the order given. */
export function payersLike(typed: string, names: readonly (string | null)[]): string[] {
  const wanted = payerKey(typed);
  const offered = new Map<string, string>();
  for (const name of names) {
    const key = payerKey(name);
    if (name && ` ${key}`.includes(` ${wanted}`) && !offered.has(key)) offered.set(key, name);
  }
  return [...offered.values()];
}

/** A reminder as it starts out, before the server has it. */
export function newReminder(id: string, transaction: Transaction, terms: ReminderTerms): Reminder {
  const amountCents = terms.amountCents ?? Math.abs(transaction.amountCents);
  return {
    ...terms,
    id,
    transaction,
    transactionId: transaction.id,
    amountCents,
    followsTransaction: terms.amountCents === null,
    remainingCents: amountCents,
    state: 'open',
    notifiedAt: null,
    repayments: [],
    likelyRepayments: [],
  };
}

export function termsOf({ dueDate, amountCents, followsTransaction, fromWhom }: Reminder): ReminderTerms {
  return { dueDate, amountCents: followsTransaction ? null : amountCents, fromWhom };
}

/** Only what differs is sent, so an overdue date is left alone and another device's edit is not undone. */
export function changedTerms(before: ReminderTerms, after: ReminderTerms): ReminderChange {
  return Object.fromEntries(
    Object.entries(after).filter(([term, value]) => value !== before[term as keyof typeof after]),
  );
}

export const hasRung = ({ dueDate, notifiedAt }: Reminder, today: Day): boolean =>
  notifiedAt !== null || dueDate < today;

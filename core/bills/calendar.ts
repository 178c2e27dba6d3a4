// A snapshot's bills, laid out by due date as of any day.
import { type Day, daysBetween, shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import { compareText } from '../text';
import type { Bill, Occurrence, Payment } from './api';
import { dueDateAfter, dueDates } from './schedule';

export const MOST_DAYS_WAITING = 35;
/** A snapshot reaches back over what is waiting, and what was waiting just before it. */
export const DAYS_IN_SNAPSHOT = 2 * MOST_DAYS_WAITING;

/** `past` is unpaid as far as we know, but too old to wait for or due before the bill was added. */
export type OccurrenceState = 'due' | 'waiting' | 'paid' | 'skipped' | 'past';

export interface CalendarEntry extends Occurrence {
  bill: Bill;
  state: OccurrenceState;
  /** Oldest first. */
  payments: Payment[];
  paidCents: number;
  /** What is still to leave: the bill's amount less part payments, and 0 unless it is due or waiting. */
  remainingCents: number;
}

export interface BillBook {
  bills: readonly Bill[];
  occurrences: readonly Occurrence[];
}

/** One bill with what is known of its occurrences. */
export interface BillDiary {
  bill: Bill;
  known: readonly Occurrence[];
}

export function diariesOf({ bills, occurrences }: BillBook): BillDiary[] {
  const byBill = groupBy(occurrences, ({ billId }) => billId);
  return bills.map((bill) => ({ bill, known: byBill.get(bill.id) ?? [] }));
}

export const byDueDate = (one: CalendarEntry, other: CalendarEntry): number =>
  compareText(one.dueDate, other.dueDate) || compareText(one.bill.name, other.bill.name);

export const isToPay = ({ state }: CalendarEntry): boolean => state === 'due' || state === 'waiting';

/** Every occurrence due from `from` through `through`, by date, with its state as of `today`. */
export function billCalendar(book: BillBook, today: Day, from: Day, through: Day): CalendarEntry[] {
  return diariesOf(book)
    .flatMap((diary) => entriesOf(diary, today, from, through))
    .sort(byDueDate);
}

/** A payment stays on record even where the schedule no longer has its date. */
export function entriesOf(diary: BillDiary, today: Day, from: Day, through: Day): CalendarEntry[] {
  const dates = new Set(dueDates(diary.bill.schedule, from, through));
  for (const { dueDate, paidBy, part } of diary.known) {
    if (paidBy && !part && dueDate >= from && dueDate <= through) dates.add(dueDate);
  }
  return [...dates].sort().map((dueDate) => entryOn(diary, dueDate, today));
}

export function entryOn({ bill, known }: BillDiary, dueDate: Day, today: Day): CalendarEntry {
  const occurrence = known.find((each) => each.dueDate === dueDate) ?? untouched(bill.id, dueDate);
  const { paidBy, earlierPayments = [], shareCents, part } = occurrence;
  const payments = paidBy ? [...earlierPayments, paidBy] : [];
  const paidCents = shareCents ?? sumCents(payments, ({ amountCents }) => -amountCents);
  const state = stateOf(occurrence, bill, today);
  const toPay = state === 'due' || state === 'waiting';
  const remainingCents = toPay ? Math.max((part?.ofCents ?? bill.amountCents) - paidCents, 0) : 0;
  return { ...occurrence, bill, state, payments, paidCents, remainingCents };
}

/** The first occurrence after `day` that is still to pay. */
export function dueAfter(diary: BillDiary, day: Day, today: Day): CalendarEntry | null {
  const { schedule } = diary.bill;
  for (let date = dueDateAfter(schedule, day); date; date = dueDateAfter(schedule, date)) {
    const entry = entryOn(diary, date, today);
    if (isToPay(entry)) return entry;
  }
  return null;
}

/** The oldest waiting occurrence, or else the next that is due. Null once the bill has ended. */
export const nextToPay = (diary: BillDiary, today: Day): CalendarEntry | null =>
  dueAfter(diary, shiftDay(today, -MOST_DAYS_WAITING - 1), today);

export function untouched(billId: string, dueDate: Day): Occurrence {
  return { billId, dueDate, mark: null, paidBy: null, question: null, rejectedIds: [] };
}

/** Whether it waits, or once did, for as long as it is unpaid. */
export const isAwaited = ({ dueDate, missed }: Occurrence, { waitsFrom, schedule }: Bill): boolean =>
  (missed ?? dueDate >= waitsFrom) && dueDate >= schedule.from && dueDate <= (schedule.through ?? dueDate);

function stateOf(occurrence: Occurrence, bill: Bill, today: Day): OccurrenceState {
  const { mark, paidBy, part, dueDate } = occurrence;
  if (mark) return mark;
  if (paidBy && !part) return 'paid';
  if (dueDate > today) return 'due';
  return isAwaited(occurrence, bill) && daysBetween(dueDate, today) <= MOST_DAYS_WAITING ? 'waiting' : 'past';
}

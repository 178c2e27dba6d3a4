// The bills' term of the smart balance.
import type { Account } from '../accounts/api';
import { type Day, daysBetween, laterDay, shiftDay } from '../days';
import { sumCents } from '../money';
import type { Bill } from './api';
import {
  type BillBook,
  type BillDiary,
  byDueDate,
  type CalendarEntry,
  diariesOf,
  dueAfter,
  entriesOf,
  isToPay,
  MOST_DAYS_WAITING,
} from './calendar';
import { dateBefore } from './schedule';

export interface SetAsideTerms {
  today: Day;
  windowEnd: Day;
  /** How far past the window `upcoming` reaches. */
  through: Day;
  subtractBills: boolean;
  countUntilPaid: boolean;
  /** The cards whose whole debt is subtracted, so that their bills stay out. */
  wholeCards: readonly Account[];
}

export interface SpreadShare {
  entry: CalendarEntry;
  cents: number;
}

export interface SetAside {
  /** The remainders of `subtracted`, and the shares of `spreading`. */
  cents: number;
  /** Due in the window, or waiting and held back, by date. */
  subtracted: CalendarEntry[];
  /** The share that has built up for each spread bill's next occurrence, in the window or not. */
  shares: SpreadShare[];
  /** Those of `shares` that are due after the window. */
  spreading: SpreadShare[];
  waiting: CalendarEntry[];
  /** The part of the waiting bills that is not in `cents`. */
  stillToLeaveCents: number;
  /** Unpaid and due after today, by date. */
  upcoming: CalendarEntry[];
}

export function setAsideFor(book: BillBook, terms: SetAsideTerms): SetAside {
  const { today, windowEnd, through, subtractBills, countUntilPaid, wholeCards } = terms;
  const diaries = diariesOf(book).filter(({ bill }) => !whyBillStaysOut(bill, wholeCards));
  const [from, last] = [shiftDay(today, -MOST_DAYS_WAITING), laterDay(windowEnd, through)];
  const toPay = diaries.flatMap((diary) => entriesOf(diary, today, from, last).filter(isToPay)).sort(byDueDate);
  const waiting = toPay.filter(({ state }) => state === 'waiting');
  const upcoming = subtractBills ? toPay.filter(({ state }) => state === 'due') : [];
  const heldBack = subtractBills ? waiting.filter(({ bill }) => countUntilPaid || bill.payee !== null) : [];
  const subtracted = [...heldBack, ...upcoming.filter(({ dueDate }) => dueDate <= windowEnd)];
  const shares = subtractBills ? diaries.flatMap((diary) => spreadShareOf(diary, today) ?? []) : [];
  const spreading = shares.filter(({ entry }) => entry.dueDate > windowEnd);
  return {
    cents: sumOfBills(subtracted) + sumCents(spreading, ({ cents }) => cents),
    subtracted,
    shares,
    spreading,
    waiting,
    stillToLeaveCents: sumOfBills(waiting) - sumOfBills(heldBack),
    upcoming,
  };
}

/** The share of its period that has passed, rounded up, less what is paid already. */
export function spreadShareOf(diary: BillDiary, today: Day): SpreadShare | null {
  const entry = diary.bill.spread ? dueAfter(diary, today, today) : null;
  const start = entry && dateBefore(diary.bill.schedule, entry.dueDate);
  if (!entry || !start) return null;
  const wholeCents = entry.remainingCents + entry.paidCents;
  const builtUp = Math.ceil((wholeCents * daysBetween(start, today)) / daysBetween(start, entry.dueDate));
  return builtUp > entry.paidCents ? { entry, cents: builtUp - entry.paidCents } : null;
}

export const sumOfBills = (entries: readonly CalendarEntry[]): number =>
  sumCents(entries, ({ remainingCents }) => remainingCents);

/** Why a bill is not set aside, or null when it is. `cards` are those whose whole debt is subtracted. */
export function whyBillStaysOut(bill: Bill, cards: readonly Account[]): string | null {
  if (!bill.includedInSmartBalance) return 'Not counted';
  const card = cards.find(({ id }) => id === bill.paysCardId);
  return card ? `Already counted in ${card.name}` : null;
}

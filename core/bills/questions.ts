// What there is to ask or say about bills, as of any day.
import { type Day, daysBetween, laterDay, shiftDay } from '../days';
import type { PriceChange } from './api';
import {
  type BillBook,
  type BillDiary,
  type CalendarEntry,
  DAYS_IN_SNAPSHOT,
  diariesOf,
  entriesOf,
  entryOn,
  isAwaited,
  isToPay,
  MOST_DAYS_WAITING,
} from './calendar';
import { dateOfTurn, turnAt } from './schedule';

const DAYS_WAITING_TO_ASK = 10;
const DAYS_TO_TELL_OF_A_PRICE = 14;
const DAYS_AHEAD = 45;

export interface BillQuestion {
  kind: 'returned' | 'likely' | 'part' | 'overdue' | 'priceJump' | 'newPrice';
  entry: CalendarEntry;
  /** How far the answer can move the number. */
  stakeCents: number;
}

/** Over 150%, which may well have been only this once. */
const isPriceJump = ({ fromCents, toCents }: PriceChange): boolean => toCents * 2 > fromCents * 3;

export const billQuestions = (book: BillBook, today: Day): BillQuestion[] =>
  diariesOf(book).flatMap((diary) => questionsOf(diary, today));

/** An occurrence raises one question at a time. */
export function questionsOf(diary: BillDiary, today: Day): BillQuestion[] {
  const entries = entriesOf(diary, today, shiftDay(today, -DAYS_IN_SNAPSHOT), shiftDay(today, DAYS_AHEAD));
  const questions = entries.flatMap((entry) => questionOf(entry, today) ?? []);
  const overdue = questions.some(({ entry }) => entry.state === 'waiting') ? null : overdueOf(diary, entries, today);
  if (!overdue) return questions;
  return [
    ...questions,
    { kind: 'overdue', entry: overdue, stakeCents: overdue.remainingCents || diary.bill.amountCents },
  ];
}

function questionOf(entry: CalendarEntry, today: Day): BillQuestion | null {
  const { returned, question, part, newPrice, paidBy, remainingCents: stakeCents } = entry;
  if (newPrice && paidBy) {
    const change = { entry, stakeCents: Math.abs(newPrice.toCents - newPrice.fromCents) };
    if (isPriceJump(newPrice)) return { kind: 'priceJump', ...change };
    return daysBetween(paidBy.date, today) <= DAYS_TO_TELL_OF_A_PRICE ? { kind: 'newPrice', ...change } : null;
  }
  if (!isToPay(entry)) return null;
  if (question) return { kind: 'likely', entry, stakeCents };
  if (returned && !returned.answered) return { kind: 'returned', entry, stakeCents };
  return part && !part.answered ? { kind: 'part', entry, stakeCents } : null;
}

/** The occurrence to ask about, once one or another has waited for ten days on end. */
function overdueOf(diary: BillDiary, entries: readonly CalendarEntry[], today: Day): CalendarEntry | null {
  const { bill } = diary;
  const waiting = entries.find(({ state }) => state === 'waiting');
  const asked = waiting ?? lapsedOf(diary, today);
  if (!asked) return null;
  let since = asked.dueDate;
  for (const entry of [...entries].reverse()) {
    if (entry.dueDate < since && isAwaited(entry, bill) && waitedUntil(entry) >= since) since = entry.dueDate;
  }
  return daysBetween(laterDay(since, bill.notYetOn ?? since), today) >= DAYS_WAITING_TO_ASK ? asked : null;
}

/** A mark is an answer, so the count starts again after it. */
function waitedUntil({ mark, state, paidBy, dueDate }: CalendarEntry): Day {
  if (mark) return dueDate;
  return state === 'paid' && paidBy ? paidBy.date : shiftDay(dueDate, MOST_DAYS_WAITING);
}

/** The latest occurrence, if it waited in vain and nothing has been paid or skipped since. */
function lapsedOf(diary: BillDiary, today: Day): CalendarEntry | null {
  const { schedule, lastSettled } = diary.bill;
  const last = schedule.through && schedule.through < today ? schedule.through : today;
  const turn = turnAt(schedule, last);
  const entry = turn < 0 ? null : entryOn(diary, dateOfTurn(schedule, turn), today);
  return entry?.state === 'past' && isAwaited(entry, diary.bill) && entry.dueDate > (lastSettled ?? '') ? entry : null;
}

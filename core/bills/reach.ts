// Which occurrences of a bill a payment of a given day can reach.
import { type Day, daysApart, daysBetween, firstDayOf, monthOf, shiftDay } from '../days';
import { payeeOf, sameKey } from '../movements/payee';
import { remembering } from '../text';
import { MOST_DAYS_WAITING } from './calendar';
import { followsAPayment, type Lessons, lessonsOf } from './lessons';
import { type BillRecord, paidCentsOf, paymentsOn, paysInFull, type Tie } from './records';
import { dateBefore, dateOfTurn, type Rhythm, rhythmDates, type Schedule, turnAt } from './schedule';

const DAYS_EARLY = 7;
const DAYS_LATE = 10;
const DAYS_EARLY_TO_PAYEE = 14;
const LONGEST_MONTH = 31;
const EITHER_SIDE: Partial<Record<Rhythm, number>> = { week: 3, twoWeeks: 7 };
/** This near a due date, a payment is plainly meant for it. */
export const DAYS_ON_TIME = 3;

/** A bill while it is being matched: its record, and what that has taught so far. */
export interface Followed extends BillRecord {
  lessons: Lessons;
  /** The dates of its rhythm that a payment of this day could be for. */
  datesInReach(day: Day): readonly Day[];
}

export const follow = (record: BillRecord): Followed => ({
  ...record,
  lessons: lessonsOf(record),
  datesInReach: remembering((day) =>
    rhythmDates(record.terms.schedule, shiftDay(day, -MOST_DAYS_WAITING), shiftDay(day, LONGEST_MONTH)),
  ),
});

export const nearestFirst = (dates: readonly Day[], day: Day): Day[] =>
  [...dates].sort((one, other) => daysApart(one, day) - daysApart(other, day));

/** Also among the dates before the first. Of two that are as near, the earlier. */
export function nearestDueDate(schedule: Schedule, day: Day): Day {
  const turn = turnAt(schedule, day);
  const [before, after] = [dateOfTurn(schedule, turn), dateOfTurn(schedule, turn + 1)];
  return daysApart(after, day) < daysApart(before, day) ? after : before;
}

/** From a week before to ten days after, or less for a bill that comes round sooner. */
export function isClose(every: Rhythm, dueDate: Day, day: Day): boolean {
  const late = daysBetween(dueDate, day);
  return late >= -(EITHER_SIDE[every] ?? DAYS_EARLY) && late <= (EITHER_SIDE[every] ?? DAYS_LATE);
}

/** The range in which any payment can pay it: close, or earlier in its month. */
export const isInRange = (every: Rhythm, dueDate: Day, day: Day): boolean =>
  isClose(every, dueDate, day) || (!EITHER_SIDE[every] && day >= firstDayOf(monthOf(dueDate)) && day <= dueDate);

const isJustAhead = (every: Rhythm, dueDate: Day, day: Day): boolean =>
  dueDate > day && daysBetween(day, dueDate) <= (EITHER_SIDE[every] ?? DAYS_EARLY_TO_PAYEE);

/** A tie by amount alone, which gives way to one by name or payee. */
export const isWeak = ({ lessons }: Followed, tie: Tie): boolean =>
  (tie.basis === 'amount' || tie.basis === 'kept') && !sameKey(payeeOf(tie.payment), lessons.payee?.key ?? null);

/** `marked` is paid on the member's word or by a removed bank's payment, and still takes its payment. */
export type Vacancy = 'open' | 'marked' | 'weak' | 'closed';

export function vacancyOf(bill: Followed, dueDate: Day): Vacancy {
  const mark = bill.marks.get(dueDate);
  const payments = paymentsOn(bill.ties, dueDate);
  if (mark === 'skipped') return 'closed';
  if (!paysInFull(payments)) return mark ? 'marked' : 'open';
  if (payments.every(({ payment }) => payment.id === null)) return 'marked';
  return payments.every((tie) => isWeak(bill, tie)) ? 'weak' : 'closed';
}

/** What an occurrence still asks for. */
export function remainderOf(bill: Followed, dueDate: Day): number {
  const parts = paymentsOn(bill.ties, dueDate);
  const last = parts.at(-1);
  return last && !paysInFull(parts) ? last.dueCents - paidCentsOf(parts) : bill.lessons.amountCents;
}

function isAwaited(bill: Followed, dueDate: Day): boolean {
  const { schedule, addedOn, waitsFrom } = bill.terms;
  if (dueDate >= waitsFrom && dueDate >= schedule.from) return true;
  if (dueDate >= addedOn || waitsFrom > addedOn || !followsAPayment(bill, bill.lessons.payee, dueDate)) return false;
  // Someone who always pays weeks ahead is not late, so before the bill began only a punctual payer can be.
  const before = paymentsOn(bill.ties, dateBefore(schedule, dueDate) ?? '');
  return dueDate >= schedule.from || before.some((tie) => daysApart(tie.dueDate, tie.payment.date) <= DAYS_ON_TIME);
}

/** The due dates around `day`. Those from before the bill began only take payments from before it was added. */
export function datesAround(bill: Followed, day: Day): readonly Day[] {
  const { schedule, addedOn } = bill.terms;
  const dates = bill.datesInReach(day);
  const isEarlierMonth = (dueDate: Day): boolean =>
    schedule.every === 'month' && monthOf(dueDate) < monthOf(addedOn) && !isAwaited(bill, dueDate);
  return day < addedOn ? dates : dates.filter((dueDate) => dueDate >= schedule.from && !isEarlierMonth(dueDate));
}

/** For a payment by name or payee: the waiting ones, oldest first, then the next, then any other in range. */
export function openDatesFor(bill: Followed, day: Day): Day[] {
  const { schedule, addedOn } = bill.terms;
  const open = datesAround(bill, day).filter((dueDate) => vacancyOf(bill, dueDate) === 'open');
  if (open.length === 0) return open;
  // Nobody was asked about a gap in the history, so it must not shift every later payment back by one.
  const onTime = day < addedOn ? open.filter((dueDate) => daysApart(dueDate, day) <= DAYS_ON_TIME) : [];
  const waiting = open.filter((dueDate) => dueDate <= day && isAwaited(bill, dueDate));
  const next = open.filter((dueDate) => isJustAhead(schedule.every, dueDate, day));
  const inRange = open.filter((dueDate) => isInRange(schedule.every, dueDate, day));
  return [...new Set([...onTime, ...waiting, ...next, ...nearestFirst(inRange, day)])];
}

/** The nearest occurrence that counts as paid and would still take a payment by name or payee. */
export function heldDateFor(bill: Followed, day: Day): Day | undefined {
  const { every } = bill.terms.schedule;
  const reached = datesAround(bill, day).filter(
    (dueDate) => dueDate <= day || isJustAhead(every, dueDate, day) || isInRange(every, dueDate, day),
  );
  return nearestFirst(
    reached.filter((dueDate) => ['marked', 'weak'].includes(vacancyOf(bill, dueDate))),
    day,
  )[0];
}

/** New lessons are drawn whenever a bill's payments change, so an answer holds for as long as they do. */
const takenOnDay = new WeakMap<Lessons, (day: Day) => boolean>();

/** False for most days, which spares a bill the rest of the questions about an outflow. */
export function takesPaymentOn(bill: Followed, day: Day): boolean {
  let takes = takenOnDay.get(bill.lessons);
  if (!takes) {
    takes = remembering((date) => openDatesFor(bill, date).length > 0 || heldDateFor(bill, date) !== undefined);
    takenOnDay.set(bill.lessons, takes);
  }
  return takes(day);
}

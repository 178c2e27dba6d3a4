import { type Day, dayInMonth, daysBetween, monthOf, monthsThrough } from '../days';
import { compareText } from '../text';
import type { Bill, Occurrence } from './api';
import { DAYS_LATE } from './matching';

/** `past` is unpaid as far as we know, but too old to wait for or due before the bill was added. */
export type OccurrenceState = 'due' | 'waiting' | 'paid' | 'skipped' | 'past';

export interface CalendarEntry extends Occurrence {
  bill: Bill;
  state: OccurrenceState;
}

interface BillBook {
  bills: readonly Bill[];
  occurrences: readonly Occurrence[];
}

/** Every occurrence due from `from` through `through`, by date, with its state as of `today`. */
export function billCalendar({ bills, occurrences }: BillBook, today: Day, from: Day, through: Day): CalendarEntry[] {
  const known = new Map(occurrences.map((occurrence) => [`${occurrence.billId} ${occurrence.dueDate}`, occurrence]));
  const entries: CalendarEntry[] = [];
  for (const month of monthsThrough(monthOf(from), monthOf(through))) {
    for (const bill of bills) {
      const dueDate = dayInMonth(month, bill.dueDay);
      if (dueDate < from || dueDate > through || month < monthOf(bill.addedOn)) continue;
      const occurrence = known.get(`${bill.id} ${dueDate}`) ?? untouched(bill, dueDate);
      entries.push({ ...occurrence, bill, state: stateOf(occurrence, bill, today) });
    }
  }
  return entries.sort(
    (one, other) => compareText(one.dueDate, other.dueDate) || compareText(one.bill.name, other.bill.name),
  );
}

function untouched(bill: Bill, dueDate: Day): Occurrence {
  return { billId: bill.id, dueDate, mark: null, paidBy: null, question: null, rejectedIds: [] };
}

function stateOf({ mark, paidBy, dueDate }: Occurrence, bill: Bill, today: Day): OccurrenceState {
  if (mark) return mark;
  if (paidBy) return 'paid';
  if (dueDate > today) return 'due';
  return dueDate >= bill.addedOn && daysBetween(dueDate, today) <= DAYS_LATE ? 'waiting' : 'past';
}

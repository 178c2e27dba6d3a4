// The bills' term of the smart balance.
import type { Account } from '../accounts/api';
import { type Day, shiftDay } from '../days';
import { sumCents } from '../money';
import type { Bill, BillsPart } from './api';
import { billCalendar, type CalendarEntry } from './calendar';
import { DAYS_LATE } from './matching';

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

export interface SetAside {
  cents: number;
  /** The occurrences in `cents`, by date. */
  subtracted: CalendarEntry[];
  waiting: CalendarEntry[];
  /** The part of the waiting bills that is not in `cents`. */
  stillToLeaveCents: number;
  /** Unpaid and due after today, by date. */
  upcoming: CalendarEntry[];
}

export function setAsideFor(book: BillsPart, terms: SetAsideTerms): SetAside {
  const { today, windowEnd, through, subtractBills, countUntilPaid, wholeCards } = terms;
  const bills = book.bills.filter((bill) => !whyBillStaysOut(bill, wholeCards));
  const calendar = billCalendar({ ...book, bills }, today, shiftDay(today, -DAYS_LATE), through);
  const waiting = calendar.filter(({ state }) => state === 'waiting');
  const upcoming = subtractBills ? calendar.filter(({ state }) => state === 'due') : [];
  const heldBack = subtractBills && countUntilPaid ? waiting : [];
  const subtracted = [...heldBack, ...upcoming.filter(({ dueDate }) => dueDate <= windowEnd)];
  const stillToLeaveCents = sumOfBills(waiting) - sumOfBills(heldBack);
  return { cents: sumOfBills(subtracted), subtracted, waiting, stillToLeaveCents, upcoming };
}

export const sumOfBills = (entries: readonly CalendarEntry[]): number =>
  sumCents(entries, ({ bill }) => bill.amountCents);

/** Why a bill is not set aside, or null when it is. `cards` comes from `subtractedCards`. */
export function whyBillStaysOut(bill: Bill, cards: readonly Account[]): string | null {
  if (!bill.includedInSmartBalance) return 'Not counted';
  const card = cards.find(({ id }) => id === bill.paysCardId);
  return card ? `Already counted in ${card.name}` : null;
}

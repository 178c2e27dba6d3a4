import type { Account } from '../../../core/accounts/api';
import { countedAccounts } from '../../../core/accounts/counting';
import { type Ledger, subtractedCards } from '../../../core/balance/smartBalance';
import { windowEnd } from '../../../core/balance/window';
import { billCalendar, type CalendarEntry } from '../../../core/bills/calendar';
import { whyBillStaysOut } from '../../../core/bills/setAside';
import { type Day, earlierDay, firstDayOf, laterDay, monthOf, shiftDay } from '../../../core/days';
import { monthName } from '../../../core/dayWords';

/** Every bill falls due within this many days, so each has at least one card. */
const LONGEST_MONTH = 31;

export interface BillOverview {
  windowEnd: Day;
  /** The cards whose debt is subtracted. */
  cards: Account[];
  /** Those of the window that count. */
  due: CalendarEntry[];
  /** Those that count. */
  waiting: CalendarEntry[];
  sections: { title: string; entries: CalendarEntry[] }[];
}

/** From the start of this month, or earlier while one of last month's could still wait, to a month ahead. */
export function billOverview(ledger: Ledger, today: Day): BillOverview {
  const end = windowEnd(ledger.settings, today);
  const from = earlierDay(firstDayOf(monthOf(today)), shiftDay(today, -35));
  const calendar = billCalendar(ledger, today, from, laterDay(end, shiftDay(today, LONGEST_MONTH)));
  const cards = subtractedCards(ledger.settings, countedAccounts(ledger.accounts, ledger.institutions));
  const that = (state: CalendarEntry['state']): CalendarEntry[] => calendar.filter((entry) => entry.state === state);
  const counts = ({ bill }: CalendarEntry): boolean => !whyBillStaysOut(bill, cards);

  const inWindow = that('due').filter(({ dueDate }) => dueDate <= end);
  const paid = that('paid');
  const paidMonths = [...new Set(paid.map(({ dueDate }) => monthOf(dueDate)))].reverse();
  const sections = [
    { title: 'Waiting', entries: that('waiting') },
    { title: 'Coming up', entries: inWindow },
    { title: 'Later', entries: that('due').filter(({ dueDate }) => dueDate > end) },
    ...paidMonths.map((month) => ({
      title: `Paid for ${monthName(month)}`,
      entries: paid.filter(({ dueDate }) => monthOf(dueDate) === month),
    })),
    { title: 'Skipped', entries: that('skipped') },
    { title: 'Earlier', entries: that('past') },
  ];

  return {
    windowEnd: end,
    cards,
    due: inWindow.filter(counts),
    waiting: that('waiting').filter(counts),
    sections: sections.filter(({ entries }) => entries.length),
  };
}

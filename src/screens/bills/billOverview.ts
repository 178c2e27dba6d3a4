import { countedCards, wholeCards } from '../../../core/balance/cards';
import { windowEnd } from '../../../core/balance/window';
import type { Bill } from '../../../core/bills/api';
import {
  type BillDiary,
  byDueDate,
  type CalendarEntry,
  diariesOf,
  dueAfter,
  entriesOf,
  MOST_DAYS_WAITING,
  nextToPay,
} from '../../../core/bills/calendar';
import { type BillQuestion, questionsOf } from '../../../core/bills/questions';
import { monthlyCents } from '../../../core/bills/schedule';
import { type SetAside, setAsideFor, spreadShareOf, sumOfBills, whyBillStaysOut } from '../../../core/bills/setAside';
import { type Day, earlierDay, firstDayOf, monthOf, shiftDay } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { formatCents, sumCents } from '../../../core/money';
import type { DatedLedger } from '../../hooks/balance/useLedger';

/** What was settled this recently is still shown when a new month begins. */
const DAYS_SHOWN_SETTLED = 10;

export interface BillLine {
  entry: CalendarEntry;
  /** Why it is not set aside, or how much of it is. */
  note: string | null;
  counts: boolean;
  question: BillQuestion | undefined;
}

export interface BillOverview {
  windowEnd: Day;
  setAside: SetAside;
  /** What the bills that are going on come to in an average month. A card's bill that would count twice is left out. */
  monthlyCents: number;
  sections: { title: string; lines: BillLine[] }[];
  /** Those with nothing more to pay and nothing recent to show. */
  ended: Bill[];
}

/** Each bill has a line for each time that it waits, for what is next, and for what was last settled. */
export function billOverview(ledger: DatedLedger): BillOverview {
  const { today, settings, deposits } = ledger;
  const end = windowEnd(settings, today, deposits);
  const cards = wholeCards(countedCards(ledger, today));
  const diaries = diariesOf(ledger);
  const lines = diaries.flatMap((diary) => linesOf(diary, today, end, whyBillStaysOut(diary.bill, cards)));
  lines.sort((one, other) => byDueDate(one.entry, other.entry));
  const that = (state: CalendarEntry['state']): BillLine[] => lines.filter(({ entry }) => entry.state === state);
  const sections = [
    { title: 'Waiting', lines: that('waiting') },
    { title: 'Coming up', lines: that('due').filter(({ entry }) => entry.dueDate <= end) },
    { title: 'Paid', lines: that('paid').reverse() },
    { title: 'Later', lines: that('due').filter(({ entry }) => entry.dueDate > end) },
    { title: 'Skipped', lines: that('skipped') },
    { title: 'Earlier', lines: that('past') },
  ];
  const running = diaries.filter((diary) => !whyBillStaysOut(diary.bill, cards) && nextToPay(diary, today));
  const shown = new Set(lines.map(({ entry }) => entry.billId));
  const terms = { today, windowEnd: end, through: end, subtractBills: true, countUntilPaid: false, wholeCards: cards };

  return {
    windowEnd: end,
    setAside: setAsideFor(ledger, terms),
    monthlyCents: sumCents(running, ({ bill }) => monthlyCents(bill.schedule.every, bill.amountCents)),
    sections: sections.filter((section) => section.lines.length > 0),
    ended: ledger.bills.filter(({ id }) => !shown.has(id)),
  };
}

function linesOf(diary: BillDiary, today: Day, end: Day, staysOut: string | null): BillLine[] {
  const entries = entriesOf(diary, today, shiftDay(today, -MOST_DAYS_WAITING), shiftDay(end, MOST_DAYS_WAITING));
  const questions = questionsOf(diary, today);
  const recently = earlierDay(firstDayOf(monthOf(today)), shiftDay(today, -DAYS_SHOWN_SETTLED));
  const settled = entries.filter(
    ({ state, dueDate, paidBy }) =>
      (state === 'paid' || state === 'skipped') && (dueDate >= recently || (paidBy?.date ?? '') >= recently),
  );
  const next = dueAfter(diary, today, today);
  const shown = [
    ...entries.filter(({ state }) => state === 'waiting'),
    next,
    settled.at(-1),
    ...questions.map(({ entry }) => entry),
  ];
  const byDate = new Map(shown.flatMap((entry) => (entry ? [[entry.dueDate, entry]] : [])));

  const inWindow = entries.filter(({ state, dueDate }) => state === 'due' && dueDate <= end);
  const share = inWindow.length === 0 && spreadShareOf(diary, today);
  const often =
    inWindow.length > 1 && `${inWindow.length} times by ${shortDay(end)}, ${formatCents(sumOfBills(inWindow))} in all`;
  const nextNote = often || (share ? `${formatCents(share.cents)} set aside so far` : null);
  return [...byDate.values()].map((entry) => ({
    entry,
    note: entry.remainingCents === 0 ? null : (staysOut ?? (entry.dueDate === next?.dueDate ? nextNote : null)),
    counts: entry.remainingCents > 0 && !staysOut,
    question: questions.find((question) => question.entry.dueDate === entry.dueDate),
  }));
}

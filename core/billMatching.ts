// Which transaction paid which month of which bill.
import { isSpendingType } from './accounts';
import type { Account, Bill, Movement, Occurrence } from './api';
import {
  type Day,
  dayInMonth,
  daysBetween,
  earlierDay,
  firstDayOf,
  laterDay,
  type Month,
  monthOf,
  monthsThrough,
  shiftDay,
  shiftMonth,
} from './days';
import { compareText, sharesWord, tellingWords } from './text';

const DAYS_EARLY = 7;
export const DAYS_LATE = 10;

/** Earlier months are matched too, so that their late payments are not taken for a later month's. */
const MONTHS_BACK = 3;
const MONTHS_AHEAD = 2;

/** What the member said about one month of a bill. It is kept by month, so it outlives a change of due day. */
export interface OccurrenceRuling {
  billId: string;
  month: Month;
  mark: Occurrence['mark'];
  /** The payment that the member named. */
  payment: Movement | null;
  rejectedIds: string[];
}

export interface MatchingInput {
  month: Month;
  bills: readonly Bill[];
  accounts: readonly Pick<Account, 'id' | 'type'>[];
  /** Of any month, since a payment named for one month pays no other. */
  rulings: readonly OccurrenceRuling[];
  /** Money out that is not released, dated within `matchingSpan(month)`. */
  outflows: readonly Movement[];
}

interface Slot {
  occurrence: Occurrence;
  from: Day;
  through: Day;
  /** The month before the bill was added, which is there only to take its own payment. */
  matchingOnly: boolean;
}

interface Lead {
  outflow: Movement;
  named: boolean;
  pays: boolean;
  centsOff: number;
}

interface Pair extends Lead {
  slot: Slot;
  daysOff: number;
}

export function matchingSpan(month: Month): { from: Day; through: Day } {
  return {
    from: shiftDay(firstDayOf(shiftMonth(month, -MONTHS_BACK)), -DAYS_EARLY),
    through: shiftDay(firstDayOf(shiftMonth(month, MONTHS_AHEAD + 1)), DAYS_LATE),
  };
}

/** A bill falls due once a month, from the month in which it was added. */
export function isOccurrenceOf(bill: Pick<Bill, 'addedOn' | 'dueDay'>, dueDate: Day): boolean {
  const month = monthOf(dueDate);
  return month >= monthOf(bill.addedOn) && dayInMonth(month, bill.dueDay) === dueDate;
}

/** The occurrences from the month before `month` onwards that have a mark, payment, question or rejection. */
export function matchBills({ month, bills, accounts, rulings, outflows }: MatchingInput): Occurrence[] {
  const rulingOf = new Map(rulings.map((ruling) => [`${ruling.billId} ${ruling.month}`, ruling]));
  const taken = new Set(rulings.flatMap(({ payment }) => (payment ? [payment.id] : [])));
  const leadsFor = leadFinder(outflows, accounts);
  const slots: Slot[] = [];
  const pairs: Pair[] = [];

  for (const bill of bills) {
    const leads = leadsFor(bill);
    const first = laterDay(shiftMonth(month, -MONTHS_BACK), shiftMonth(monthOf(bill.addedOn), -1));
    for (const each of monthsThrough(first, shiftMonth(month, MONTHS_AHEAD))) {
      const slot = slotOf(bill, each, rulingOf.get(`${bill.id} ${each}`));
      slots.push(slot);
      for (const pair of pairsOf(slot, leads)) pairs.push(pair);
    }
  }

  for (const { slot, outflow, pays } of pairs.sort(byStrength)) {
    const { occurrence } = slot;
    if (taken.has(outflow.id) || occurrence.paidBy || occurrence.question) continue;
    if (!pays && (occurrence.mark || slot.matchingOnly)) continue;
    occurrence[pays ? 'paidBy' : 'question'] = outflow;
    taken.add(outflow.id);
  }

  const shownFrom = firstDayOf(shiftMonth(month, -1));
  return slots
    .filter(({ matchingOnly, occurrence }) => !matchingOnly && occurrence.dueDate >= shownFrom)
    .map(({ occurrence }) => occurrence)
    .filter(({ mark, paidBy, question, rejectedIds }) => mark || paidBy || question || rejectedIds.length);
}

/** Leaves out the outflows that `matchBills` would pass over whatever their date, so the rest can be kept. */
export function outflowsThatMatter({
  bills,
  accounts,
  outflows,
}: Omit<MatchingInput, 'month' | 'rulings'>): Movement[] {
  return [...new Set(bills.flatMap(leadFinder(outflows, accounts)).map(({ outflow }) => outflow))];
}

function slotOf(bill: Bill, month: Month, ruling: OccurrenceRuling | undefined): Slot {
  const dueDate = dayInMonth(month, bill.dueDay);
  const matchingOnly = month < monthOf(bill.addedOn);
  const latest = shiftDay(dueDate, DAYS_LATE);
  const { mark = null, payment = null, rejectedIds = [] } = ruling ?? {};
  return {
    occurrence: { billId: bill.id, dueDate, mark, paidBy: payment, question: null, rejectedIds },
    from: earlierDay(firstDayOf(month), shiftDay(dueDate, -DAYS_EARLY)),
    through: matchingOnly ? earlierDay(latest, shiftDay(bill.addedOn, -1)) : latest,
    matchingOnly,
  };
}

/** One marked paid with no payment named still takes its payment, or that would pay the next month as well. */
function pairsOf(slot: Slot, leads: readonly Lead[]): Pair[] {
  const { dueDate, mark, paidBy, rejectedIds } = slot.occurrence;
  if (paidBy || mark === 'skipped') return [];
  return leads
    .filter(({ outflow }) => outflow.date >= slot.from && outflow.date <= slot.through)
    .filter(({ outflow }) => !rejectedIds.includes(outflow.id))
    .map((lead) => ({ ...lead, slot, daysOff: Math.abs(daysBetween(dueDate, lead.outflow.date)) }));
}

/** Gives, for a bill, the outflows that could pay it or are worth asking about, whatever their date. */
function leadFinder(outflows: MatchingInput['outflows'], accounts: MatchingInput['accounts']): (bill: Bill) => Lead[] {
  const spendingIds = new Set(accounts.filter(({ type }) => isSpendingType(type)).map(({ id }) => id));
  const byMerchant = new Map<string, { words: Set<string>; outflows: Movement[] }>();
  for (const outflow of outflows) {
    const merchant = byMerchant.get(outflow.merchant) ?? { words: tellingWords(outflow.merchant), outflows: [] };
    merchant.outflows.push(outflow);
    byMerchant.set(outflow.merchant, merchant);
  }

  return (bill) => {
    const billWords = tellingWords(bill.name);
    const leads: Lead[] = [];
    for (const merchant of byMerchant.values()) {
      const named = sharesWord(billWords, merchant.words);
      for (const outflow of merchant.outflows) {
        const centsOff = Math.abs(bill.amountCents + outflow.amountCents);
        const onAccount = bill.accountId
          ? outflow.accountId === bill.accountId
          : named && spendingIds.has(outflow.accountId);
        const pays = onAccount && centsOff * 100 <= bill.amountCents;
        if (pays || named) leads.push({ outflow, named, pays, centsOff });
      }
    }
    return leads;
  };
}

/** Payments before questions, then by name, then by date. The rest only makes the result independent of input order. */
function byStrength(one: Pair, other: Pair): number {
  return (
    Number(other.pays) - Number(one.pays) ||
    Number(other.named) - Number(one.named) ||
    one.daysOff - other.daysOff ||
    one.centsOff - other.centsOff ||
    compareText(one.slot.occurrence.dueDate, other.slot.occurrence.dueDate) ||
    compareText(one.slot.occurrence.billId, other.slot.occurrence.billId) ||
    compareText(one.outflow.date, other.outflow.date) ||
    compareText(one.outflow.id, other.outflow.id)
  );
}

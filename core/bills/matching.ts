// Which transaction paid which month of which bill.
import type { Account } from '../accounts/api';
import { isSpendingType } from '../accounts/counting';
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
} from '../days';
import { groupBy } from '../groupBy';
import type { Movement } from '../movements/api';
import { compareText, sharesWord, tellingWords } from '../text';
import type { Bill, Occurrence } from './api';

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
  /** From the money out that is not released, dated within `matchingSpan(month)`. */
  candidates: Candidates;
}

/** The outflows that matter to some bills, arranged so that matching need not go through them all. */
export interface Candidates {
  /** Would pay one of the bills, if the date fitted. */
  paying: readonly Movement[];
  /** In the name of one of the bills, by day. */
  named: ReadonlyMap<Day, readonly Movement[]>;
}

/** What ties an outflow to one bill, whatever its date. */
interface Likeness {
  named(outflow: Movement): boolean;
  pays(outflow: Movement): boolean;
  centsOff(outflow: Movement): number;
}

interface Slot {
  occurrence: Occurrence;
  likeness: Likeness;
  from: Day;
  through: Day;
  /** The month before the bill was added, which is there only to take its own payment. */
  matchingOnly: boolean;
}

interface Pair {
  slot: Slot;
  outflow: Movement;
  named: boolean;
  daysOff: number;
  centsOff: number;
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
export function matchBills({ month, bills, accounts, rulings, candidates }: MatchingInput): Occurrence[] {
  const rulingOf = new Map(rulings.map((ruling) => [`${ruling.billId} ${ruling.month}`, ruling]));
  const taken = new Set(rulings.flatMap(({ payment }) => (payment ? [payment.id] : [])));
  const likenessTo = likenessFinder(accounts);
  const slots: Slot[] = [];
  const payments: Pair[] = [];

  const last = shiftMonth(month, MONTHS_AHEAD);
  for (const bill of bills) {
    const likeness = likenessTo(bill);
    const paying = candidates.paying.filter(likeness.pays);
    const first = laterDay(shiftMonth(month, -MONTHS_BACK), shiftMonth(monthOf(bill.addedOn), -1));
    const ruledLater = rulings.filter((ruling) => ruling.billId === bill.id && ruling.month > last);
    for (const each of [...monthsThrough(first, last), ...ruledLater.map((ruling) => ruling.month)]) {
      const slot = slotOf(bill, likeness, each, rulingOf.get(`${bill.id} ${each}`));
      slots.push(slot);
      for (const pair of pairsOf(slot, paying)) payments.push(pair);
    }
  }
  award('paidBy', payments, taken);
  raiseQuestions(slots, candidates, taken);

  const shownFrom = firstDayOf(shiftMonth(month, -1));
  return slots
    .filter(({ matchingOnly, occurrence }) => !matchingOnly && occurrence.dueDate >= shownFrom)
    .map(({ occurrence }) => occurrence)
    .filter(({ mark, paidBy, question, rejectedIds }) => mark || paidBy || question || rejectedIds.length);
}

export function candidatesAmong(
  outflows: readonly Movement[],
  { bills, accounts }: Pick<MatchingInput, 'bills' | 'accounts'>,
): Candidates {
  const likenesses = bills.map(likenessFinder(accounts));
  const named = outflows.filter((outflow) => likenesses.some((likeness) => likeness.named(outflow)));
  return {
    paying: outflows.filter((outflow) => likenesses.some((likeness) => likeness.pays(outflow))),
    named: groupBy(named, ({ date }) => date),
  };
}

/** The bill that an outflow would pay by its name, amount and account, whatever its date. */
export function billBehind(
  outflow: Movement,
  { bills, accounts }: Pick<MatchingInput, 'bills' | 'accounts'>,
): Bill | undefined {
  const likenessTo = likenessFinder(accounts);
  return bills.find((bill) => {
    const { named, pays } = likenessTo(bill);
    return named(outflow) && pays(outflow);
  });
}

function award(role: 'paidBy' | 'question', pairs: Pair[], taken: Set<string>): void {
  for (const { slot, outflow } of pairs.sort(byStrength)) {
    if (taken.has(outflow.id) || slot.occurrence[role]) continue;
    slot.occurrence[role] = outflow;
    taken.add(outflow.id);
  }
}

/** Works outwards from each due date a day at a time, so that a busy month costs little more than a quiet one. */
function raiseQuestions(slots: Slot[], { named }: Candidates, taken: Set<string>): void {
  const rounds: [Slot, readonly Movement[]][][] = [];
  for (const slot of slots) {
    const { dueDate, paidBy, mark } = slot.occurrence;
    if (paidBy || mark || slot.matchingOnly) continue;
    for (const [day, onDay] of named) {
      if (covers(slot, day)) (rounds[Math.abs(daysBetween(dueDate, day))] ??= []).push([slot, onDay]);
    }
  }
  for (const round of rounds.filter(Boolean)) {
    const open = round.filter(([slot]) => !slot.occurrence.question);
    const pairs = open.flatMap(([slot, onDay]) => pairsOf(slot, onDay.filter(slot.likeness.named)));
    award('question', pairs, taken);
  }
}

function slotOf(bill: Bill, likeness: Likeness, month: Month, ruling: OccurrenceRuling | undefined): Slot {
  const dueDate = dayInMonth(month, bill.dueDay);
  const matchingOnly = month < monthOf(bill.addedOn);
  const latest = shiftDay(dueDate, DAYS_LATE);
  const { mark = null, payment = null, rejectedIds = [] } = ruling ?? {};
  return {
    occurrence: { billId: bill.id, dueDate, mark, paidBy: payment, question: null, rejectedIds },
    likeness,
    from: earlierDay(firstDayOf(month), shiftDay(dueDate, -DAYS_EARLY)),
    through: matchingOnly ? earlierDay(latest, shiftDay(bill.addedOn, -1)) : latest,
    matchingOnly,
  };
}

const covers = ({ from, through }: Slot, day: Day): boolean => day >= from && day <= through;

/** One marked paid with no payment named still takes its payment, or that would pay the next month as well. */
function pairsOf(slot: Slot, outflows: readonly Movement[]): Pair[] {
  const { dueDate, mark, paidBy, rejectedIds } = slot.occurrence;
  if (paidBy || mark === 'skipped') return [];
  return outflows
    .filter(({ id, date }) => covers(slot, date) && !rejectedIds.includes(id))
    .map((outflow) => ({
      slot,
      outflow,
      named: slot.likeness.named(outflow),
      daysOff: Math.abs(daysBetween(dueDate, outflow.date)),
      centsOff: slot.likeness.centsOff(outflow),
    }));
}

function likenessFinder(accounts: MatchingInput['accounts']): (bill: Bill) => Likeness {
  const spendingIds = new Set(accounts.filter(({ type }) => isSpendingType(type)).map(({ id }) => id));
  return (bill) => {
    const billWords = tellingWords(bill.name);
    const named = (outflow: Movement): boolean => sharesWord(billWords, tellingWords(outflow.merchant));
    const centsOff = (outflow: Movement): number => Math.abs(bill.amountCents + outflow.amountCents);
    const onAccount = (outflow: Movement): boolean =>
      bill.accountId ? outflow.accountId === bill.accountId : spendingIds.has(outflow.accountId) && named(outflow);
    return { named, centsOff, pays: (outflow) => centsOff(outflow) * 100 <= bill.amountCents && onAccount(outflow) };
  };
}

/** By name, then by date. The rest only makes the result independent of input order. */
function byStrength(one: Pair, other: Pair): number {
  return (
    Number(other.named) - Number(one.named) ||
    one.daysOff - other.daysOff ||
    one.centsOff - other.centsOff ||
    compareText(one.slot.occurrence.dueDate, other.slot.occurrence.dueDate) ||
    compareText(one.slot.occurrence.billId, other.slot.occurrence.billId) ||
    compareText(one.outflow.date, other.outflow.date) ||
    compareText(one.outflow.id, other.outflow.id)
  );
}

import { dateOfTurn, dueDayOf, monthlyOn, type Schedule } from '../bills/schedule';
import { dateOf, type Day, dayNumber, daysBetween } from '../days';
import { groupBy } from '../groupBy';
import { categoryOf, readsAsCardPayment, readsAsReturned } from '../movements/kinds';
import { namesPayee, type PayeeKey, payeeOf } from '../movements/payee';
import type { Suggestion } from './api';
import { BEATS } from './beats';
import { monthlyHalves, scheduleAfter } from './dueDates';
import { isBill, isHabit, isVarying, lastDayLive } from './judging';
import { FINDING_LIMITS } from './limits';
import { type Mark, partiesOf, type Party, type PastMovement } from './parties';
import { poolOf, type Run, runsIn } from './runs';

const RETURN_DAYS = 10;
const MOST_BILLS_A_PAYEE = 12;

export interface FoundBill extends Omit<Suggestion, 'id' | 'paysCardId'> {
  payee: PayeeKey | null;
  /** The member's own account on which its payments arrive. */
  intoAccountId: string | null;
  paysACard: boolean;
  /** With no further payment by then, it has stopped. */
  lapsesOn: Day;
}

export interface History {
  /** Of checking accounts and cards, in any order. */
  movements: readonly PastMovement[];
  today: Day;
  /** For an account that is filled from files, the last day that they cover. */
  knownThrough?: ReadonlyMap<string, Day>;
}

/** The outflows that stayed out. */
function paymentsIn(movements: readonly PastMovement[]): PastMovement[] {
  const outflows = movements.filter((each) => each.amountCents < 0);
  const byAmount = groupBy(outflows, ({ amountCents }) => -amountCents);
  const cameBack = new Set<PastMovement>();
  for (const credit of movements) {
    if (credit.amountCents <= 0 || credit.transferAccountId) continue;
    const returned = byAmount.get(credit.amountCents)?.find((outflow) => {
      if (
        outflow.accountId !== credit.accountId ||
        outflow.date > credit.date ||
        daysBetween(outflow.date, credit.date) > RETURN_DAYS
      )
        return false;
      return !cameBack.has(outflow) && (readsAsReturned(credit) || namesPayee(credit, payeeOf(outflow)));
    });
    if (returned) cameBack.add(returned);
  }
  return outflows.filter((outflow) => !cameBack.has(outflow));
}

export const lastDayKnown = ({ marks }: Party, { today, knownThrough }: History): number =>
  dayNumber(knownThrough?.get(marks[marks.length - 1]!.movement.accountId) ?? today);

/** Two set prices that take turns are two bills. */
const takesTurns = ({ marks }: Run): boolean =>
  marks.length > 5 && marks.every(({ cents }, index) => cents === marks[index % 2]!.cents);

/** Whether `run` is only some of the weeks of a weekly one, whose amounts happen to make a slower pattern. */
function isSliceOf(weekly: Run, run: Run): boolean {
  if (weekly.beat.every !== 'week' || weekly.marks.length < run.marks.length * 1.5 || takesTurns(weekly)) return false;
  return run.marks.every((mark) => weekly.marks.includes(mark));
}

/** The strongest run first, and then the strongest among what is left. */
function billsOf(party: Party, lastDay: number): Run[] {
  const bills: Run[] = [];
  let left = party.marks;
  const passes = (run: Run): boolean => isBill(run, party, left.length - run.marks.length);
  while (left.length > 1 && bills.length < MOST_BILLS_A_PAYEE) {
    const habits = new Set<Mark>();
    const runs = runsIn(poolOf(left, lastDay), BEATS).filter((run) => lastDay <= lastDayLive(run));
    const strongest = runs.find((run) => {
      // Every fourth week of a habit would pass for a monthly bill.
      if (run.marks.filter((mark) => habits.has(mark)).length * 2 > run.marks.length) return false;
      if (!isHabit(run)) return passes(run);
      if (run.marks.length > 3 && run.evidence > 0) for (const mark of run.marks) habits.add(mark);
      return false;
    });
    if (!strongest) break;
    const bill = runs.find((run) => isSliceOf(run, strongest) && !isHabit(run) && passes(run)) ?? strongest;
    bills.push(...(monthlyHalves(bill, 'later') ?? [bill]));
    const taken = new Set(bill.marks);
    left = left.filter((mark) => !taken.has(mark));
  }
  return bills;
}

/** The highest of the last three where it varies. Otherwise the latest, unless that looks like a part payment. */
function amountOf({ marks }: Run, varies: boolean): number {
  const [latest = 0, before = 0, third = 0] = marks.map(({ cents }) => cents);
  if (varies) return Math.max(latest, before, third);
  return latest < before * 0.9 ? before : latest;
}

/** A due date that is long past was skipped. */
function scheduleOf(run: Run, lastDay: number): Schedule {
  const schedule = scheduleAfter(run, 'later');
  const skipped = run.beat.months > 0 && lastDay - dayNumber(schedule.from) > run.beat.grace + 4;
  return skipped ? { ...monthlyOn(dueDayOf(schedule), dateOfTurn(schedule, 1)), every: schedule.every } : schedule;
}

function describe(run: Run, { payee }: Party, lastDay: number, today: number): FoundBill {
  const payments = run.marks.slice(0, FINDING_LIMITS.payments).map(({ movement }) => movement);
  const latest = payments[0]!;
  const varies = isVarying(run);
  const arrivals = payments.slice(0, 4).flatMap(({ transferAccountId }) => transferAccountId ?? []);
  return {
    name: latest.merchant,
    payee,
    amountCents: amountOf(run, varies),
    varies,
    schedule: scheduleOf(run, lastDay),
    accountId: latest.accountId,
    category: categoryOf(latest),
    intoAccountId: arrivals.length * 2 >= Math.min(payments.length, 4) ? (arrivals[0] ?? null) : null,
    paysACard: readsAsCardPayment(latest),
    lapsesOn: dateOf(lastDayLive(run) + today - lastDay),
    payments: payments.map(({ id, merchant, date, amountCents }) => ({ id, merchant, date, amountCents })),
  };
}

/** A payee at a time, so that the caller can pause in a long history. */
export function* billsByPayee(history: History): Generator<FoundBill[]> {
  const today = dayNumber(history.today);
  for (const party of partiesOf(paymentsIn(history.movements))) {
    const lastDay = lastDayKnown(party, history);
    yield billsOf(party, lastDay).map((run) => describe(run, party, lastDay, today));
  }
}

export const largestFirst = (one: FoundBill, other: FoundBill): number => other.amountCents - one.amountCents;

/** Every steady outflow that is still going on and is no habit. */
export const findBills = (history: History): FoundBill[] => [...billsByPayee(history)].flat().sort(largestFirst);

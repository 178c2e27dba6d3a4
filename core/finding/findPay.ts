import { paydayFrom } from '../balance/paydays';
import { dateOf, type Day, dayNumber, dayOfMonth, laterDay, shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import { readsAsInterest, readsAsOwnTransfer, readsAsPay, readsAsReturned } from '../movements/kinds';
import type { FoundPay } from './api';
import { BEATS, MONTHLY } from './beats';
import { monthlyHalves, scheduleAfter } from './dueDates';
import { type History, lastDayKnown } from './findBills';
import { type Mark, partiesOf, type Party, type PastMovement } from './parties';
import { lastDayDue, poolOf, type Run, runsIn } from './runs';

const SMALLEST_PAY_CENTS = 50_00;
const PAY_BEATS = BEATS.filter(({ months }) => months <= 1);
const ENOUGH = 1.5;
const CALLED_PAY = 3.5;

export interface SteadyPay extends FoundPay {
  /** With no further deposit by then, it has stopped. */
  lapsesOn: Day;
}

const couldBePay = (movement: PastMovement): boolean =>
  movement.amountCents >= SMALLEST_PAY_CENTS &&
  !movement.transferAccountId &&
  !readsAsInterest(movement) &&
  !readsAsReturned(movement) &&
  !readsAsOwnTransfer(movement);

/** Pay can be split between accounts. */
const summedByDay = (marks: readonly Mark[]): Mark[] =>
  [...groupBy(marks, ({ day }) => day).values()].map((parts) => ({
    ...parts[0]!,
    cents: sumCents(parts, ({ cents }) => cents),
  }));

/** The quickest rhythm that takes in most of the payer's deposits. Every other one of them would look steady too. */
function payRun(party: Party, lastDay: number): Run | undefined {
  const deposits = party.payee === null ? party.marks : summedByDay(party.marks);
  const named = party.marks.some(({ movement }) => readsAsPay(movement));
  const runs = runsIn(poolOf(deposits, lastDay), PAY_BEATS).filter((run) => {
    const { evidence, marks, strays, turns } = run;
    const missed = turns[turns.length - 1]! + 1 - marks.length;
    const onTime = run.slips.filter((slip) => slip > 4).length * 5 <= marks.length;
    const steady = onTime && strays * 3 <= marks.length && missed * 3 <= marks.length;
    const spansAll = marks.length > 5 || marks.length * 2 > deposits.length || marks[0]!.cents === marks[1]!.cents;
    return lastDay <= lastDayDue(run) && steady && spansAll && evidence + (named ? CALLED_PAY : 0) >= ENOUGH;
  });
  return runs.sort((one, other) => other.marks.length - one.marks.length)[0];
}

function paydayOf(run: Run): Pick<FoundPay, 'date' | 'every'> {
  const latest = dateOf(run.marks[0]!.day);
  if (run.beat === MONTHLY) return { every: 'month', date: scheduleAfter(run, 'earlier').from };
  const halves = monthlyHalves(run, 'earlier');
  if (!halves) {
    return { every: run.beat.days === 7 ? 'week' : 'twoWeeks', date: scheduleAfter(run, 'earlier').from };
  }
  const dates = halves.map((half) => scheduleAfter(half, 'earlier').from);
  const midAndEnd = dates.map(dayOfMonth).every((day) => Math.abs(day - 15) <= 2 || day >= 27 || day === 1);
  // Paydays can be the 15th and the last day, but no other two. Counting on one a month errs low.
  if (!midAndEnd) return { every: 'month', date: dates.sort()[0]! };
  return { every: 'twiceMonthly', date: paydayFrom({ every: 'twiceMonthly', date: latest }, shiftDay(latest, 6)) };
}

/** The steady deposit into checking that brings the most in a month. */
export function findPay(history: History): SteadyPay | null {
  let best: { pay: SteadyPay; centsADay: number } | null = null;
  for (const party of partiesOf(history.movements.filter(couldBePay))) {
    const lastDay = lastDayKnown(party, history);
    const run = payRun(party, lastDay);
    if (!run) continue;
    const amountCents = Math.min(...run.marks.slice(0, 3).map(({ cents }) => cents));
    const centsADay = amountCents / run.beat.days;
    if (best && best.centsADay >= centsADay) continue;
    const lapsesOn = dateOf(lastDayDue(run) + dayNumber(history.today) - lastDay);
    best = { pay: { ...paydayOf(run), amountCents, name: run.marks[0]!.movement.merchant, lapsesOn }, centsADay };
  }
  return best?.pay ?? null;
}

/** With its next payday as of `today`, or null once it has stopped. */
export function payAsOf({ lapsesOn, ...pay }: SteadyPay, today: Day): FoundPay | null {
  return today > lapsesOn ? null : { ...pay, date: paydayFrom(pay, laterDay(pay.date, today)) };
}

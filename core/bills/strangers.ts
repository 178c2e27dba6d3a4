// What else a merchant is paid for, which speaks against an outflow being a bill's payment.
import { daysApart, daysBetween, shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import type { Movement } from '../movements/api';
import type { Outflow } from './outflows';
import { type Followed, nearestDueDate } from './reach';
import { isAQuarterOf, isWithinOnePercent, paymentsOn, paysInFull } from './records';

const BUSY = { outflows: 3, days: 60 };
/** A weekly bill paid in halves has fewer payments than this in twice that time. */
const MORE_THAN_ANY_BILL = 40;
/** The days between two payments of a steady rhythm, from weekly to yearly. */
const STEADY_GAPS = [
  [6, 8],
  [12, 16],
  [26, 35],
  [86, 96],
  [176, 189],
  [358, 372],
] as const;

/** Of the other outflows to a merchant, those that are neither this bill's payments nor look like one. */
export function strangersAmong(
  bill: Followed,
  outflow: Movement,
  toMerchant: readonly Outflow[],
  looksLikeIt: (cents: number) => boolean,
): Movement[] {
  const { schedule } = bill.terms;
  const own = new Set(
    bill.ties.flatMap(({ role, payment }) => (role === 'pays' || role === 'returned' ? payment.id : [])),
  );
  const untied = toMerchant.map(({ row }) => row).filter(({ id }) => !own.has(id));
  if (schedule.every === 'once') return untied.filter(({ id }) => id !== outflow.id);

  return [...groupBy(untied, ({ date }) => nearestDueDate(schedule, date))].flatMap(([dueDate, around]) => {
    const others = around.filter(({ id }) => id !== outflow.id);
    if (paysInFull(paymentsOn(bill.ties, dueDate))) return others;
    if (
      isWithinOnePercent(
        sumCents(around, ({ amountCents }) => -amountCents),
        bill.lessons.amountCents,
      )
    )
      return [];
    const itsPayment = others.length === around.length && others.find(({ amountCents }) => looksLikeIt(-amountCents));
    return others.filter((other) => other !== itsPayment);
  });
}

/** Near enough to the bill's amount that it could be another month's payment. */
export const isRoughly = ({ lessons: { amountCents, varies } }: Followed, cents: number): boolean =>
  varies ? isAQuarterOf(cents, amountCents) : Math.abs(cents - amountCents) * 2 <= amountCents;

/** Whether its merchant has three other outflows, which are not this bill's, in 60 days that also hold this one. */
export function isBusy(
  bill: Followed,
  outflow: Movement,
  toMerchant: readonly Outflow[],
  looksLikeIt: (cents: number) => boolean,
): boolean {
  const [first, last] = [shiftDay(outflow.date, -BUSY.days), shiftDay(outflow.date, BUSY.days)];
  const near = toMerchant.filter(({ row }) => row.date >= first && row.date <= last);
  if (near.length > MORE_THAN_ANY_BILL) return true;
  const offsets = strangersAmong(bill, outflow, near, looksLikeIt).map(({ date }) => daysBetween(outflow.date, date));
  offsets.sort((one, other) => one - other);
  return offsets.some((earliest, index) => {
    const latest = offsets[index + BUSY.outflows - 1];
    return latest !== undefined && Math.max(latest, 0) - Math.min(earliest, 0) <= BUSY.days;
  });
}

/** Whether two like amounts, perhaps this one among them, keep a rhythm that is still going on. */
export function hasAnotherRhythm(strangers: readonly Movement[], outflow: Movement): boolean {
  const all = [...strangers, outflow];
  return all.some((later) =>
    all.some((earlier) => {
      if (!isWithinOnePercent(-later.amountCents, -earlier.amountCents)) return false;
      const gap = daysBetween(earlier.date, later.date);
      return STEADY_GAPS.some(
        ([least, most]) => gap >= least && gap <= most && daysApart(later.date, outflow.date) <= most,
      );
    }),
  );
}

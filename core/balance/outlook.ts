// What is left on each of the days ahead, once bills have left and pay has come.
import type { CalendarEntry } from '../bills/calendar';
import type { SpreadShare } from '../bills/setAside';
import { type Day, daysBetween } from '../days';
import { sumCents } from '../money';
import type { Pay } from './pay';

export const OUTLOOK_DAYS = 35;

export interface Obligations {
  /** Unpaid, whether waiting or due. */
  bills: readonly CalendarEntry[];
  shares: readonly SpreadShare[];
  pay: readonly Pay[];
}

const sumOfShares = (shares: readonly SpreadShare[]): number => sumCents(shares, ({ cents }) => cents);

/**
 * What is left on each day from today, which is day 0. A bill leaves before that day's pay comes, and a spread bill's
 * share is held until the bill itself leaves.
 */
export function leftByDay(startCents: number, { bills, shares, pay }: Obligations, today: Day): number[] {
  const changes = new Array<number>(OUTLOOK_DAYS + 1).fill(0);
  const change = (day: number, cents: number): void => {
    const place = Math.max(day, 0);
    if (place <= OUTLOOK_DAYS) changes[place] = (changes[place] ?? 0) + cents;
  };
  for (const { dueDate, remainingCents } of bills) change(daysBetween(today, dueDate), -remainingCents);
  for (const { entry, cents } of shares) change(daysBetween(today, entry.dueDate), cents);
  for (const { day, amountCents } of pay) change(daysBetween(today, day) + 1, amountCents);
  let leftCents = startCents - sumOfShares(shares);
  return changes.map((cents) => (leftCents += cents));
}

/** The most that can be spent every day with something left on each of them. */
export function perDayWithin(left: readonly number[]): number {
  return Math.max(Math.min(...left.slice(1).map((cents, index) => Math.floor(cents / (index + 1)))), 0);
}

/** The most by which the bills after the window outrun the pay before them. Their spread shares are held already. */
export function keptBackFor(ahead: Obligations, windowEnd: Day, today: Day): number {
  const bills = ahead.bills.filter(({ dueDate }) => dueDate > windowEnd);
  const shares = ahead.shares.filter(({ entry }) => entry.dueDate > windowEnd);
  return Math.max(0, ...leftByDay(sumOfShares(shares), { ...ahead, bills, shares }, today).map((cents) => -cents));
}

export interface Relief {
  day: Day;
  /** That pay alone makes it up, the pay through that day does, or money is short until then. */
  kind: 'onePay' | 'severalPays' | 'shortUntil';
}

/** When pay mends a shortfall for good, or null if it does not. `heldCents` is what `left` holds for cards and cushion. */
export function reliefFrom(
  shortCents: number,
  { left, pay, heldCents }: { left: readonly number[]; pay: readonly Pay[]; heldCents: number },
  today: Day,
): Relief | null {
  const steady = pay.filter(({ day }) => {
    const after = left.slice(daysBetween(today, day) + 1);
    return after.length > 0 && after.every((cents) => cents >= 0);
  });
  const [first] = steady;
  if (!first) return null;
  const leastCents = Math.min(...left);
  const enough = pay[Math.ceil(shortCents / first.amountCents) - 1];
  if (first === pay[0] && enough === first && leastCents + heldCents >= 0) return { day: first.day, kind: 'onePay' };
  if (leastCents < 0) return { day: first.day, kind: 'shortUntil' };
  return enough ? { day: enough.day, kind: 'severalPays' } : null;
}

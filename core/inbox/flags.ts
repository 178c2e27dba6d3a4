// The few items that are worth a look.
import { daysApart, daysBetween } from '../days';
import { groupBy } from '../groupBy';
import type { Movement } from '../movements/api';
import { readsAsCardPayment, readsAsCash, readsAsFee, readsAsTransfer } from '../movements/kinds';
import { payeeOf, sameKey } from '../movements/payee';
import { compareText } from '../text';
import type { Transaction } from './api';

export const DOUBLE = { leastCents: 20_00, days: 2, habitDays: 180 } as const;
export const LARGE = { leastCents: 100_00, leastPurchases: 20 } as const;
/** One earlier double may have been a mistake too. */
const DOUBLES_IN_A_HABIT = 2;
/** A habit outlasts a change of price. */
const HABIT_SPREAD = 0.25;
const LEAST_GROWTH_CENTS = 10_00;

/** Money spent with someone, as opposed to moved, drawn or charged by the bank. */
export function isPurchase(movement: Movement & Partial<Pick<Transaction, 'transferId'>>): boolean {
  if (movement.amountCents >= 0 || movement.transferId) return false;
  return ![readsAsFee, readsAsTransfer, readsAsCardPayment, readsAsCash].some((reads) => reads(movement));
}

export const sameMerchant = (one: Movement, other: Movement): boolean => sameKey(payeeOf(one), payeeOf(other));

export const looksTheSame = (one: Movement, other: Movement): boolean =>
  one.id !== other.id &&
  one.amountCents === other.amountCents &&
  daysApart(one.date, other.date) <= DOUBLE.days &&
  sameMerchant(one, other);

/** Whether paying this merchant about this much twice over is what the member does. `earlier` holds only that merchant's. */
export function doublesAreAHabit(charge: Movement, earlier: readonly Movement[]): boolean {
  const alike = earlier.filter(({ amountCents }) => Math.abs(amountCents / charge.amountCents - 1) <= HABIT_SPREAD);
  let doubles = 0;
  for (const equals of groupBy(alike, ({ amountCents }) => String(amountCents)).values()) {
    const days = equals.map(({ date }) => date).sort(compareText);
    doubles += days.filter((day, index) => index > 0 && daysBetween(days[index - 1]!, day) <= DOUBLE.days).length;
  }
  return doubles >= DOUBLES_IN_A_HABIT;
}

/** Whether it is larger than nine in ten of the other purchases, once there are enough to tell. */
export function standsOut(charge: Movement, purchases: readonly Movement[]): boolean {
  const others = purchases.filter(({ id }) => id !== charge.id);
  const smaller = others.filter(({ amountCents }) => amountCents > charge.amountCents);
  return others.length >= LARGE.leastPurchases && smaller.length * 10 >= others.length * 9;
}

/** Whether it posted at over twice its hold, and $10 more. */
export function outgrewItsHold({ amountCents, pending, released, earlier }: Transaction): boolean {
  if (pending || released || !earlier?.pending || earlier.amountCents > 0) return false;
  return amountCents < 2 * earlier.amountCents && earlier.amountCents - amountCents >= LEAST_GROWTH_CENTS;
}

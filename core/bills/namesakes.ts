// "Uber" may be "Uber One" cut short, or another business altogether.
import { type Day, daysApart } from '../days';
import { type PayeeKey, payeeOf } from '../movements/payee';
import type { Outflow } from './outflows';
import { DAYS_ON_TIME, type Followed } from './reach';
import { isPartOf } from './records';

const LIKELY_RISE = 1.25;

const isFirstWordOf = (word: PayeeKey, name: PayeeKey): boolean => name.startsWith(`${word} `) && !word.includes(' ');

/** Whether it shares only a first word with the payee, and neither its day nor its size vouches for it. */
export function mayBeANamesake({ lessons, ties }: Followed, { row, key, cents }: Outflow, dueDate: Day): boolean {
  const { payee, amountCents, varies } = lessons;
  if (!key || !payee || !(isFirstWordOf(key, payee.key) || isFirstWordOf(payee.key, key))) return false;
  if (ties.some(({ role, payment }) => role === 'pays' && payeeOf(payment) === key)) return false;
  const sizeFits = varies || (!isPartOf(cents, amountCents) && cents <= amountCents * LIKELY_RISE);
  return !sizeFits || daysApart(dueDate, row.date) > DAYS_ON_TIME;
}

// Whether a transaction has to do with a bill, whatever its date.
import type { Movement } from '../movements/api';
import { readsAsCardPayment, readsAsReturned } from '../movements/kinds';
import { namesPayee, payeeKey, payeeOf } from '../movements/payee';
import { shareWord, tellingWords } from '../text';
import type { Bill } from './api';
import { isAQuarterOf, isWithinOnePercent } from './records';

/** By its merchant, or by the bank's own text where the merchant is no one. */
export function isInNameOf(
  { name }: Pick<Bill, 'name'>,
  { merchant, bankText }: Pick<Movement, 'merchant' | 'bankText'>,
): boolean {
  return shareWord(name, merchant) || (!!bankText && !payeeKey(merchant) && shareWord(name, bankText));
}

/** Enough to ask about an outflow of another amount. Once the payee is known, one shared word is a coincidence. */
export function bearsNameOf(
  bill: Pick<Bill, 'name'>,
  { amountCents, payee }: { amountCents: number; payee: unknown },
  outflow: Movement,
): boolean {
  if (!isAQuarterOf(-outflow.amountCents, amountCents) || !payeeOf(outflow) || !isInNameOf(bill, outflow)) return false;
  return !payee || [...tellingWords(bill.name)].every((word) => tellingWords(outflow.merchant).has(word));
}

export const isToPayeeOf = ({ payee }: Bill, movement: Movement): boolean =>
  payee !== null && namesPayee(movement, payeeKey(payee));

/** False only where a transaction can neither pay the bill, raise a question about it nor bring a payment back. */
export function mayConcern(bill: Bill, movement: Movement): boolean {
  return (
    isWithinOnePercent(Math.abs(movement.amountCents), bill.amountCents) ||
    isToPayeeOf(bill, movement) ||
    (movement.amountCents < 0 ? bearsNameOf(bill, bill, movement) : isInNameOf(bill, movement)) ||
    readsAsReturned(movement) ||
    (movement.amountCents > 0 && movement.accountId === bill.paysCardId) ||
    (bill.paysCardId !== null && readsAsCardPayment(movement))
  );
}

/** The bill that an outflow belongs to by its amount and its payee or name, whatever its date. */
export function billBehind(outflow: Movement, bills: readonly Bill[]): Bill | undefined {
  return bills.find((bill) => {
    const fits = isWithinOnePercent(-outflow.amountCents, bill.amountCents);
    return isToPayeeOf(bill, outflow) ? fits || bill.varies : fits && isInNameOf(bill, outflow);
  });
}

// Money in that is not a person paying the member back.
import type { Account } from '../accounts/api';
import { daysBetween } from '../days';
import { groupBy } from '../groupBy';
import type { Transaction } from '../inbox/api';
import type { Movement } from '../movements/api';
import {
  categoryOf,
  readsAsCardPayment,
  readsAsInterest,
  readsAsOwnTransfer,
  readsAsPay,
  readsAsPersonToPerson,
  readsAsReturned,
  readsAsTransfer,
} from '../movements/kinds';
import { namesPayee, type PayeeKey, payeeOf } from '../movements/payee';
import { TRANSFER, type Worded, wordingOf } from '../movements/wording';
import type { Deposit, DepositSource } from './api';
import { partNamed, payerKey } from './names';

/** Two monthly paydays, so that the oldest deposit that is asked about can be seen in its rhythm. */
export const PAY_LOOKBACK_DAYS = 66;
const LEAST_PAY_CENTS = 100_00;
const PAY_VARIES_BY = 0.35;
const PAY_GAP_DAYS = { least: 6, most: 33, differingBy: 4 };

/** An employer or insurer paying back, whatever else the text or the provider says. */
const PAYING_BACK = /\b(?:reimb\w*|expenses?|claims?)\b/;
const SAYS_GIVEN_BACK = /\b(?:refund|return|(?<!ach )credit)\b/;
const SAYS_PAID_IN = /\b(?:deposit|(?:payment|check) from)\b/;

type Inflow = Movement & Pick<Transaction, 'transferId'>;

/** A shop that takes payment through PayPal has its name after a star. */
const isWithPerson = (movement: Worded): boolean =>
  readsAsTransfer(movement) ||
  (readsAsPersonToPerson(movement) && !/paypal ?\*/i.test(`${movement.merchant} ${movement.bankText}`));

const paysBack = (movement: Worded): boolean => PAYING_BACK.test(wordingOf(movement));

/** Whether it could be a shop's refund, so that the shops that the member has paid are worth reading. */
export const couldBeRefund = (movement: Worded): boolean =>
  !isWithPerson(movement) && !paysBack(movement) && payeeOf(movement) !== null;

export function shopsAmong(outflows: readonly Worded[]): PayeeKey[] {
  return [...new Set(outflows.flatMap((outflow) => (!isWithPerson(outflow) && payeeOf(outflow)) || []))];
}

/** "Check from Jo" is not from Jo Coffee, and "Credit Voucher Wren Shoes" is from Wren Shoes. */
export function isFromShopIn(shops: readonly PayeeKey[], credit: Movement): boolean {
  if (!couldBeRefund(credit)) return false;
  const [paidIn, givenBack] = [SAYS_PAID_IN, SAYS_GIVEN_BACK].map((words) => words.test(wordingOf(credit)));
  const namesWhole = (shop: PayeeKey): boolean => partNamed(shop, credit) === 1;
  return shops.some((shop) =>
    namesPayee(credit, shop) ? !paidIn || namesWhole(shop) : givenBack && !paidIn && namesWhole(shop),
  );
}

/** A person's repayment or a shop's refund. The rest are counted only when the member picks them. */
export const mayRepay = ({ source }: Deposit): boolean => !source || source === 'refund';

export function isFromMerchantOf(charge: Movement, credit: Deposit): boolean {
  if (!mayRepay(credit)) return false;
  const shop = payeeOf(charge);
  return (
    payerKey(charge.merchant) === payerKey(credit.merchant) ||
    (shop !== null && (namesPayee(credit, shop) || partNamed(shop, credit) === 1)) ||
    (categoryOf(charge) === 'fee' && categoryOf(credit) === 'fee')
  );
}

/** Whether it is one of three like deposits at even gaps, or of two equal ones a pay period apart. */
function isInRhythm(deposit: Movement, fromPayer: readonly Movement[]): boolean {
  const { least, most, differingBy } = PAY_GAP_DAYS;
  const alike = fromPayer.filter(
    ({ amountCents }) => Math.abs(amountCents - deposit.amountCents) <= PAY_VARIES_BY * deposit.amountCents,
  );
  const away = [...new Set(alike.map(({ date }) => daysBetween(deposit.date, date)))];
  const hasNear = (days: number): boolean => away.some((other) => other && Math.abs(other - days) <= differingBy);
  const isPeriod = (gap: number): boolean => Math.abs(gap) >= least && Math.abs(gap) <= most;
  return (
    away.some((gap) => isPeriod(gap) && (hasNear(-gap) || hasNear(2 * gap))) ||
    alike.some((other) => other.amountCents === deposit.amountCents && isPeriod(daysBetween(deposit.date, other.date)))
  );
}

/** All but a shop's refund, which takes the member's purchases to tell. `inflows` are read together for their rhythms. */
export function sourceFinder(
  inflows: readonly Inflow[],
  accounts: readonly Account[],
): (inflow: Inflow) => DepositSource | undefined {
  const byPayer = groupBy(inflows, (inflow) => payeeOf(inflow) ?? '');
  const isSteady = (inflow: Inflow): boolean =>
    inflow.amountCents >= LEAST_PAY_CENTS &&
    couldBeRefund(inflow) &&
    isInRhythm(inflow, byPayer.get(payeeOf(inflow) ?? '') ?? []);

  function isOwnTransfer(inflow: Inflow): boolean {
    if (inflow.transferId || inflow.category === 'cardPayment') return true;
    const onCard = accounts.some(({ id, type }) => id === inflow.accountId && type === 'creditCard');
    if (onCard && readsAsCardPayment(inflow)) return true;
    // Providers also class a check that was paid in as a transfer.
    if (!readsAsTransfer(inflow) || !TRANSFER.test(wordingOf(inflow))) return false;
    const others = accounts.filter(({ id }) => id !== inflow.accountId);
    return readsAsOwnTransfer(inflow) || others.some(({ name }) => partNamed(name, inflow) === 1);
  }

  return (inflow) => {
    if (isOwnTransfer(inflow)) return 'transfer';
    if (paysBack(inflow)) return undefined;
    if (readsAsInterest(inflow)) return 'interest';
    if (readsAsPay(inflow) || isSteady(inflow)) return 'pay';
    return readsAsReturned(inflow) || categoryOf(inflow) === 'fee' ? 'refund' : undefined;
  };
}

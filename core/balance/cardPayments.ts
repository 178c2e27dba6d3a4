// Card payments on their way: shown by checking and not yet by a card, or the other way round.
import type { Arrived } from '../bills/records';
import { findReturns } from '../bills/upkeep';
import { type Day, daysApart, daysBetween } from '../days';
import type { Movement } from '../movements/api';
import { isEverydaySpending, readsAsCardPayment, readsAsReturned } from '../movements/kinds';
import { type PayeeKey, payeeOf, sameKey } from '../movements/payee';
import { compareText } from '../text';
import { SETTLING_DAYS, stillSettling } from './settling';

export const PAYEE_HISTORY_DAYS = 90;

export interface CardSide extends Arrived {
  pending: boolean;
}

export interface CardTraffic {
  inChecking: readonly CardSide[];
  onCards: readonly CardSide[];
  /** The card that each payment of a card's bill pays, by transaction. */
  billedCards: ReadonlyMap<string, string>;
}

export interface CardPayments {
  /** By the payment that each answers. */
  credits: Map<string, CardSide>;
  /** With the card that each is on its way to, if that is known. */
  settling: { payment: CardSide; cardId: string | null }[];
  /** The card at which all of a payee's payments arrived. */
  cardPayees: Map<PayeeKey, string>;
  /** Payments that a card has posted and checking has not paid. */
  cardFirst: CardSide[];
  /** The payment that a card took back, by the charge that did so. */
  reversed: Map<string, CardSide>;
}

const byDate = (one: Movement, other: Movement): number => compareText(one.date, other.date);

/** A credit answers one payment, and a card can show its side first. A posted credit goes before a pending one. */
function pairUp(
  outflows: readonly CardSide[],
  credits: readonly CardSide[],
  billedCards: CardTraffic['billedCards'],
): Map<string, CardSide> {
  const unused = [...credits].sort((one, other) => Number(one.pending) - Number(other.pending) || byDate(one, other));
  const amounts = new Set(credits.map(({ amountCents }) => -amountCents));
  const plain = (outflow: CardSide): boolean => billedCards.has(outflow.id) || readsAsCardPayment(outflow);
  const candidates = outflows
    .filter((outflow) => amounts.has(outflow.amountCents))
    .sort((one, other) => Number(plain(other)) - Number(plain(one)) || byDate(one, other));
  const answers = new Map<string, CardSide>();
  for (const outflow of candidates) {
    const index = unused.findIndex(
      (credit) =>
        credit.amountCents === -outflow.amountCents &&
        daysApart(credit.date, outflow.date) <= SETTLING_DAYS &&
        (plain(outflow) || (readsAsCardPayment(credit) && !isEverydaySpending(outflow))),
    );
    for (const credit of index < 0 ? [] : unused.splice(index, 1)) answers.set(outflow.id, credit);
  }
  return answers;
}

function payeesOfCards(
  outflows: readonly CardSide[],
  answers: ReadonlyMap<string, CardSide>,
  today: Day,
): Map<PayeeKey, string> {
  const telling = outflows.filter(
    (outflow) =>
      daysBetween(outflow.date, today) <= PAYEE_HISTORY_DAYS &&
      (answers.has(outflow.id) || !stillSettling(outflow, today)),
  );
  const cardPayees = new Map<PayeeKey, string>();
  for (const payee of new Set(telling.filter(({ id }) => answers.has(id)).map(payeeOf))) {
    const theirs = telling.filter((outflow) => sameKey(payeeOf(outflow), payee));
    const [cardId, ...others] = new Set(theirs.map(({ id }) => answers.get(id)?.accountId));
    if (payee && cardId && !others.length) cardPayees.set(payee, cardId);
  }
  return cardPayees;
}

export function cardOfPayee(cardPayees: ReadonlyMap<PayeeKey, string>, outflow: Movement): string | undefined {
  const key = payeeOf(outflow);
  return [...cardPayees].find(([payee]) => sameKey(payee, key))?.[1];
}

const seenFromCard = <Row extends Movement>(row: Row): Row => ({ ...row, amountCents: -row.amountCents });

/** A charge with which a card takes a payment back. */
export const readsAsReversal = (charge: Movement): boolean => readsAsReturned(seenFromCard(charge));

function reversedPayments(onCards: readonly CardSide[]): Map<string, CardSide> {
  const sides = onCards.filter((side) => side.amountCents > 0 || readsAsReversal(side));
  const reversals = findReturns([], sides.map(seenFromCard));
  return new Map(sides.flatMap((side) => (reversals.has(side.id) ? [[reversals.get(side.id)!, side]] : [])));
}

/** Nothing is expected of checking for a card that has only ever been paid from elsewhere. */
function aheadOfChecking(credits: readonly CardSide[], answers: ReadonlyMap<string, CardSide>, today: Day): CardSide[] {
  const answering = new Set(answers.values());
  const payments = credits.filter((credit) => !credit.pending && readsAsCardPayment(credit));
  return payments.filter((payment) => {
    if (answering.has(payment) || !stillSettling(payment, today)) return false;
    const earlier = payments.filter((each) => each.accountId === payment.accountId && !stillSettling(each, today));
    return earlier.length === 0 || earlier.some((each) => answering.has(each));
  });
}

export function traceCardPayments({ inChecking, onCards, billedCards }: CardTraffic, today: Day): CardPayments {
  const returns = findReturns([], inChecking);
  const outflows = inChecking.filter(({ id, amountCents }) => amountCents < 0 && !returns.has(id));
  const cameBack = new Set(inChecking.flatMap(({ id, amountCents }) => (returns.has(id) ? -amountCents : [])));
  const reversed = reversedPayments(onCards);
  const takenBack = new Set(reversed.values());
  // Until checking has the money again, a payment that the card took back is not on its way a second time.
  const notTakenBack = onCards.filter(
    (side) => side.amountCents > 0 && !(takenBack.has(side) && cameBack.has(side.amountCents)),
  );
  const credits = pairUp(outflows, notTakenBack, billedCards);
  const cardPayees = payeesOfCards(outflows, credits, today);
  const settling = outflows
    .filter((outflow) => stillSettling(outflow, today) && credits.get(outflow.id)?.pending !== false)
    .flatMap((payment) => {
      const cardId =
        credits.get(payment.id)?.accountId ?? billedCards.get(payment.id) ?? cardOfPayee(cardPayees, payment);
      return cardId || readsAsCardPayment(payment) ? [{ payment, cardId: cardId ?? null }] : [];
    });
  const cardFirst = aheadOfChecking(notTakenBack, credits, today).filter((side) => !takenBack.has(side));
  return { credits, settling, cardPayees, cardFirst, reversed };
}

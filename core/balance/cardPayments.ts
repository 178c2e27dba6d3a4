// Card payments on their way: out of checking, and not yet on a card.
import { type Day, daysBetween } from '../days';
import type { Movement } from '../movements/api';
import { isEverydaySpending, readsAsCardPayment } from '../movements/kinds';
import { type PayeeKey, payeeOf, sameKey } from '../movements/payee';
import { compareText } from '../text';
import type { SettlingPayment } from './api';

export const SETTLING_DAYS = 5;
export const PAYEE_HISTORY_DAYS = 90;

export interface CardSide extends Movement {
  pending: boolean;
}

export interface CardTraffic<Side extends CardSide> {
  /** Money out of checking. */
  outflows: readonly Side[];
  /** Money in on cards. */
  credits: readonly Side[];
  /** The card that each payment of a card's bill pays, by transaction. */
  billedCards: ReadonlyMap<string, string>;
}

export interface CardPayments<Side extends CardSide> {
  /** By the payment that each answers. */
  credits: Map<string, Side>;
  /** With the card that each is on its way to, if that is known. */
  settling: { payment: Side; cardId: string | null }[];
  /** The card at which all of a payee's payments arrived. */
  cardPayees: Map<PayeeKey, string>;
}

export const stillSettling = ({ date }: Pick<SettlingPayment, 'date'>, today: Day): boolean =>
  daysBetween(date, today) <= SETTLING_DAYS;

const byDate = (one: Movement, other: Movement): number => compareText(one.date, other.date);

/** A credit answers one payment, and a card can show its side first. A posted credit goes before a pending one. */
function pairUp<Side extends CardSide>({ outflows, credits, billedCards }: CardTraffic<Side>): Map<string, Side> {
  const unused = [...credits].sort((one, other) => Number(one.pending) - Number(other.pending) || byDate(one, other));
  const amounts = new Set(credits.map(({ amountCents }) => -amountCents));
  const plain = (outflow: Side): boolean => billedCards.has(outflow.id) || readsAsCardPayment(outflow);
  const candidates = outflows
    .filter((outflow) => amounts.has(outflow.amountCents))
    .sort((one, other) => Number(plain(other)) - Number(plain(one)) || byDate(one, other));
  const answers = new Map<string, Side>();
  for (const outflow of candidates) {
    const index = unused.findIndex(
      (credit) =>
        credit.amountCents === -outflow.amountCents &&
        Math.abs(daysBetween(credit.date, outflow.date)) <= SETTLING_DAYS &&
        (plain(outflow) || (readsAsCardPayment(credit) && !isEverydaySpending(outflow))),
    );
    for (const credit of index < 0 ? [] : unused.splice(index, 1)) answers.set(outflow.id, credit);
  }
  return answers;
}

function payeesOfCards<Side extends CardSide>(
  outflows: readonly Side[],
  answers: ReadonlyMap<string, Side>,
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

export function traceCardPayments<Side extends CardSide>(traffic: CardTraffic<Side>, today: Day): CardPayments<Side> {
  const credits = pairUp(traffic);
  const cardPayees = payeesOfCards(traffic.outflows, credits, today);
  const settling = traffic.outflows
    .filter((outflow) => stillSettling(outflow, today) && credits.get(outflow.id)?.pending !== false)
    .flatMap((payment) => {
      const cardId =
        credits.get(payment.id)?.accountId ?? traffic.billedCards.get(payment.id) ?? cardOfPayee(cardPayees, payment);
      return cardId || readsAsCardPayment(payment) ? [{ payment, cardId: cardId ?? null }] : [];
    });
  return { credits, settling, cardPayees };
}

import type { Deposit, Repayment } from './api';
import { type Debt, debtKey, payerOf } from './debts';
import { payerKey } from './names';
import type { Offer } from './offers';
import { portionsOf } from './settling';

export interface Question {
  key: string;
  deposit: Deposit;
  /** What a yes counts it toward. */
  debts: Debt[];
  /** The typed repayment that it may be. */
  typed?: Repayment;
  /** What a no rules out, so that one person is asked about once. */
  ruledOut: Debt[];
}

function questionFrom({ deposit, debts, typed }: Offer, offers: readonly Offer[]): Question {
  const payers = new Set(debts.map((debt) => payerKey(payerOf(debt))));
  const isTheirs = (debt: Debt): boolean => payerOf(debt) !== null && payers.has(payerKey(payerOf(debt)));
  const alike = typed || payers.size > 1 ? [] : offers.filter((other) => other.deposit === deposit && !other.typed);
  return {
    key: [deposit.id, typed?.id, ...debts.map(debtKey)].join(),
    deposit,
    debts: typed ? debts : portionsOf(debts, deposit),
    typed,
    ruledOut: [...new Set([...debts, ...alike.flatMap((other) => other.debts.filter(isTheirs))])],
  };
}

/** For each deposit, its likeliest reading and any that tie with it. `offers` are the likeliest first. */
export function questionsAmong(offers: readonly Offer[]): Question[] {
  const asked = new Map<Deposit, { strength: number; debts: Set<Debt> }>();
  return offers.flatMap((offer) => {
    const { strength, debts } = asked.get(offer.deposit) ?? { strength: offer.strength, debts: new Set<Debt>() };
    if (strength > offer.strength || offer.debts.some((debt) => debts.has(debt))) return [];
    asked.set(offer.deposit, { strength, debts: new Set([...debts, ...offer.debts]) });
    return questionFrom(offer, offers);
  });
}

export const isAbout = ({ debts }: Question, debt: Debt): boolean =>
  debts.some((other) => debtKey(other) === debtKey(debt));

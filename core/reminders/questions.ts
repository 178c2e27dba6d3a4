import { groupBy } from '../groupBy';
import type { Deposit, Repayment } from './api';
import { type Debt, debtKey, payerOf } from './debts';
import { REMINDER_LIMITS } from './limits';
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

function questionFrom({ deposit, debts, typed }: Offer, ofDeposit: readonly Offer[]): Question {
  const payers = new Set(debts.map((debt) => payerKey(payerOf(debt))));
  const isTheirs = (debt: Debt): boolean => payerOf(debt) !== null && payers.has(payerKey(payerOf(debt)));
  const alike = typed || payers.size > 1 ? [] : ofDeposit.filter((other) => !other.typed);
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
  return [...groupBy(offers, ({ deposit }) => deposit.id).values()].flatMap((ofDeposit) => {
    const asked = new Set<Debt>();
    return ofDeposit.slice(0, REMINDER_LIMITS.peoplePerSplit).flatMap((offer) => {
      if (offer.strength !== ofDeposit[0]?.strength || offer.debts.some((debt) => asked.has(debt))) return [];
      for (const debt of offer.debts) asked.add(debt);
      return questionFrom(offer, ofDeposit);
    });
  });
}

export const isAbout = ({ debts }: Question, debt: Debt): boolean =>
  debts.some((other) => debtKey(other) === debtKey(debt));

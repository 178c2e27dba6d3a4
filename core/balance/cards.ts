// The cards' term of the smart balance.
import type { Account, AccountsPart } from '../accounts/api';
import { countableAccounts } from '../accounts/counting';
import type { Bill, BillsPart } from '../bills/api';
import { diariesOf, nextToPay } from '../bills/calendar';
import type { Day } from '../days';
import { sumCents } from '../money';
import type { BalancePart, FormulaSettings, SettlingPayment } from './api';
import { stillSettling } from './settling';

interface CardBook extends AccountsPart, BillsPart, BalancePart {
  settings: Pick<FormulaSettings, 'subtractCards'>;
}

export interface CountedCard {
  card: Account;
  /** The whole debt, less the payments on their way to it. */
  owedCents: number;
  /** `whole` and `new` say what comes off the number: all that is owed, or what is owed above the carried debt. */
  counts: 'whole' | 'new' | 'nothing';
  subtractedCents: number;
  /** How far the carried debt has come down since paying it down began. */
  paidDownCents: number;
}

export function owedOn(card: Account, settling: readonly SettlingPayment[], today: Day): number {
  const onTheirWay = settling.filter((payment) => payment.cardId === card.id && stillSettling(payment, today));
  return Math.max(card.balanceCents - sumCents(onTheirWay, ({ amountCents }) => amountCents), 0);
}

/** One that has ended pays it no more. */
export function billThatPays(card: Account, { bills, occurrences }: BillsPart, today: Day): Bill | undefined {
  const own = bills.filter(({ paysCardId }) => paysCardId === card.id);
  return diariesOf({ bills: own, occurrences }).find((diary) => nextToPay(diary, today))?.bill;
}

/** Every open card, also those that are switched off. */
export function countedCards(book: CardBook, today: Day): CountedCard[] {
  const cards = countableAccounts(book.accounts, book.institutions).filter(({ type }) => type === 'creditCard');
  return cards.map((card) => {
    const owedCents = owedOn(card, book.settlingPayments, today);
    const carriedCents = Math.min(card.carriedCents ?? 0, owedCents);
    const startCents = book.cardDebts.find(({ cardId }) => cardId === card.id)?.startCents ?? 0;
    const payingDown = card.carriedCents !== null && billThatPays(card, book, today) !== undefined;
    const subtracted = book.settings.subtractCards && card.includedInSmartBalance;
    const counts = subtracted ? (payingDown ? 'new' : 'whole') : 'nothing';
    return {
      card,
      owedCents,
      counts,
      subtractedCents: { whole: owedCents, new: owedCents - carriedCents, nothing: 0 }[counts],
      paidDownCents: card.carriedCents === null ? 0 : Math.max(startCents - carriedCents, 0),
    };
  });
}

/** The cards whose whole debt comes off the number, so that their bills stay out. */
export const wholeCards = (cards: readonly CountedCard[]): Account[] =>
  cards.filter(({ counts }) => counts === 'whole').map(({ card }) => card);

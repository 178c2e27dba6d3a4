// Which of the things found are worth offering, as the member's bills, accounts and formula stand.
import type { Account } from '../accounts/api';
import { countedAccounts } from '../accounts/counting';
import type { Ledger } from '../balance/smartBalance';
import { type BillBook, diariesOf } from '../bills/calendar';
import type { Day } from '../days';
import { samePayee } from '../movements/payee';
import { shareWord } from '../text';
import type { FoundPay, Suggestion } from './api';
import type { FoundBill } from './findBills';
import { payAsOf, type SteadyPay } from './findPay';
import { FINDING_LIMITS } from './limits';
import { fitOfBill, fitOfLikeness, type Likeness, pairUp } from './pairing';

export interface KeptBill extends FoundBill {
  id: string;
}

/** What the last look through a member's history found, and what they have turned down. */
export interface Findings {
  bills: KeptBill[];
  pay: SteadyPay | null;
  dismissed: Likeness[];
  /** The payer of pay that was turned down. */
  dismissedPayer: string | null;
}

/** An offer keeps its id from one look to the next, so that an answer never misses it. */
export function keepingIds(found: FoundBill[], before: readonly KeptBill[], newId: () => string): KeptBill[] {
  const kept = found.slice(0, FINDING_LIMITS.found);
  const earlier = pairUp(before, kept, fitOfLikeness);
  return kept.map((bill) => ({ ...bill, id: earlier.get(bill)?.id ?? newId() }));
}

/** The member's card that it pays: where its payments arrive or, while no card shows them, the one that it names. */
function cardPaidBy({ intoAccountId, paysACard, name }: FoundBill, accounts: readonly Account[]): Account | undefined {
  const cards = accounts.filter(({ type }) => type === 'creditCard');
  if (intoAccountId) return cards.find(({ id }) => id === intoAccountId);
  return paysACard
    ? cards.find((card) => shareWord(card.name, name) || (card.mask && name.includes(card.mask)))
    : undefined;
}

/** Money that stays inside the number: it goes to counted checking, or to a card whose whole debt is subtracted. */
function staysCounted(into: Account | undefined, ledger: Ledger): boolean {
  if (!into || !countedAccounts(ledger.accounts, ledger.institutions).includes(into)) return false;
  return into.type === 'checking' || (ledger.settings.subtractCards && into.carriedCents === null);
}

export function billsToOffer({ bills, dismissed }: Findings, ledger: Ledger, today: Day): Suggestion[] {
  const accountIds = new Set(ledger.accounts.map(({ id }) => id));
  const live = bills.filter(({ lapsesOn, accountId }) => today <= lapsesOn && accountIds.has(accountId));
  const answered = pairUp([...diariesOf(ledger), ...dismissed], live, (known, found) =>
    'bill' in known ? fitOfBill(known, found) : fitOfLikeness(known, found),
  );
  return live
    .filter((found) => !answered.has(found))
    .flatMap((found) => {
      const card = cardPaidBy(found, ledger.accounts);
      const into = card ?? ledger.accounts.find(({ id }) => id === found.intoAccountId);
      const cardHasABill = card && ledger.bills.some(({ paysCardId }) => paysCardId === card.id);
      if (staysCounted(into, ledger) || cardHasABill) return [];
      // A bill that was said to have stopped keeps its id, so its payments are offered again under another.
      const earlier = ledger.bills.filter((bill) => bill.id.startsWith(found.id)).length;
      const id = earlier ? `${found.id}-${earlier}` : found.id;
      const { name, amountCents, varies, schedule, accountId, category, payments } = found;
      return [{ id, name, amountCents, varies, schedule, accountId, category, paysCardId: card?.id ?? null, payments }];
    })
    .slice(0, FINDING_LIMITS.offers);
}

export function payToOffer({ pay, dismissedPayer }: Findings, today: Day): FoundPay | null {
  const turnedDown =
    dismissedPayer !== null && pay && (pay.name === dismissedPayer || samePayee(pay.name, dismissedPayer));
  return pay && !turnedDown ? payAsOf(pay, today) : null;
}

/** The typed bills that a found one fits, with the payments that can teach each its payee. */
export function billsToJoin(found: readonly KeptBill[], book: BillBook): { billId: string; paymentIds: string[] }[] {
  return [...pairUp(diariesOf(book), found, fitOfBill)]
    .filter(([{ payee }, { bill }]) => payee !== null && bill.payee === null && bill.schedule.every !== 'once')
    .map(([{ payments }, { bill }]) => ({ billId: bill.id, paymentIds: payments.map(({ id }) => id) }));
}

// From what the Formula screen holds to what Save sends, and to the ledger that the server will then have.
import type { Account } from '../accounts/api';
import { countableAccounts } from '../accounts/counting';
import type { Bill } from '../bills/api';
import { newBill } from '../bills/newBill';
import { monthlyOn } from '../bills/schedule';
import { type Day, isDay } from '../days';
import { LIMITS_OF_USE } from '../limits';
import { formatCents, readTypedAmount } from '../money';
import type { FormulaSettings, Inclusion, Payday, PayRhythm } from './api';
import { billThatPays } from './cards';
import type { CardPlan, FormulaChange } from './schemas';
import type { Ledger } from './smartBalance';

export interface DatedLedger extends Ledger {
  today: Day;
}

export interface CardChoice {
  payingDown: boolean;
  /** These two as typed. */
  payment: string;
  dueDay: string;
}

export interface FormulaChoices extends Omit<FormulaSettings, 'payday' | 'cushionCents'> {
  hasPay: boolean;
  /** Blank until a day is chosen. */
  payday: string;
  payRhythm: PayRhythm;
  /** These two as typed. */
  payAmount: string;
  cushion: string;
  /** By `cardKey`. */
  cards: Record<string, CardChoice>;
}

/** The account and bill switches that the member has touched, by id. */
export type Switches = Readonly<Record<string, boolean>>;

export interface FormulaEdits {
  choices: FormulaChoices;
  switches: Switches;
  /** Chosen once for the form, so that saving twice makes one bill for a card. */
  formId: string;
}

const PLAIN_CHOICES = ['billWindow', 'subtractCards', 'subtractBills', 'countUntilPaid'] as const;

/** A form takes a key that is all digits for a place in a list. */
export const cardKey = ({ id }: Account): string => `card_${id}`;

export const openCards = ({ accounts, institutions }: Ledger): Account[] =>
  countableAccounts(accounts, institutions).filter(({ type }) => type === 'creditCard');

export const needsPayday = ({ hasPay, billWindow }: Pick<FormulaChoices, 'hasPay' | 'billWindow'>): boolean =>
  hasPay || billWindow === 'untilPayday';

const spelt = (cents: number | undefined): string => (cents ? formatCents(cents) : '');
const centsIn = (typed: string): number | undefined => (typed.trim() ? readTypedAmount(typed).cents : 0);

export function dueDayIn(typed: string): number | undefined {
  const day = Number(/^\s*(\d{1,2})(?:st|nd|rd|th)?\s*$/i.exec(typed)?.[1]);
  return day >= 1 && day <= 31 ? day : undefined;
}

export function choicesOf(ledger: DatedLedger): FormulaChoices {
  const { billWindow, subtractCards, subtractBills, countUntilPaid, payday, cushionCents } = ledger.settings;
  const cardChoice = (card: Account): CardChoice => {
    const bill = billThatPays(card, ledger, ledger.today);
    const payingDown = card.carriedCents !== null;
    return { payingDown, payment: spelt(bill?.amountCents), dueDay: String(bill?.dueDay ?? '') };
  };
  return {
    billWindow,
    subtractCards,
    subtractBills,
    countUntilPaid,
    hasPay: payday !== null,
    payday: payday?.date ?? '',
    payRhythm: payday?.every ?? 'twoWeeks',
    payAmount: spelt(payday?.amountCents),
    cushion: spelt(cushionCents),
    cards: Object.fromEntries(openCards(ledger).map((card) => [cardKey(card), cardChoice(card)])),
  };
}

/** What is half typed leaves the saved value in place. */
function paydayChosen(choices: FormulaChoices, saved: Payday | null): Payday | null {
  if (!needsPayday(choices)) return null;
  if (!isDay(choices.payday)) return saved;
  const amountCents = centsIn(choices.payAmount) ?? saved?.amountCents;
  return { date: choices.payday, every: choices.payRhythm, ...(amountCents && { amountCents }) };
}

function planFor(card: Account, ledger: DatedLedger, { choices, formId }: FormulaEdits): CardPlan[] {
  const choice = choices.cards[cardKey(card)];
  const wasPayingDown = card.carriedCents !== null;
  if (!choice?.payingDown) return choice && wasPayingDown ? [{ id: card.id, carriedCents: null }] : [];

  const plan: CardPlan = { id: card.id, ...(!wasPayingDown && { carriedCents: Math.max(card.balanceCents, 0) }) };
  const bill = billThatPays(card, ledger, ledger.today);
  const [amountCents, dueDay] = [centsIn(choice.payment), dueDayIn(choice.dueDay)];
  if (amountCents && dueDay && (amountCents !== bill?.amountCents || dueDay !== bill.dueDay)) {
    plan.payment = {
      billId: bill?.id ?? `${formId}${card.id.slice(-24)}`,
      ...(amountCents !== bill?.amountCents && { amountCents }),
      ...(dueDay !== bill?.dueDay && { dueDay }),
    };
  }
  return wasPayingDown && !plan.payment ? [] : [plan];
}

function flipped(items: readonly Inclusion[], switches: Switches): Inclusion[] {
  return items
    .filter(({ id, includedInSmartBalance }) => switches[id] === !includedInSmartBalance)
    .map(({ id, includedInSmartBalance }) => ({ id, includedInSmartBalance: !includedInSmartBalance }));
}

/** Only what differs from the ledger, so that a save never undoes another device's. */
export function formulaChange(ledger: DatedLedger, edits: FormulaEdits): FormulaChange {
  const { choices, switches } = edits;
  const { settings } = ledger;
  const payday = paydayChosen(choices, settings.payday);
  const samePay = (['date', 'every', 'amountCents'] as const).every((key) => payday?.[key] === settings.payday?.[key]);
  const cushionCents = centsIn(choices.cushion) ?? settings.cushionCents;
  const lists = {
    accounts: flipped(countableAccounts(ledger.accounts, ledger.institutions), switches),
    bills: flipped(ledger.bills, switches),
    cards: openCards(ledger).flatMap((card) => planFor(card, ledger, edits)),
  };
  return {
    ...Object.fromEntries(
      PLAIN_CHOICES.filter((key) => choices[key] !== settings[key]).map((key) => [key, choices[key]]),
    ),
    ...(!samePay && { payday }),
    ...(cushionCents !== settings.cushionCents && { cushionCents }),
    ...Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length)),
  };
}

/** The bill that paying a card down makes, from the checking account that counts. */
export function cardBillFields(
  card: Account,
  accounts: readonly Account[],
): Pick<Bill, 'name' | 'accountId' | 'paysCardId'> {
  const ending = ' payment';
  const name = [...card.name].slice(0, LIMITS_OF_USE.nameLength - ending.length).join('') + ending;
  const from = accounts.find(({ type, includedInSmartBalance, closed }) => {
    return type === 'checking' && includedInSmartBalance && !closed;
  });
  return { name, accountId: from?.id ?? null, paysCardId: card.id };
}

function billsWithPlan(bills: Bill[], { id, payment }: CardPlan, { accounts, today }: DatedLedger): Bill[] {
  const card = accounts.find((account) => account.id === id);
  if (!card || !payment) return bills;
  const known = bills.find((bill) => bill.id === payment.billId);
  const { amountCents = known?.amountCents ?? 0, dueDay } = payment;
  const schedule = known && !dueDay ? known.schedule : monthlyOn(dueDay ?? 1, today);
  const bill = known
    ? { ...known, amountCents, schedule }
    : newBill({ id: payment.billId, amountCents, schedule, ...cardBillFields(card, accounts) }, today);
  return [...bills.filter((each) => each !== known), bill];
}

function changed<Item extends { id: string }>(items: Item[], changes: readonly Partial<Item>[]): Item[] {
  if (!changes.length) return items;
  const changeOf = new Map(changes.map((change) => [change.id, change]));
  return items.map((item) => (changeOf.has(item.id) ? { ...item, ...changeOf.get(item.id) } : item));
}

export function ledgerAfter(ledger: DatedLedger, change: FormulaChange): DatedLedger {
  const { accounts = [], bills = [], cards = [], ...settings } = change;
  const carried = cards.flatMap(({ id, carriedCents }) => (carriedCents === undefined ? [] : [{ id, carriedCents }]));
  const after = {
    ...ledger,
    settings: { ...ledger.settings, ...settings },
    payConfirmedOn: settings.payday ? ledger.today : ledger.payConfirmedOn,
    accounts: changed(changed(ledger.accounts, accounts), carried),
  };
  return {
    ...after,
    bills: cards.reduce((all, plan) => billsWithPlan(all, plan, after), changed(ledger.bills, bills)),
  };
}

/** True when saving would change something, or a field holds text that cannot be saved yet. */
export function hasUnsaved(ledger: DatedLedger, edits: FormulaEdits): boolean {
  const { cushion, payAmount, cards } = edits.choices;
  const typed = [cushion, payAmount, ...Object.values(cards).map(({ payment }) => payment)];
  const payWithoutDay = payAmount.trim() !== '' && !edits.choices.payday;
  return (
    payWithoutDay ||
    typed.some((text) => centsIn(text) === undefined) ||
    Object.keys(formulaChange(ledger, edits)).length > 0
  );
}

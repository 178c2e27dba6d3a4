import { countedAccounts } from './accounts';
import type { Account, Bill, FormulaSettings, Institution, Occurrence, SettlingPayment, SmartBalance } from './api';
import { billCalendar, type CalendarEntry } from './billCalendar';
import { DAYS_LATE } from './billMatching';
import { windowEnd } from './billWindow';
import { stillSettling } from './cardPayments';
import { type Day, daysBetween, shiftDay } from './days';
import { sumCents } from './money';

const DAYS_PAST_WINDOW = 7;

/** The part of a snapshot that the number is made from. */
export interface Ledger {
  settings: FormulaSettings;
  institutions: readonly Institution[];
  accounts: readonly Account[];
  bills: readonly Bill[];
  occurrences: readonly Occurrence[];
  settlingPayments: readonly SettlingPayment[];
}

/** The number and everything that explains it. */
export interface BalancePicture {
  balance: SmartBalance;
  counted: Account[];
  windowEnd: Day;
  /** What `billsCents` is made of, by date. */
  subtracted: CalendarEntry[];
  waiting: CalendarEntry[];
  /** Due in the week after a window that is shorter than a month can be. */
  justPastWindow: CalendarEntry[];
  /** The total once waiting bills have left. */
  afterWaitingCents: number;
  /** `afterWaitingCents` spread over the window's days, and never below zero. */
  perDayCents: number;
  settling: SettlingPayment[];
}

/** Null when no account is counted, since there is then no number to give. */
export function smartBalanceOf(ledger: Ledger, today: Day): BalancePicture | null {
  const { settings } = ledger;
  const counted = countedAccounts(ledger.accounts, ledger.institutions);
  if (!counted.length) return null;

  const end = windowEnd(settings, today);
  const cards = subtractedCards(settings, counted);
  const bills = ledger.bills.filter((bill) => !whyBillStaysOut(bill, cards));
  const book = { bills, occurrences: ledger.occurrences };
  const calendar = billCalendar(book, today, shiftDay(today, -DAYS_LATE), shiftDay(end, DAYS_PAST_WINDOW));

  const waiting = calendar.filter(({ state }) => state === 'waiting');
  const due = settings.subtractBills ? calendar.filter(({ state }) => state === 'due') : [];
  const waitingIsSubtracted = settings.subtractBills && settings.countUntilPaid;
  const subtracted = [...(waitingIsSubtracted ? waiting : []), ...due.filter(({ dueDate }) => dueDate <= end)];

  const checkingCents = sumCents(counted, ({ type, balanceCents }) => (type === 'checking' ? balanceCents : 0));
  const cardsCents = sumCents(cards, ({ balanceCents }) => Math.max(balanceCents, 0));
  const billsCents = sumOfBills(subtracted);
  const waitingCents = sumOfBills(waiting);
  const { cushionCents } = settings;
  const totalCents = checkingCents - cardsCents - billsCents - cushionCents;
  const afterWaitingCents = waitingIsSubtracted ? totalCents : totalCents - waitingCents;
  const lastUpdatedAt = oldestData(ledger.institutions, counted);

  return {
    balance: { totalCents, checkingCents, cardsCents, billsCents, cushionCents, waitingCents, lastUpdatedAt },
    counted,
    windowEnd: end,
    subtracted,
    waiting,
    justPastWindow: settings.billWindow === 'next30' ? [] : due.filter(({ dueDate }) => dueDate > end),
    afterWaitingCents,
    perDayCents: Math.floor(Math.max(afterWaitingCents, 0) / Math.max(daysBetween(today, end), 1)),
    settling: ledger.settlingPayments.filter((payment) => stillSettling(payment, today)),
  };
}

/** Until a bank has given one balance, the number would be made of zeros that are not true. */
export const hasKnownBalance = (picture: BalancePicture | null): picture is BalancePicture =>
  picture !== null && picture.counted.some(({ balanceKnown }) => balanceKnown);

export const sumOfBills = (entries: readonly CalendarEntry[]): number =>
  sumCents(entries, ({ bill }) => bill.amountCents);

/** The cards whose debt comes off the number. */
export function subtractedCards({ subtractCards }: FormulaSettings, counted: readonly Account[]): Account[] {
  return subtractCards ? counted.filter(({ type }) => type === 'creditCard') : [];
}

/** Why a bill is not set aside, or null when it is. `cards` comes from `subtractedCards`. */
export function whyBillStaysOut(bill: Bill, cards: readonly Account[]): string | null {
  if (!bill.includedInSmartBalance) return 'Not counted';
  const card = cards.find(({ id }) => id === bill.paysCardId);
  return card ? `Already counted in ${card.name}` : null;
}

function oldestData(institutions: readonly Institution[], counted: readonly Account[]): string | null {
  const behindNumber = institutions.filter(({ id }) => counted.some(({ institutionId }) => institutionId === id));
  return behindNumber.flatMap(({ dataAsOf, lastSyncAt }) => dataAsOf ?? lastSyncAt ?? []).sort()[0] ?? null;
}

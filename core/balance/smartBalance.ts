import type { Account, AccountsPart } from '../accounts/api';
import { countedAccounts, makeANumber } from '../accounts/counting';
import { oldestData } from '../accounts/freshness';
import type { BillsPart } from '../bills/api';
import type { CalendarEntry } from '../bills/calendar';
import { setAsideFor, sumOfBills } from '../bills/setAside';
import { type Day, daysBetween, shiftDay } from '../days';
import { sumCents } from '../money';
import type { BalancePart, FormulaSettings, SettlingPayment, SmartBalance } from './api';
import { stillSettling } from './cardPayments';
import { payStanding } from './pay';
import { windowDays } from './window';

const DAYS_PAST_WINDOW = 7;

/** The part of a snapshot that the number is made from. */
export interface Ledger extends AccountsPart, BillsPart, BalancePart {
  settings: FormulaSettings;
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
  if (!makeANumber(counted)) return null;

  const { end } = windowDays(settings.billWindow, payStanding(ledger, today), today);
  const cards = subtractedCards(settings, counted);
  const through = shiftDay(end, DAYS_PAST_WINDOW);
  const setAside = setAsideFor(ledger, { ...settings, today, windowEnd: end, through, wholeCards: cards });
  const { cents: billsCents, subtracted, waiting, upcoming } = setAside;

  const checkingCents = sumCents(counted, ({ type, balanceCents }) => (type === 'checking' ? balanceCents : 0));
  const cardsCents = sumCents(cards, ({ balanceCents }) => Math.max(balanceCents, 0));
  const waitingCents = sumOfBills(waiting);
  const { cushionCents } = settings;
  const totalCents = checkingCents - cardsCents - billsCents - cushionCents;
  const afterWaitingCents = totalCents - setAside.stillToLeaveCents;
  const lastUpdatedAt = oldestData(ledger.institutions, counted);

  return {
    balance: { totalCents, checkingCents, cardsCents, billsCents, cushionCents, waitingCents, lastUpdatedAt },
    counted,
    windowEnd: end,
    subtracted,
    waiting,
    justPastWindow: settings.billWindow === 'next30' ? [] : upcoming.filter(({ dueDate }) => dueDate > end),
    afterWaitingCents,
    perDayCents: Math.floor(Math.max(afterWaitingCents, 0) / Math.max(daysBetween(today, end), 1)),
    settling: ledger.settlingPayments.filter((payment) => stillSettling(payment, today)),
  };
}

/** Until a bank has given one balance, the number would be made of zeros that are not true. */
export const hasKnownBalance = (picture: BalancePicture | null): picture is BalancePicture =>
  picture !== null && picture.counted.some(({ balanceKnown }) => balanceKnown);

/** The cards whose debt comes off the number. */
export function subtractedCards({ subtractCards }: FormulaSettings, counted: readonly Account[]): Account[] {
  return subtractCards ? counted.filter(({ type }) => type === 'creditCard') : [];
}

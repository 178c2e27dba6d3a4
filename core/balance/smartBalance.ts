import type { Account, AccountsPart } from '../accounts/api';
import { countedAccounts, makeANumber } from '../accounts/counting';
import { oldestData } from '../accounts/freshness';
import type { BillsPart } from '../bills/api';
import type { CalendarEntry } from '../bills/calendar';
import { type SetAside, setAsideFor, type SetAsideTerms, type SpreadShare, sumOfBills } from '../bills/setAside';
import { type Day, daysBetween, laterDay, shiftDay } from '../days';
import { sumCents } from '../money';
import type { BalancePart, FormulaSettings, SettlingPayment, SmartBalance } from './api';
import { stillSettling } from './settling';
import { type CountedCard, countedCards, wholeCards } from './cards';
import { keptBackFor, leftByDay, type Obligations, OUTLOOK_DAYS, perDayWithin } from './outlook';
import { payAhead, type PayOutlook, payOutlook } from './pay';
import { windowDays } from './window';

/** The part of a snapshot that the number is made from. */
export interface Ledger extends AccountsPart, BillsPart, BalancePart {
  settings: FormulaSettings;
}

/** The number and everything that explains it. */
export interface BalancePicture {
  balance: SmartBalance;
  counted: Account[];
  cards: CountedCard[];
  windowEnd: Day;
  /** The occurrences that are set aside whole, by date. */
  subtracted: CalendarEntry[];
  /** Those after the window of which a share is set aside. */
  spreading: SpreadShare[];
  waiting: CalendarEntry[];
  /** Due in the month, or by the payday, after a short window. */
  justPastWindow: CalendarEntry[];
  /** The total once waiting bills have left. */
  afterWaitingCents: number;
  pay: PayOutlook | null;
  /** The bills and pay of the coming weeks, whatever the window. */
  ahead: Obligations;
  /** What those leave on each day from today. Null without a pay amount. */
  left: number[] | null;
  settling: SettlingPayment[];
}

/** Null when the counted accounts make no number. */
export function smartBalanceOf(
  ledger: Ledger,
  today: Day,
  setAsideOn = (terms: SetAsideTerms): SetAside => setAsideFor(ledger, terms),
): BalancePicture | null {
  const { settings } = ledger;
  const { cushionCents, subtractBills } = settings;
  const counted = countedAccounts(ledger.accounts, ledger.institutions);
  if (!makeANumber(counted)) return null;

  const cards = countedCards(ledger, today);
  const checkingCents = sumCents(counted, ({ type, balanceCents }) => (type === 'checking' ? balanceCents : 0));
  const cardsCents = sumCents(cards, ({ subtractedCents }) => subtractedCents);
  const beforeBillsCents = checkingCents - cardsCents - cushionCents;

  const pay = payOutlook(ledger, today);
  const payIsKnown = pay !== null && pay.amountCents !== null;
  const { end: windowEnd, mentionThrough } = windowDays(settings.billWindow, pay, today);
  const through = laterDay(mentionThrough, payIsKnown ? shiftDay(today, OUTLOOK_DAYS) : today);
  const terms = { ...settings, today, windowEnd, through, wholeCards: wholeCards(cards) };
  const setAside = setAsideOn(terms);
  const { subtracted, spreading, waiting, upcoming } = setAside;

  // The per-day figure is a promise about every bill, also while bills are not subtracted.
  const every = subtractBills || !payIsKnown ? setAside : setAsideOn({ ...terms, subtractBills: true });
  const ahead = { bills: [...waiting, ...every.upcoming], shares: every.shares, pay: payAhead(pay, through) };
  const left = payIsKnown ? leftByDay(beforeBillsCents, ahead, today) : null;
  const keepsBack = payIsKnown && subtractBills && settings.billWindow === 'untilPayday';
  const keptBackCents = keepsBack ? keptBackFor(ahead, windowEnd, today) : 0;

  const billsCents = setAside.cents + keptBackCents;
  const totalCents = beforeBillsCents - billsCents;
  const afterWaitingCents = totalCents - setAside.stillToLeaveCents;
  const windowLength = Math.max(daysBetween(today, windowEnd), 1);
  return {
    balance: {
      totalCents,
      checkingCents,
      cardsCents,
      billsCents,
      cushionCents,
      keptBackCents,
      waitingCents: sumOfBills(waiting),
      perDayCents: left ? perDayWithin(left) : Math.floor(Math.max(afterWaitingCents, 0) / windowLength),
      lastUpdatedAt: oldestData(ledger.institutions, counted),
    },
    counted,
    cards,
    windowEnd,
    subtracted,
    spreading,
    waiting,
    justPastWindow: upcoming.filter(({ dueDate }) => dueDate > windowEnd && dueDate <= mentionThrough),
    afterWaitingCents,
    pay,
    ahead,
    left,
    settling: ledger.settlingPayments.filter((payment) => stillSettling(payment, today)),
  };
}

/** Until a bank has given one balance, the number would be made of zeros that are not true. */
export const hasKnownBalance = (picture: BalancePicture | null): picture is BalancePicture =>
  picture !== null && picture.counted.some(({ balanceKnown }) => balanceKnown);

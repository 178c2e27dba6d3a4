// What is worth saying before trouble comes.
import type { Account } from '../accounts/api';
import { countableAccounts } from '../accounts/counting';
import { type Pay, payAhead, payOutlook } from '../balance/pay';
import type { Ledger } from '../balance/smartBalance';
import type { Bill } from '../bills/api';
import { billCalendar, type CalendarEntry, isToPay, MOST_DAYS_WAITING } from '../bills/calendar';
import { sumOfBills } from '../bills/setAside';
import { type Day, daysBetween, shiftDay } from '../days';
import { shortDay, weekdayName } from '../dayWords';
import { formatCents, sumCents } from '../money';
import { singleLine } from '../text';
import type { PushMessage } from './api';
import type { NumberMove } from './meaning';
import { DISCREET_WORDS, type Privacy } from './movements';

export const HEADS_UP_HOUR = 9;
const DAYS_AHEAD = 3;

type Wording = Pick<PushMessage, 'kind' | 'body' | 'detail'>;

export interface Shortfall {
  entry: CalendarEntry;
  /** The checking accounts that it can be paid from. */
  accounts: Account[];
  billsBeforeCents: number;
  payBeforeCents: number;
}

const balanceOf = (accounts: readonly Account[]): number => sumCents(accounts, ({ balanceCents }) => balanceCents);

/** The bills due from today to three days on that checking will not cover, whether or not they are in the number. */
export function shortfallsOf(ledger: Ledger, today: Day): Shortfall[] {
  const checking = countableAccounts(ledger.accounts, ledger.institutions).filter(
    ({ type, balanceKnown }) => type === 'checking' && balanceKnown,
  );
  const counted = checking.filter(({ includedInSmartBalance }) => includedInSmartBalance);
  const accountsOf = ({ accountId }: Pick<Bill, 'accountId'>): Account[] =>
    accountId ? checking.filter(({ id }) => id === accountId) : counted;

  const last = shiftDay(today, DAYS_AHEAD);
  const toPay = billCalendar(ledger, today, shiftDay(today, -MOST_DAYS_WAITING), last).filter(isToPay);
  const pay = payOutlook(ledger, today);
  // At 9:00 on a payday the pay is often still on its way. If it stays away, tomorrow's look says so.
  const payToday: Pay[] = pay?.awaited === today ? [{ day: today, amountCents: pay.amountCents ?? 0 }] : [];
  const payToCome = [...payToday, ...payAhead(pay, last)];

  return toPay.flatMap((entry, index): Shortfall | [] => {
    const accounts = accountsOf(entry.bill);
    if (entry.dueDate < today || !accounts.length || !entry.remainingCents) return [];
    const isHere = (others: Account[]): boolean => others.length > 0 && others.every((one) => accounts.includes(one));
    const billsBeforeCents = sumOfBills(toPay.slice(0, index).filter(({ bill }) => isHere(accountsOf(bill))));
    const payHere = pay && isHere(accountsOf(pay)) ? payToCome : [];
    const payBeforeCents = sumCents(payHere, ({ day, amountCents }) => (day < entry.dueDate ? amountCents : 0));
    const covered = balanceOf(accounts) + payBeforeCents - billsBeforeCents >= entry.remainingCents;
    return covered ? [] : { entry, accounts, billsBeforeCents, payBeforeCents };
  });
}

const headsUp = (body: string, detail: string, { hideAlertDetails }: Privacy): Wording =>
  hideAlertDetails
    ? { kind: 'headsUp', body: DISCREET_WORDS.headsUp, detail: null }
    : { kind: 'headsUp', body: singleLine(body), detail: detail || null };

/** `balanceOn` is the day of the oldest balance among its accounts. */
export function shortfallAlert(shortfall: Shortfall, today: Day, privacy: Privacy, balanceOn = today): Wording {
  const { entry, accounts, billsBeforeCents, payBeforeCents } = shortfall;
  const what = `${entry.paidCents ? 'The rest of ' : ''}${entry.bill.name}, ${formatCents(entry.remainingCents)}`;
  const when = ['today', 'tomorrow'][daysBetween(today, entry.dueDate)] ?? weekdayName(entry.dueDate);
  const [holder, has] = accounts.length > 1 ? ['Your checking accounts', 'have'] : [accounts[0]?.name, 'has'];
  const balance = formatCents(balanceOf(accounts));
  const isOld = daysBetween(balanceOn, today) > 1;
  const holding = isOld ? `had ${balance} on ${shortDay(balanceOn)}` : `${has} ${balance}`;
  const before = [
    billsBeforeCents && `${formatCents(billsBeforeCents)} of other bills`,
    payBeforeCents && `${formatCents(payBeforeCents)} of pay`,
  ].filter(Boolean);
  return headsUp(
    `${what}, is due ${when}. ${holder} ${holding}.`,
    before.length ? `Before it: ${before.join(' and ')}.` : '',
    privacy,
  );
}

export const lowBalanceAlert = (cents: number, lineCents: number, privacy: Privacy): Wording =>
  headsUp(
    `Your smart balance is ${formatCents(cents)}, below the ${formatCents(lineCents)} line that you set.`,
    '',
    privacy,
  );

/** Whether to speak now, and whether the member then counts as told. Drawing the line above the number is no fall. */
export function watchLine(
  lineCents: number | null,
  { fromCents, toCents }: NumberMove,
  told: boolean,
): { fell: boolean; told: boolean } {
  if (lineCents === null || (toCents !== null && toCents > lineCents)) return { fell: false, told: false };
  const fell = !told && fromCents !== null && toCents !== null && fromCents >= lineCents && toCents < lineCents;
  return { fell, told: told || fell };
}

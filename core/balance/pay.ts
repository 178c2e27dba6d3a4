// Whether pay has come, and how much of it can be counted on.
import { type Day, daysBetween, laterDay, shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import { readsAsPay } from '../movements/kinds';
import type { BalancePart, Deposit, FormulaSettings, Payday } from './api';
import { paydayFrom, paydaysBetween } from './paydays';

/** Far enough back to hold three monthly paydays. */
export const PAY_HISTORY_DAYS = 100;
const DAYS_EARLY = 4;
const DAYS_LATE = 3;
const PAYDAYS_HEEDED = 3;

export interface PayFacts extends Pick<BalancePart, 'deposits' | 'payConfirmedOn'> {
  settings: Pick<FormulaSettings, 'payday'>;
}

export interface Pay {
  day: Day;
  amountCents: number;
}

export interface PayOutlook {
  payday: Payday;
  /** The first payday after today whose pay has not arrived. */
  next: Day;
  /** What each payday is counted on to bring, or null if the member gave no amount. */
  amountCents: number | null;
  /** Today or one of the last two days, if that was a payday and its pay has not come. */
  awaited: Day | null;
  /** The last payday and what it brought, if that was less than the amount set and the member has yet to say why. */
  short: Pay | null;
  /** Where it last landed. */
  accountId: string | null;
}

const sumOf = (deposits: readonly Deposit[]): number => sumCents(deposits, ({ amountCents }) => amountCents);
const centsOff = (deposit: Deposit, amountCents: number): number => Math.abs(deposit.amountCents - amountCents);

const isNearAmount = (deposit: Deposit, { amountCents }: Payday): boolean =>
  amountCents !== undefined && centsOff(deposit, amountCents) * 4 <= amountCents;

/** A new client may pay more than is counted on, and a new employer's payroll may bring less. */
const couldBeNewPay = ({ payer, amountCents }: Deposit, payday: Payday): boolean =>
  payer !== null && (amountCents > (payday.amountCents ?? Infinity) || readsAsPay({ merchant: payer, amountCents }));

/** Of those who paid around the last paydays, twice or about the right amount, the one who paid most. */
function payerOf(payday: Payday, deposits: readonly Deposit[], paydays: readonly Day[]): string | null {
  const spans = paydays.map((day) => ({ day, from: shiftDay(day, -DAYS_EARLY), through: shiftDay(day, DAYS_LATE) }));
  const paydayAround = ({ date }: Deposit): Day | undefined =>
    spans.find(({ from, through }) => date >= from && date <= through)?.day;
  const punctual = deposits.filter((deposit) => deposit.payer && paydayAround(deposit));
  const sizeable = (deposit: Deposit): boolean => deposit.amountCents * 4 >= (payday.amountCents ?? 0);
  const likely = [...groupBy(punctual, ({ payer }) => payer ?? '').values()].filter(
    (theirs) =>
      theirs.some((deposit) => isNearAmount(deposit, payday)) ||
      new Set(theirs.filter(sizeable).map(paydayAround)).size > 1,
  );
  return likely.sort((one, other) => sumOf(other) - sumOf(one))[0]?.[0]?.payer ?? null;
}

/** All that the payer sent or, failing that, the one deposit that is nearest the amount. */
function payAmong(deposits: readonly Deposit[], payday: Payday, payer: string | null): Deposit[] {
  const fromPayer = deposits.filter((deposit) => (payer ? deposit.payer === payer : deposit.classedAsPay));
  if (fromPayer.length) return fromPayer;
  const { amountCents = 0 } = payday;
  return deposits
    .filter((deposit) => isNearAmount(deposit, payday))
    .sort((one, other) => centsOff(one, amountCents) - centsOff(other, amountCents))
    .slice(0, 1);
}

/** Null for a member who has given no payday. */
export function payOutlook({ settings, deposits, payConfirmedOn }: PayFacts, today: Day): PayOutlook | null {
  const { payday } = settings;
  if (!payday) return null;
  const newestFirst = paydaysBetween(payday, shiftDay(today, -PAY_HISTORY_DAYS), shiftDay(today, DAYS_EARLY)).reverse();

  const recent = newestFirst.slice(0, PAYDAYS_HEEDED).map((day, index) => {
    // Each payday goes by what was known on it, so that one that was paid stays paid when the payer changes.
    const before = newestFirst.slice(index).filter((each) => each <= today);
    const payer = payerOf(payday, deposits, before.slice(0, PAYDAYS_HEEDED));
    // A deposit, however late, is a payday's until the next one's can come.
    const from = shiftDay(day, -DAYS_EARLY);
    const until = shiftDay(paydayFrom(payday, shiftDay(day, 1)), -DAYS_EARLY);
    const inSpan = deposits.filter(({ date }) => date >= from && date < until);
    const pay = payAmong(inSpan, payday, payer);
    const came = pay.length || day > today ? pay : inSpan.filter((deposit) => couldBeNewPay(deposit, payday));
    return { day, came, overdue: daysBetween(day, today) >= DAYS_LATE };
  });
  const given = recent.filter(({ day }) => day >= payday.date);
  const arrivedThrough = given.find(({ came }) => came.length)?.day ?? today;
  const next = paydayFrom(payday, laterDay(shiftDay(laterDay(arrivedThrough, today), 1), payday.date));

  const setCents = payday.amountCents ?? 0;
  const judged = given.find(({ came, overdue }) => overdue || sumOf(came) >= setCents);
  const fellShort = judged && sumOf(judged.came) < setCents && judged.day >= (payConfirmedOn ?? today);
  const short = fellShort ? { day: judged.day, amountCents: sumOf(judged.came) } : null;
  return {
    payday,
    next,
    amountCents: short?.amountCents ?? payday.amountCents ?? null,
    awaited: given.find(({ day, came, overdue }) => day <= today && !overdue && !came.length)?.day ?? null,
    short,
    accountId: recent.find(({ came }) => came.length)?.came[0]?.accountId ?? null,
  };
}

export function payAhead(pay: PayOutlook | null, through: Day): Pay[] {
  if (!pay?.amountCents) return [];
  const { payday, next, amountCents } = pay;
  return paydaysBetween(payday, next, through).map((day) => ({ day, amountCents }));
}

/** The pay that is due after today and has not arrived. */
export const expectedPay = (facts: PayFacts, today: Day, through: Day): Pay[] =>
  payAhead(payOutlook(facts, today), through);

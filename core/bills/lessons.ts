// What a bill's payments teach it. It is worked out from the ties alone, so untying one undoes what it taught.
import { type Day, daysBetween, shiftDay } from '../days';
import { type PayeeKey, payeeKey, payeeName, payeeOf, sameKey } from '../movements/payee';
import type { Bill } from './api';
import { MOST_DAYS_WAITING } from './calendar';
import {
  type BillRecord,
  type BillTerms,
  isPartOf,
  isWithinOnePercent,
  paidCentsOf,
  paymentsByDueDate,
  paysInFull,
  type Tie,
} from './records';
import { dateBefore, dueDates, dueDayOf } from './schedule';

const OFF_IN_A_ROW_TO_VARY = 3;
const RECENT_PAYMENTS = 3;
/** A payment this much older than a typed amount is history, however late it arrives. */
const DAYS_TO_ARRIVE = 7;

export interface Payee {
  key: PayeeKey;
  name: string;
}

export interface Lessons {
  payee: Payee | null;
  amountCents: number;
  varies: boolean;
  /** The payments that changed the amount, with what it was before. */
  formerPrices: Map<Tie, number>;
}

export function lessonsOf({ terms, ties }: BillRecord): Lessons {
  const paid = paymentsByDueDate(ties);
  return { payee: payeeFrom(terms, paid), ...amountFrom(terms, [...paid.values()]) };
}

function payeeFrom({ schedule }: BillTerms, paid: Map<Day, Tie[]>): Payee | null {
  const fits = (tie: Tie): boolean => isWithinOnePercent(tie.cents, tie.dueCents);
  let payee: Payee | null = null;
  for (const [dueDate, payments] of paid) {
    for (const tie of payments) {
      const key = payeeOf(tie.payment);
      if (!key || sameKey(key, payee?.key ?? null)) continue;
      const before = paid.get(dateBefore(schedule, dueDate) ?? '') ?? [];
      const second = fits(tie) && before.some((other) => fits(other) && sameKey(payeeOf(other.payment), key));
      if (tie.basis === 'member' || tie.basis === 'found' || (tie.basis === 'name' && !payee) || second) {
        const { merchant, bankText = merchant } = tie.payment;
        payee = { key, name: payeeName(payeeKey(merchant) ? merchant : bankText) };
      }
    }
  }
  return payee;
}

function amountFrom({ typed, varies: saidToVary }: BillTerms, paid: Tie[][]): Omit<Lessons, 'payee'> {
  const isLater = (tie: Tie): boolean => tie.arrival > typed.arrival;
  const isNews = (tie: Tie): boolean => isLater(tie) && daysBetween(tie.payment.date, typed.today) <= DAYS_TO_ARRIVE;
  const formerPrices = new Map<Tie, number>();
  const totals: number[] = [];
  let [price, priceBefore] = [typed.cents, typed.cents];
  let [varies, offInARow, typedSinceLast] = [saidToVary, 0, true];

  for (const payments of paid) {
    const tie = payments.find(({ part }) => !part) ?? payments.at(-1);
    if (!tie) continue;
    const total = paidCentsOf(payments);
    const whole = paysInFull(payments);
    if (whole) {
      totals.push(tie.onlyOnce ? Math.min(total, tie.dueCents) : total);
      typedSinceLast = !isNews(tie);
    }
    const tellsOfARise = isLater(tie) && payments === paid.at(-1) && tie.cents > price;
    if (varies || tie.onlyOnce || !(isNews(tie) || tellsOfARise)) continue;

    if (isWithinOnePercent(total, price) || isWithinOnePercent(tie.cents, price) || (whole && tie.part)) {
      offInARow = 0;
      continue;
    }
    if (!(tie.part && tie.answered)) varies = ++offInARow >= OFF_IN_A_ROW_TO_VARY;
    const backAsItWas = isWithinOnePercent(tie.cents, priceBefore);
    if (!varies && !tie.part && (backAsItWas || !isPartOf(tie.cents, price))) {
      formerPrices.set(tie, price);
      [price, priceBefore] = [tie.cents, price];
    }
  }
  const highest = Math.max(typedSinceLast ? typed.cents : 0, ...totals.slice(-RECENT_PAYMENTS));
  return { amountCents: varies ? highest : price, varies, formerPrices };
}

/** Whether the payee was paid for the occurrence before this one. */
export function followsAPayment({ terms, ties }: BillRecord, payee: Payee | null, dueDate: Day): boolean {
  const before = payee && dateBefore(terms.schedule, dueDate);
  return ties.some(
    (tie) => tie.role === 'pays' && tie.dueDate === before && sameKey(payeeOf(tie.payment), payee?.key ?? null),
  );
}

/** The due dates from before the bill was added that wait all the same, unless they are paid. */
export function missedDates(record: BillRecord, payee: Payee | null): Day[] {
  const { schedule, addedOn, waitsFrom } = record.terms;
  if (waitsFrom > addedOn) return [];
  const dates = dueDates(schedule, shiftDay(addedOn, -MOST_DAYS_WAITING), shiftDay(waitsFrom, -1));
  return dates.filter((dueDate) => followsAPayment(record, payee, dueDate));
}

/** The bill as it now stands. */
export function billOf(record: BillRecord, { amountCents, varies, payee }: Lessons = lessonsOf(record)): Bill {
  const { typed: _typed, ...terms } = record.terms;
  const paid = [...paymentsByDueDate(record.ties)];
  const settled = [
    ...record.marks.keys(),
    ...paid.flatMap(([dueDate, payments]) => (paysInFull(payments) ? dueDate : [])),
  ];
  return {
    ...terms,
    amountCents,
    varies,
    dueDay: dueDayOf(terms.schedule),
    payee: payee?.name ?? null,
    category: paid.at(-1)?.[1].at(-1)?.payment.category ?? null,
    lastSettled: settled.sort().at(-1) ?? null,
  };
}

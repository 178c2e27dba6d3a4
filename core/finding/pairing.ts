// Which found bills are known already: as a bill, as a dismissed offer, or from the last look.
import type { Bill, Occurrence } from '../bills/api';
import type { BillDiary } from '../bills/calendar';
import { isWeekly, rhythmDates, type Schedule } from '../bills/schedule';
import { shiftDay } from '../days';
import { categoryOf } from '../movements/kinds';
import { payeeKey, sameKey } from '../movements/payee';
import { shareWord } from '../text';
import type { FoundBill } from './findBills';
import { apart } from './runs';

/** A bill that has ended still answers for a payment this many days after its last date. */
const LATE_DAYS = 15;

/** Enough of a found bill to know it again after its price, its day or its transactions' ids have changed. */
export type Likeness = Pick<FoundBill, 'payee' | 'amountCents' | 'varies' | 'schedule'>;

function fallsDueWith(schedule: Schedule, found: FoundBill): boolean {
  const { from, every } = found.schedule;
  const reach = isWeekly(every) ? 2 : 4;
  const endless = { ...schedule, through: undefined };
  return schedule.every === every && rhythmDates(endless, shiftDay(from, -reach), shiftDay(from, reach)).length > 0;
}

const nearestAmount = (cents: number, { payments }: FoundBill): number =>
  Math.min(...payments.map(({ amountCents }) => apart(-amountCents, cents)));

/** Higher for a nearer amount, and higher again on the same day. Always between 0 and 3. */
const closeness = (known: Omit<Likeness, 'payee'>, found: FoundBill): number =>
  1 / (1 + nearestAmount(known.amountCents, found)) +
  1 / (1 + apart(known.amountCents, found.amountCents)) +
  Number(fallsDueWith(known.schedule, found)) / 2;

/** 0 when they are not the same. */
export function fitOfLikeness(known: Likeness, found: FoundBill): number {
  if (known.payee === null ? found.payee !== null : !sameKey(known.payee, found.payee)) return 0;
  const off = nearestAmount(known.amountCents, found);
  const varies = known.varies || found.varies;
  const alike =
    off <= 0.01 || (known.payee !== null && (varies || (off <= 0.5 && fallsDueWith(known.schedule, found))));
  return alike ? closeness(known, found) : 0;
}

const paymentIds = ({ paidBy, earlierPayments = [] }: Occurrence): (string | null | undefined)[] =>
  [paidBy, ...earlierPayments].map((payment) => payment?.id);

function fitsByWords(bill: Bill, found: FoundBill): boolean {
  const off = nearestAmount(bill.amountCents, found);
  const varies = bill.varies || found.varies;
  const onTheDay = (): boolean => fallsDueWith(bill.schedule, found);
  if (bill.payee !== null) return sameKey(payeeKey(bill.payee), found.payee) && (off <= 0.5 || (varies && onTheDay()));
  if (shareWord(bill.name, found.name))
    return off <= 0.01 || (off <= (varies ? 1 : 0.3) && onTheDay()) || (varies && off <= 0.3);
  if (off > 0.3 || !onTheDay()) return false;
  const kind = categoryOf({ merchant: bill.name, amountCents: -bill.amountCents });
  return off <= 0.01 || (kind !== null && kind === found.category) || (bill.varies && found.varies);
}

/** 0 when the found bill is not this one. Any fit outranks a likeness. */
export function fitOfBill({ bill, known }: BillDiary, found: FoundBill & { id: string }): number {
  const { every, from, through = every === 'once' ? from : undefined } = bill.schedule;
  if (through && found.payments[0]!.date > shiftDay(through, LATE_DAYS)) return 0;
  if (bill.id.startsWith(found.id)) return 12;
  const latestIds = found.payments.slice(0, 3).map(({ id }) => id);
  const isLatest = (id: string | null | undefined): boolean => latestIds.includes(id ?? '');
  if (known.some((occurrence) => paymentIds(occurrence).some(isLatest))) return 9 + closeness(bill, found);
  if (bill.payee === null && known.some(({ rejectedIds }) => rejectedIds.some(isLatest))) return 0;
  const paysItsCard = bill.paysCardId !== null && bill.paysCardId === found.intoAccountId;
  if (!paysItsCard && !fitsByWords(bill, found)) return 0;
  return (bill.payee === null ? 3 : 6) + closeness(bill, found);
}

/** One to one, the best fits first. */
export function pairUp<Known, Found extends FoundBill>(
  knowns: readonly Known[],
  founds: readonly Found[],
  fitOf: (known: Known, found: Found) => number,
): Map<Found, Known> {
  const options: { known: Known; found: Found; fit: number }[] = [];
  for (const known of knowns) {
    for (const found of founds) {
      const fit = fitOf(known, found);
      if (fit > 0) options.push({ known, found, fit });
    }
  }
  const pairs = new Map<Found, Known>();
  const used = new Set<Known>();
  for (const { known, found } of options.sort((one, other) => other.fit - one.fit)) {
    if (pairs.has(found) || used.has(known)) continue;
    pairs.set(found, known);
    used.add(known);
  }
  return pairs;
}

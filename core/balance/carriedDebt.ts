// How the debt that is carried on a card follows what happens to the card.
import { type Day, shiftDay } from '../days';
import { SETTLING_DAYS } from './settling';

/** A payment can be untied, or tied late, for this long and still move the debt. */
const MEMORY_DAYS = 80;
const DAYS_EARLY = 14;

/** What one occurrence of the card's bill has taken off the debt. */
interface Lowering {
  billId: string;
  dueDate: Day;
  paymentId: string | null;
  paidCents: number;
  /** The part that was paid before paying down began, and so takes nothing off. */
  earlierCents: number;
  cents: number;
}

/** The debt followed the card's balance down, perhaps through a payment that no bill has claimed yet. */
interface Fall {
  day: Day;
  /** The member's latest transaction at the time. */
  arrival: number;
  cents: number;
}

export interface PayDown {
  since: Day;
  /** The member's latest transaction when it began. The first carried debt already holds those up to this one. */
  sinceArrival: number;
  startCents: number;
  lowerings: Lowering[];
  falls: Fall[];
}

export interface CarriedDebt {
  carriedCents: number;
  payDown: PayDown;
}

/** A paid occurrence of a bill that pays the card. */
export interface PlannedPayment {
  billId: string;
  dueDate: Day;
  /** Its latest payment. */
  paymentId: string | null;
  billCents: number;
  paidCents: number;
  /** The first side of its latest payment to arrive, in checking or on the card. Null if it was only marked paid. */
  seen: { date: Day; arrival: number } | null;
}

export interface CardFacts {
  today: Day;
  lastArrival: number;
  /** Less the payments on their way to it. Null while the bank has given no balance. */
  owedCents: number | null;
  /** Interest and fees since the last time, less any that were taken back. */
  chargedCents: number;
  /** The payments that the card has taken back since the last time, each with its credit's arrival. */
  reversed: readonly { arrival: number; cents: number }[];
  /** The bills that pay the card now. What a deleted one paid stays paid. */
  billIds: readonly string[];
  planned: readonly PlannedPayment[];
}

const keyOf = ({ billId, dueDate }: Pick<Lowering, 'billId' | 'dueDate'>): string => `${billId} ${dueDate}`;

export function startPayingDown(
  carriedCents: number,
  { today, lastArrival, planned }: Pick<CardFacts, 'today' | 'lastArrival' | 'planned'>,
): CarriedDebt {
  const lowerings = planned.map(({ billId, dueDate, paymentId, paidCents }) => {
    return { billId, dueDate, paymentId, paidCents, earlierCents: paidCents, cents: 0 };
  });
  return {
    carriedCents,
    payDown: { since: today, sinceArrival: lastArrival, startCents: carriedCents, lowerings, falls: [] },
  };
}

/** After a longer gap, the payments made in it could no longer be taken off the debt. */
export const canResume = ({ payDown }: CarriedDebt, today: Day): boolean =>
  payDown.since >= shiftDay(today, DAYS_EARLY - MEMORY_DAYS);

/** The falls that this payment can have caused. */
const fallsSince = (falls: readonly Fall[], { dueDate, seen }: PlannedPayment): Fall[] =>
  falls.filter((fall) => (seen ? fall.arrival >= seen.arrival : fall.day >= shiftDay(dueDate, -DAYS_EARLY)));

/** Takes up to `cents` out of these falls, and gives how much that was. */
function claimFalls(falls: readonly Fall[], cents: number): number {
  let claimed = 0;
  for (const fall of falls) {
    const share = Math.min(fall.cents, cents - claimed);
    fall.cents -= share;
    claimed += share;
  }
  return claimed;
}

/** Older history can arrive late, so the date has to fit as well. */
function cameAfter({ since, sinceArrival }: PayDown, { dueDate, seen }: PlannedPayment): boolean {
  return seen ? seen.arrival > sinceArrival && seen.date >= shiftDay(since, -SETTLING_DAYS) : dueDate >= since;
}

/** The occurrences whose payments have changed since the debt last followed them. */
export function newlyPaid({ lowerings }: PayDown, planned: readonly PlannedPayment[], today: Day): PlannedPayment[] {
  const known = new Map(lowerings.map((lowering) => [keyOf(lowering), lowering.paidCents]));
  const earliest = shiftDay(today, -MEMORY_DAYS);
  return planned.filter((payment) => payment.dueDate >= earliest && payment.paidCents !== known.get(keyOf(payment)));
}

/** A payment lowers the debt once, also when its due date moves or another bill takes it. */
function withPaymentsMoved(lowerings: readonly Lowering[], planned: readonly PlannedPayment[]): Lowering[] {
  const taken = new Set(lowerings.map(keyOf));
  return lowerings.map((lowering) => {
    const moved = planned.find((payment) => payment.paymentId === lowering.paymentId && !taken.has(keyOf(payment)));
    if (!moved?.paymentId || planned.some((payment) => keyOf(payment) === keyOf(lowering))) return lowering;
    taken.add(keyOf(moved));
    return { ...lowering, billId: moved.billId, dueDate: moved.dueDate };
  });
}

export function followDebt({ carriedCents, payDown }: CarriedDebt, facts: CardFacts): CarriedDebt {
  const { today, lastArrival, owedCents, chargedCents, reversed, billIds, planned } = facts;
  const forgetBefore = shiftDay(today, -MEMORY_DAYS);
  const known = withPaymentsMoved(payDown.lowerings, planned);
  const lowerings = new Map(known.map((lowering) => [keyOf(lowering), lowering]));
  const falls = payDown.falls.map((fall) => ({ ...fall }));
  let cents = carriedCents + chargedCents;

  const stillPaid = new Set(planned.map(keyOf));
  for (const [key, lowering] of lowerings) {
    if (stillPaid.has(key) || !billIds.includes(lowering.billId)) continue;
    cents += lowering.cents;
    lowerings.delete(key);
  }

  // A payment that the card takes back is no spending, so the debt returns to where it was before that payment.
  for (const payment of reversed) {
    const putBackCents = cents - carriedCents - chargedCents;
    const since = falls.filter(({ arrival }) => arrival >= payment.arrival);
    cents += claimFalls(since, Math.max(payment.cents - putBackCents, 0));
  }

  for (const payment of newlyPaid({ ...payDown, lowerings: known }, planned, today)) {
    const { billId, dueDate, paymentId, paidCents, billCents } = payment;
    const before = lowerings.get(keyOf(payment)) ?? { earlierCents: 0, cents: 0 };
    const earlierCents = cameAfter(payDown, payment) ? Math.min(before.earlierCents, paidCents) : paidCents;
    const lowers = Math.max(Math.min(paidCents, billCents) - earlierCents, 0);
    const more = lowers - before.cents;
    // The card can show a payment before its bill does, and one payment must not lower the debt twice.
    cents -= more - (more > 0 ? claimFalls(fallsSince(falls, payment), more) : 0);
    lowerings.set(keyOf(payment), { billId, dueDate, paymentId, paidCents, earlierCents, cents: lowers });
  }

  const fallCents = owedCents === null ? 0 : cents - Math.max(owedCents, 0);
  if (fallCents > 0) falls.push({ day: today, arrival: lastArrival, cents: fallCents });
  return {
    carriedCents: Math.max(cents - Math.max(fallCents, 0), 0),
    payDown: {
      ...payDown,
      lowerings: [...lowerings.values()].filter(({ dueDate }) => dueDate >= forgetBefore),
      falls: falls.filter((fall) => fall.cents && fall.day >= forgetBefore),
    },
  };
}

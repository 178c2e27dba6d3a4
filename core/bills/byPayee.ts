// Payments to a bill's payee, or in its name and for its amount.
import { type Day, daysApart, daysBetween, shiftDay } from '../days';
import { namesPayee, sameKey } from '../movements/payee';
import { compareText } from '../text';
import { MOST_DAYS_WAITING } from './calendar';
import { type Claim, type MatchingRound, relearn } from './matchingRound';
import { hasAnotherRhythm, isBusy, isRoughly, strangersAmong } from './strangers';
import { BILL_LIMITS } from './limits';
import { mayBeANamesake } from './namesakes';
import { isInNameOf } from './naming';
import { inLedgerOrder, type Outflow } from './outflows';
import {
  DAYS_ON_TIME,
  type Followed,
  heldDateFor,
  isClose,
  isWeak,
  nearestDueDate,
  openDatesFor,
  remainderOf,
  takesPaymentOn,
} from './reach';
import { isAQuarterOf, isPartOf, isWithinOnePercent, paymentsByDueDate, paymentsOn } from './records';

const DAYS_EARLY_WHEN_OFF = 5;
const FITS: Claim['fit'][] = ['exact', 'whole', 'part'];

/** The outflows that a bill may claim, and the bills that may claim an outflow. */
interface Suitors {
  outflowsOf: Map<Followed, Outflow[]>;
  billsOf: Map<Outflow, Followed[]>;
}

function* suitorsOn(round: MatchingRound): Generator<void, Suitors> {
  const suitors: Suitors = { outflowsOf: new Map(), billsOf: new Map() };
  const open = round.outflows.only((outflow) => round.canBeClaimed(outflow));
  for (const bill of round.bills) {
    const { terms, lessons } = bill;
    const outflows = new Set([
      ...open.toPayee(lessons.payee?.key),
      ...open.toAccount(terms.paysCardId),
      ...open.withinOnePercentOf(lessons.amountCents).filter(({ row }) => isInNameOf(terms, row)),
    ]);
    const claimable = [...outflows].filter((outflow) => round.mayConsider(bill, outflow));
    suitors.outflowsOf.set(bill, claimable);
    for (const outflow of claimable)
      if (!suitors.billsOf.get(outflow)?.push(bill)) suitors.billsOf.set(outflow, [bill]);
    yield;
  }
  return suitors;
}

/**
 * Takes the outflows in the order of their dates, so that each pays what was open when it left.
 * A bill that learns its payee sits out the rest, to start again with all of that payee's outflows.
 */
export function* tieByPayee(round: MatchingRound): Generator<void> {
  for (const bill of round.bills) firmUp(bill);
  const { outflowsOf, billsOf } = yield* suitorsOn(round);
  const payees = new Map(round.bills.map((bill) => [bill, bill.lessons.payee?.key]));

  function bestClaim(outflow: Outflow): Claim | undefined {
    if (!round.canBeClaimed(outflow)) return undefined;
    const bills = (billsOf.get(outflow) ?? []).filter((bill) => bill.lessons.payee?.key === payees.get(bill));
    return bills.flatMap((bill) => claimOf(round, bill, outflow) ?? []).sort(byStrength)[0];
  }

  /** Another outflow that is plainly meant for the same occurrence, and fits it better. */
  function rivalOf(claim: Claim): Claim | undefined {
    const { bill, outflow, dueDate } = claim;
    if (round.returns.has(outflow.row.id)) return undefined;
    const [first, last] = [shiftDay(dueDate, -MOST_DAYS_WAITING), shiftDay(dueDate, MOST_DAYS_WAITING)];
    const isMeantForIt = ({ row }: Outflow): boolean =>
      row.date >= first &&
      row.date <= last &&
      !round.returns.has(row.id) &&
      nearestDueDate(bill.terms.schedule, row.date) === dueDate;
    // Whether another bill has a better claim to a rival is asked last, as that goes through every bill.
    return (outflowsOf.get(bill) ?? [])
      .filter((other) => other !== outflow && round.canBeClaimed(other) && isMeantForIt(other))
      .flatMap((other) => claimOf(round, bill, other) ?? [])
      .filter((rival) => rival.dueDate === dueDate && rival.fit !== 'part' && byStrength(rival, claim) < 0)
      .sort(byStrength)
      .find((rival) => bestClaim(rival.outflow)?.bill === bill);
  }

  for (const outflow of [...billsOf.keys()].sort(inLedgerOrder)) {
    for (let claim = bestClaim(outflow); claim;) {
      const rival = rivalOf(claim);
      round.grant(rival ?? claim);
      claim = rival && bestClaim(outflow);
      yield;
    }
    yield;
  }
}

/** A payment that a bill holds by amount stays where it is when the bill is given that merchant's name. */
function firmUp(bill: Followed): void {
  const named = bill.ties.filter(
    (tie) => tie.role === 'pays' && isWeak(bill, tie) && isInNameOf(bill.terms, tie.payment),
  );
  for (const tie of named) tie.basis = 'name';
  if (named.length > 0) relearn(bill);
}

/** By fit, then name, then date. The rest only makes the result independent of the order of the bills. */
export function byStrength(one: Claim, other: Claim): number {
  const rank = ({ bill, fit, basis }: Claim): number =>
    bill.lessons.varies && one.bill === other.bill ? 0 : FITS.indexOf(fit) * 2 + Number(basis !== 'name');
  const daysOff = ({ dueDate, outflow }: Claim): number => daysApart(dueDate, outflow.row.date);
  const centsOff = ({ bill, outflow }: Claim): number => Math.abs(bill.lessons.amountCents - outflow.cents);
  return (
    rank(one) - rank(other) ||
    daysOff(one) - daysOff(other) ||
    centsOff(one) - centsOff(other) ||
    compareText(one.dueDate, other.dueDate) ||
    compareText(one.bill.terms.id, other.bill.terms.id)
  );
}

function basisOf({ terms, lessons }: Followed, outflow: Outflow): 'name' | 'payee' | null {
  const toItsCard = terms.paysCardId !== null && outflow.row.toAccountId === terms.paysCardId;
  const toPayee = outflow.spendable && (toItsCard || namesPayee(outflow.row, lessons.payee?.key ?? null));
  const onAccount = terms.accountId ? outflow.row.accountId === terms.accountId : outflow.spendable;
  const fits = (toPayee || onAccount) && isWithinOnePercent(outflow.cents, lessons.amountCents);
  if (fits && isInNameOf(terms, outflow.row)) return 'name';
  return toPayee ? 'payee' : null;
}

function claimOf(round: MatchingRound, bill: Followed, outflow: Outflow): Claim | undefined {
  const basis = takesPaymentOn(bill, outflow.row.date) && basisOf(bill, outflow);
  if (!basis || (basis === 'payee' && round.holderOf(outflow)?.tie.basis === 'kept')) return undefined;
  const { cents } = outflow;
  const { amountCents, varies } = bill.lessons;
  const dates = datesFor(bill, outflow);
  const [dueDate] = dates;
  if (!dueDate) return undefined;

  const claim = (fit: Claim['fit'], shares = [{ dueDate, cents }]): Claim => ({
    bill,
    outflow,
    basis,
    dueDate,
    shares,
    fit,
  });
  const remainder = remainderOf(bill, dueDate);
  if (isWithinOnePercent(cents, amountCents)) return claim('exact');
  if (remainder < amountCents && Math.abs(cents - remainder) * 100 <= amountCents) return claim('part');
  if (isTooEarly(bill, dueDate, outflow.row.date) || isPaidForOtherThings(round, bill, outflow, dueDate))
    return undefined;
  if (mayBeANamesake(bill, outflow, dueDate)) return undefined;
  // Before the bill began, only what looks like its payment is worth keeping as one.
  if (dueDate < bill.terms.schedule.from && !isRoughly(bill, cents)) return undefined;
  if (varies) return isAQuarterOf(cents, amountCents) ? claim('whole') : undefined;

  const shares = sharesOfMultiple(bill, dates, cents);
  if (shares) return claim('whole', shares);
  if (!isPartOf(cents, amountCents)) return claim('whole');
  const earlier = paymentsOn(bill.ties, dueDate);
  const takesParts =
    earlier.length < BILL_LIMITS.paymentsPerOccurrence && earlier.every(({ part, payment }) => part || payment.id);
  return takesParts ? claim('part') : undefined;
}

/** The occurrences that it could pay, the likeliest first. */
function datesFor(bill: Followed, { row: { date, arrival }, cents }: Outflow): Day[] {
  const { amountCents } = bill.lessons;
  const open = openDatesFor(bill, date);
  // More than is left of an old part payment, close to another due date, is that one's payment.
  const overpays = (dueDate: Day): boolean =>
    remainderOf(bill, dueDate) < amountCents && (cents - remainderOf(bill, dueDate)) * 100 > amountCents;
  const elsewhere = open.some((dueDate) => !overpays(dueDate) && isClose(bill.terms.schedule.every, dueDate, date));
  const dates = elsewhere && !sharesOfMultiple(bill, open, cents) ? open.filter((dueDate) => !overpays(dueDate)) : open;
  const held = heldDateFor(bill, date);
  const isKept =
    arrival <= bill.terms.typed.arrival && paymentsOn(bill.ties, held ?? '').some(({ basis }) => basis === 'kept');
  return held && !isKept && dates.every((dueDate) => daysApart(held, date) < daysApart(dueDate, date))
    ? [held, ...dates]
    : dates;
}

/** How a payment divides, if it is what the first few of these occurrences come to. */
export function sharesOfMultiple(bill: Followed, dates: readonly Day[], cents: number): Claim['shares'] | undefined {
  const shares: Claim['shares'] = [];
  let total = 0;
  for (const dueDate of dates) {
    const remainder = remainderOf(bill, dueDate);
    if (shares.length > 0 && isWithinOnePercent(cents, total + remainder)) {
      return [...shares, { dueDate, cents: cents - total }].filter((share) => share.cents > 0);
    }
    shares.push({ dueDate, cents: remainder });
    total += remainder;
  }
  return undefined;
}

/** A bill that varies may be paid as early as it was last time. */
function isTooEarly({ ties, lessons }: Followed, dueDate: Day, day: Day): boolean {
  const last = lessons.varies ? [...paymentsByDueDate(ties).values()].at(-1)?.[0] : undefined;
  const lastTime = last ? daysBetween(last.payment.date, last.dueDate) : 0;
  const allowed = lastTime > DAYS_EARLY_WHEN_OFF ? lastTime + DAYS_ON_TIME : DAYS_EARLY_WHEN_OFF;
  return daysBetween(day, dueDate) > allowed;
}

function isPaidForOtherThings(round: MatchingRound, bill: Followed, outflow: Outflow, dueDate: Day): boolean {
  const { row } = outflow;
  const otherBills = round.bills.filter(
    (other) =>
      other !== bill &&
      sameKey(other.lessons.payee?.key ?? null, bill.lessons.payee?.key ?? null) &&
      row.date <= (other.terms.schedule.through ?? row.date),
  );
  // Whatever else goes to a card's payee goes to that card too.
  if (bill.terms.paysCardId && otherBills.length === 0) return false;
  const toMerchant = round.outflows.toPayee(outflow.key);
  const looksLikeIt = (cents: number): boolean => isRoughly(bill, cents);
  if (isBusy(bill, row, toMerchant, looksLikeIt)) return true;
  const strangers = strangersAmong(bill, row, toMerchant, looksLikeIt);
  if (otherBills.length === 0 && !hasAnotherRhythm(strangers, row)) return false;

  // A bill that varies has no amount to be told by, so its day has to do.
  const isOnTimeFor = (date: Day): boolean => daysApart(date, row.date) <= DAYS_ON_TIME;
  const couldBeAnother =
    otherBills.some(({ terms }) => isOnTimeFor(nearestDueDate(terms.schedule, row.date))) ||
    strangers.some(({ amountCents }) => amountCents === row.amountCents);
  return !bill.lessons.varies || !isOnTimeFor(dueDate) || couldBeAnother;
}

// Payments to a bill's payee, or in its name and for its amount.
import { type Day, daysBetween } from '../days';
import { sameKey } from '../movements/payee';
import { compareText } from '../text';
import { type Claim, type Desk, goesTo, type Outflow, relearn } from './desk';
import { hasAnotherRhythm, isBusy, isInNameOf, isRoughly, strangersAmong } from './likeness';
import { BILL_LIMITS } from './limits';
import {
  DAYS_ON_TIME,
  daysApart,
  type Followed,
  heldDateFor,
  isClose,
  nearestDueDate,
  openDatesFor,
  remainderOf,
} from './reach';
import { isAQuarterOf, isPartOf, isWithinOnePercent, paymentsByDueDate, paymentsOn } from './records';

const DAYS_EARLY_WHEN_OFF = 5;
const FITS: Claim['fit'][] = ['exact', 'whole', 'part'];

/** Takes the outflows in the order of their dates, so that each pays what was open when it left. */
export function tieByPayee(desk: Desk): void {
  for (const outflow of desk.outflows) {
    if (!desk.canBeClaimed(outflow) || firmsUp(desk, outflow)) continue;
    for (let claim = bestClaim(desk, outflow); claim;) {
      const rival = rivalOf(desk, claim);
      desk.grant(rival ?? claim);
      claim = rival && bestClaim(desk, outflow);
    }
  }
}

/** A payment that a bill holds by amount stays where it is when the bill is given that merchant's name. */
function firmsUp(desk: Desk, outflow: Outflow): boolean {
  const holder = desk.holderOf(outflow);
  if (!holder || !isInNameOf(holder.bill.terms, outflow.row)) return false;
  holder.tie.basis = 'name';
  relearn(holder.bill);
  return true;
}

function bestClaim(desk: Desk, outflow: Outflow): Claim | undefined {
  let best: Claim | undefined;
  for (const bill of desk.bills) {
    const claim = claimOf(desk, bill, outflow);
    if (claim && (!best || byStrength(claim, best) < 0)) best = claim;
  }
  return best;
}

/** Another outflow that is plainly meant for the same occurrence, and fits it better. */
function rivalOf(desk: Desk, claim: Claim): Claim | undefined {
  const { bill, outflow, dueDate } = claim;
  const rivals = desk.outflows.flatMap((other) => {
    if (other === outflow || !basisOf(bill, other) || !desk.canBeClaimed(other) || desk.returns.has(other.row.id))
      return [];
    const rival = nearestDueDate(bill.terms.schedule, other.row.date) === dueDate && bestClaim(desk, other);
    return rival && rival.bill === bill && rival.dueDate === dueDate && rival.fit !== 'part' ? rival : [];
  });
  const [best] = rivals.sort(byStrength);
  return best && !desk.returns.has(outflow.row.id) && byStrength(best, claim) < 0 ? best : undefined;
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
  const toPayee = outflow.spendable && (toItsCard || goesTo(outflow, lessons.payee?.key ?? null));
  const onAccount = terms.accountId ? outflow.row.accountId === terms.accountId : outflow.spendable;
  const fits = (toPayee || onAccount) && isWithinOnePercent(outflow.cents, lessons.amountCents);
  if (fits && isInNameOf(terms, outflow.row)) return 'name';
  return toPayee ? 'payee' : null;
}

function claimOf(desk: Desk, bill: Followed, outflow: Outflow): Claim | undefined {
  const basis = basisOf(bill, outflow);
  if (!basis || !desk.mayConsider(bill, outflow)) return undefined;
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
  if (isTooEarly(bill, dueDate, outflow.row.date) || isPaidForOtherThings(desk, bill, outflow, dueDate))
    return undefined;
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
function datesFor(bill: Followed, { row: { date }, cents }: Outflow): Day[] {
  const { amountCents } = bill.lessons;
  const open = openDatesFor(bill, date);
  // More than is left of an old part payment, close to another due date, is that one's payment.
  const overpays = (dueDate: Day): boolean =>
    remainderOf(bill, dueDate) < amountCents && (cents - remainderOf(bill, dueDate)) * 100 > amountCents;
  const elsewhere = open.some((dueDate) => !overpays(dueDate) && isClose(bill.terms.schedule.every, dueDate, date));
  const dates = elsewhere && !sharesOfMultiple(bill, open, cents) ? open.filter((dueDate) => !overpays(dueDate)) : open;
  const held = heldDateFor(bill, date);
  return held && dates.every((dueDate) => daysApart(held, date) < daysApart(dueDate, date)) ? [held, ...dates] : dates;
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

function isPaidForOtherThings(desk: Desk, bill: Followed, outflow: Outflow, dueDate: Day): boolean {
  const { row } = outflow;
  const otherBills = desk.bills.filter(
    (other) =>
      other !== bill &&
      sameKey(other.lessons.payee?.key ?? null, bill.lessons.payee?.key ?? null) &&
      row.date <= (other.terms.schedule.through ?? row.date),
  );
  // Whatever else goes to a card's payee goes to that card too.
  if (bill.terms.paysCardId && otherBills.length === 0) return false;
  const strangers = strangersAmong(bill, row, desk.toMerchantOf(outflow), (cents) => isRoughly(bill, cents));
  if (isBusy(strangers, row.date)) return true;
  if (otherBills.length === 0 && !hasAnotherRhythm(strangers, row)) return false;

  // A bill that varies has no amount to be told by, so its day has to do.
  const isOnTimeFor = (date: Day): boolean => daysApart(date, row.date) <= DAYS_ON_TIME;
  const couldBeAnother =
    otherBills.some(({ terms }) => isOnTimeFor(nearestDueDate(terms.schedule, row.date))) ||
    strangers.some(({ amountCents }) => amountCents === row.amountCents);
  return !bill.lessons.varies || !isOnTimeFor(dueDate) || couldBeAnother;
}

// Payments that have only their amount and date to go by, for bills that have no payee yet.
import type { Day } from '../days';
import { isEverydaySpending } from '../movements/kinds';
import { sameKey } from '../movements/payee';
import { compareText } from '../text';
import { byStrength } from './byPayee';
import type { Claim, Desk, Outflow } from './desk';
import { isBusy, strangersAmong } from './likeness';
import { datesAround, DAYS_ON_TIME, daysApart, type Followed, isClose, isInRange, vacancyOf } from './reach';
import { isWithinOnePercent } from './records';
import { dateBefore, dateOfTurn, turnAt } from './schedule';

/** A like amount further back than this says little about who is paid now. */
const TURNS_OF_HISTORY = 2;

const withoutPayee = (desk: Desk): Followed[] => desk.bills.filter(({ lessons }) => !lessons.payee);

const takesAPayment = (bill: Followed, dueDate: Day): boolean => ['open', 'marked'].includes(vacancyOf(bill, dueDate));

/** Each outflow of the bill's amount, with each due date in whose range it falls. */
function claimsOf(desk: Desk, bill: Followed): Claim[] {
  const { schedule, addedOn } = bill.terms;
  const earliest = dateOfTurn(schedule, turnAt(schedule, addedOn) - TURNS_OF_HISTORY);
  return desk.outflows
    .filter((outflow) => isWithinOnePercent(outflow.cents, bill.lessons.amountCents) && desk.mayConsider(bill, outflow))
    .flatMap((outflow) =>
      datesAround(bill, outflow.row.date)
        .filter((dueDate) => dueDate >= earliest && isInRange(schedule.every, dueDate, outflow.row.date))
        .map((dueDate): Claim => ({
          bill,
          outflow,
          basis: 'amount',
          dueDate,
          shares: [{ dueDate, cents: outflow.cents }],
          fit: 'exact',
        })),
    );
}

const strangersTo = (desk: Desk, bill: Followed, outflow: Outflow) =>
  strangersAmong(bill, outflow.row, desk.toMerchantOf(outflow), (cents) =>
    isWithinOnePercent(cents, bill.lessons.amountCents),
  );

const looksLikeAHabit = (desk: Desk, { bill, outflow }: Claim): boolean =>
  isEverydaySpending(outflow.row) || isBusy(strangersTo(desk, bill, outflow), outflow.row.date);

export function tieByAmount(desk: Desk): void {
  const claims = withoutPayee(desk)
    .flatMap((bill) => claimsOf(desk, bill))
    .filter(({ bill, outflow }) => outflow.row.accountId === bill.terms.accountId);
  for (const claim of claims.sort(byStrength)) {
    const { bill, outflow, dueDate } = claim;
    if (bill.lessons.payee || desk.holderOf(outflow) || !takesAPayment(bill, dueDate)) continue;
    if (!looksLikeAHabit(desk, claim)) desk.grant(claim);
  }
}

/** Two in a row to one merchant teach a bill its payee, from whichever account they left. */
export function tieTwoInARow(desk: Desk): void {
  const pairs = withoutPayee(desk).flatMap((bill) => pairsOf(desk, bill));
  pairs.sort(
    ([, one], [, other]) =>
      (one.bill === other.bill && compareText(other.dueDate, one.dueDate)) || byStrength(one, other),
  );
  for (const pair of pairs) {
    if (pair[0].bill.lessons.payee || !pair.every((claim) => isAvailable(desk, claim)) || !isTelling(desk, pair))
      continue;
    for (const claim of pair) if (!desk.holderOf(claim.outflow)) desk.grant(claim);
  }
}

function isAvailable(desk: Desk, { bill, outflow, dueDate }: Claim): boolean {
  const holder = desk.holderOf(outflow);
  if (holder) return holder.bill === bill && holder.tie.dueDate === dueDate && holder.tie.role === 'pays';
  return takesAPayment(bill, dueDate) && !desk.returns.has(outflow.row.id);
}

function pairsOf(desk: Desk, bill: Followed): [Claim, Claim][] {
  const { schedule } = bill.terms;
  const claims = claimsOf(desk, bill).filter(
    ({ outflow, dueDate }) => outflow.key && outflow.spendable && isClose(schedule.every, dueDate, outflow.row.date),
  );
  return claims.flatMap((second) => {
    const before = dateBefore(schedule, second.dueDate);
    return claims
      .filter(
        ({ dueDate, outflow }) =>
          dueDate === before && outflow !== second.outflow && sameKey(outflow.key, second.outflow.key),
      )
      .map((first): [Claim, Claim] => [first, second]);
  });
}

/** At a shop, only an amount that comes to the cent, on the day and at no other time is a subscription. */
function isTelling(desk: Desk, pair: [Claim, Claim]): boolean {
  if (!pair.some((claim) => looksLikeAHabit(desk, claim))) return true;
  const [{ bill, outflow }, second] = pair;
  return (
    outflow.cents === second.outflow.cents &&
    pair.every((claim) => daysApart(claim.dueDate, claim.outflow.row.date) <= DAYS_ON_TIME) &&
    !strangersTo(desk, bill, outflow).some(({ amountCents }) => amountCents === -outflow.cents)
  );
}

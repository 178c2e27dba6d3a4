// Payments that have only their amount and date to go by, for bills that have no payee yet.
import { type Day, daysApart } from '../days';
import { groupBy } from '../groupBy';
import { isEverydaySpending } from '../movements/kinds';
import { sameKey } from '../movements/payee';
import { compareText, remembering } from '../text';
import { byStrength } from './byPayee';
import { type Claim, type MatchingRound, fromEach } from './matchingRound';
import { isBusy, strangersAmong } from './strangers';
import { inLedgerOrder, type Outflow } from './outflows';
import { datesAround, DAYS_ON_TIME, type Followed, isClose, isInRange, vacancyOf } from './reach';
import { isWithinOnePercent } from './records';
import { dateBefore, dateOfTurn, turnAt } from './schedule';

/** A like amount further back than this says little about who is paid now. */
const TURNS_OF_HISTORY = 2;

const withoutPayee = (round: MatchingRound): Followed[] => round.bills.filter(({ lessons }) => !lessons.payee);

const takesAPayment = (bill: Followed, dueDate: Day): boolean => ['open', 'marked'].includes(vacancyOf(bill, dueDate));

/** Each outflow of the bill's amount that `suits`, with each due date in whose range it falls. */
function claimsOf(round: MatchingRound, bill: Followed, suits: (outflow: Outflow) => boolean): Claim[] {
  const { schedule, addedOn } = bill.terms;
  const earliest = dateOfTurn(schedule, turnAt(schedule, addedOn) - TURNS_OF_HISTORY);
  const datesFor = remembering((day) =>
    datesAround(bill, day).filter((dueDate) => dueDate >= earliest && isInRange(schedule.every, dueDate, day)),
  );
  return round.outflows
    .withinOnePercentOf(bill.lessons.amountCents)
    .filter((outflow) => suits(outflow) && round.mayConsider(bill, outflow))
    .sort(inLedgerOrder)
    .flatMap((outflow) =>
      datesFor(outflow.row.date).map((dueDate): Claim => {
        return { bill, outflow, basis: 'amount', dueDate, shares: [{ dueDate, cents: outflow.cents }], fit: 'exact' };
      }),
    );
}

const fitsAmountOf = (bill: Followed) => (cents: number) => isWithinOnePercent(cents, bill.lessons.amountCents);

const looksLikeAHabit = (round: MatchingRound, { bill, outflow: { row, key } }: Claim): boolean =>
  isEverydaySpending(row) || isBusy(bill, row, round.outflows.toPayee(key), fitsAmountOf(bill));

export function* tieByAmount(round: MatchingRound): Generator<void> {
  const claims = yield* fromEach(withoutPayee(round), (bill) =>
    claimsOf(round, bill, ({ row }) => row.accountId === bill.terms.accountId),
  );
  for (const claim of claims.sort(byStrength)) {
    const { bill, outflow, dueDate } = claim;
    if (bill.lessons.payee || round.holderOf(outflow) || !takesAPayment(bill, dueDate)) continue;
    if (!looksLikeAHabit(round, claim)) round.grant(claim);
    yield;
  }
}

/** Two in a row to one merchant teach a bill its payee, from whichever account they left. */
export function* tieTwoInARow(round: MatchingRound): Generator<void> {
  const pairs = yield* fromEach(withoutPayee(round), (bill) => pairsOf(round, bill));
  pairs.sort(
    ([, one], [, other]) =>
      (one.bill === other.bill && compareText(other.dueDate, one.dueDate)) || byStrength(one, other),
  );
  for (const pair of pairs) {
    yield;
    if (pair[0].bill.lessons.payee || !pair.every((claim) => isAvailable(round, claim)) || !isTelling(round, pair))
      continue;
    for (const claim of pair) if (!round.holderOf(claim.outflow)) round.grant(claim);
  }
}

function isAvailable(round: MatchingRound, { bill, outflow, dueDate }: Claim): boolean {
  const holder = round.holderOf(outflow);
  if (holder) return holder.bill === bill && holder.tie.dueDate === dueDate && holder.tie.role === 'pays';
  return takesAPayment(bill, dueDate) && !round.returns.has(outflow.row.id);
}

function pairsOf(round: MatchingRound, bill: Followed): [Claim, Claim][] {
  const { schedule } = bill.terms;
  const claims = claimsOf(round, bill, ({ key, spendable }) => key !== null && spendable).filter(
    ({ outflow, dueDate }) => isClose(schedule.every, dueDate, outflow.row.date),
  );
  const byDueDate = groupBy(claims, ({ dueDate }) => dueDate);
  return claims.flatMap((second) =>
    (byDueDate.get(dateBefore(schedule, second.dueDate) ?? '') ?? [])
      .filter(({ outflow }) => outflow !== second.outflow && sameKey(outflow.key, second.outflow.key))
      .map((first): [Claim, Claim] => [first, second]),
  );
}

/** At a shop, only an amount that comes to the cent, on the day and at no other time is a subscription. */
function isTelling(round: MatchingRound, pair: [Claim, Claim]): boolean {
  if (!pair.some((claim) => looksLikeAHabit(round, claim))) return true;
  const [{ bill, outflow }, second] = pair;
  const onTime = pair.every((claim) => daysApart(claim.dueDate, claim.outflow.row.date) <= DAYS_ON_TIME);
  if (!onTime || outflow.cents !== second.outflow.cents) return false;
  const equal = round.outflows.toPayee(outflow.key).filter(({ cents }) => cents === outflow.cents);
  return strangersAmong(bill, outflow.row, equal, fitsAmountOf(bill)).length === 0;
}

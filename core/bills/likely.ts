// Likely payments that the rules do not accept. They pay nothing until the member says so.
import { type Day, daysApart } from '../days';
import { categoryOf, isEverydaySpending, readsAsCash } from '../movements/kinds';
import { namesPayee } from '../movements/payee';
import { compareText, remembering } from '../text';
import { type MatchingRound, fromEach } from './matchingRound';
import { isBusy, isRoughly } from './strangers';
import { bearsNameOf } from './naming';
import { inLedgerOrder, type Outflow, type Outflows } from './outflows';
import { DAYS_ON_TIME, type Followed, nearestFirst, openDatesFor, remainderOf, takesPaymentOn } from './reach';
import { dropTies, newTie } from './records';

interface Likely {
  bill: Followed;
  outflow: Outflow;
  dueDate: Day;
  /** Lower is likelier. */
  rank: number;
  /** It is asked about only if it is not a purchase, which takes longer to tell than all the rest. */
  mayBeShopping: boolean;
}

/** Each open occurrence asks about one outflow at most, and each outflow is asked about once. */
export function* raiseQuestions(round: MatchingRound): Generator<void> {
  for (const bill of round.bills) dropTies(bill, ({ role }) => role === 'question');
  const free = round.outflows.only((outflow) => !round.holderOf(outflow) && !round.returns.has(outflow.row.id));
  const likely = yield* fromEach(round.bills, (bill) => {
    const datesFor = remembering((day) => openDatesFor(bill, day));
    return resembling(round, free, bill).flatMap(
      (outflow) => likelyFor(bill, outflow, datesFor(outflow.row.date)) ?? [],
    );
  });
  const asked = new Set<string>();
  for (const { bill, outflow, dueDate, mayBeShopping } of likely.sort(byLikelihood)) {
    const keys = [outflow.row.id, `${bill.terms.id} ${dueDate}`];
    if (keys.some((key) => asked.has(key)) || (mayBeShopping && isShopping(round, bill, outflow))) continue;
    for (const key of keys) asked.add(key);
    bill.ties.push(
      newTie(outflow.row, { dueDate, role: 'question', basis: 'amount', dueCents: bill.lessons.amountCents }),
    );
  }
}

/** The free outflows that have the bill's payee, a word of its name, or just what it asks for. */
function resembling(round: MatchingRound, free: Outflows, bill: Followed): Outflow[] {
  const { terms, ties, lessons } = bill;
  const amounts = [
    lessons.amountCents,
    ...ties.flatMap(({ part, dueDate }) => (part ? remainderOf(bill, dueDate) : [])),
  ];
  const inReach = (outflow: Outflow): boolean =>
    round.mayConsider(bill, outflow) && takesPaymentOn(bill, outflow.row.date);
  const exact = amounts.flatMap((amount) => free.withinOnePercentOf(amount).filter(({ cents }) => cents === amount));
  const alike = new Set([
    ...free.toPayee(lessons.payee?.key).filter(inReach),
    ...free.sharingAWordWith(terms.name).filter((outflow) => bearsItsName(bill, outflow) && inReach(outflow)),
    ...exact.filter(inReach),
  ]);
  return [...alike];
}

function likelyFor(bill: Followed, outflow: Outflow, openDates: readonly Day[]): Likely | undefined {
  const { row, cents } = outflow;
  const { amountCents, payee } = bill.lessons;
  const toPayee = namesPayee(row, payee?.key ?? null);
  const known = toPayee || bearsItsName(bill, outflow);
  const [dueDate] = nearestFirst(openDates, row.date);
  if (!dueDate || dueDate < bill.terms.schedule.from) return undefined;

  const onTime = daysApart(dueDate, row.date) <= DAYS_ON_TIME;
  if (onTime && cents === remainderOf(bill, dueDate) && !(payee && readsAsCash(row))) {
    return { bill, outflow, dueDate, rank: known ? 0 : 2, mayBeShopping: false };
  }
  const mayBeARise = toPayee && onTime && cents > amountCents && cents * 4 <= amountCents * 5;
  return known ? { bill, outflow, dueDate, rank: 1, mayBeShopping: !mayBeARise } : undefined;
}

const bearsItsName = ({ terms, lessons }: Followed, { row }: Outflow): boolean => bearsNameOf(terms, lessons, row);

/** A purchase at the payee's store, or at a shop whose name happens to share a word. */
function isShopping(round: MatchingRound, bill: Followed, outflow: Outflow): boolean {
  const { row } = outflow;
  if (isEverydaySpending({ ...row, category: categoryOf(row) ?? undefined })) return true;
  return isBusy(bill, row, round.outflows.toPayee(outflow.key), (cents) => isRoughly(bill, cents));
}

function byLikelihood(one: Likely, other: Likely): number {
  const off = ({ bill, outflow }: Likely): number => Math.abs(outflow.cents / bill.lessons.amountCents - 1);
  return (
    one.rank - other.rank ||
    daysApart(one.dueDate, one.outflow.row.date) - daysApart(other.dueDate, other.outflow.row.date) ||
    off(one) - off(other) ||
    compareText(one.bill.terms.id, other.bill.terms.id) ||
    inLedgerOrder(one.outflow, other.outflow)
  );
}

// Likely payments that the rules do not accept. They pay nothing until the member says so.
import { categoryOf, isEverydaySpending } from '../movements/kinds';
import { compareText } from '../text';
import { type Desk, goesTo, type Outflow } from './desk';
import { isBusy, isInNameOf, isRoughly, strangersAmong } from './likeness';
import { DAYS_ON_TIME, daysApart, type Followed, isClose, nearestFirst, openDatesFor, remainderOf } from './reach';
import { dropTies, isAQuarterOf, newTie } from './records';

interface Likely {
  bill: Followed;
  outflow: Outflow;
  dueDate: string;
  /** Lower is likelier. */
  rank: number;
}

/** Each open occurrence asks about one outflow at most, and each outflow is asked about once. */
export function raiseQuestions(desk: Desk): void {
  const free = desk.outflows.filter((outflow) => !desk.holderOf(outflow) && !desk.returns.has(outflow.row.id));
  for (const bill of desk.bills) dropTies(bill, ({ role }) => role === 'question');
  const likely = desk.bills.flatMap((bill) => {
    const amounts = new Set([
      bill.lessons.amountCents,
      ...bill.ties.flatMap(({ part, dueDate }) => (part ? remainderOf(bill, dueDate) : [])),
    ]);
    return free.flatMap((outflow) => likelyFor(desk, bill, outflow, amounts) ?? []);
  });
  const asked = new Set<string>();
  for (const { bill, outflow, dueDate } of likely.sort(byLikelihood)) {
    const keys = [outflow.row.id, `${bill.terms.id} ${dueDate}`];
    if (keys.some((key) => asked.has(key))) continue;
    for (const key of keys) asked.add(key);
    bill.ties.push(
      newTie(outflow.row, { dueDate, role: 'question', basis: 'amount', dueCents: bill.lessons.amountCents }),
    );
  }
}

function likelyFor(desk: Desk, bill: Followed, outflow: Outflow, amounts: ReadonlySet<number>): Likely | undefined {
  const { row, cents } = outflow;
  const toPayee = goesTo(outflow, bill.lessons.payee?.key ?? null);
  const known = toPayee || (isAQuarterOf(cents, bill.lessons.amountCents) && isInNameOf(bill.terms, row));
  if (!(known || amounts.has(cents)) || !desk.mayConsider(bill, outflow)) return undefined;
  const dueDate = nearestFirst(openDatesFor(bill, row.date), row.date)[0];
  if (!dueDate || dueDate < bill.terms.schedule.from) return undefined;

  const exact = cents === remainderOf(bill, dueDate) && daysApart(dueDate, row.date) <= DAYS_ON_TIME;
  if (exact) return { bill, outflow, dueDate, rank: known ? 0 : 2 };
  if (!known) return undefined;
  const nearly = Math.abs(cents - bill.lessons.amountCents) * 4 <= bill.lessons.amountCents;
  const worthAsking =
    (nearly && isClose(bill.terms.schedule.every, dueDate, row.date)) || !isShopping(desk, bill, outflow, toPayee);
  return worthAsking ? { bill, outflow, dueDate, rank: 1 } : undefined;
}

/** A purchase at the payee's store, or at some other merchant whose name happens to share a word. */
function isShopping(desk: Desk, bill: Followed, outflow: Outflow, toPayee: boolean): boolean {
  const { row } = outflow;
  if ((bill.lessons.payee && !toPayee) || isEverydaySpending({ ...row, category: categoryOf(row) ?? undefined }))
    return true;
  return isBusy(
    strangersAmong(bill, row, desk.toMerchantOf(outflow), (cents) => isRoughly(bill, cents)),
    row.date,
  );
}

function byLikelihood(one: Likely, other: Likely): number {
  const off = ({ bill, outflow }: Likely): number => Math.abs(outflow.cents / bill.lessons.amountCents - 1);
  return (
    one.rank - other.rank ||
    daysApart(one.dueDate, one.outflow.row.date) - daysApart(other.dueDate, other.outflow.row.date) ||
    off(one) - off(other) ||
    compareText(one.bill.terms.id, other.bill.terms.id)
  );
}

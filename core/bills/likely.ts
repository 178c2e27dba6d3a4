// Likely payments that the rules do not accept. They pay nothing until the member says so.
import type { Day } from '../days';
import { categoryOf, isEverydaySpending, readsAsCash } from '../movements/kinds';
import { compareText, tellingWords } from '../text';
import { type Desk, goesTo, type Outflow } from './desk';
import { isBusy, isInNameOf, isRoughly, strangersAmong } from './likeness';
import { DAYS_ON_TIME, daysApart, type Followed, nearestFirst, openDatesFor, remainderOf } from './reach';
import { dropTies, isAQuarterOf, newTie } from './records';

interface Likely {
  bill: Followed;
  outflow: Outflow;
  dueDate: Day;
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
  const { amountCents, payee } = bill.lessons;
  const toPayee = goesTo(outflow, payee?.key ?? null);
  const known = toPayee || (isAQuarterOf(cents, amountCents) && bearsItsName(bill, outflow));
  if (!(known || amounts.has(cents)) || !desk.mayConsider(bill, outflow)) return undefined;
  const dueDate = nearestFirst(openDatesFor(bill, row.date), row.date)[0];
  if (!dueDate || dueDate < bill.terms.schedule.from) return undefined;

  const onTime = daysApart(dueDate, row.date) <= DAYS_ON_TIME;
  if (onTime && cents === remainderOf(bill, dueDate) && !(payee && readsAsCash(row))) {
    return { bill, outflow, dueDate, rank: known ? 0 : 2 };
  }
  const mayBeARise = toPayee && onTime && cents > amountCents && cents * 4 <= amountCents * 5;
  return known && (mayBeARise || !isShopping(desk, bill, outflow)) ? { bill, outflow, dueDate, rank: 1 } : undefined;
}

/** Once its payee is known, one shared word is a coincidence. */
function bearsItsName({ terms, lessons }: Followed, { row, key }: Outflow): boolean {
  if (!key || !isInNameOf(terms, row)) return false;
  return !lessons.payee || [...tellingWords(terms.name)].every((word) => tellingWords(row.merchant).has(word));
}

/** A purchase at the payee's store, or at a shop whose name happens to share a word. */
function isShopping(desk: Desk, bill: Followed, outflow: Outflow): boolean {
  const { row } = outflow;
  if (isEverydaySpending({ ...row, category: categoryOf(row) ?? undefined })) return true;
  const strangers = strangersAmong(bill, row, desk.toMerchantOf(outflow), (cents) => isRoughly(bill, cents));
  return isBusy(strangers, row.date);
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

// Keeps stored ties true to a ledger in which transactions post, are released, come back or go with their bank.
import { type Day, daysApart, daysBetween } from '../days';
import { groupBy } from '../groupBy';
import { readsAsReturned } from '../movements/kinds';
import { namesPayee, payeeOf, sameKey } from '../movements/payee';
import { compareText } from '../text';
import { type Arrived, type BillRecord, dropTies, paymentOf, paymentsOn, paysInFull, type Tie } from './records';

const DAYS_TO_RETURN = 10;
const DAYS_BETWEEN_COPIES = 5;

/** The transactions that ties name, as they now stand, by id. One that is released is left out. */
export type TiedRows = ReadonlyMap<string, Arrived>;

const allTies = (records: readonly BillRecord[]): Tie[] => records.flatMap(({ ties }) => ties);

export function refreshTies(record: BillRecord, rows: TiedRows, accountIds: ReadonlySet<string>): void {
  record.ties = record.ties.filter((tie) => {
    const { id, accountId, amountCents } = tie.payment;
    if (accountId === null) return tie.role === 'pays' || tie.role === 'rejected';
    // Its account no longer counts, or the import that brought it was undone.
    if (id === null || !accountIds.has(accountId)) return false;
    const row = rows.get(id);
    const byMember = tie.basis === 'member' && (tie.role === 'pays' || tie.role === 'released');
    if (!row) {
      if (byMember) tie.role = 'released';
      return byMember || tie.role === 'rejected';
    }
    tie.payment = paymentOf(row);
    if (row.amountCents === amountCents || tie.role === 'rejected') return true;
    tie.cents = Math.round((tie.cents * row.amountCents) / amountCents);
    return byMember && tie.cents > 0;
  });
  const isBack = ({ role, payment }: Tie): boolean => role === 'released' && rows.has(payment.id ?? '');
  dropTies(record, (tie) => isBack(tie) && paysInFull(paymentsOn(record.ties, tie.dueDate)));
  for (const tie of record.ties) if (isBack(tie)) tie.role = 'pays';
}

/** Gives each tie whose bank was removed the same payment under its new id, once a link has brought it again. */
export function reattachTies(records: readonly BillRecord[], movements: readonly Arrived[]): void {
  const lost = allTies(records).filter(({ payment }) => payment.id === null);
  if (lost.length === 0) return;
  const taken = new Set(allTies(records).flatMap(({ role, payment }) => (role === 'pays' ? payment.id : [])));
  const byAmount = groupBy(movements, ({ amountCents }) => String(amountCents));
  const pairs = [...groupBy(lost, ({ arrival }) => String(arrival)).values()].flatMap((ties) =>
    ties.slice(0, 1).flatMap(({ payment }) =>
      (byAmount.get(String(payment.amountCents)) ?? []).flatMap((row) => {
        const days = daysApart(row.date, payment.date);
        const [key, rowKey] = [payeeOf(payment), payeeOf(row)];
        const alike = key === rowKey || sameKey(key, rowKey);
        return (alike ? days <= DAYS_BETWEEN_COPIES : days === 0)
          ? { ties, row, distance: alike ? days : Infinity }
          : [];
      }),
    ),
  );
  for (const { ties, row } of pairs.sort((one, other) => one.distance - other.distance || 0)) {
    if (taken.has(row.id) || ties.some((tie) => tie.payment.id !== null)) continue;
    taken.add(row.id);
    for (const tie of ties) tie.payment = paymentOf(row);
  }
}

/** The credit that brought an outflow back, by the outflow's id. A credit brings back one. */
export function findReturns(records: readonly BillRecord[], movements: readonly Arrived[]): Map<string, string> {
  const tied = new Map(
    allTies(records).flatMap((tie) => (tie.role === 'pays' || tie.role === 'returned' ? [[tie.payment.id, tie]] : [])),
  );
  const credits = movements.filter(({ amountCents }) => amountCents > 0);
  const amounts = new Set(credits.map(({ amountCents }) => -amountCents));
  const outflows = groupBy(
    movements.filter(({ amountCents }) => amounts.has(amountCents)),
    ({ accountId, amountCents }) => `${accountId} ${-amountCents}`,
  );
  const pairs = credits.flatMap((credit) =>
    (outflows.get(`${credit.accountId} ${credit.amountCents}`) ?? []).flatMap((outflow) => {
      const days = daysBetween(outflow.date, credit.date);
      if (days < 0 || days > DAYS_TO_RETURN) return [];
      const named = namesPayee(credit, payeeOf(outflow));
      const tie = tied.get(outflow.id);
      const rank = tie?.returnId === credit.id ? 0 : (named ? 1 : 3) + Number(!tie);
      return named || readsAsReturned(credit) ? { credit, outflow, rank, days } : [];
    }),
  );
  pairs.sort(
    (one, other) => one.rank - other.rank || one.days - other.days || compareText(one.outflow.id, other.outflow.id),
  );
  const returns = new Map<string, string>();
  const used = new Set<string>();
  for (const { credit, outflow } of pairs) {
    if (used.has(credit.id) || returns.has(outflow.id)) continue;
    used.add(credit.id);
    returns.set(outflow.id, credit.id);
  }
  return returns;
}

/** `returns` is only known for payments dated from `since`. */
export function applyReturns(record: BillRecord, returns: ReadonlyMap<string, string>, since: Day): void {
  dropTies(
    record,
    ({ role, payment }) => role === 'returned' && payment.date >= since && !returns.has(payment.id ?? ''),
  );
  for (const tie of record.ties) {
    const returnId = returns.get(tie.payment.id ?? '');
    if (!returnId || tie.role !== 'pays' || tie.returnId) continue;
    Object.assign(tie, { role: 'returned', returnId, answered: false });
    if (record.marks.get(tie.dueDate) === 'paid') record.marks.delete(tie.dueDate);
  }
}

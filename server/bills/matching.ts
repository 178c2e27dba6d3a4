import type { Bill, Occurrence } from '../../core/bills/api';
import { matchBills, type MatchingInput, type OccurrenceRuling } from '../../core/bills/matching';
import { dayInMonth, type Month, monthOf, shiftMonth } from '../../core/days';
import type { Transaction, TransactionDetails } from '../../core/inbox/api';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';
import { readBills } from './billRows';
import { outflowsAround } from './outflows';

export async function currentOccurrences(view: MemberView, bills: Bill[]): Promise<Occurrence[]> {
  const month = monthOf(view.today);
  return bills.length ? match(view, { bills, month, candidates: await outflowsAround(view, bills, month) }) : [];
}

async function match(view: MemberView, input: Omit<MatchingInput, 'accounts' | 'rulings'>): Promise<Occurrence[]> {
  return matchBills({ ...input, accounts: view.liveAccounts, rulings: await readRulings(view) });
}

const marksOf = (db: Db, memberId: string) =>
  db.selectFrom('bill_marks').select(['bill_id', 'month', 'mark']).where('bill_marks.member_id', '=', memberId);

const readMarks = prepared((db, { memberId }: OfMember) => marksOf(db, memberId).select('transaction_id'));

const readNamedPayments = prepared((db, { memberId }: OfMember) =>
  marksOf(db, memberId)
    .innerJoin('transactions', 'transactions.id', 'transaction_id')
    .select(MOVEMENT_COLUMNS)
    .where('released_from', 'is', null),
);

const readRejections = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('bill_rejections').selectAll().where('member_id', '=', memberId).orderBy('transaction_id'),
);

/** A mark that names a payment is void while that payment is released or its institution is retired. */
async function readRulings({ tx, member, liveAccounts }: MemberView): Promise<OccurrenceRuling[]> {
  const liveIds = new Set(liveAccounts.map(({ id }) => id));
  const rulings = new Map<string, OccurrenceRuling>();
  const rulingFor = ({ bill_id: billId, month }: { bill_id: string; month: Month }): OccurrenceRuling => {
    const ruling = rulings.get(billId + month) ?? { billId, month, mark: null, payment: null, rejectedIds: [] };
    rulings.set(billId + month, ruling);
    return ruling;
  };

  const theirs = { memberId: member.id };
  for (const row of await readMarks(tx, theirs)) if (!row.transaction_id) rulingFor(row).mark = row.mark;
  for (const row of await readNamedPayments(tx, theirs)) {
    if (liveIds.has(row.account_id)) Object.assign(rulingFor(row), { mark: row.mark, payment: movementOf(row) });
  }
  for (const row of await readRejections(tx, theirs)) rulingFor(row).rejectedIds.push(row.transaction_id);
  return [...rulings.values()];
}

export async function billPaidBy(view: MemberView, transaction: Transaction): Promise<TransactionDetails['paidBill']> {
  if (transaction.amountCents >= 0 || transaction.released) return null;
  const bills = await readBills(view.tx, view.member.id);
  const paid = bills.length ? await monthPaidBy(view, bills, transaction) : undefined;
  const bill = bills.find(({ id }) => id === paid?.billId);
  return paid && bill ? { id: bill.id, name: bill.name, dueDate: dayInMonth(paid.month, bill.dueDay) } : null;
}

async function monthPaidBy(view: MemberView, bills: Bill[], { id, date }: Transaction) {
  const marks = view.tx.selectFrom('bill_marks').select(['bill_id as billId', 'month']);
  const named = await marks.where('transaction_id', '=', id).executeTakeFirst();
  if (named) return named;

  const isPaidByIt = ({ paidBy }: Occurrence): boolean => paidBy?.id === id;
  const thisMonth = monthOf(view.today);
  let occurrence = (await currentOccurrences(view, bills)).find(isPaidByIt);
  if (!occurrence && monthOf(date) < thisMonth) {
    // The snapshot has the last word from last month on.
    const month = monthOf(date);
    const earlier = await match(view, { bills, month, candidates: await outflowsAround(view, bills, month) });
    occurrence = earlier.filter(({ dueDate }) => monthOf(dueDate) < shiftMonth(thisMonth, -1)).find(isPaidByIt);
  }
  return occurrence && { billId: occurrence.billId, month: monthOf(occurrence.dueDate) };
}

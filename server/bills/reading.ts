// What other features ask about bills. Each answer is read from the stored ties.
import type { Bill, BillPayment } from '../../core/bills/api';
import { paidCentsOf, paymentsByDueDate } from '../../core/bills/records';
import type { Day } from '../../core/days';
import { isAnyOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { billOfRow, readBillRows } from './billRows';
import { readTiesAndMarks } from './tieRows';

export async function readBills(db: Db, memberId: string): Promise<Bill[]> {
  return (await readBillRows(db, { memberId })).map(billOfRow);
}

const readTiesOf = prepared((db, { ids }: { ids: readonly string[] }) => {
  const tiesBy = (column: 'transaction_id' | 'return_id', roles: ('pays' | 'returned')[]) =>
    db
      .selectFrom('bill_ties')
      .innerJoin('bills', (join) =>
        join.onRef('bills.member_id', '=', 'bill_ties.member_id').onRef('bills.id', '=', 'bill_id'),
      )
      .select([
        `${column} as id`,
        'bills.member_id',
        'bill_id',
        'name',
        'due_date',
        'role',
        'part',
        'former_cents',
        'share_cents',
      ])
      .where(isAnyOf(db, column, ids))
      .where(column, 'is not', null)
      .where('role', 'in', roles);
  return tiesBy('transaction_id', ['pays', 'returned']).unionAll(tiesBy('return_id', ['returned']));
});

/** The bill that each of these paid. A payment that came back, and the credit that brought it, are `returned`. */
export async function readBillPayments(
  db: Db,
  memberId: string,
  ids: readonly string[],
): Promise<Map<string, BillPayment>> {
  const payments = new Map<string, BillPayment>();
  if (ids.length === 0) return payments;
  for (const row of await readTiesOf(db, { ids })) {
    const known = payments.get(row.id ?? '');
    if (!row.id || row.member_id !== memberId || (known && known.dueDate < row.due_date)) continue;
    payments.set(row.id, {
      billId: row.bill_id,
      billName: row.name,
      dueDate: row.due_date,
      part: row.part === 1,
      price: row.former_cents === null ? null : { fromCents: row.former_cents, toCents: row.share_cents },
      returned: row.role === 'returned',
    });
  }
  return payments;
}

export interface CardBillPayment {
  cardId: string;
  billId: string;
  dueDate: Day;
  /** The bill's amount, for one that is only marked paid. */
  paidCents: number;
  /** The bill's amount when it was paid. */
  billCents: number;
  transactionIds: string[];
}

/** Every occurrence of a card's bill that has a payment or is marked paid. */
export async function readCardBillPayments(db: Db, memberId: string): Promise<CardBillPayment[]> {
  const found: CardBillPayment[] = [];
  for (const { id: billId, paysCardId: cardId, amountCents } of await readBills(db, memberId)) {
    if (!cardId) continue;
    const { ties, marks } = (await readTiesAndMarks(db, { memberId, billId })).of(billId);
    const paid = paymentsByDueDate(ties);
    const marked = [...marks].flatMap(([dueDate, mark]) => (mark === 'paid' ? dueDate : []));
    for (const dueDate of new Set([...paid.keys(), ...marked])) {
      const payments = paid.get(dueDate) ?? [];
      const billCents = payments.at(-1)?.dueCents ?? amountCents;
      const paidCents = marked.includes(dueDate) && payments.length === 0 ? billCents : paidCentsOf(payments);
      const transactionIds = payments.flatMap(({ payment }) => payment.id ?? []);
      found.push({ cardId, billId, dueDate, paidCents, billCents, transactionIds });
    }
  }
  return found;
}

import type { BillRecord, Tie } from '../../core/bills/records';
import type { Day } from '../../core/days';
import { groupBy } from '../../core/groupBy';
import { toFlag } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';

export type TieColumns = Omit<Row<'bill_ties'>, 'id' | 'member_id'>;

export function tieOfRow(row: TieColumns): Tie {
  const { merchant, date, bank_text: bankText, category } = row;
  const payment = { id: row.transaction_id, accountId: row.account_id, amountCents: row.amount_cents, merchant, date };
  return {
    dueDate: row.due_date,
    role: row.role,
    basis: row.basis,
    payment: { ...payment, ...(bankText && { bankText }), ...(category && { category }) },
    arrival: row.arrival,
    cents: row.share_cents,
    dueCents: row.due_cents,
    formerCents: row.former_cents,
    part: row.part === 1,
    onlyOnce: row.only_once === 1,
    answered: row.answered === 1,
    returnId: row.return_id,
  };
}

export const tieColumns = (billId: string, { payment, ...tie }: Tie): TieColumns => ({
  bill_id: billId,
  due_date: tie.dueDate,
  role: tie.role,
  basis: tie.basis,
  transaction_id: payment.id,
  account_id: payment.accountId,
  amount_cents: payment.amountCents,
  merchant: payment.merchant,
  bank_text: payment.bankText ?? null,
  category: payment.category ?? null,
  date: payment.date,
  arrival: tie.arrival,
  share_cents: tie.cents,
  due_cents: tie.dueCents,
  former_cents: tie.formerCents,
  part: toFlag(tie.part),
  only_once: toFlag(tie.onlyOnce),
  answered: toFlag(tie.answered),
  return_id: tie.returnId,
});

interface Scope extends OfMember {
  billId?: string;
  from?: Day;
}

const readTieRows = prepared((db, { memberId, billId, from }: Scope) =>
  db
    .selectFrom('bill_ties')
    .selectAll()
    .where('member_id', '=', memberId)
    .$if(!!billId, (query) => query.where('bill_id', '=', billId ?? ''))
    .$if(!!from, (query) => query.where('due_date', '>=', from ?? ''))
    .orderBy('due_date')
    .orderBy('date')
    .orderBy('arrival'),
);

const readMarkRows = prepared((db, { memberId, billId, from }: Scope) =>
  db
    .selectFrom('bill_marks')
    .selectAll()
    .where('member_id', '=', memberId)
    .$if(!!billId, (query) => query.where('bill_id', '=', billId ?? ''))
    .$if(!!from, (query) => query.where('due_date', '>=', from ?? '')),
);

interface TiesAndMarks {
  tieRows: Row<'bill_ties'>[];
  of(billId: string): Pick<BillRecord, 'ties' | 'marks'>;
}

export async function readTiesAndMarks(db: Db, scope: Scope): Promise<TiesAndMarks> {
  const tieRows = await readTieRows(db, scope);
  const ties = groupBy(tieRows, ({ bill_id }) => bill_id);
  const marks = groupBy(await readMarkRows(db, scope), ({ bill_id }) => bill_id);
  return {
    tieRows,
    of: (billId) => ({
      ties: (ties.get(billId) ?? []).map(tieOfRow),
      marks: new Map((marks.get(billId) ?? []).map(({ due_date, mark }) => [due_date, mark])),
    }),
  };
}

import type { Bill } from '../../core/bills/api';
import { newBill } from '../../core/bills/newBill';
import { monthlyOn } from '../../core/bills/schedule';
import { toFlag } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notFound } from '../http/refusals';

function billOf(row: Row<'bills'>): Bill {
  return newBill(
    {
      id: row.id,
      name: row.name,
      amountCents: row.amount_cents,
      schedule: monthlyOn(row.due_day, row.added_on),
      accountId: row.account_id,
      includedInSmartBalance: row.included === 1,
      paysCardId: row.pays_card_id,
    },
    row.added_on,
  );
}

export function billColumns(bill: Bill): Omit<Row<'bills'>, 'member_id'> {
  return {
    id: bill.id,
    name: bill.name,
    amount_cents: bill.amountCents,
    due_day: bill.dueDay,
    account_id: bill.accountId,
    included: toFlag(bill.includedInSmartBalance),
    pays_card_id: bill.paysCardId,
    added_on: bill.addedOn,
  };
}

const billsOf = (db: Db, memberId: string) => db.selectFrom('bills').selectAll().where('member_id', '=', memberId);

const readBillRows = prepared((db, { memberId }: OfMember) => billsOf(db, memberId).orderBy('due_day').orderBy('id'));

export async function readBills(db: Db, memberId: string): Promise<Bill[]> {
  return (await readBillRows(db, { memberId })).map(billOf);
}

export async function ownBill(db: Db, memberId: string, id: string): Promise<Bill> {
  const row = await billsOf(db, memberId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('bill');
  return billOf(row);
}

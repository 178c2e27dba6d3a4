import type { Transaction } from '../../core/inbox/api';
import type { Movement } from '../../core/movements/api';
import type { Db, Row } from '../db/tables';

export const MOVEMENT_COLUMNS = [
  'id',
  'account_id',
  'amount_cents',
  'merchant',
  'date',
  'bank_text',
  'category',
] as const;

export const TRANSACTION_COLUMNS = [
  ...MOVEMENT_COLUMNS,
  'pending',
  'state',
  'released_from',
  'note',
  'arrival',
  'earlier_amount_cents',
  'earlier_pending',
] as const;

type MovementRow = Pick<Row<'transactions'>, (typeof MOVEMENT_COLUMNS)[number]>;
type TransactionRow = Pick<Row<'transactions'>, (typeof TRANSACTION_COLUMNS)[number]>;

export function movementOf(row: MovementRow): Movement {
  const { id, merchant, date } = row;
  const movement: Movement = { id, accountId: row.account_id, amountCents: row.amount_cents, merchant, date };
  if (row.bank_text) movement.bankText = row.bank_text;
  if (row.category) movement.category = row.category;
  return movement;
}

export function transactionOf(row: TransactionRow): Transaction {
  const { earlier_amount_cents: earlierCents } = row;
  return Object.assign(movementOf(row), {
    pending: row.pending === 1,
    released: row.released_from !== null,
    state: row.state,
    note: row.note,
    arrival: row.arrival,
    earlier: earlierCents === null ? null : { amountCents: earlierCents, pending: row.earlier_pending === 1 },
  });
}

export async function findTransaction(db: Db, memberId: string, id: string): Promise<Transaction | undefined> {
  const row = await db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('id', '=', id)
    .where('member_id', '=', memberId)
    .executeTakeFirst();
  return row && transactionOf(row);
}

import type { Transaction } from '../../core/inbox/api';
import type { Movement } from '../../core/movements/api';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { readKeptIds } from './mergedIds';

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
  'flag',
  'transfer_id',
  'transfer_account_id',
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
  const transaction: Transaction = Object.assign(movementOf(row), {
    pending: row.pending === 1,
    released: row.released_from !== null,
    state: row.state,
    note: row.note,
    arrival: row.arrival,
    earlier: earlierCents === null ? null : { amountCents: earlierCents, pending: row.earlier_pending === 1 },
    flag: row.flag,
    transferId: row.transfer_id,
  });
  if (row.transfer_account_id) transaction.transferAccountId = row.transfer_account_id;
  return transaction;
}

/** For an id that was merged away it gives the one that stayed, so go on with the id of what it gives. */
export async function findTransaction(db: Db, memberId: string, id: string): Promise<Transaction | undefined> {
  const row = await db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('id', '=', id)
    .where(equalsUnindexed('member_id', memberId))
    .executeTakeFirst();
  if (row) return transactionOf(row);
  const [keptId] = await readKeptIds(db, memberId, [id]);
  return keptId ? findTransaction(db, memberId, keptId) : undefined;
}

export const readTransactions = async (db: Db, ids: readonly string[]): Promise<Transaction[]> =>
  (await readRows(db, { ids })).map(transactionOf);

const readRows = prepared((db, { ids }: { ids: readonly string[] }) =>
  db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where(isAnyOf(db, 'id', ids)),
);

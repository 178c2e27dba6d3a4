import { setImmediate as nextTurn } from 'node:timers/promises';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';

const ROWS_PER_DELETE = 1_000;

/** Call it before deleting their owner. SQLite would cascade through a long history in one go, with everyone waiting. */
export async function eraseTransactions(tx: Db, owner: 'member_id' | 'institution_id', ownerId: string): Promise<void> {
  for (const account of await tx.selectFrom('accounts').select('id').where(owner, '=', ownerId).execute()) {
    const rows = await tx.selectFrom('transactions').select('id').where('account_id', '=', account.id).execute();
    const ids = rows.map(({ id }) => id).sort();
    for (let start = 0; start < ids.length; start += ROWS_PER_DELETE) {
      await nextTurn();
      const some = isAnyOf(tx, 'id', ids.slice(start, start + ROWS_PER_DELETE));
      await tx.deleteFrom('transactions').where(some).execute();
    }
  }
}

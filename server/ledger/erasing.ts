import { sql } from 'kysely';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import type { Erasure } from '../members/following';
import { ROWS_PER_TRANSACTION, slicesInTurns } from './turns';

const IDS_PER_READ = 5_000;

export async function deleteTransactions(tx: Db, ids: readonly string[]): Promise<void> {
  await slicesInTurns(ids, (some) =>
    tx
      .deleteFrom('transactions')
      .where(isAnyOf(tx, 'id', some))
      .execute(),
  );
}

async function emptyAccount(tx: Db, accountId: string): Promise<void> {
  const some = tx.selectFrom('transactions').select('id').where('account_id', '=', accountId).limit(IDS_PER_READ);
  for (let rows = await some.execute(); rows.length; rows = await some.execute()) {
    await deleteTransactions(tx, rows.map(({ id }) => id).sort());
  }
}

/** For a member who is being deleted. Gives true if there may be more. */
export async function deleteOldestTransactions({ tx, member }: MemberChange): Promise<boolean> {
  const theirs = tx.selectFrom('transactions').select('id').where('member_id', '=', member.id);
  const oldest = theirs.orderBy('date').orderBy('arrival').limit(ROWS_PER_TRANSACTION);
  const { numDeletedRows } = await tx.deleteFrom('transactions').where('id', 'in', oldest).executeTakeFirst();
  return numDeletedRows >= ROWS_PER_TRANSACTION;
}

async function warnFollowers(change: MemberChange, erasure: Erasure): Promise<void> {
  for (const follower of change.installation.followers) await follower.beforeErasure?.(change, erasure);
}

/** Follow it with `followLedger`, as reshaped. */
export async function eraseSomeTransactions(change: MemberChange, transactionIds: readonly string[]): Promise<void> {
  await warnFollowers(change, { accountIds: [], transactionIds });
  await deleteTransactions(change.tx, transactionIds);
}

/** Their transactions and alerts go with them, and their bills are left without an account. */
export async function eraseAccounts(change: MemberChange, accountIds: readonly string[]): Promise<void> {
  const { tx, member } = change;
  await warnFollowers(change, { accountIds, transactionIds: [] });
  const onTheseAccounts = tx
    .selectFrom('transactions')
    .select('transactions.id')
    .where('transactions.id', '=', sql.ref<string>('outbox.transaction_id'))
    .where(isAnyOf(tx, 'account_id', accountIds));
  await tx
    .deleteFrom('outbox')
    .where('member_id', '=', member.id)
    .where(({ exists }) => exists(onTheseAccounts))
    .execute();
  for (const id of accountIds) await emptyAccount(tx, id);
  await tx
    .deleteFrom('accounts')
    .where(isAnyOf(tx, 'id', accountIds))
    .execute();
}

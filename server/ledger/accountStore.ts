import { type Day, shiftDay } from '../../core/days';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { AccountRow, SharedAccountRow } from '../db/tables/ledger';
import { notFound } from '../http/refusals';
import { keptByHandId } from '../members/doubts';

const updateColumns = prepared((db, { id, ...columns }: Partial<AccountRow> & Pick<AccountRow, 'id'>) =>
  db.updateTable('accounts').set(columns).where('id', '=', id),
);

/** Writes only what differs. With nothing `stored`, it adds the account. */
export async function saveAccount(tx: Db, stored: AccountRow | undefined, row: AccountRow): Promise<AccountRow> {
  const stamp = { id: row.id, updated_at: Date.now() };
  const differing = Object.entries(row).filter(([column, value]) => value !== stored?.[column as keyof AccountRow]);
  if (!stored) {
    await tx
      .insertInto('accounts')
      .values({ ...row, ...stamp })
      .execute();
  } else if (differing.length) {
    await updateColumns(tx, { ...Object.fromEntries(differing), ...stamp });
  }
  return row;
}

/** An account that came while the server's clock was far ahead would otherwise take all that follows for history. */
export async function withNothingAhead(tx: Db, accounts: readonly AccountRow[], today: Day): Promise<AccountRow[]> {
  const latestAnywhere = shiftDay(today, 2);
  const now = Date.now();
  const rows: AccountRow[] = [];
  for (const account of accounts) {
    const times = { linked_on: today, appeared_at: now, quiet_through: account.quiet_through && today };
    rows.push(account.linked_on > latestAnywhere ? await saveAccount(tx, account, { ...account, ...times }) : account);
  }
  return rows;
}

/** An account kept by hand is also found under the id that the app chose for it. */
export function findAccount(db: Db, memberId: string, id: string): Promise<AccountRow | undefined> {
  const chosen = { institution_id: keptByHandId(memberId), provider_account_id: id };
  const accounts = db.selectFrom('accounts').selectAll().where('member_id', '=', memberId);
  return accounts.where((eb) => eb('id', '=', id).or(eb.and(chosen))).executeTakeFirst();
}

export async function ownAccount(db: Db, memberId: string, id: string): Promise<AccountRow> {
  const account = await findAccount(db, memberId, id);
  if (!account) throw notFound('account');
  return account;
}

export async function addShares(tx: Db, shares: readonly SharedAccountRow[]): Promise<void> {
  if (!shares.length) return;
  await tx
    .insertInto('shared_accounts')
    .values(shares)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const dueNow = () => ({ next_sync_at: Date.now(), sync_again: 1 }) as const;

/** For a login that has been handed an account, and so has its history to fetch. */
export async function makeDue(tx: Db, institutionId: string): Promise<void> {
  await tx.updateTable('institutions').set(dueNow()).where('id', '=', institutionId).execute();
}

/** Deletes the row that holds the accounts kept by hand once it holds none. */
export async function tidyKeptByHand(tx: Db, memberId: string): Promise<void> {
  const id = keptByHandId(memberId);
  const kept = tx.selectFrom('accounts').select('id').where('institution_id', '=', id);
  await tx
    .deleteFrom('institutions')
    .where('id', '=', id)
    .where(({ not, exists }) => not(exists(kept)))
    .execute();
}

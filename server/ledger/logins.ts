// A login is a connection that can be replaced or removed. The accounts behind it are the member's.
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import { readHoldingRows } from '../members/holdings';
import { dueNow, makeDue, saveAccount } from './accountStore';
import { erase } from './erasing';
import { asClosed, handedOver } from './planAccounts';

type Login = Row<'institutions'>;
type Connection = Pick<Login, 'provider' | 'sealed_token'>;

/** The provider bills until it confirms, so the token is kept until then, apart from whose it was. */
export async function queueRevocation(tx: Db, { provider, sealed_token }: Connection): Promise<void> {
  if (provider === 'member') return;
  const revocation = { id: newId(), provider, sealed_token, due_at: Date.now(), failures: 0 };
  await tx.insertInto('revocations').values(revocation).execute();
}

/** Passes a login's joint accounts to the other logins that list them, and gives the rest. */
async function handOverAccounts({ tx, member }: MemberChange, loginId: string): Promise<Row<'accounts'>[]> {
  const { accounts, shares } = await readHoldingRows(tx, member.id);
  const rest: Row<'accounts'>[] = [];
  for (const account of accounts.filter(({ institution_id }) => institution_id === loginId)) {
    const handed = handedOver(account, shares);
    if (!handed) rest.push(account);
    else await makeDue(tx, (await saveAccount(tx, account, handed)).institution_id);
  }
  return rest;
}

export async function removeLogin(change: MemberChange, login: Login): Promise<void> {
  const going = await handOverAccounts(change, login.id);
  await queueRevocation(change.tx, login);
  await erase(change, { accountIds: going.map(({ id }) => id), loginId: login.id });
}

/**
 * The old login keeps its id and takes the new one's connection. What it still feeds is closed. It syncs once more,
 * as a webhook may have looked for it in between.
 */
export async function replaceLogin(change: MemberChange, old: Login, newerId: string): Promise<Login> {
  const { tx } = change;
  await queueRevocation(tx, old);
  for (const account of await handOverAccounts(change, old.id)) {
    await saveAccount(tx, account, { ...asClosed(account, Date.now()), provider_account_id: '' });
  }
  await tx.deleteFrom('shared_accounts').where('institution_id', '=', old.id).execute();
  for (const table of ['accounts', 'shared_accounts', 'link_grants'] as const) {
    const own = tx.updateTable(table).set({ institution_id: old.id }).where('member_id', '=', old.member_id);
    await own.where('institution_id', '=', newerId).execute();
  }
  const leaving = tx.deleteFrom('institutions').where('id', '=', newerId);
  const { id: _id, ...connection } = await leaving.returningAll().executeTakeFirstOrThrow();
  return tx
    .updateTable('institutions')
    .set({ ...connection, created_at: old.created_at, may_replace: '', ...dueNow() })
    .where('id', '=', old.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

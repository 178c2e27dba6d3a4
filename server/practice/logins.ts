// A member's login at one practice bank, and the money in it.
import { type Flag, toFlag } from '../db/columns';
import { newId } from '../db/ids';
import { insertMany } from '../db/insertMany';
import type { Db, Row } from '../db/tables';
import type { PracticeEntryRow } from '../db/tables/ledger';
import type { MemberChange } from '../members/changeMember';
import { type PracticeAccount, type PracticeBank, practiceBank } from './catalog';
import { practiceHistory } from './history';

export interface PracticeLogin extends Row<'practice_logins'> {
  /** With its accounts as they are now named. */
  bank: PracticeBank;
  reissued: Row<'practice_accounts'>[];
  /** The connection through which it was reached no longer works. */
  lost: Flag;
}

export interface Funds extends PracticeAccount {
  /** What it holds or, on a card, what is owed, without pending charges. */
  currentCents: number;
  heldCents: number;
}

export async function loginBehind(db: Db, connectionId: string | null): Promise<PracticeLogin | undefined> {
  const login = await db
    .selectFrom('practice_connections')
    .innerJoin('practice_logins', 'practice_logins.id', 'practice_connections.login_id')
    .selectAll('practice_logins')
    .select('lost')
    .where('practice_connections.id', '=', connectionId)
    .executeTakeFirst();
  const bank = practiceBank(login?.bank_id);
  if (!login || !bank) return undefined;
  const reissued = await db.selectFrom('practice_accounts').selectAll().where('login_id', '=', login.id).execute();
  const accounts = bank.accounts.map((account) => {
    const { name, mask } = reissued.find(({ account_key }) => account_key === account.key) ?? account;
    return { ...account, name, mask };
  });
  return { ...login, bank: { ...bank, accounts }, reissued };
}

/** As at a real bank, the account gets a new id. With `afresh`, what has posted so far is no longer given. */
export async function reissueAccount(
  tx: Db,
  login: PracticeLogin,
  { key, name, mask }: PracticeAccount,
  { afresh = false } = {},
): Promise<void> {
  const last = login.reissued.find(({ account_key }) => account_key === key);
  const since_version = afresh ? login.version : (last?.since_version ?? 0);
  const columns = { name, mask, issue: (last?.issue ?? 0) + 1, since_version };
  await tx
    .insertInto('practice_accounts')
    .values({ login_id: login.id, account_key: key, ...columns })
    .onConflict((conflict) => conflict.columns(['login_id', 'account_key']).doUpdateSet(columns))
    .execute();
}

export async function loseConnections(tx: Db, loginId: string): Promise<void> {
  await tx.updateTable('practice_connections').set({ lost: 1 }).where('login_id', '=', loginId).execute();
}

/** As at a real bank, signing in twice reaches the same money through two connections. Gives the new one's id. */
export async function connect({ tx, member, today }: MemberChange, bank: PracticeBank): Promise<string> {
  const history = practiceHistory(bank, today);
  const freshId = newId();
  const { id: login_id } = await tx
    .insertInto('practice_logins')
    .values({ id: freshId, member_id: member.id, bank_id: bank.id, expired: 0, version: history.length })
    .onConflict((conflict) => conflict.columns(['member_id', 'bank_id']).doUpdateSet({ expired: 0 }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (login_id === freshId) {
    const entries = history.map((past, index): PracticeEntryRow => ({
      login_id,
      id: `past${index}`,
      account_key: past.account,
      amount_cents: past.amountCents,
      merchant: past.merchant,
      date: past.date,
      status: 'posted',
      hold_id: null,
      card_payment: toFlag(past.cardPayment === true),
      version: index + 1,
    }));
    await insertMany(tx, 'practice_entries', entries);
  }
  const id = newId();
  await tx.insertInto('practice_connections').values({ id, member_id: member.id, login_id }).execute();
  return id;
}

export async function setExpired(tx: Db, loginId: string, expired: boolean): Promise<void> {
  await tx
    .updateTable('practice_logins')
    .set({ expired: toFlag(expired) })
    .where('id', '=', loginId)
    .execute();
}

export async function readFunds(db: Db, { id, bank }: PracticeLogin): Promise<Funds[]> {
  const sums = await db
    .selectFrom('practice_entries')
    .select(({ fn }) => ['account_key', 'status', fn.sum<number>('amount_cents').as('cents')])
    .where('login_id', '=', id)
    .groupBy(['account_key', 'status'])
    .execute();
  return bank.accounts.map((account) => {
    const sumOf = (status: PracticeEntryRow['status']): number =>
      sums.find((sum) => sum.account_key === account.key && sum.status === status)?.cents ?? 0;
    const movedCents = account.type === 'creditCard' ? -sumOf('posted') : sumOf('posted');
    return { ...account, currentCents: account.openingCents + movedCents, heldCents: 0 - sumOf('pending') };
  });
}

export function findEntry(db: Db, loginId: string, id: string): Promise<PracticeEntryRow | undefined> {
  const entries = db.selectFrom('practice_entries').selectAll().where('login_id', '=', loginId);
  return entries.where('id', '=', id).executeTakeFirst();
}

export function readHolds(db: Db, loginId: string): Promise<PracticeEntryRow[]> {
  const entries = db.selectFrom('practice_entries').selectAll().where('login_id', '=', loginId);
  return entries.where('status', '=', 'pending').orderBy('version').execute();
}

/** Adds an entry, or changes the status of one that is there. */
export async function writeEntry(tx: Db, entry: Omit<PracticeEntryRow, 'version'>): Promise<void> {
  const { version } = await tx
    .updateTable('practice_logins')
    .set('version', (eb) => eb('version', '+', 1))
    .where('id', '=', entry.login_id)
    .returning('version')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('practice_entries')
    .values({ ...entry, version })
    .onConflict((conflict) => conflict.columns(['login_id', 'id']).doUpdateSet({ status: entry.status, version }))
    .execute();
}

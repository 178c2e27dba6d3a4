// Makes a new connection one of the member's institutions, in place of any that it repeats.
import { LIMITS_OF_USE } from '../../core/limits';
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import type { BankAccount, BankConnection } from '../providers/bankProvider';
import { type AtBank, prepareAccounts, readAtBank, saveAccounts } from '../sync/accountStore';
import { takePairs } from '../sync/pairing';
import { accountLabel } from '../sync/planAccounts';
import { IN_GOOD_STANDING } from '../sync/standing';
import { queueRevocation } from './revocations';

type Institution = Row<'institutions'>;
type Credentials = Pick<Institution, 'provider' | 'provider_item_id' | 'sealed_token'>;

export async function hasRoomForInstitution(db: Db, memberId: string): Promise<boolean> {
  const linked = await db.selectFrom('institutions').select('id').where('member_id', '=', memberId).execute();
  return linked.length < LIMITS_OF_USE.institutionsPerMember;
}

/** Gives the institution's id, or null when the member has no room for another. */
export async function attachConnection(
  change: MemberChange,
  credentials: Credentials,
  connection: BankConnection,
  listed: BankAccount[],
): Promise<string | null> {
  const { tx, member } = change;
  const now = Date.now();
  const columns = {
    ...credentials,
    ...IN_GOOD_STANDING,
    provider_bank_id: connection.bankId,
    name: connection.bankName,
    expiring: 0,
    cursor: null,
    data_as_of: connection.dataAsOf,
    next_sync_at: now,
    // A sync of the old connection that is still under way can no longer save.
    lease_id: null,
    leased_until: null,
  } as const;

  const atBank = await readAtBank(tx, member.id, columns);
  const repeated = atBank.logins
    .filter((login) => login.provider_item_id === credentials.provider_item_id || isRepeatedBy(listed, login, atBank))
    .sort((one, other) => one.created_at - other.created_at);
  const [kept] = repeated;
  if (!kept && !(await hasRoomForInstitution(tx, member.id))) return null;

  const id = kept?.id ?? newId();
  for (const old of repeated) {
    if (old.provider_item_id !== credentials.provider_item_id) await queueRevocation(tx, old);
    const accounts = tx.updateTable('accounts').set({ institution_id: id, provider_account_id: '' });
    await accounts.where('institution_id', '=', old.id).execute();
    await tx.deleteFrom('shared_accounts').where('institution_id', '=', old.id).execute();
    if (old.id !== id) await tx.deleteFrom('institutions').where('id', '=', old.id).execute();
  }
  const institution = await tx
    .insertInto('institutions')
    .values({ id, member_id: member.id, created_at: now, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
  await saveAccounts(change, await prepareAccounts(change, institution, listed), (account) => account.held_cents);
  return id;
}

/** Whether every open account of an old login is in the list, by name and mask. */
function isRepeatedBy(listed: BankAccount[], login: Institution, { known, shares }: AtBank): boolean {
  const accounts = known.filter(
    ({ id, institution_id }) =>
      institution_id === login.id ||
      shares.some((share) => share.account_id === id && share.institution_id === login.id),
  );
  const missing = new Set(accounts.toSorted((one, other) => one.closed - other.closed));
  const found = takePairs(missing, new Set(listed), accountLabel, accountLabel);
  return found.length > 0 && [...missing].every(({ closed }) => closed);
}

// Makes a new connection one of the member's institutions, in place of any that it repeats.
import { ACCOUNT_LIMITS } from '../../core/accounts/limits';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Context } from '../context';
import { toFlag } from '../db/columns';
import { newId } from '../db/ids';
import { isAnyOf } from '../db/portable';
import type { Row } from '../db/tables';
import { limitReached } from '../http/refusals';
import { applyBatch } from '../ledger/applyBatch';
import { TOO_MANY_ACCOUNTS } from '../ledger/keptAccounts';
import { planListing, saveListing } from '../ledger/listings';
import type { MemberChange } from '../members/changeMember';
import { bankOf } from '../members/doubts';
import { isRetired, readHoldingRows, readInstitutionRows } from '../members/holdings';
import { type BankAccount, type BankConnection, troubleOf } from '../providers/bankProvider';
import { healthAfter, HEALTHY } from '../sync/connectionHealth';
import { inTimeToReply } from './waiting';

type Login = Row<'institutions'>;
type Credentials = Pick<Login, 'provider' | 'provider_item_id' | 'sealed_token'>;

interface NewConnection {
  connection: BankConnection;
  listed: BankAccount[];
  /** The member's logins at the same bank that the provider has lost. */
  lostIds: string[];
}

export const TOO_MANY_BANKS = `You can link up to ${LIMITS_OF_USE.institutionsPerMember} banks. Remove one to add another.`;

export const countBanks = (logins: readonly Login[]): number =>
  logins.filter(({ provider }) => provider !== 'member').length;

/** Asks the provider, since a loss may not have been noticed yet. */
export async function findLostLogins(
  context: Context,
  memberId: string,
  connection: BankConnection,
): Promise<string[]> {
  const { db, provider, sealer } = context;
  const bank = bankOf({ provider: provider.name, provider_bank_id: connection.bankId, name: connection.bankName });
  const logins = await readInstitutionRows(db, { memberId });
  const atBank = logins.filter((login) => bankOf(login) === bank && !isRetired(login, logins, context));
  const lostIdOf = async ({ id, problem, sealed_token }: Login): Promise<string[]> =>
    problem === 'linkAgain'
      ? [id]
      : inTimeToReply(provider.describe(sealer.unseal(sealed_token))).then(
          () => [],
          (error: unknown) => (troubleOf(error) === 'gone' ? [id] : []),
        );
  return (await Promise.all(atBank.map(lostIdOf))).flat();
}

/** Gives the institution's id. Refuses when the member has no room for what it brings. */
export async function attachConnection(
  change: MemberChange,
  credentials: Credentials,
  { connection, listed, lostIds }: NewConnection,
): Promise<string> {
  const { tx, member, installation } = change;
  const now = Date.now();
  await tx
    .updateTable('institutions')
    .set(healthAfter('gone', HEALTHY, 0))
    .where(isAnyOf(tx, 'id', lostIds))
    .execute();
  const added = await tx
    .insertInto('institutions')
    .values({
      id: newId(),
      member_id: member.id,
      ...credentials,
      ...HEALTHY,
      sandbox: toFlag(installation.settings.plaid?.env === 'sandbox'),
      provider_bank_id: connection.bankId,
      name: connection.bankName,
      may_replace: lostIds.join(' '),
      data_as_of: connection.dataAsOf,
      history_awaited_since: now,
      next_sync_at: now,
      created_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const plan = await planListing(
    change,
    { login: added, listed, asOf: connection.dataAsOf ?? now },
    { isNewLogin: true },
  );
  const { login, ...accounts } = await saveListing(change, added, plan, []);
  const after = await readHoldingRows(tx, member.id);
  if (countBanks(after.logins) > LIMITS_OF_USE.institutionsPerMember) throw limitReached(TOO_MANY_BANKS);
  if (after.accounts.length > Math.max(ACCOUNT_LIMITS.accounts, plan.before.accounts.length)) {
    throw limitReached(TOO_MANY_ACCOUNTS);
  }
  await applyBatch(change, { source: 'feed', ...accounts, reports: [], removedIds: new Set(), historyComplete: false });
  return login.id;
}

// Accounts that the member keeps by hand. Only removing one calls `followLedger`.
import type { AccountType } from '../../core/accounts/api';
import { isSpendingType } from '../../core/accounts/counting';
import { ACCOUNT_LIMITS } from '../../core/accounts/limits';
import { singleLine } from '../../core/text';
import { type Millis, toFlag } from '../db/columns';
import { newId } from '../db/ids';
import type { Db } from '../db/tables';
import type { AccountRow } from '../db/tables/ledger';
import { conflict, limitReached } from '../http/refusals';
import { NEVER } from '../jobs/dueRows';
import type { MemberChange } from '../members/changeMember';
import { isKeptByHand, keptByHandId } from '../members/doubts';
import { accountOf, readHoldingRows } from '../members/holdings';
import { findAccount, ownAccount, saveAccount } from './accountStore';
import { withBalance } from './balances';
import { erase } from './erasing';
import { newAccount } from './newAccount';

export const TOO_MANY_ACCOUNTS = `There is room for ${ACCOUNT_LIMITS.accounts} accounts. Remove a bank to add more.`;

interface KeptAccountFields {
  id?: string;
  name: string;
  type: AccountType;
  mask?: string | null;
  /** On a card, what is owed. */
  balanceCents?: number | null;
}

interface KeptBalance {
  /** Without pending items, and negative for a debt. Null when it is not known. */
  currentCents: number | null;
  heldCents: number;
  asOf: Millis | null;
}

export async function ownKeptAccount(db: Db, memberId: string, id: string): Promise<AccountRow> {
  const account = await ownAccount(db, memberId, id);
  if (!isKeptByHand(account)) throw conflict('This account comes from a linked bank, which keeps it up to date.');
  return account;
}

/** Giving an id again changes nothing. */
export async function addKeptAccount(change: MemberChange, fields: KeptAccountFields): Promise<AccountRow> {
  const { tx, member, today } = change;
  const { id: chosenId = newId(), type, mask = null, balanceCents = null } = fields;
  const repeated = await findAccount(tx, member.id, chosenId);
  if (repeated) return repeated;

  const { accounts } = await readHoldingRows(tx, member.id);
  if (accounts.length >= ACCOUNT_LIMITS.accounts) throw limitReached(TOO_MANY_ACCOUNTS);
  if (accounts.filter(isKeptByHand).length >= ACCOUNT_LIMITS.keptByHand) {
    throw limitReached(`You can keep up to ${ACCOUNT_LIMITS.keptByHand} accounts by hand. Remove one to add another.`);
  }

  // Another member may have chosen the same id.
  const taken = await tx.selectFrom('accounts').select('id').where('id', '=', chosenId).executeTakeFirst();
  const names = { id: taken ? newId() : chosenId, provider_account_id: chosenId, name: singleLine(fields.name), mask };
  const place = { member_id: member.id, institution_id: await holderOfKeptAccounts(change) };
  const row: AccountRow = {
    ...newAccount({ ...names, ...place, type }, accounts, today, Date.now()),
    type_chosen: 1,
    included: toFlag(isSpendingType(type)),
  };
  return saveAccount(tx, undefined, balanceCents === null ? row : withTypedBalance(change, row, balanceCents));
}

async function holderOfKeptAccounts({ tx, member }: MemberChange): Promise<string> {
  const id = keptByHandId(member.id);
  await tx
    .insertInto('institutions')
    .values({
      id,
      member_id: member.id,
      provider: 'member',
      provider_item_id: id,
      sealed_token: '',
      name: 'Kept by hand',
      status: 'active',
      next_sync_at: NEVER,
      failures: 0,
      created_at: Date.now(),
    })
    .onConflict((conflicting) => conflicting.doNothing())
    .execute();
  return id;
}

function withKeptBalance(account: AccountRow, { currentCents, heldCents, asOf }: KeptBalance): AccountRow {
  const { owed } = accountOf(account);
  return withBalance({
    ...account,
    debt: toFlag(owed),
    current_cents: owed && currentCents !== null ? 0 - currentCents : currentCents,
    held_cents: heldCents,
    balance_at: currentCents === null ? null : asOf,
  });
}

/** `balanceCents` is as the API has it, so what is owed is positive. */
export function withTypedBalance({ today }: MemberChange, account: AccountRow, balanceCents: number): AccountRow {
  const currentCents = accountOf(account).owed ? 0 - balanceCents : balanceCents;
  const typed = { typed_cents: currentCents, typed_on: today, typed_at: Date.now() };
  return withKeptBalance({ ...account, ...typed }, { currentCents, heldCents: 0, asOf: typed.typed_at });
}

export const setKeptBalance = ({ tx }: MemberChange, account: AccountRow, balance: KeptBalance): Promise<AccountRow> =>
  saveAccount(tx, account, withKeptBalance(account, balance));

export async function removeKeptAccount(change: MemberChange, id: string): Promise<void> {
  const account = await ownKeptAccount(change.tx, change.member.id, id);
  await erase(change, { accountIds: [account.id] });
}

// From a connection's list of accounts to the member's accounts: first by id, then by recognising the new ones.
import { ACCOUNT_LIMITS } from '../../core/accounts/limits';
import { newId } from '../db/ids';
import type { Row } from '../db/tables';
import type { AccountRow } from '../db/tables/ledger';
import type { MemberChange } from '../members/changeMember';
import { type HoldingRows, isRetired, readHoldingRows } from '../members/holdings';
import { addShares, makeDue, saveAccount, withNothingAhead } from './accountStore';
import type { FeedBatch } from './batch';
import { PlanOutdated } from './doneAhead';
import type { Report } from './foldChanges';
import { joinAccounts } from './joinAccounts';
import { replaceLogin } from './logins';
import { readOverlaps } from './overlaps';
import { type AccountListing, type AccountsPlan, planAccounts } from './planAccounts';
import { candidatePairs, recognise } from './recognising';

type Login = Row<'institutions'>;

interface PlannedListing extends AccountsPlan {
  before: HoldingRows;
}

interface SavedListing extends Pick<FeedBatch, 'accounts' | 'freshIds' | 'reshaped'> {
  /** It has an old login's id if it turned out to be that one. */
  login: Login;
}

/** An account that comes again under a new id needs a place until it is recognised. */
const SPARE_ROOM = 10;
const SHAPE = ['id', 'institution_id', 'type', 'closed', 'foreign_currency'] as const;

function differInShape(rows: readonly AccountRow[], before: readonly AccountRow[]): boolean {
  return rows.some((row) => !before.some((stored) => SHAPE.every((column) => row[column] === stored[column])));
}

export const changesShape = ({ rows, before }: PlannedListing): boolean => differInShape(rows, before.accounts);

export const fedBy = ({ id }: Login, accounts: readonly AccountRow[]): AccountRow[] =>
  accounts.filter((row) => row.institution_id === id && !row.foreign_currency);

export async function planListing(
  { tx, member, today }: MemberChange,
  listing: AccountListing,
  { isNewLogin = false } = {},
): Promise<PlannedListing> {
  const before = await readHoldingRows(tx, member.id);
  before.accounts = await withNothingAhead(tx, before.accounts, today);
  const room = ACCOUNT_LIMITS.accounts + SPARE_ROOM - (isNewLogin ? 0 : before.accounts.length);
  const plan = planAccounts({ ...before, ...listing, room, today, now: Date.now(), newId });
  if (isNewLogin) for (const row of plan.rows) row.unconfirmed = 1;
  return { ...plan, before };
}

/** `reports` are the transactions that came with the list, which can show an account to be an old one. */
export async function saveListing(
  change: MemberChange,
  login: Login,
  plan: PlannedListing,
  reports: readonly Report[],
): Promise<SavedListing> {
  const { tx, member } = change;
  const { before, rows, freshIds } = plan;
  for (const row of rows) {
    const stored = before.accounts.find(({ id }) => id === row.id);
    await saveAccount(tx, stored, row);
    if (row.institution_id !== login.id) await makeDue(tx, row.institution_id);
  }
  if (before.shares.some(({ institution_id }) => institution_id === login.id)) {
    await tx.deleteFrom('shared_accounts').where('institution_id', '=', login.id).execute();
  }
  await addShares(tx, plan.shares);

  const mayHoldOldOnes = before.logins.length > 1 || rows.some(({ closed }) => closed);
  const survivor = mayHoldOldOnes && (await joinRecognised(change, login, reports, freshIds));
  if (!survivor) return { login, accounts: fedBy(login, rows), freshIds, reshaped: changesShape(plan) };
  const { accounts } = await readHoldingRows(tx, member.id);
  const reshaped = accounts.length !== before.accounts.length || differInShape(accounts, before.accounts);
  return { login: survivor, accounts: fedBy(survivor, accounts), freshIds, reshaped };
}

/** Gives the login as it then stands, or null when nothing was recognised. */
export async function joinRecognised(
  change: MemberChange,
  login: Login,
  reports: readonly Report[],
  freshIds = new Set<string>(),
): Promise<Login | null> {
  const all = await readHoldingRows(change.tx, change.member.id);
  const holdings = { ...all, logins: all.logins.filter((each) => !isRetired(each, all.logins, change.installation)) };
  const candidates = candidatePairs(login, holdings, Date.now());
  if (!candidates.length) return null;
  const { pairs, replaced } = recognise(login, holdings, candidates, await readOverlaps(change, candidates, reports));
  if (!pairs.length && !replaced.length) return null;
  // Rows that were written ahead would be joined as if they were stored.
  if (change.member.erasure) throw new PlanOutdated();

  for (const pair of pairs) {
    await joinAccounts(
      change,
      pair,
      replaced.some(({ id }) => id === pair.older.institution_id),
    );
    if (freshIds.has(pair.newer.id)) freshIds.add(pair.older.id);
  }
  let survivor = login;
  for (const old of replaced.sort((one, other) => other.created_at - one.created_at)) {
    survivor = await replaceLogin(change, old, survivor.id);
  }
  return survivor;
}

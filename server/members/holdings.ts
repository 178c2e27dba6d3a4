import type { Account, AccountsPart, Institution, InstitutionProblem } from '../../core/accounts/api';
import { ACCOUNT_LIMITS } from '../../core/accounts/limits';
import { type Millis, toInstant } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import type { AccountRow, SharedAccountRow } from '../db/tables/ledger';
import type { Installation } from './changeMember';
import { doubtsAmong, isKeptByHand } from './doubts';

type Login = Row<'institutions'>;

export interface Holdings extends AccountsPart {
  /** Those of institutions that are not retired. Only their transactions pay bills or repay reminders. */
  liveAccounts: Account[];
}

export interface HoldingRows {
  logins: Login[];
  accounts: AccountRow[];
  shares: SharedAccountRow[];
}

export function accountsPartOf({
  institutions,
  accounts,
  accountDoubts,
  unconfirmedAccountIds,
}: Holdings): AccountsPart {
  return { institutions, accounts, accountDoubts, unconfirmedAccountIds };
}

export const readInstitutionRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('institutions').selectAll().where('member_id', '=', memberId).orderBy('id'),
);

const readAccountRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('accounts').selectAll().where('member_id', '=', memberId).orderBy('appeared_at').orderBy('id'),
);

const readShares = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('shared_accounts').selectAll().where('member_id', '=', memberId),
);

export async function readHoldingRows(db: Db, memberId: string): Promise<HoldingRows> {
  const logins = await readInstitutionRows(db, { memberId });
  const accounts = await readAccountRows(db, { memberId });
  const mayShare = logins.length > 1 || accounts.some(({ provider_account_id }) => !provider_account_id);
  return { logins, accounts, shares: mayShare ? await readShares(db, { memberId }) : [] };
}

/** Invented money never mixes with real money. `logins` are all of the member's. */
export function isRetired(login: Login, logins: readonly Login[], { provider, settings }: Installation): boolean {
  if (login.provider === 'member') return false;
  if (login.provider !== provider.name) return true;
  if (login.provider === 'practice') return logins.some((each) => each.provider === 'member');
  return login.sandbox === 1 && settings.plaid?.env === 'production';
}

export async function readHoldings(db: Db, memberId: string, installation: Installation): Promise<Holdings> {
  const { logins, accounts: rows, shares } = await readHoldingRows(db, memberId);
  const live = logins.filter((login) => !isRetired(login, logins, installation));
  const { doubts, heldOutIds } = doubtsAmong(live, rows);
  const contactWith = new Map(logins.map(({ id, data_as_of, last_sync_at }) => [id, data_as_of ?? last_sync_at]));
  const accounts = rows.map((row): Account => {
    const isBehind = !row.closed && (row.balance_at ?? Infinity) < (contactWith.get(row.institution_id) ?? Infinity);
    return { ...accountOf(row), ...(!isBehind && { balanceAsOf: null }), awaitsAnswer: heldOutIds.has(row.id) };
  });
  const liveIds = new Set(live.map(({ id }) => id));
  return {
    institutions: logins.map((login) => institutionOf(login, !liveIds.has(login.id), shares)),
    accounts,
    accountDoubts: doubts.slice(0, ACCOUNT_LIMITS.doubtsShown),
    unconfirmedAccountIds: rows.flatMap((row) => (row.unconfirmed && liveIds.has(row.institution_id) ? row.id : [])),
    liveAccounts: accounts.filter(({ institutionId }) => liveIds.has(institutionId)),
  };
}

const instantOrNull = (millis: Millis | null): string | null => (millis === null ? null : toInstant(millis));

function problemOf({ problem, expiring, offers_accounts }: Login): InstitutionProblem | null {
  return problem ?? (expiring ? 'expiringSoon' : offers_accounts ? 'newAccounts' : null);
}

function institutionOf(row: Login, retired: boolean, shares: readonly SharedAccountRow[]): Institution {
  return {
    id: row.id,
    name: row.name,
    status: row.status,
    problem: problemOf(row),
    lastSyncAt: instantOrNull(row.last_sync_at),
    dataAsOf: instantOrNull(row.data_as_of),
    practice: row.provider === 'practice',
    retired,
    keptByHand: row.provider === 'member',
    historyPending: !retired && row.history_awaited_since !== null,
    sharedAccountIds: shares.flatMap((share) => (share.institution_id === row.id ? share.account_id : [])),
  };
}

/** Only `readHoldings` knows whether it awaits an answer, and whether its balance is behind its bank's data. */
export function accountOf(row: AccountRow): Account {
  return {
    id: row.id,
    institutionId: row.institution_id,
    name: row.name,
    mask: row.mask,
    type: row.type,
    balanceCents: row.balance_cents ?? 0,
    balanceKnown: row.balance_cents !== null,
    balanceAsOf: instantOrNull(row.balance_at),
    owed: row.type === 'creditCard' || (row.type === 'other' && row.debt === 1),
    carriedCents: row.carried_cents,
    includedInSmartBalance: row.included === 1,
    alertsMuted: row.alerts_muted === 1,
    closed: row.closed === 1,
    foreign: row.foreign_currency === 1,
    keptByHand: isKeptByHand(row),
    awaitsAnswer: false,
  };
}

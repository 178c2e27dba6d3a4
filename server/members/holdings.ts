import type { Account, AccountsPart, Institution } from '../../core/accounts/api';
import { toInstant } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import type { ProviderName } from '../db/tables/ledger';
import type { Installation } from './changeMember';

export interface Holdings extends AccountsPart {
  /** Those of institutions that are not retired. Only their transactions pay bills or repay reminders. */
  liveAccounts: Account[];
}

export const accountsPartOf = ({ institutions, accounts }: Holdings): AccountsPart => ({ institutions, accounts });

export const readInstitutionRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('institutions').selectAll().where('member_id', '=', memberId).orderBy('id'),
);

export const readAccountRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('accounts').selectAll().where('member_id', '=', memberId).orderBy('id'),
);

export async function readHoldings(db: Db, memberId: string, { provider }: Installation): Promise<Holdings> {
  const institutions = (await readInstitutionRows(db, { memberId })).map((row) => institutionOf(row, provider.name));
  const accounts = (await readAccountRows(db, { memberId })).map(accountOf);
  const retiredIds = new Set(institutions.filter(({ retired }) => retired).map(({ id }) => id));
  return {
    institutions,
    accounts,
    liveAccounts: accounts.filter(({ institutionId }) => !retiredIds.has(institutionId)),
  };
}

function institutionOf(row: Row<'institutions'>, providerInUse: ProviderName): Institution {
  return {
    id: row.id,
    name: row.name,
    status: row.status,
    problem: row.problem ?? (row.expiring ? 'expiringSoon' : null),
    lastSyncAt: row.last_sync_at === null ? null : toInstant(row.last_sync_at),
    dataAsOf: row.data_as_of === null ? null : toInstant(row.data_as_of),
    practice: row.provider === 'practice',
    retired: row.provider !== providerInUse,
  };
}

export function accountOf(row: Row<'accounts'>): Account {
  return {
    id: row.id,
    institutionId: row.institution_id,
    name: row.name,
    mask: row.mask,
    type: row.type,
    balanceCents: row.balance_cents ?? 0,
    balanceKnown: row.balance_cents !== null,
    includedInSmartBalance: row.included === 1,
    alertsMuted: row.alerts_muted === 1,
    closed: row.closed === 1,
    foreign: row.foreign_currency === 1,
  };
}

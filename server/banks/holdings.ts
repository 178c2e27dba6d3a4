import type { Account, Institution } from '../../core/api';
import { toInstant } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import type { ProviderName } from '../providers/bankProvider';

export interface Holdings {
  institutions: Institution[];
  accounts: Account[];
}

export const readInstitutionRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('institutions').selectAll().where('member_id', '=', memberId).orderBy('id'),
);

export const readAccountRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('accounts').selectAll().where('member_id', '=', memberId).orderBy('id'),
);

export async function readHoldings(db: Db, memberId: string, providerInUse: ProviderName): Promise<Holdings> {
  const institutions = await readInstitutionRows(db, { memberId });
  const accounts = await readAccountRows(db, { memberId });
  return {
    institutions: institutions.map((row) => institutionOf(row, providerInUse)),
    accounts: accounts.map(accountOf),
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

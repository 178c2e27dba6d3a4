import { newId } from '../db/ids';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import type { AccountRow, SharedAccountRow } from '../db/tables/ledger';
import type { MemberChange } from '../members/changeMember';
import { readAccountRows, readInstitutionRows } from '../members/holdings';
import type { BankAccount } from '../providers/bankProvider';
import { type AccountsPlan, planAccounts, withBalance } from './planAccounts';

type Bank = Pick<Row<'institutions'>, 'provider' | 'provider_bank_id' | 'name'>;

/** All that a member has at one bank, through any login. */
export interface AtBank {
  logins: Row<'institutions'>[];
  known: AccountRow[];
  shares: SharedAccountRow[];
}

const bankKey = ({ provider, provider_bank_id, name }: Bank): string => `${provider} ${provider_bank_id ?? name}`;

const readShares = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('shared_accounts').selectAll().where('member_id', '=', memberId),
);

const updateAccount = prepared((db, { id, ...columns }: AccountRow & Pick<Row<'accounts'>, 'updated_at'>) =>
  db.updateTable('accounts').set(columns).where('id', '=', id),
);

export async function readAtBank(tx: Db, memberId: string, bank: Bank): Promise<AtBank> {
  const institutions = await readInstitutionRows(tx, { memberId });
  const accounts = await readAccountRows(tx, { memberId });
  const shares = await readShares(tx, { memberId });
  const logins = institutions.filter((each) => bankKey(each) === bankKey(bank));
  const isHere = ({ institution_id }: { institution_id: string }): boolean =>
    logins.some(({ id }) => id === institution_id);
  return { logins, known: accounts.filter(isHere), shares: shares.filter(isHere) };
}

interface AccountsWork extends AccountsPlan {
  institutionId: string;
  listed: readonly BankAccount[];
  before: AtBank;
}

export async function prepareAccounts(
  { tx, member, today }: MemberChange,
  institution: Row<'institutions'>,
  listed: readonly BankAccount[],
): Promise<AccountsWork> {
  const before = await readAtBank(tx, member.id, institution);
  const lapsedIds = new Set(before.logins.filter(({ status }) => status === 'needsReauth').map(({ id }) => id));
  const plan = planAccounts({ ...before, institution, listed, lapsedIds, today, newId });
  return { ...plan, institutionId: institution.id, listed, before };
}

/** Writes only what differs. `heldBy` gives an account's pending money out. */
export async function saveAccounts(
  change: MemberChange,
  work: AccountsWork,
  heldBy: (account: AccountRow) => number,
): Promise<void> {
  const { tx } = change;
  for (const planned of work.rows) {
    const listed = work.listed.find(({ id }) => id === planned.provider_account_id);
    const row = withBalance(planned, listed, heldBy(planned));
    const stored = work.before.known.find(({ id }) => id === row.id);
    const differs = (column: keyof AccountRow): boolean => row[column] !== stored?.[column];
    if (!(Object.keys(row) as (keyof AccountRow)[]).some(differs)) continue;

    const stamped = { ...row, updated_at: Date.now() };
    await (stored ? updateAccount(tx, stamped) : tx.insertInto('accounts').values(stamped).execute());
    if (row.institution_id !== work.institutionId) await makeDue(tx, row.institution_id);
  }

  if (work.before.shares.some(({ institution_id }) => institution_id === work.institutionId)) {
    await tx.deleteFrom('shared_accounts').where('institution_id', '=', work.institutionId).execute();
  }
  if (!work.shares.length) return;
  await tx
    .insertInto('shared_accounts')
    .values(work.shares)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For a login that has been handed an account, and so has its history to fetch. */
export async function makeDue(tx: Db, institutionId: string): Promise<void> {
  const due = { next_sync_at: Date.now(), sync_again: 1 } as const;
  await tx.updateTable('institutions').set(due).where('id', '=', institutionId).execute();
}

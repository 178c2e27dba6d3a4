// A bill whose bank is removed is unlinked, and is linked again if the same account comes back.
import type { UpdateQueryBuilder, UpdateResult } from 'kysely';
import type { Account } from '../../core/accounts/api';
import type { BillChange } from '../../core/bills/schemas';
import type { Row, Tables } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import type { MemberView } from '../members/readMember';

const LINKS = [
  { field: 'accountId', column: 'account_id', former: 'former_account' },
  { field: 'paysCardId', column: 'pays_card_id', former: 'former_card' },
] as const;

function identityOf({ institutions }: MemberView, { institutionId, type, name, mask }: Account): string {
  return JSON.stringify([institutions.find(({ id }) => id === institutionId)?.name, type, name, mask]);
}

/** A bill's id is unique only among one member's. */
export const billsOf = ({
  tx,
  member,
}: Pick<MemberChange, 'tx' | 'member'>): UpdateQueryBuilder<Tables, 'bills', 'bills', UpdateResult> =>
  tx.updateTable('bills').where('member_id', '=', member.id);

export async function rememberLinks(view: MemberView, going: readonly Account[]): Promise<void> {
  for (const account of going) {
    for (const { column, former } of LINKS) {
      await billsOf(view).set(former, identityOf(view, account)).where(column, '=', account.id).execute();
    }
  }
}

export async function moveLinks(change: MemberChange, goingId: string, stayingId: string): Promise<void> {
  for (const { column } of LINKS) await billsOf(change).set(column, stayingId).where(column, '=', goingId).execute();
}

/** Says whether any bill was linked again. */
export async function restoreLinks(view: MemberView, rows: readonly Row<'bills'>[]): Promise<boolean> {
  let restored = false;
  for (const row of rows) {
    for (const { column, former } of LINKS) {
      const [account, twin] = row[former]
        ? view.liveAccounts.filter((each) => identityOf(view, each) === row[former])
        : [];
      if (!account || twin) continue;
      await billsOf(view).set(column, account.id).set(former, null).where('id', '=', row.id).execute();
      restored = true;
    }
  }
  return restored;
}

/** What the member has chosen since stands. */
export async function forgetFormerLinks(change: MemberChange, billId: string, fields: BillChange): Promise<void> {
  for (const { field, former } of LINKS) {
    if (fields[field]) await billsOf(change).set(former, null).where('id', '=', billId).execute();
  }
  if (fields.paysCardId) await billsOf(change).set('former_debt', null).where('id', '=', billId).execute();
}

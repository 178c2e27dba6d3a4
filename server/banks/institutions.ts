import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { notFound } from '../http/refusals';
import { eraseTransactions } from '../ledger/erasing';
import type { MemberChange } from '../members/changeMember';
import { followLedger } from '../members/following';
import { makeDue } from '../sync/accountStore';
import { SYNC_JOB, syncNow } from '../sync/syncing';
import { queueRevocation } from './revocations';
import { areSynced, waitUntil } from './waiting';

const REFRESH_EVERY_MS = 60_000;
const HOLD_REPLY_MS = 4_000;

export async function ownInstitution(db: Db, memberId: string, id: string): Promise<Row<'institutions'>> {
  const institutions = db.selectFrom('institutions').selectAll().where('member_id', '=', memberId);
  const institution = await institutions.where('id', '=', id).executeTakeFirst();
  if (!institution) throw notFound('bank');
  return institution;
}

export async function removeInstitution(change: MemberChange, id: string): Promise<void> {
  const { tx, member } = change;
  const institution = await ownInstitution(tx, member.id, id);
  await handOverSharedAccounts(change, id);
  await tx
    .deleteFrom('outbox')
    .where('member_id', '=', member.id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('transactions')
          .innerJoin('accounts', 'accounts.id', 'transactions.account_id')
          .select('transactions.id')
          .whereRef('transactions.id', '=', 'outbox.transaction_id')
          .where('accounts.institution_id', '=', id),
      ),
    )
    .execute();
  await eraseTransactions(tx, 'institution_id', id);
  // Its accounts go with it, and its bills are left without an account.
  await tx.deleteFrom('institutions').where('id', '=', id).execute();
  await queueRevocation(tx, institution);
  await followLedger(change, { reshaped: true });
}

/** A joint account stays, with its history, under the other login that lists it. */
async function handOverSharedAccounts({ tx, afterCommit }: MemberChange, leavingId: string): Promise<void> {
  const heirs = await tx
    .selectFrom('shared_accounts')
    .innerJoin('accounts', 'accounts.id', 'shared_accounts.account_id')
    .select(['account_id', 'shared_accounts.institution_id'])
    .where('accounts.institution_id', '=', leavingId)
    .where('shared_accounts.institution_id', '!=', leavingId)
    .execute();
  for (const { account_id, institution_id } of heirs) {
    await tx
      .updateTable('accounts')
      .set({ institution_id, provider_account_id: '' })
      .where('id', '=', account_id)
      .execute();
    await makeDue(tx, institution_id);
  }
  afterCommit(({ jobs }) => jobs.wake(SYNC_JOB));
}

/** Waits a few seconds for the syncs, so that a snapshot taken afterwards has what they found. */
export async function refreshInstitutions(context: Context, memberId: string): Promise<void> {
  const { db, provider } = context;
  const now = Date.now();
  const allowed = await db
    .updateTable('institutions')
    .set({ refreshed_at: now })
    .where('member_id', '=', memberId)
    .where('provider', '=', provider.name)
    .where('refreshed_at', '<=', now - REFRESH_EVERY_MS)
    .returning('id')
    .execute();
  if (!allowed.length) return;
  const ids = allowed.map(({ id }) => id);
  await syncNow(context, { ids });
  await waitUntil(() => areSynced(db, ids), HOLD_REPLY_MS);
}

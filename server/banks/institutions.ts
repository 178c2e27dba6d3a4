import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { notFound } from '../http/refusals';
import { removeLogin } from '../ledger/logins';
import type { MemberChange } from '../members/changeMember';
import { stillSyncs } from '../sync/leases';
import { SYNC_JOB, syncNow } from '../sync/syncing';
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
  await removeLogin(change, await ownInstitution(change.tx, change.member.id, id));
  // Another login may have been handed a joint account.
  change.afterCommit(({ jobs }) => jobs.wake(SYNC_JOB));
}

/** Waits a few seconds for the syncs, so that a snapshot taken afterwards has what they found. */
export async function refreshInstitutions(context: Context, memberId: string): Promise<void> {
  const { db } = context;
  const now = Date.now();
  const allowed = await db
    .updateTable('institutions')
    .set({ refreshed_at: now })
    .where('member_id', '=', memberId)
    .where(stillSyncs(context))
    .where((eb) => eb.not(eb.between('refreshed_at', now - REFRESH_EVERY_MS, now + REFRESH_EVERY_MS)))
    .returning('id')
    .execute();
  if (!allowed.length) return;
  const ids = allowed.map(({ id }) => id);
  await syncNow(context, { ids });
  await waitUntil(() => areSynced(db, ids), HOLD_REPLY_MS);
}

// One institution has one sync at a time: the one whose id is in its `lease_id`.
import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Millis } from '../db/columns';
import { newId } from '../db/ids';
import { isAnyOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { Db, Row, Tables } from '../db/tables';
import { dueRows, type DueWork } from '../jobs/dueRows';
import { SYNC_EVERY_MS } from './retries';

const LEASE_MS = 45_000;
export const RENEW_EVERY_MS = 10_000;

export type Leased = Row<'institutions'>;
export type WhichInstitutions = { itemId: string } | { ids: string[] } | { unleasedId: string };

/** A lease that ends further ahead than any can was timed by a clock that has since been put back. */
const isFree = (now: Millis): Expression<SqlBool> =>
  sql`coalesce(leased_until, 0) not between ${now + 1} and ${now + 10 * LEASE_MS}`;

/** `isRetired` as a condition, the other way round. */
export const stillSyncs =
  ({ provider, settings }: Context) =>
  (eb: ExpressionBuilder<Tables, 'institutions'>): Expression<SqlBool> => {
    const inUse = eb('provider', '=', provider.name);
    if (provider.name !== 'practice') {
      return settings.plaid?.env === 'production' ? inUse.and(sql<SqlBool>`coalesce(sandbox, 0) = 0`) : inUse;
    }
    const own = eb
      .selectFrom('institutions as own')
      .select('own.id')
      .whereRef('own.member_id', '=', 'institutions.member_id')
      .where('own.provider', '=', 'member');
    return inUse.and(eb.not(eb.exists(own)));
  };

export const dueInstitutions = (context: Context): DueWork<Leased> =>
  dueRows(context.db, {
    table: 'institutions',
    dueAt: 'next_sync_at',
    leasedUntil: 'leased_until',
    leaseMs: LEASE_MS,
    longestWaitMs: SYNC_EVERY_MS,
    only: stillSyncs(context),
    marks: () => ({ lease_id: newId(), sync_again: 0 as const }),
  });

/** In one write, leases those that are free and leaves word for those that are syncing to go again. */
export async function leaseOrRequestRerun(context: Context, which: WhichInstitutions): Promise<Leased[]> {
  const now = Date.now();
  const leaseId = newId();
  const rows = await context.db
    .updateTable('institutions')
    .set({
      next_sync_at: now,
      lease_id: sql`case when ${isFree(now)} then ${leaseId} else lease_id end`,
      leased_until: sql`case when ${isFree(now)} then ${now + LEASE_MS} else leased_until end`,
      sync_again: sql`case when ${isFree(now)} then 0 else 1 end`,
    })
    .where(stillSyncs(context))
    .where((eb) => {
      if ('itemId' in which) return eb('provider_item_id', '=', which.itemId);
      return 'ids' in which ? isAnyOf(context.db, 'id', which.ids) : eb.and({ id: which.unleasedId, lease_id: null });
    })
    .returningAll()
    .execute();
  return rows.filter((row) => row.lease_id === leaseId);
}

/** False once the lease is another's, or the institution has been removed or linked again. */
export async function renewLease(db: Db, { id, lease_id }: Leased): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('institutions')
    .set({ leased_until: Date.now() + LEASE_MS })
    .where('id', '=', id)
    .where('lease_id', '=', lease_id)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

type Outcome = Partial<Leased> & Pick<Leased, 'next_sync_at'>;

const recordOutcome = prepared(
  (db, { id, lease_id, leased_until, next_sync_at, ...outcome }: Outcome & Pick<Leased, 'id' | 'lease_id'>) =>
    db
      .updateTable('institutions')
      .set({
        ...outcome,
        next_sync_at: sql`case when sync_again = 1 then next_sync_at else ${next_sync_at} end`,
        lease_id: sql`case when sync_again = 1 then lease_id end`,
        leased_until: sql`case when sync_again = 1 then cast(${leased_until} as bigint) end`,
        sync_again: 0,
      })
      .where('id', '=', id)
      .where('lease_id', '=', lease_id)
      .returningAll(),
);

/**
 * Records how a sync ended, or gives nothing if the lease was lost. If word came meanwhile the lease is kept, and the
 * row that comes back is ready for one more sync.
 */
export async function endLease(tx: Db, { id, lease_id }: Leased, outcome: Outcome): Promise<Leased | undefined> {
  const [institution] = await recordOutcome(tx, { ...outcome, id, lease_id, leased_until: Date.now() + LEASE_MS });
  return institution;
}

// A transaction that was merged into another still answers to its own id.
import { insertMany } from '../db/insertMany';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';

/** Call it before those that go are deleted, so that the ids which led to them lead on. */
export async function saveMergedIds(
  tx: Db,
  memberId: string,
  pairs: readonly (readonly [string, string])[],
): Promise<void> {
  const keptIdOf = new Map(pairs);
  const earlier = await tx
    .selectFrom('merged_transactions')
    .select(['id', 'kept_id'])
    .where(isAnyOf(tx, 'kept_id', [...keptIdOf.keys()]))
    .execute();
  for (const { id, kept_id } of earlier) keptIdOf.set(id, keptIdOf.get(kept_id)!);
  const rows = [...keptIdOf].map(([id, kept_id]) => ({ id, member_id: memberId, kept_id }));
  await insertMany(tx, 'merged_transactions', rows, ['kept_id']);
}

/** The transactions that these were merged into. An id that never was gives none. */
export async function readKeptIds(db: Db, memberId: string, ids: readonly string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('merged_transactions')
    .selectAll()
    .where(isAnyOf(db, 'id', ids))
    .execute();
  return rows.filter(({ member_id }) => member_id === memberId).map(({ kept_id }) => kept_id);
}

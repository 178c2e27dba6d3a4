// SQLite overwrites what is deleted, but older copies stay in its log, and scraps where rows have moved between pages.
import { sql } from 'kysely';
import { isPostgres } from './portable';
import { withoutWaiting } from './sqlite';
import type { Db } from './tables';

/** Rewriting the file holds everyone up, for about a twentieth of a second at this size. */
const REWRITTEN_WHILE_SERVING_BYTES = 8 * 1024 * 1024;

export async function markForScrub(tx: Db): Promise<void> {
  const mark = tx.insertInto('installation').values({ name: 'scrub_due', value: '' });
  await mark.onConflict((conflict) => conflict.doNothing()).execute();
}

/** Empties the log and rewrites the file, if it is marked. A large file is rewritten only while no one is served. */
export async function scrub(db: Db, { serving }: { serving: boolean }): Promise<void> {
  if (isPostgres(db)) return;
  await db.connection().execute(async (file) => {
    if (!(await file.selectFrom('installation').select('name').where('name', '=', 'scrub_due').executeTakeFirst()))
      return;
    const size = sql<{
      bytes: number;
    }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
    const rewriting = !serving || Number((await size.execute(file)).rows[0]?.bytes) <= REWRITTEN_WHILE_SERVING_BYTES;
    // The new file is built on disk, since it may be larger than memory.
    const rewrite = [sql`pragma temp_store = file`, sql`vacuum`, sql`pragma temp_store = memory`];
    if (rewriting) for (const statement of rewrite) await statement.execute(file);
    const emptyLog = sql<{ busy: number }>`pragma wal_checkpoint(truncate)`;
    const { rows } = await withoutWaiting(file, () => emptyLog.execute(file));
    if (rewriting && !rows[0]?.busy) await file.deleteFrom('installation').where('name', '=', 'scrub_due').execute();
  });
}

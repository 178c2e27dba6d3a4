import { sql } from 'kysely';
import { countOf } from '../../core/text';
import { closingAfter, openDatabase, openIfSetUp } from '../db/open';
import { withoutWaiting } from '../db/sqlite';
import type { Db } from '../db/tables';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { noteMoveToPostgres } from '../upkeep/liveDatabase';
import { copyDatabase } from './copyDatabase';

export async function moveToPostgres({ dataDir, databaseUrl }: ServerSettings): Promise<string> {
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const sqlite = await openIfSetUp({ dataDir });
  if (!sqlite)
    throw new OperatorError(`There is no database in ${dataDir} to move. Set DATA_DIR as the server has it.`);
  const copied = await closingAfter(sqlite, async () => {
    await shutOthersOut(sqlite);
    return closingAfter(await openDatabase({ dataDir, databaseUrl }), async (postgres) => {
      const rows = await copyDatabase(sqlite, postgres);
      noteMoveToPostgres(dataDir);
      await sql`analyze`.execute(postgres);
      return rows;
    });
  });
  return `Copied ${countOf(copied, 'row')}. Start the server with DATABASE_URL set and the same key. Once it works, delete the SQLite file, which is unchanged.`;
}

/** What a running server wrote after the copy began would be lost. */
async function shutOthersOut(sqlite: Db): Promise<void> {
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  await withoutWaiting(sqlite, () => sqlite.transaction().execute(async () => {})).catch(() => {
    throw new OperatorError('The SQLite database is in use. Stop the server, then move it.');
  });
}

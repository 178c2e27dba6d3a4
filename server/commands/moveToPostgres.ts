import { sql } from 'kysely';
import { countOf } from '../../core/text';
import { openDatabase } from '../db/open';
import type { Db } from '../db/tables';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { copyDatabase } from './copyDatabase';
import { closingAfter, withExistingDatabase } from './existingDatabase';

export async function moveToPostgres({ dataDir, databaseUrl }: ServerSettings): Promise<string> {
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const copied = await withExistingDatabase({ dataDir }, async (sqlite) => {
    await shutOthersOut(sqlite);
    return closingAfter(await openDatabase({ dataDir, databaseUrl }), async (postgres) => {
      const rows = await copyDatabase(sqlite, postgres);
      await sql`analyze`.execute(postgres);
      return rows;
    });
  });
  return `Copied ${countOf(copied, 'row')}. Start the server with DATABASE_URL set and the same key. The SQLite file is unchanged.`;
}

/** What a running server wrote after the copy began would be lost. */
async function shutOthersOut(sqlite: Db): Promise<void> {
  await sql`pragma busy_timeout = 0`.execute(sqlite);
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  await sqlite
    .transaction()
    .execute(async () => {})
    .catch(() => {
      throw new OperatorError('The SQLite database is in use. Stop the server, then move it.');
    });
}

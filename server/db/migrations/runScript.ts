import { sql } from 'kysely';
import type { Db } from '../tables';

/** Runs statements that each end in a semicolon and a blank line, since SQLite takes one at a time. */
export async function runScript(db: Db, script: string): Promise<void> {
  for (const statement of script.split(/;\n\n/)) await sql.raw(statement).execute(db);
}

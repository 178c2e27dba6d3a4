import { type DatabaseLocation, openDatabase } from './open';
import { isInTransaction } from './sqlite';
import type { Db } from './tables';

export interface Reader {
  /** A database to read from that is not held up by a long write. It shows all that has been committed. */
  free(): Db;
  close(): Promise<void>;
}

/** PostgreSQL has a pool. A SQLite file gets a spare connection, used only in need since the first has the warm cache. */
export async function openReader(db: Db, location: DatabaseLocation): Promise<Reader> {
  if (location.databaseUrl || !location.dataDir) return { free: () => db, close: async () => {} };
  const spare = await openDatabase(location);
  return { free: () => (isInTransaction(db) ? spare : db), close: () => spare.destroy() };
}

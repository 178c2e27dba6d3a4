import fs from 'node:fs';
import type { DatabaseLocation } from './open';

/** Beside the SQLite file. Any other database is taken to have room. */
export function freeBytes({ dataDir, databaseUrl }: DatabaseLocation): number {
  if (databaseUrl || !dataDir) return Infinity;
  const { bavail, bsize } = fs.statfsSync(dataDir);
  return bavail * bsize;
}

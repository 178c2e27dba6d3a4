// What format version 1 stored: a database with every table filled, the replies that it gave, and a device's entries.
import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { copyDatabase } from '../commands/copyDatabase';
import { closingAfter, openDatabase, sqlitePath } from '../db/open';
import replies from './version1/replies.json';

export const FIRST_RELEASE = replies;

/** Puts the database at this location as that release left it. */
export async function placeFirstRelease(location: { dataDir: string; databaseUrl?: string }) {
  const { dataDir, databaseUrl } = location;
  mkdirSync(dataDir, { recursive: true });
  copyFileSync(join(__dirname, 'version1/mindful.db'), sqlitePath(dataDir));
  if (!databaseUrl) return;
  await closingAfter(await openDatabase({ dataDir }), async (sqlite) =>
    closingAfter(await openDatabase(location), (postgres) => copyDatabase(sqlite, postgres)),
  );
}

/** `now` with only the fields that `then` had, at every depth. */
function asItWas(now: any, then: any): unknown {
  if (!now || !then || typeof then !== 'object') return now;
  if (Array.isArray(then)) return now.map((item: unknown, index: number) => asItWas(item, then[index]));
  return Object.fromEntries(Object.keys(then).map((name) => [name, asItWas(now[name], then[name])]));
}

/** Everything that was there is still there, beside whatever has been added. */
export const assertKept = (now: unknown, then: unknown) => assert.deepEqual(asItWas(now, then), then);

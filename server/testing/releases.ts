// What each released format stored, as its own code wrote it: a database, the replies that it gave, and a device's
// entries. The first fills every table, and the second those that it added for members.
import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { copyDatabase } from '../commands/copyDatabase';
import { closingAfter, openDatabase, sqlitePath } from '../db/open';
import first from './version1/replies.json';
import second from './version2/replies.json';

export const FIRST_RELEASE = { ...first, folder: 'version1' };
export const SECOND_RELEASE = { ...second, folder: 'version2' };

/** Puts the database at this location as that release left it. */
export async function placeRelease(
  { folder }: { folder: string },
  location: { dataDir: string; databaseUrl?: string },
) {
  const { dataDir, databaseUrl } = location;
  mkdirSync(dataDir, { recursive: true });
  copyFileSync(join(__dirname, folder, 'mindful.db'), sqlitePath(dataDir));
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

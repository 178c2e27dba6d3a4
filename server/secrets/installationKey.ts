import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from '../db/tables';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { createSealer, type Sealer } from './sealer';

const newKey = (): string => randomBytes(32).toString('hex');

export const keyPath = (dataDir: string): string => join(dataDir, 'encryption.key');

/** The first process to start ties its key to the database, and any other key is refused from then on. */
export async function openSealer(db: Db, { encryptionKey, dataDir }: ServerSettings): Promise<Sealer> {
  const inUse = await fingerprintInUse(db);
  const sealer = createSealer(encryptionKey ?? (dataDir ? keyFromFile(dataDir, !inUse) : newKey()));
  if (!inUse) {
    await db
      .insertInto('installation')
      .values({ name: 'key_fingerprint', value: sealer.fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if ((await fingerprintInUse(db)) === sealer.fingerprint) return sealer;
  const source = encryptionKey || !dataDir ? 'ENCRYPTION_KEY' : keyPath(dataDir);
  throw new OperatorError(`${source} is not the key that this database was set up with. Use that key.`);
}

async function fingerprintInUse(db: Db): Promise<string | undefined> {
  const row = await db.selectFrom('installation').selectAll().where('name', '=', 'key_fingerprint').executeTakeFirst();
  return row?.value;
}

function keyFromFile(dataDir: string, mayCreate: boolean): string {
  const path = keyPath(dataDir);
  if (!existsSync(path)) {
    if (!mayCreate) {
      throw new OperatorError(`This database was set up with a key. Set ENCRYPTION_KEY to it, or restore ${path}.`);
    }
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    createOnce(path);
  }
  return readFileSync(path, 'utf8').trim();
}

/** A link appears whole or not at all, so processes that start together end up with the same key. */
function createOnce(path: string): void {
  const draft = `${path}.${randomUUID()}`;
  writeFileSync(draft, `${newKey()}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft);
  }
}

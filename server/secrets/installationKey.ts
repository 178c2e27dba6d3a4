import { randomBytes, randomUUID } from 'node:crypto';
import { linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from '../db/tables';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { createSealer, type Sealer } from './sealer';

type KeySettings = Pick<ServerSettings, 'encryptionKey' | 'dataDir'>;

const newKey = (): string => randomBytes(32).toString('hex');

export const keyPath = (dataDir: string): string => join(dataDir, 'encryption.key');

/** The first process to start ties its key to the database, and any other key is refused from then on. */
export async function openSealer(db: Db, { encryptionKey, dataDir }: ServerSettings): Promise<Sealer> {
  if (!dataDir && !encryptionKey) return createSealer(newKey());
  if (!(await fingerprintInUse(db))) {
    if (dataDir && !encryptionKey && readKeyFile(dataDir) === undefined) createOnce(dataDir);
    const { key, source } = givenKey({ encryptionKey, dataDir });
    if (!key) throw new OperatorError(`${source} is blank. Restore it, or delete it to have a key made.`);
    await db
      .insertInto('installation')
      .values({ name: 'key_fingerprint', value: createSealer(key).fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return (await keyThatFits(db, { encryptionKey, dataDir })).sealer;
}

export async function keyThatFits(db: Db, settings: KeySettings): Promise<{ sealer: Sealer; source: string }> {
  const { key, source } = givenKey(settings);
  if (key === undefined) {
    throw new OperatorError(`This database was set up with a key. Set ENCRYPTION_KEY to it, or restore ${source}.`);
  }
  const sealer = createSealer(key);
  if ((await fingerprintInUse(db)) === sealer.fingerprint) return { sealer, source };
  throw new OperatorError(
    `${source} is ${key ? '' : 'blank, and '}not the key that this database was set up with. Use that key.`,
  );
}

function givenKey({ encryptionKey, dataDir }: KeySettings): { key: string | undefined; source: string } {
  if (encryptionKey || !dataDir) return { key: encryptionKey, source: 'ENCRYPTION_KEY' };
  return { key: readKeyFile(dataDir), source: keyPath(dataDir) };
}

async function fingerprintInUse(db: Db): Promise<string | undefined> {
  const row = await db.selectFrom('installation').selectAll().where('name', '=', 'key_fingerprint').executeTakeFirst();
  return row?.value;
}

/** Gives nothing where there is no such file. */
export function readKeyFile(dataDir: string): string | undefined {
  try {
    return readFileSync(keyPath(dataDir), 'utf8').trim();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ENOTDIR') return undefined;
    throw new OperatorError(
      `${keyPath(dataDir)} could not be read (${code}). It should be a file that this user owns.`,
    );
  }
}

/** A link appears whole or not at all, so processes that start together end up with the same key. */
function createOnce(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = keyPath(dataDir);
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

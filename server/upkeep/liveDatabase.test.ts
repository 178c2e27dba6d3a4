import assert from 'node:assert/strict';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { sqlitePath } from '../db/open';
import { OperatorError } from '../operatorError';
import { keyPath } from '../secrets/installationKey';
import { sharedDatabase } from '../testing/sharedDatabase';
import { noteMoveToPostgres, openExisting } from './liveDatabase';

const oneLine = (words: RegExp) => (error: Error) =>
  error instanceof OperatorError && words.test(error.message) && !error.message.includes('\n');

test('a key with no database is refused, and no empty one is made', async (t) => {
  const { start, location } = await sharedDatabase(t);
  mkdirSync(location.dataDir);
  writeFileSync(keyPath(location.dataDir), 'k'.repeat(64));
  await assert.rejects(start(), oneLine(/a key but no database/));
  assert.ok(!existsSync(sqlitePath(location.dataDir)));
  rmSync(keyPath(location.dataDir));
  await start();
});

test('a key file that is blank or cannot be read is named', async (t) => {
  const { start, location } = await sharedDatabase(t);
  const path = keyPath(location.dataDir);
  mkdirSync(path, { recursive: true });
  await assert.rejects(start(), oneLine(/encryption\.key could not be read/));
  rmSync(path, { recursive: true });
  writeFileSync(path, '\n');
  await assert.rejects(start(), oneLine(/a blank key/));
  rmSync(path);
  await start();
  writeFileSync(path, '');
  await assert.rejects(start(), oneLine(/encryption\.key is blank/));
});

test('the SQLite file that PostgreSQL took over from is not served, nor changed by a command', async (t) => {
  const { start, location } = await sharedDatabase(t);
  await (await start({ databaseUrl: undefined })).stop();
  noteMoveToPostgres(location.dataDir);
  await assert.rejects(start({ databaseUrl: undefined }), oneLine(/moved to PostgreSQL, so set DATABASE_URL/));
  await assert.rejects(openExisting({ dataDir: location.dataDir }), oneLine(/moved to PostgreSQL/));
});

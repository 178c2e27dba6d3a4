import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Migrator, sql } from 'kysely';
import { tablesInOrder } from '../commands/copyDatabase';
import { keyPath } from '../secrets/installationKey';
import { signUp } from '../testing/client';
import { sharedDatabase } from '../testing/sharedDatabase';
import { serverFor } from '../testing/testServer';
import { newId } from './ids';
import { migrate } from './migrate';
import { openSqliteFile } from './open';

test('SQLite syncs every commit to disk, and every foreign key leads an index', async (t) => {
  const db = await openSqliteFile(join((await sharedDatabase(t)).folder, 'check.db'));
  await migrate(db);
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: 2 }]);
  const unindexed = await sql`
    select tables.name, keys."from" from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and not exists (
      select 1 from pragma_index_list(tables.name) as indexes, pragma_index_info(indexes.name) as columns
      where columns.name = keys."from" and columns.seqno = keys.seq)`.execute(db);
  assert.deepEqual(unindexed.rows, []);
  for (const { table, key } of await tablesInOrder(db)) assert.ok(key.length, `${table} cannot be copied in pages`);
  await db.destroy();
});

test('every table that can hold a member’s records is emptied when they leave', async () => {
  const db = await openSqliteFile(':memory:');
  await migrate(db);
  const { rows } = await sql<{ name: string }>`
    with recursive emptied (name) as (
      select 'members' union
      select tables.name from emptied, sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
      where tables.type = 'table' and keys."table" = emptied.name and keys.on_delete = 'CASCADE')
    select name from sqlite_master
    where type = 'table' and name not in emptied and name not like 'kysely%' order by name`.execute(db);
  assert.deepEqual(
    rows.map(({ name }) => name),
    ['installation', 'invites', 'revocations', 'sign_in_failures'],
  );
  await db.destroy();
});

test('a migration that fails leaves nothing behind', async (t) => {
  const { db } = (await (await sharedDatabase(t)).start()).context;
  const up = async (tx: typeof db) => {
    await sql`create table half_made (id text)`.execute(tx);
    throw new Error('halfway');
  };
  const provider = { getMigrations: async () => ({ broken: { up } }) };
  const { error } = await new Migrator({ db, provider, migrationTableName: 'trial' }).migrateToLatest();
  assert.match(String(error), /halfway/);
  assert.ok((await db.introspection.getTables()).every(({ name }) => name !== 'half_made'));
});

test('a database from a newer version is refused', async (t) => {
  const shared = await sharedDatabase(t);
  const { db } = (await shared.start()).context;
  await sql`insert into kysely_migration values ('999-later', '2199-01-01')`.execute(db);
  await assert.rejects(shared.start(), /newer version/);
});

test('servers share one key, and a different or missing one is refused', async (t) => {
  const shared = await sharedDatabase(t);
  const [one, two] = [await shared.start(), await shared.start()];
  const sealed = one.context.sealer.seal('a provider token');
  assert.equal(two.context.sealer.unseal(sealed), 'a provider token');
  assert.throws(() => two.context.sealer.unseal(`${sealed[0] === 'A' ? 'B' : 'A'}${sealed.slice(1)}`));
  await assert.rejects(shared.start({ encryptionKey: 'x'.repeat(32) }), /ENCRYPTION_KEY is not the key/);
  rmSync(keyPath(shared.location.dataDir));
  await assert.rejects(shared.start(), /restore .*encryption\.key/);
});

test('a full SQLite file fails the write, keeps answering reads and recovers', async (t) => {
  const server = await serverFor(t, { settings: { databaseUrl: undefined }, env: { LOG_LEVEL: 'silent' } });
  const me = await signUp(server);
  const thread = { category: 'problem', text: '€'.repeat(2000) };
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  await me.refused(500, 'POST', '/support/threads', thread);
  assert.deepEqual((await me.call('GET', '/support/threads')).items, []);
  await sql`pragma max_page_count = 100000`.execute(server.context.db);
  await me.call('POST', '/support/threads', thread);
});

test('ids sort in the order that they were made', () => {
  const ids = Array.from({ length: 20_000 }, newId);
  assert.deepEqual([...new Set(ids)].sort(), ids);
});

test('a member’s reads are answered while a write is under way, with only what has been committed', async (t) => {
  const server = await (await sharedDatabase(t)).start();
  const me = await signUp(server);
  await server.context.db.transaction().execute(async (tx) => {
    await tx.updateTable('members').set({ cushion_cents: 50_00, revision: 99 }).execute();
    assert.equal((await me.snapshot()).settings.cushionCents, 0);
    assert.deepEqual((await me.call('GET', '/transactions')).items, []);
  });
  assert.equal((await me.snapshot()).settings.cushionCents, 50_00);
});

import assert from 'node:assert/strict';
import { existsSync, readFileSync, utimesSync } from 'node:fs';
import { test, type TestContext } from 'node:test';
import { sql } from 'kysely';
import { backUp } from '../commands/backup';
import { tablesInOrder } from '../commands/copyDatabase';
import { setRole } from '../commands/members';
import { migrate, migrationsLike, migrationsRun } from '../db/migrate';
import { runScript } from '../db/migrations/runScript';
import { closingAfter, openDatabase, openSqliteFile, sqlitePath } from '../db/open';
import type { Db } from '../db/tables';
import { upgradeCopyPath } from '../db/upgradeCopy';
import { readEnvironment } from '../environment';
import { postFile } from '../statements/testing/keeper';
import { clientOf, signIn } from '../testing/client';
import { assertKept, FIRST_RELEASE, placeRelease, SECOND_RELEASE } from '../testing/releases';
import { ScriptedProvider } from '../testing/scriptedProvider';
import { sharedDatabase } from '../testing/sharedDatabase';
import { eventually, travel } from '../testing/time';
import { openExisting } from './liveDatabase';

const FIRST_MIGRATIONS = ['001-members', '002-banks', '003-ledger'];
const SECOND_TABLES = [
  ...['bills', 'bill_marks', 'bill_ties', 'findings', 'shortfall_warnings', 'card_debts', 'card_payees'],
  ...['settling_payments', 'repayments', 'declines', 'earliest_dates', 'imports', 'wanted_balances', 'invites'],
];

async function leftBy(release: typeof FIRST_RELEASE | typeof SECOND_RELEASE, t: TestContext, where: object = {}) {
  travel(t, release.now);
  const shared = await sharedDatabase(t);
  const location = { ...shared.location, ...where };
  await placeRelease(release, location);
  const start = () =>
    shared.start(
      { ...location, encryptionKey: release.key, logLevel: 'silent' },
      { provider: async () => new ScriptedProvider() },
    );
  return { ...shared, location, start };
}

const rowsIn = async (db: Db, table: string) => (await sql`select * from ${sql.table(table)}`.execute(db)).rows.length;

test('the first release’s database opens whole', async (t) => {
  const { start, location } = await leftBy(FIRST_RELEASE, t);
  await closingAfter(await openDatabase(location), async (db) => {
    for (const { name } of await db.introspection.getTables()) assert.ok(await rowsIn(db, name), `${name} is empty`);
  });
  const server = await start();
  const me = clientOf(server, FIRST_RELEASE.tokens.member);
  const now = await me.snapshot();
  const { occurrences, inbox, ...then } = FIRST_RELEASE.snapshot;

  assertKept(now, then);
  for (const occurrence of occurrences) {
    const { billId, dueDate } = occurrence;
    assertKept(
      now.occurrences.find((each) => each.billId === billId && each.dueDate === dueDate),
      occurrence,
    );
  }
  assertKept(now.inbox, inbox);
  assertKept((await me.call('GET', '/transactions')).items, FIRST_RELEASE.transactions);
  assertKept((await me.call('GET', '/support/threads')).items, FIRST_RELEASE.threads);
  assert.equal(await rowsIn(server.context.db, 'transactions'), 108);
  assert.equal((await signIn(server, 'staff@example.com')).role, 'staff');
  assert.equal((await (await signIn(server, 'practice@example.com')).snapshot()).institutions.length, 1);
  assert.deepEqual(
    await server.context.db.selectFrom('members').select('id').where('awaits_upgrade', '=', 1).execute(),
    [],
  );

  await server.stop();
  const restarted = clientOf(await start(), FIRST_RELEASE.tokens.member);
  assertKept(await restarted.snapshot(), then);
  // A reminder's message is held back while it is done.
  await restarted.call('PATCH', '/reminders/coffee', { state: 'open' });
  const { messages } = await restarted.call('GET', '/push/messages');
  assertKept(
    messages.filter(({ kind }: any) => kind !== 'headsUp'),
    FIRST_RELEASE.messages,
  );
});

test('the second release’s database opens whole, and remembers what the member had said', async (t) => {
  const { start, location } = await leftBy(SECOND_RELEASE, t);
  const rowCounts = await closingAfter(await openDatabase(location), (db) =>
    Promise.all(SECOND_TABLES.map((table) => rowsIn(db, table))),
  );
  assert.ok(rowCounts.every(Boolean));
  const server = await start();
  assert.deepEqual(await Promise.all(SECOND_TABLES.map((table) => rowsIn(server.context.db, table))), rowCounts);

  const me = await signIn(server, 'member@example.com');
  const { format: _format, ...snapshot } = SECOND_RELEASE.snapshot;
  assertKept(await clientOf(server, SECOND_RELEASE.tokens.member).snapshot(), snapshot);
  for (const [path, items] of Object.entries(SECOND_RELEASE.lists))
    assertKept((await me.call('GET', path)).items, items);

  const cafe = 'Date,Description,Amount,Balance\n2027-03-04,JUNIPER CAFE,-9.00,431.00\n';
  const { body: again } = await postFile(server, me, '/accounts/union/statements', cafe, { preview: 'true' });
  assert.deepEqual([again.added, again.repeated], [0, 1]);
  assert.deepEqual(await me.call('DELETE', '/accounts/union/statements/march'), { removed: 1 });
  const { bills, reminders, cardDebts, settlingPayments } = snapshot;
  assertKept(await me.snapshot(), { bills, reminders, cardDebts, settlingPayments });
});

test('commands leave an older database’s tables as they are, and so does its backup', async (t) => {
  const { location, folder } = await leftBy(FIRST_RELEASE, t);
  await closingAfter(await openExisting(location), async (db) => {
    await setRole(db, 'member@example.com', 'staff');
    await backUp(db, `${folder}/backup.db`, readEnvironment({}));
    assert.deepEqual(await migrationsRun(db), FIRST_MIGRATIONS);
  });
  await closingAfter(await openSqliteFile(`${folder}/backup.db`), async (backup) => {
    assert.deepEqual([await migrationsRun(backup), await rowsIn(backup, 'transactions')], [FIRST_MIGRATIONS, 108]);
  });
});

test('a SQLite file is copied before its upgrade, and the copy goes after a week', async (t) => {
  const { start, location } = await leftBy(FIRST_RELEASE, t, { databaseUrl: undefined });
  const copyPath = upgradeCopyPath(location.dataDir);
  await (await start()).stop();
  await (await start()).stop();
  await closingAfter(await openSqliteFile(copyPath), async (copy) => {
    assert.deepEqual([await migrationsRun(copy), await rowsIn(copy, 'transactions')], [FIRST_MIGRATIONS, 108]);
  });
  const weekAgo = new Date(Date.now() - 7.1 * 24 * 3_600_000);
  utimesSync(copyPath, weekAgo, weekAgo);
  await start();
  await eventually(() => assert.ok(!existsSync(copyPath)));
});

test('rebuilding a SQLite table keeps the rows that refer to it, and leaving them orphans changes nothing', async (t) => {
  const { location } = await leftBy(FIRST_RELEASE, t, { databaseUrl: undefined });
  await closingAfter(await openDatabase(location), async (db) => {
    const migrations = await migrationsLike(db);
    const rebuild = (kept: string) => {
      const script = [
        'create table rebuilt (id text primary key, member_id text references members)',
        `insert into rebuilt select id, member_id from accounts where ${kept}`,
        'drop table accounts',
        'alter table rebuilt rename to accounts',
      ].join(';\n\n');
      return migrate(db, { migrations: { ...migrations, '004-rebuild': { up: (tx: Db) => runScript(tx, script) } } });
    };
    await assert.rejects(rebuild('false'), /would lose their accounts/);
    assert.deepEqual([await migrationsRun(db), await rowsIn(db, 'accounts')], [FIRST_MIGRATIONS, 8]);

    await rebuild('true');
    assert.equal(await rowsIn(db, 'transactions'), 108);
    assert.deepEqual((await sql`pragma foreign_keys`.execute(db)).rows, [{ foreign_keys: 1 }]);
    const order = (await tablesInOrder(db)).map(({ table }) => table);
    assert.ok(order.indexOf('accounts') < order.indexOf('transactions'));
  });
});

test('a member who leaves cannot be read in the SQLite file or its log', async (t) => {
  const { start, location } = await leftBy(FIRST_RELEASE, t, { databaseUrl: undefined });
  const me = clientOf(await start(), FIRST_RELEASE.tokens.member);
  const traces = () => {
    const bytes = ['', '-wal'].map((end) => readFileSync(sqlitePath(location.dataDir) + end, 'latin1')).join();
    return ['member@example.com', 'Birthday dinner', 'Harbor Hotel', 'Small Town CU'].filter((text) =>
      bytes.includes(text),
    );
  };
  assert.equal(traces().length, 4);
  await me.call('DELETE', '/me');
  assert.deepEqual(traces(), []);
});

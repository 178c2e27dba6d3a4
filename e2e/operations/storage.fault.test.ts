import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import type { Refusal } from '../../core/api';
import { sqlitePath } from '../../server/db/open';
import { holdNextSync } from '../../server/testing/feedScene';
import { databaseRelay } from './testing/databaseRelay';
import { installation, patiently } from './testing/installation';
import { trackedMember } from './testing/trackedMember';

const LIMIT = { timeout: 300_000 };
const MARKS = { state: 'reviewed', note: 'Split with Sam' } as const;
const CALM: Refusal = { code: 'serverError', message: 'Something went wrong on our side. Please try again.' };

test('servers outlast a database that ends their sessions and goes away for a while', LIMIT, async (t) => {
  const site = await installation(t, 'PostgreSQL');
  const relay = await databaseRelay(t, site.databaseUrl);
  const [one, other] = await Promise.all([
    site.start({ DATABASE_URL: relay.url }),
    site.start({ DATABASE_URL: relay.url }),
  ]);
  const me = await trackedMember(site, one);
  me.spend(42_10);
  await site.notify(me.bank, one);
  await me.becomesWhole(other);
  const review = ['PATCH', `/transactions/${(await me.on(one).transaction('Shop 1')).id}`, MARKS] as const;

  // The database goes while a sync is fetching and a review is halfway through its transaction.
  const sync = holdNextSync(me.bank);
  me.spend(7_00);
  assert.ok(await site.notify(me.bank, one));
  await sync.reached;
  const admin = new pg.Client(site.databaseUrl).on('error', () => {});
  await admin.connect();
  await admin.query('begin; lock table transactions');
  const interrupted = me.on(other).refused(500, ...review);
  await patiently(async () => {
    const waiting = await admin.query(`select from pg_locks where relation = 'transactions'::regclass and not granted`);
    assert.ok(waiting.rowCount);
  });
  await admin.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
  relay.cut();
  assert.deepEqual(await interrupted, CALM);
  await admin.end();
  sync.release();
  await patiently(() => assert.match(one.output(), /The bank feed failed/));
  for (const server of [one, other]) assert.deepEqual(await me.on(server).refused(500, 'GET', '/snapshot'), CALM);
  assert.equal(await site.notify(me.bank, other), false, 'a webhook that cannot be recorded is not acknowledged');

  relay.mend();
  await site.lapseLeases();
  await me.becomesWhole(one);
  await me.on(other).call(...review);
  me.marks.set('Shop 1', MARKS);
  const { reply } = await me.startWaiting(other);
  me.spend(3_00);
  assert.ok(await site.notify(me.bank, one));
  assert.equal((await reply).messages.length, 1);
  await me.assertWhole(other);
});

test('a full disk gets a calm refusal and half saves nothing, and room is all that it then needs', LIMIT, async (t) => {
  const site = await installation(t, 'SQLite');
  const server = await site.start();
  const limitFilesTo = (bytes: number | 'unlimited') =>
    execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);
  const me = await trackedMember(site, server);
  me.spend(42_10);
  await site.notify(me.bank, server);
  await me.becomesWhole(server);
  const review = ['PATCH', `/transactions/${(await me.on(server).transaction('Shop 1')).id}`, MARKS] as const;
  const visible = async () => [
    await me.on(server).transactions(),
    await me.outbox(server),
    await me.on(server).total(),
  ];
  const before = await visible();

  // Room for the lease and for part of the sync, so the write fails partway.
  const sync = holdNextSync(me.bank);
  for (let cents = 1; cents <= 450; cents++) me.spend(cents);
  assert.ok(await site.notify(me.bank, server));
  await sync.reached;
  limitFilesTo(statSync(`${sqlitePath(site.dataDir)}-wal`).size + 64 * 1024);
  sync.release();
  await patiently(() => assert.match(server.output(), /SQLITE_IOERR_WRITE.*The bank feed failed/));
  assert.deepEqual(await visible(), before);

  limitFilesTo(0);
  assert.deepEqual(await me.on(server).refused(500, ...review), CALM);
  await site.moveClock('2027-03-10T14:00:00Z');
  assert.deepEqual(await visible(), before, 'reading still works, also when a sign-in’s use is due to be recorded');

  limitFilesTo('unlimited');
  await site.lapseLeases();
  await me.becomesWhole(server);
  await me.on(server).call(...review);
  me.marks.set('Shop 1', MARKS);
  server.child.kill('SIGKILL');
  await server.ended;
  await me.assertWhole(await site.start());
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer';
import { eventually } from '../testing/time';
import { dueRows } from './dueRows';
import { createJobRunner } from './runner';

test('work that hangs or fails holds up no other, and stopping waits for what is in hand', async (t) => {
  const { db } = (await serverFor(t)).context;
  const logged: string[] = [];
  const jobs = createJobRunner(db, { error: ({ err }: { err: Error }) => logged.push(err.message) } as never);
  const due = ['hangs', 'fails', 'a', 'b', 'c'];
  const rooms: number[] = [];
  const done: string[] = [];
  let release = () => {};
  jobs.add({
    name: 'chores',
    concurrency: 2,
    claim: async (room) => due.splice(0, rooms[rooms.push(room) - 1]),
    async run(chore) {
      if (chore === 'fails') throw new Error('failed');
      if (chore === 'hangs') await new Promise<void>((resolve) => (release = resolve));
      done.push(chore);
    },
  });
  jobs.start();
  await eventually(() => assert.deepEqual(done, ['a', 'b', 'c']));
  assert.deepEqual([logged, rooms.slice(0, 4)], [['failed'], [2, 1, 1, 1]]);
  due.push('too late');
  const stopped = jobs.stop();
  setImmediate(release);
  await stopped;
  assert.deepEqual([done.at(-1), due], ['hangs', ['too late']]);
});

test('a job is left alone until its first item comes due', async (t) => {
  const { db, log } = (await serverFor(t)).context;
  const jobs = createJobRunner(db, log);
  const claims = { revocations: 0, always: 0 };
  const counting = (name: keyof typeof claims) => ({
    name,
    concurrency: 1,
    claim: async () => (claims[name]++, []),
    run: async () => {},
  });
  jobs.add({
    ...counting('revocations'),
    firstDue: dueRows(db, { table: 'revocations', dueAt: 'due_at', leaseMs: 1 }).firstDue,
  });
  jobs.add(counting('always'));
  const item = { id: 'a', provider: 'none', sealed_token: '', due_at: Date.now() + 60_000, failures: 0 };
  await db.insertInto('revocations').values(item).execute();
  jobs.start();
  try {
    await eventually(() => assert.ok(claims.always >= 2));
    assert.equal(claims.revocations, 1);
    await db.updateTable('revocations').set({ due_at: Date.now() }).execute();
    await eventually(() => assert.ok(claims.revocations > 1));
  } finally {
    await jobs.stop();
  }
});

test('work that a clock far ahead put out of reach comes due again, and ordinary waits are left alone', async (t) => {
  const { db, log } = (await serverFor(t)).context;
  const HOUR_MS = 3_600_000;
  const item = { provider: 'none', sealed_token: '', failures: 0 };
  await db
    .insertInto('revocations')
    .values([
      { ...item, id: 'astray', due_at: Date.now() + 24 * HOUR_MS },
      { ...item, id: 'waiting', due_at: Date.now() + HOUR_MS },
    ])
    .execute();
  const jobs = createJobRunner(db, log);
  const done: string[] = [];
  jobs.add({
    name: 'revocations',
    concurrency: 2,
    ...dueRows(db, { table: 'revocations', dueAt: 'due_at', leaseMs: 60_000, longestWaitMs: HOUR_MS }),
    run: async ({ id }) => void done.push(id),
  });
  jobs.start();
  await eventually(() => assert.deepEqual(done, ['astray'])).finally(jobs.stop);
});

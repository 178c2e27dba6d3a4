import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holdNextSync } from '../../server/testing/feedScene';
import { installation, patiently } from './testing/installation';
import { trackedMember } from './testing/trackedMember';

const LIMIT = { timeout: 300_000 };

test('a device waiting on one process is woken by a sync on the other', LIMIT, async (t) => {
  const site = await installation(t, 'PostgreSQL');
  const [one, other] = await Promise.all([site.start(), site.start()]);
  const me = await trackedMember(site, one);
  const { reply } = await me.startWaiting(other);
  me.spend(42_10);
  assert.ok(await site.notify(me.bank, one));
  assert.deepEqual(
    (await reply).messages.map(({ body }) => body),
    ['$42.10 left Everyday Checking · Shop 1'],
  );
});

for (const database of ['PostgreSQL', 'SQLite'] as const) {
  test(`SIGTERM releases waiting devices and finishes the sync in hand, on ${database}`, LIMIT, async (t) => {
    const site = await installation(t, database);
    const server = await site.start();
    const me = await trackedMember(site, server);
    const sync = holdNextSync(me.bank);
    me.spend(42_10);
    assert.ok(await site.notify(me.bank, server));
    await sync.reached;
    const { reply } = await me.startWaiting(server);

    server.child.kill('SIGTERM');
    assert.deepEqual((await reply).messages, []);
    await patiently(() => assert.rejects(fetch(`${server.url}/health`)));
    sync.release();
    assert.equal((await server.ended).code, 0);

    // With the provider down, only the stopped process can have saved it.
    site.plaid.provider.down = true;
    await me.assertWhole(await site.start());
  });
}

import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { shiftDay } from '../../core/days';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { keeperFor, longFile } from '../statements/testing/keeper';
import { afterEachCommit, countRows, leaveLittleRoom } from '../testing/betweenParts';
import { linkedScene } from '../testing/feedScene';
import { finishErasures } from './erasing';

const ROWS = 1300;

/** Pine Bank with a long history, and Oak Bank with $50 and one transaction in the middle of it. */
async function twoBanks(t: TestContext) {
  const scene = await linkedScene(t, {
    beforeLinking(pine) {
      for (let row = 0; row < ROWS; row++) {
        const date = shiftDay('2027-03-09', -(row % 200));
        pine.add(row % 2 ? 'card' : 'checking', -100 - row, 'Corner Grocer', { date, past: true });
      }
    },
  });
  const { server, me } = scene;
  const { id } = (await me.institution())!;
  const oak = server.bank('Oak Bank', { spare: { name: 'Spare', type: 'checking', balanceCents: 50_00 } });
  oak.add('spare', -3_00, 'Fern Florist', { date: '2026-12-01', past: true });
  await server.link(me, oak);
  const assertOnlyOak = async () => {
    const { institutions, accounts, inbox, smartBalance } = await me.snapshot();
    assert.deepEqual([institutions.length, accounts.length, inbox.toReviewCount], [1, 1, 0]);
    assert.deepEqual([smartBalance?.totalCents, await countRows(server.context)], [50_00, 1]);
  };
  return {
    ...scene,
    context: server.context,
    remove: () => me.attempt('DELETE', `/institutions/${id}`),
    assertOnlyOak,
  };
}

test('a bank with a long history goes in parts, and a read between them finds it gone', async (t) => {
  const { context, me, remove, assertOnlyOak } = await twoBanks(t);
  const seen: Promise<number>[] = [];
  afterEachCommit(context, me.id, async () => {
    const rows = await countRows(context);
    if (rows > 1 && rows < ROWS) seen.push(readMember(context, me.id, countRows));
  });
  assert.equal((await remove()).status, 204);
  assert.deepEqual(new Set(await Promise.all(seen)), new Set([1]));
  await assertOnlyOak();
});

test('with little room on the disk a bank goes in one transaction', async (t) => {
  const { context, remove, assertOnlyOak } = await twoBanks(t);
  leaveLittleRoom(t, context);
  const laterParts = t.mock.method(context, 'erasePart');
  assert.deepEqual([(await remove()).status, laterParts.mock.callCount()], [204, 0]);
  await assertOnlyOak();
});

for (const finisher of ['a read', 'a write', 'pruning'] as const) {
  test(`a removal that is cut off is finished by ${finisher}`, async (t) => {
    const { server, context, me, remove, assertOnlyOak } = await twoBanks(t);
    const failing = t.mock.method(context, 'erasePart', () => assert.fail());
    t.mock.method(server.app.log, 'child', () => context.log);
    t.mock.method(context.log, 'error', () => {});
    assert.equal((await remove()).status, 500);
    await assert.doesNotReject(finishErasures(context), 'the rest of pruning goes on');
    assert.ok((await countRows(context)) > 1);
    failing.mock.restore();

    if (finisher === 'a read') await me.call('GET', '/transactions');
    if (finisher === 'a write') await changeMember(context, me.id, async () => {});
    if (finisher === 'pruning') await finishErasures(context);
    assert.equal(await countRows(context), 1);
    await assertOnlyOak();
  });
}

test('undoing a long import keeps what another file also brought, and works the balance out again', async (t) => {
  const { server, account } = await keeperFor(t);
  const typedLongAgo = { typed_cents: 50_000_00, typed_on: '2026-01-01', typed_at: Date.parse('2026-01-01') };
  await server.context.db.updateTable('accounts').set(typedLongAgo).execute();
  const balanceAfter = (first: number, count: number) => 50_000_00 - count * (100 + first) - (count * (count - 1)) / 2;
  await account.take(longFile(ROWS), { importId: 'long' });
  await account.take(longFile(100, 600), { importId: 'short' });
  assert.equal(await account.balance(), balanceAfter(0, ROWS));

  assert.deepEqual((await account.undo('long')).body, { removed: ROWS - 100 });
  assert.deepEqual([await countRows(server.context), await account.balance()], [100, balanceAfter(600, 100)]);
});

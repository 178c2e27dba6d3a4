import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../testing/client';
import { serverFor } from '../testing/testServer';
import { changeMember, changeMembers } from './changeMember';
import { readThenChange } from './following';

test('a member’s backlog of writes keeps its order, outlasts a failure, and lets another member’s write go first', async (t) => {
  const server = await serverFor(t);
  const [busy, other] = [await signUp(server), await signUp(server)];
  const done: (number | 'other')[] = [];
  const backlog = Array.from({ length: 40 }, (_, index) =>
    changeMember(server.context, busy.id, async () => (index === 3 ? assert.fail() : done.push(index))),
  );
  await Promise.allSettled([...backlog, changeMember(server.context, other.id, async () => done.push('other'))]);

  assert.ok(done.indexOf('other') < 20, String(done));
  assert.deepEqual(
    done.filter((each) => each !== 'other'),
    [...backlog.keys()].filter((index) => index !== 3),
  );
});

test('a change that was worked out ahead is worked out again if the member changed meanwhile', async (t) => {
  const server = await serverFor(t);
  const { context } = server;
  const { id } = await signUp(server);
  const zoneAfter = (meanwhile?: string) =>
    readThenChange(context, id, async ({ member }) => {
      if (meanwhile && member.time_zone !== meanwhile) {
        await changeMembers(context, async (lock) =>
          (await lock(id))!.tx.updateTable('members').set({ time_zone: meanwhile }).execute(),
        );
      }
      return async () => member.time_zone;
    });
  assert.equal(await zoneAfter('America/Denver'), 'America/Denver');
  assert.equal(await zoneAfter(), 'America/Denver');
});

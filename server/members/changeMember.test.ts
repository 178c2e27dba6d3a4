import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../testing/client';
import { serverFor } from '../testing/testServer';
import { changeMember } from './changeMember';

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

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkedScene } from '../testing/feedScene';

test('an account that is linked again with its digits under a new name is asked about', async (t) => {
  const { server, me, pine } = await linkedScene(t);
  pine.accounts.checking!.name = 'Bills Account';
  await server.link(me, pine);
  const { accounts, accountDoubts } = await me.snapshot();
  const nameOf = (id: string) => accounts.find((account) => account.id === id)?.name;
  assert.deepEqual(
    accountDoubts.map(({ olderId, newerId }: { olderId: string; newerId: string }) => [
      nameOf(olderId),
      nameOf(newerId),
    ]),
    [['Everyday Checking', 'Bills Account']],
  );
});

import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { signUp } from '../testing/client';
import { linkedScene } from '../testing/feedScene';

/** A posting arrives beside its hold, which the bank then takes back. A device has only seen the posting's id. */
async function afterMerger(t: TestContext, cents: number) {
  const { server, me, pine } = await linkedScene(t);
  pine.add('card', -60_00, 'Lantern Noodles');
  const hold = pine.add('checking', cents, 'Harbor Inn', { pending: true });
  await server.sync(pine);
  pine.add('checking', cents, 'Harbor Inn');
  await server.sync(pine);
  const goneId = (await me.transactions()).find(({ merchant, pending }) => merchant === 'Harbor Inn' && !pending)!.id;
  pine.remove(hold);
  await server.sync(pine);
  const keptId = (await me.transaction('Harbor Inn')).id;
  assert.notEqual(goneId, keptId);
  return { server, me, goneId, keptId };
}

test('a note, a review and a reminder follow a transaction that was merged into another', async (t) => {
  const { server, me, goneId, keptId } = await afterMerger(t, -80_00);
  await me.call('PATCH', `/transactions/${keptId}`, { note: 'From the tablet' });
  await me.call('PATCH', `/transactions/${goneId}`, { note: 'From the phone', replaces: [] });
  await me.call('POST', '/transactions/review', { ids: [goneId], state: 'reviewed' });
  const reminder = await me.call('POST', `/transactions/${goneId}/reminder`, { dueDate: '2027-03-17' });
  const { id, note, state } = await me.call('GET', `/transactions/${goneId}`);
  assert.deepEqual([id, note, state], [keptId, 'From the tablet\nFrom the phone', 'reviewed']);
  assert.equal(reminder.transactionId, keptId);
  await (await signUp(server)).refused(404, 'GET', `/transactions/${goneId}`);
});

test('so does a repayment by a deposit that was merged', async (t) => {
  const { me, goneId, keptId } = await afterMerger(t, 60_00);
  const dinner = await me.transaction('Lantern Noodles');
  const { id } = await me.call('POST', `/transactions/${dinner.id}/reminder`, { dueDate: '2027-03-17' });
  const paid = { amountCents: 60_00, transactionId: goneId };
  const { remainingCents, repayments } = await me.call('PUT', `/reminders/${id}/repayments/first`, paid);
  assert.deepEqual([remainingCents, repayments[0].transactionId], [0, keptId]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../testing/client';
import { EVERYDAY_ACCOUNTS } from '../testing/scriptedBank';
import { startScriptedServer } from '../testing/scriptedServer';
import { travel } from '../testing/time';

test('a snooze that is taken back returns to its past date without ringing again', async (t) => {
  const moveTo = travel(t, '2027-03-10T15:00:00Z');
  const server = await startScriptedServer();
  t.after(server.stop);
  const member = await signUp(server, { timeZone: 'UTC' });
  const bank = server.bank('Pine Bank', EVERYDAY_ACCOUNTS);
  bank.add('checking', -60_00, 'Lantern Noodles');
  await server.link(member, bank);
  const [dinner] = (await member.snapshot()).inbox.items;
  await member.call('POST', `/transactions/${dinner.id}/reminder`, { id: 'dinner', dueDate: '2027-03-11' });
  const change = (fields: object) => member.call('PATCH', '/reminders/dinner', fields);
  const nextRing = async () =>
    (await server.context.db.selectFrom('reminders').select('ring_at').executeTakeFirstOrThrow()).ring_at;

  moveTo('2027-03-14T15:00:00Z');
  await change({ dueDate: '2027-03-21' });
  await member.refused(400, 'PATCH', '/reminders/dinner', { dueDate: '2027-03-11' });
  const restored = await change({ dueDate: '2027-03-11', alreadyRang: true });
  assert.deepEqual([restored.dueDate, restored.notifiedAt], ['2027-03-11', '2027-03-11T09:00:00.000Z']);
  assert.equal(await nextRing(), null);

  await change({ dueDate: '2027-03-21', alreadyRang: true });
  assert.equal(await nextRing(), Date.parse('2027-03-21T09:00:00Z'), 'a day still to come cannot have rung');
});

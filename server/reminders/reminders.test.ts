import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { PushMessage } from '../../core/alerts/api';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Reminder } from '../../core/reminders/api';
import { reminderMessageId } from '../../core/reminders/ringing';
import { signUp } from '../testing/client';
import { everyday, seedBank } from '../testing/seed';
import { eventually } from '../testing/time';

async function dinner(t: TestContext) {
  const scene = await everyday(t);
  const { me, bank } = scene;
  const meal = await bank.addOne('Lantern Noodles', -6000);
  const open = async () => (await me.snapshot()).reminders;
  return {
    ...scene,
    meal,
    open,
    remind: (fields: object = {}, id = meal) =>
      me.call<Reminder>('POST', `/transactions/${id}/reminder`, { dueDate: '2027-03-14', ...fields }),
    messages: async (): Promise<PushMessage[]> => (await me.call('GET', '/push/messages')).messages,
    allRung: () => eventually(async () => assert.ok((await open()).every(({ notifiedAt }) => notifiedAt))),
  };
}

test('a transaction has one open reminder, however often and however quickly it is set', async (t) => {
  const { me, bank, meal, remind, open } = await dinner(t);
  const replies = await Promise.all(['a', 'b', 'c'].map((id) => remind({ id, amountCents: 3000, fromWhom: ' Sam ' })));
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  await bank.amend(meal, { amount_cents: -7000 });
  assert.deepEqual(
    (await open()).map(({ amountCents, fromWhom }) => [amountCents, fromWhom]),
    [[3000, 'Sam']],
  );
  const following = await me.call('PATCH', `/reminders/${replies[0]!.id}`, { amountCents: null });
  assert.deepEqual([following.amountCents, following.followsTransaction, following.fromWhom], [7000, true, 'Sam']);
  assert.equal((await remind()).fromWhom, null);
});

test('a replayed reminder is not reopened or refused, and undoing done gives way to a newer one', async (t) => {
  const { me, remind, open, moveTo } = await dinner(t);
  await remind({ id: 'first' });
  moveTo('2027-03-16T15:00:00Z');
  await remind({ id: 'first' });
  await me.refused(400, 'PATCH', '/reminders/first', { dueDate: '2027-03-15' });
  await me.call('PATCH', '/reminders/first', { state: 'done' });
  assert.deepEqual([(await remind({ id: 'first' })).state, await open()], ['done', []]);
  await remind({ id: 'second', dueDate: '2027-03-20' });
  await me.refused(409, 'PATCH', '/reminders/first', { state: 'open' });
  await me.call('PATCH', '/reminders/second', { state: 'done' });
  for (let n = 0; n < 2; n++) await me.call('PATCH', '/reminders/first', { state: 'open' });
  assert.deepEqual(
    (await open()).map(({ id }) => id),
    ['first'],
  );
});

test('a date that has passed is named along with any other fault', async (t) => {
  const { me, meal } = await dinner(t);
  const body = { id: 'a\0', dueDate: '2027-03-01', amountCents: 0 };
  const { fields } = await me.refused(400, 'POST', `/transactions/${meal}/reminder`, body);
  assert.deepEqual(Object.keys(fields!).sort(), ['amountCents', 'dueDate', 'id']);
});

test('two members can choose the same ids without meeting', async (t) => {
  const { server, me, remind, open } = await dinner(t);
  await remind({ id: 'same' });
  await me.call('PUT', '/reminders/same/repayments/same', { amountCents: 1000 });
  const other = await signUp(server);
  await other.refused(404, 'PATCH', '/reminders/same', { state: 'done' });
  const theirs = await (await seedBank(server.context, other.id)).addOne('Birch Books', -500);
  await other.call('POST', `/transactions/${theirs}/reminder`, { id: 'same', dueDate: '2027-03-20' });
  assert.equal((await other.call('PUT', '/reminders/same/repayments/same', { amountCents: 100 })).remainingCents, 400);
  await other.call('DELETE', '/reminders/same/repayments/same');
  await other.call('PATCH', '/reminders/same', { state: 'done' });
  assert.deepEqual(
    (await open()).map(({ remainingCents }) => remainingCents),
    [5000],
  );
});

test('it rings at 9:00 in the member’s latest zone, and never twice for one date', async (t) => {
  const { me, remind, messages, allRung, moveTo } = await dinner(t);
  const { id } = await remind({ fromWhom: 'Sam', amountCents: 3500 });
  await me.call('PUT', '/settings', { timeZone: 'Europe/London' });
  moveTo('2027-03-14T09:00:00Z');
  await allRung();
  await me.call('PUT', '/settings', { timeZone: 'America/Los_Angeles' });
  for (const change of [{ state: 'done' }, { state: 'open' }, { dueDate: '2027-03-15' }, { dueDate: '2027-03-14' }]) {
    await me.call('PATCH', `/reminders/${id}`, change);
  }
  moveTo('2027-03-14T16:00:00Z');
  await allRung();
  assert.deepEqual(
    (await messages()).map((message) => [message.id, message.body]),
    [[reminderMessageId(id, '2027-03-14'), 'A gentle reminder: $35.00 from Sam for Lantern Noodles']],
  );
});

test('its 9:00 is the member’s on the day that the clocks change', async (t) => {
  const { server, remind } = await dinner(t);
  await remind();
  const { ring_at } = await server.context.db.selectFrom('reminders').selectAll().executeTakeFirstOrThrow();
  assert.equal(ring_at, Date.parse('2027-03-14T13:00:00Z'));
});

test('a member’s fullest list rings once each, and one more is refused', async (t) => {
  const { me, bank, meal, remind, messages, allRung, moveTo } = await dinner(t);
  const limit = LIMITS_OF_USE.openRemindersPerMember;
  const ids = await bank.add(...Array.from({ length: limit }, () => ({ merchant: 'Shop', amountCents: -100 })));
  for (const id of ids) await remind({}, id);
  await me.refused(409, 'POST', `/transactions/${meal}/reminder`, { dueDate: '2027-03-14' });
  moveTo('2027-03-14T13:00:00Z');
  await allRung();
  assert.deepEqual((await messages()).map(({ transactionId }) => transactionId).sort(), ids.sort());
});

test('a deposit is offered, shared between reminders up to its amount, and a "No" is remembered', async (t) => {
  const { me, bank, remind, open } = await dinner(t);
  await remind({ id: 'meal', fromWhom: 'Sam' });
  await remind({ id: 'book', fromWhom: 'sam' }, await bank.addOne('Birch Books', -2000));
  const offered = async () =>
    (await open()).map(({ likelyRepayments }) => likelyRepayments.map((deposit) => deposit.unclaimedCents));
  assert.deepEqual(await offered(), [[], []]);
  const transactionId = await bank.addOne('Transfer from Sam', 5000);
  assert.deepEqual(await offered(), [[5000], [5000]]);
  for (let n = 0; n < 2; n++)
    await me.call('PUT', '/reminders/meal/repayments/one', { amountCents: 4000, transactionId });
  assert.deepEqual(await offered(), [[], [1000]]);
  const { fields } = await me.refused(400, 'PUT', '/reminders/book/repayments/two', {
    amountCents: 1001,
    transactionId,
  });
  assert.equal(fields!.amountCents, 'That deposit has $10.00 left to count.');
  for (let n = 0; n < 2; n++) await me.call('PUT', `/reminders/book/declined/${transactionId}`);
  for (let n = 0; n < 2; n++) await me.call('DELETE', '/reminders/meal/repayments/one');
  assert.deepEqual(await offered(), [[5000], []]);
  assert.equal((await me.snapshot()).knownPayers.length, 1);
});

test('repayments sent together cannot overdraw a deposit', async (t) => {
  const { me, bank, remind } = await dinner(t);
  await remind({ id: 'meal' });
  const body = { amountCents: 2000, transactionId: await bank.addOne('Transfer', 5000) };
  const replies = await Promise.all(
    [1, 2, 3, 4].map((n) => me.attempt('PUT', `/reminders/meal/repayments/${n}`, body)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 400, 400]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reminderMessageId } from '../../core/reminders/ringing';
import { signUp } from '../testing/client';
import { seedBank } from '../testing/seed';
import { dinner } from './testing/dinner';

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

test('more of one member’s reminders than one claim holds ring once each, and together', async (t) => {
  const { bank, remind, messages, allRung, moveTo } = await dinner(t);
  const ids = await bank.add(...Array.from({ length: 45 }, () => ({ merchant: 'Shop', amountCents: -100 })));
  for (const id of ids) await remind({}, id);
  moveTo('2027-03-14T13:00:00Z');
  await allRung();
  const rung = await messages();
  assert.deepEqual(rung.map(({ transactionId }) => transactionId).sort(), ids.sort());
  assert.equal(new Set(rung.map(({ createdAt }) => createdAt)).size, 1);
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
  const ids = ['a', 'b', 'c', 'd'];
  for (const id of ids) await remind({ id }, await bank.addOne('Shop', -2000));
  const body = { amountCents: 2000, transactionId: await bank.addOne('Transfer', 5000) };
  const replies = await Promise.all(ids.map((id) => me.attempt('PUT', `/reminders/${id}/repayments/one`, body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 400, 400]);
});

test('what another device sends late never reopens a done reminder, or undoes a later edit', async (t) => {
  const { me, remind, open, moveTo } = await dinner(t);
  await remind({ id: 'phone' });
  await remind({ id: 'tablet', fromWhom: 'Sam' });
  await me.call('PATCH', '/reminders/phone', { fromWhom: 'Jo' });
  assert.equal((await remind({ id: 'tablet', fromWhom: 'Sam' })).fromWhom, 'Jo');

  await me.call('PATCH', '/reminders/phone', { state: 'done' });
  moveTo('2027-03-10T16:00:00Z');
  await me.call('PATCH', '/reminders/phone', { dueDate: '2027-03-20', amountCents: 100 });
  await remind({ id: 'tablet', fromWhom: 'Sam' });
  await remind({ id: 'laptop', waitedMs: 2 * 3_600_000 });
  assert.deepEqual(await open(), []);
  assert.equal((await remind({ id: 'afresh', waitedMs: 60_000 })).state, 'open');
});

test('a done reminder stays on its transaction, beyond the few in the snapshot', async (t) => {
  const { me, bank, meal, remind, moveTo } = await dinner(t);
  const others = await bank.add(...Array.from({ length: 20 }, () => ({ merchant: 'Shop', amountCents: -100 })));
  for (const id of [meal, ...others]) {
    await me.call('PATCH', `/reminders/${(await remind({}, id)).id}`, { state: 'done' });
    if (id === meal) moveTo('2027-03-10T16:00:00Z');
  }
  const { doneReminders } = await me.snapshot();
  assert.deepEqual(doneReminders.map(({ transactionId }) => transactionId).sort(), others.sort());
  assert.deepEqual(
    (await me.call('GET', `/transactions/${meal}/reminders`)).items.map(({ state }) => state),
    ['done'],
  );
});

test('a split that cannot be is refused by its field, and changes nothing', async (t) => {
  const { me, meal, open } = await dinner(t);
  const crowd = Array.from({ length: 21 }, (_, index) => `Friend ${index}`);
  const faulty = [
    ...[[], crowd, ['Sam', ' SAM'], ['Sam', ' '], ['Sam', 7], ['Sam', null], 'Sam', ['S'.repeat(61)]].map((people) => ({
      people,
    })),
    { people: ['Sam'], includeMe: 'yes' },
    { people: ['Sam', 'Jo'], amountsCents: [100] },
    { people: ['Sam'], amountsCents: [0] },
    {},
    [],
    'Sam',
  ];
  const refusedBy = async (body: object) =>
    Object.keys(
      (await me.refused(400, 'POST', `/transactions/${meal}/reminder`, { dueDate: '2027-03-14', ...body })).fields!,
    );
  for (const split of faulty) assert.deepEqual(await refusedBy({ split }), ['split'], JSON.stringify(split));
  assert.deepEqual(await refusedBy({ refund: true, split: { people: ['Sam'] } }), ['refund']);
  assert.deepEqual(await refusedBy({ amountCents: 2, split: { people: ['Sam', 'Jo'] } }), ['amountCents']);
  assert.deepEqual(await open(), []);
});

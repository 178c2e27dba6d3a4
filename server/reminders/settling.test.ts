import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { changeMember } from '../members/changeMember';
import { signUp } from '../testing/client';
import { reminderFollower } from './follower';
import { dinner } from './testing/dinner';

async function settledTrip(t: TestContext) {
  const scene = await dinner(t);
  const { me, bank, remind } = scene;
  await remind({ id: 'meal', fromWhom: 'Work' });
  await remind({ id: 'air', fromWhom: 'Work' }, await bank.addOne('Heron Air', -400_00, { date: '2027-03-01' }));
  const deposit = await bank.addOne('Work', 460_00, { pending: true });
  const post = (action: string) => me.call('POST', `/deposits/${deposit}/${action}`, { reminderIds: ['meal', 'air'] });
  await post('settle');
  const asking = async () =>
    (await me.snapshot()).doneReminders
      .flatMap(({ id, fellShort, remainingCents }) => (fellShort ? `${id} ${remainingCents}` : []))
      .sort();
  return { ...scene, deposit, post, asking };
}

test('settled reminders stay done when their deposit falls short, and ask until it is back or they are answered', async (t) => {
  const { me, bank, deposit, open, post, asking } = await settledTrip(t);
  await bank.release(deposit);
  await post('settle');
  assert.deepEqual([await open(), await asking()], [[], ['air 40000', 'meal 6000']]);
  await bank.restore(deposit);
  assert.deepEqual(await asking(), []);

  await bank.amend(deposit, { amount_cents: 390_00, pending: 0 });
  assert.deepEqual(await asking(), ['air 1000', 'meal 6000']);
  await me.call('PATCH', '/reminders/air', { state: 'done' });
  await me.call('PATCH', '/reminders/meal', { state: 'open' });
  await bank.addOne('Coffee', -3_00);
  assert.deepEqual([(await open()).map(({ remainingCents }) => remainingCents), await asking()], [[60_00], []]);
});

test('a settlement is undone whole, and is all or nothing for what is not the member’s', async (t) => {
  const { server, me, meal, deposit, open, offered, post } = await settledTrip(t);
  for (let n = 0; n < 2; n++) await post('unsettle');
  assert.deepEqual(await offered(), [['Work'], ['Work']]);

  await me.refused(404, 'POST', `/deposits/${deposit}/settle`, { reminderIds: ['meal', 'nobody'] });
  await me.refused(400, 'POST', `/deposits/${meal}/settle`, { reminderIds: ['air'] });
  for (const reminderIds of [undefined, [], 'meal', [7]])
    await me.refused(400, 'POST', `/deposits/${deposit}/settle`, { reminderIds });
  await (await signUp(server)).refused(404, 'POST', `/deposits/${deposit}/settle`, { reminderIds: ['meal'] });
  assert.deepEqual(
    (await open()).map(({ repayments }) => repayments),
    [[], []],
  );
});

test('one deposit counts once on each share of a split, and only on a share that it has', async (t) => {
  const { me, bank, remind } = await dinner(t);
  const { shares } = await remind({ id: 'meal', split: { people: ['Sam', 'Jo'], includeMe: true } });
  const transactionId = await bank.addOne('Venmo', 40_00);
  const repay = (id: string, shareId: string, amountCents: number) =>
    me.attempt('PUT', `/reminders/meal/repayments/${id}`, { amountCents, transactionId, shareId });
  const [sam, jo] = shares.map(({ id }) => id);
  const replies = [
    await repay('a', sam, 20_00),
    await repay('b', sam, 20_00),
    await repay('c', sam, 5_00),
    await repay('d', 'nobody', 5_00),
    await repay('e', jo, 20_00),
  ];
  assert.deepEqual(
    replies.map(({ status, body }) => body.remainingCents ?? status),
    [20_00, 20_00, 409, 400, 0],
  );
});

test('when two transactions become one, the reminders, repayments and refusals of both survive', async (t) => {
  const { server, me, bank, meal, remind, open, offered } = await dinner(t);
  const hold = await bank.addOne('Lantern Noodles', -50_00, { date: '2027-03-07' });
  const [heldDeposit, deposit, heldOther, other] = await bank.add(
    ...['Zelle', 'Zelle', 'Sam', 'Sam'].map((merchant) => ({ merchant, amountCents: 20_00 })),
    { merchant: 'Sam, early', amountCents: 1_00, date: '2027-03-08' },
  );
  await remind({ id: 'first', fromWhom: 'Sam', half: true }, hold);
  await remind({ id: 'second' });
  await me.call('PUT', '/reminders/first/repayments/cash', { amountCents: 4_00 });
  await me.call('PUT', '/reminders/first/repayments/a', { amountCents: 20_00, transactionId: heldDeposit });
  await me.call('PUT', '/reminders/second/repayments/b', { amountCents: 20_00, transactionId: deposit });
  await me.call('PUT', `/reminders/first/declined/${heldOther}`);

  const transactions = new Map([
    [hold, meal],
    [heldDeposit, deposit],
    [heldOther, other],
  ]);
  await changeMember(server.context, me.id, async (change) => {
    await reminderFollower.beforeMerger!(change, { accounts: new Map(), transactions });
    await change.tx
      .deleteFrom('transactions')
      .where('id', 'in', [...transactions.keys()])
      .execute();
  });
  assert.deepEqual(
    (await open()).map((one) => [one.transactionId, one.fromWhom, one.amountCents, one.remainingCents]),
    [[meal, 'Sam', 30_00, 6_00]],
  );
  assert.deepEqual(await offered(), [['Sam, early']]);
});

import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { signUp } from '../testing/client';
import { EVERYDAY_ACCOUNTS } from '../testing/scriptedBank';
import { startScriptedServer } from '../testing/scriptedServer';
import { travel } from '../testing/time';

async function dinnerAndDeposits(t: TestContext) {
  travel(t, '2027-03-10T15:00:00Z');
  const server = await startScriptedServer();
  t.after(server.stop);
  const member = await signUp(server, { timeZone: 'UTC' });
  const bank = server.bank('Pine Bank', EVERYDAY_ACCOUNTS);
  bank.add('checking', 75_00, 'Last year’s refund', { date: '2026-11-01' });
  bank.add('checking', 20_00, 'Venmo', { date: '2027-03-08' });
  bank.add('checking', -60_00, 'Lantern Noodles', { date: '2027-03-09' });
  const zelle = bank.add('checking', 50_00, 'Zelle', { pending: true });
  bank.add('card', 300_00, 'Card payment', { category: 'cardPayment' });
  await server.link(member, bank);

  const { items } = (await member.snapshot()).inbox;
  const idOf = (name: string) => items.find(({ merchant }) => merchant === name)!.id;
  await member.call('POST', `/transactions/${idOf('Lantern Noodles')}/reminder`, {
    id: 'dinner',
    dueDate: '2027-03-17',
  });
  const repay = (id: string, amountCents: number, deposit: string) =>
    member.call('PUT', `/reminders/dinner/repayments/${id}`, { amountCents, transactionId: idOf(deposit) });
  return { server, bank, zelle, member, idOf, repay };
}

test('recent deposits are listed newest first with what each has left, until it is used up', async (t) => {
  const { member, repay } = await dinnerAndDeposits(t);
  const listed = async () =>
    (await member.call('GET', '/deposits')).items.map((deposit) => [deposit.merchant, deposit.unclaimedCents]);
  assert.deepEqual(await listed(), [
    ['Zelle', 50_00],
    ['Venmo', 20_00],
  ]);

  await repay('first', 20_00, 'Venmo');
  await repay('second', 15_00, 'Zelle');
  assert.deepEqual(await listed(), [['Zelle', 35_00]]);
});

test('a deposit tells what it repaid, also once the reminder is done', async (t) => {
  const { member, idOf, repay } = await dinnerAndDeposits(t);
  const repaidBy = async (deposit: string) =>
    (await member.call('GET', `/deposits/${idOf(deposit)}/reminders`)).items.map(({ id, state }) => [id, state]);
  await repay('first', 20_00, 'Zelle');
  await member.call('PATCH', '/reminders/dinner', { state: 'done' });

  assert.deepEqual(await repaidBy('Zelle'), [['dinner', 'done']]);
  assert.deepEqual(await repaidBy('Venmo'), []);
});

test('a repayment stops counting while the bank has taken its deposit back', async (t) => {
  const { server, bank, zelle, member, repay } = await dinnerAndDeposits(t);
  await repay('first', 20_00, 'Venmo');
  await repay('second', 30_00, 'Zelle');
  const stillOwed = async () => {
    await server.sync(bank);
    const [{ remainingCents, repayments }] = (await member.snapshot()).reminders;
    return [remainingCents, repayments.map(({ released }) => released)];
  };
  bank.remove(zelle);
  assert.deepEqual(await stillOwed(), [40_00, [undefined, true]]);
  bank.post(zelle);
  assert.deepEqual(await stillOwed(), [10_00, [undefined, undefined]]);
});

test('another member sees none of it', async (t) => {
  const { server, idOf, repay } = await dinnerAndDeposits(t);
  await repay('first', 20_00, 'Zelle');
  const other = await signUp(server);

  assert.deepEqual(await other.call('GET', '/deposits'), { items: [] });
  await other.refused(404, 'GET', `/deposits/${idOf('Zelle')}/reminders`);
});

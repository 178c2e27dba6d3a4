import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { LIMITS_OF_USE } from '../../core/limits';
import { signUp } from '../testing/client';
import { everyday, seedBank } from '../testing/seed';
import { adopting } from './adopting';
import { reviseBills } from './revising';

async function withPhoneBill(t: TestContext) {
  const scene = await everyday(t);
  const { me, bank } = scene;
  await me.call('PUT', '/settings', { billWindow: 'restOfMonth' });
  const addBill = (name: string, amountCents: number) =>
    me.call('POST', '/bills', { name, amountCents, dueDay: 20, accountId: bank.checking });
  const bill = await addBill(' Wren Mobile ', 10_000);
  return {
    ...scene,
    bill,
    addBill,
    setAside: async () => (await me.snapshot()).smartBalance!.billsCents,
    decide: (decision: string, transactionId?: string, { id } = bill) =>
      me.call('PUT', `/bills/${id}/occurrences/2027-03-20`, { decision, transactionId }),
  };
}

test('a bill is added, edited and deleted, and the number follows', async (t) => {
  const { me, bill, setAside } = await withPhoneBill(t);
  assert.deepEqual([bill.name, bill.addedOn, await setAside()], ['Wren Mobile', '2027-03-10', 10_000]);
  const edited = await me.call('PATCH', `/bills/${bill.id}`, { amountCents: 4500, accountId: null });
  assert.deepEqual([edited, await setAside()], [{ ...bill, amountCents: 4500, accountId: null }, 4500]);
  await me.call('DELETE', `/bills/${bill.id}`);
  assert.equal(await setAside(), 0);
});

test('a bill links only to the member’s own checking or card', async (t) => {
  const { server, me, bank, bill } = await withPhoneBill(t);
  const theirs = await seedBank(server.context, (await signUp(server)).id);
  for (const links of [
    { accountId: bank.savings, paysCardId: bank.checking },
    { accountId: theirs.checking, paysCardId: theirs.card },
  ]) {
    const { fields } = await me.refused(400, 'PATCH', `/bills/${bill.id}`, links);
    assert.deepEqual(Object.keys(fields!), ['accountId', 'paysCardId']);
  }
});

test('a payment pays until it is corrected or released, and its detail names the bill', async (t) => {
  const { me, bank, bill, setAside, moveTo } = await withPhoneBill(t);
  assert.equal(await setAside(), 10_000);
  const id = await bank.addOne('Online Transfer', -5000);
  assert.equal(await setAside(), 10_000);
  await bank.amend(id, { amount_cents: -10_100 });
  assert.equal(await setAside(), 0);
  await bank.release(id);
  assert.equal(await setAside(), 10_000);
  await bank.restore(id);
  for (const day of ['03-11', '04-05', '04-30', '05-25', '06-20']) {
    moveTo(`2027-${day}T15:00:00Z`);
    const { paidBill } = await me.call('GET', `/transactions/${id}`);
    assert.deepEqual(paidBill, { id: bill.id, name: 'Wren Mobile', dueDate: '2027-03-20' }, day);
  }
});

test('each decision can be taken back without losing the others', async (t) => {
  const { me, bank, decide, setAside } = await withPhoneBill(t);
  const id = await bank.addOne('Corner Grocer', -10_000);
  const after = async (decision: string, transactionId?: string) => {
    for (let n = 0; n < 2; n++) await decide(decision, transactionId);
    return setAside();
  };
  assert.deepEqual([await after('notThisOne', id), await after('skipped'), await after('unpaid')], [10_000, 0, 10_000]);
  assert.deepEqual((await me.snapshot()).occurrences[0]!.rejectedIds, [id]);
  assert.deepEqual([await after('auto', id), await after('paid', id), await after('notThisOne', id)], [0, 0, 10_000]);
  assert.deepEqual([await after('paid'), await after('auto')], [0, 0]);
  const [{ mark, paidBy, rejectedIds }] = (await me.snapshot()).occurrences as [any];
  assert.deepEqual([mark, paidBy.id, rejectedIds], [null, id, []]);
});

test('a named payment moves between bills, must be money out, and is void while released', async (t) => {
  const { me, bank, bill, addBill, decide, setAside } = await withPhoneBill(t);
  const gym = await addBill('Fern Gym', 2000);
  const id = await bank.addOne('Online Transfer', -777);
  await decide('paid', id);
  assert.equal(await setAside(), 2000);
  await decide('paid', id, gym);
  assert.equal(await setAside(), 10_000);
  await bank.release(id);
  assert.equal(await setAside(), 12_000);
  for (const transactionId of [id, await bank.addOne('Refund', 10_000)]) {
    await me.refused(400, 'PUT', `/bills/${bill.id}/occurrences/2027-03-20`, { decision: 'paid', transactionId });
  }
  await bank.restore(id);
  assert.equal(await setAside(), 10_000);
  for (const day of ['2027-03-21', '2027-02-20', 'soon']) {
    await me.refused(404, 'PUT', `/bills/${bill.id}/occurrences/${day}`, { decision: 'skipped' });
  }
});

test('a retired institution pays no bill', async (t) => {
  const { server, me, bill, setAside } = await withPhoneBill(t);
  await me.call('PATCH', `/bills/${bill.id}`, { accountId: null });
  const retired = await seedBank(server.context, me.id, 'plaid');
  await retired.addOne('Wren Mobile', -10_000);
  assert.equal(await setAside(), 10_000);
});

test('bills added together stop at the limit', async (t) => {
  const { server, me } = await everyday(t);
  const add = () => me.attempt('POST', '/bills', { name: 'Bill', amountCents: 1, dueDay: 1 });
  const schedule = { every: 'once', from: '2027-04-01' } as const;
  const bills = Array.from({ length: LIMITS_OF_USE.billsPerMember - 2 }, (_, n) => ({
    id: `${n}`,
    name: 'Bill',
    amountCents: 1,
    schedule,
    paymentIds: [],
  }));
  await reviseBills(server.context, me.id, adopting(bills));
  const replies = await Promise.all([add(), add(), add(), add()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 409, 409]);
});

test('saying again that a bill has stopped succeeds, though that date is now past its end', async (t) => {
  const { me, bill, setAside } = await withPhoneBill(t);
  const path = `/bills/${bill.id}/occurrences/${bill.schedule.from}`;
  for (let sent = 0; sent < 2; sent++) await me.call('PUT', path, { decision: 'stopped' });
  assert.equal(await setAside(), 0);
});

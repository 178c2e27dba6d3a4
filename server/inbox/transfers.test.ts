import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { signUp } from '../testing/client';
import { everyday, seedBank } from '../testing/seed';
import { listAll, toReview } from './testing/lists';

async function cardPaid(t: TestContext) {
  const scene = await everyday(t);
  const { me, bank } = scene;
  const leaves = () => bank.addOne('Maple Card Payment', -250_00);
  const arrives = () => bank.addOne('Payment Received', 250_00, { accountId: bank.card });
  const each = async (field: string) => (await listAll(me)).reverse().map((item) => item[field]);
  return { ...scene, leaves, arrives, each };
}

test('a transfer counts once, and either side reviews or moves back both', async (t) => {
  const { me, bank, leaves, arrives, each } = await cardPaid(t);
  const [out, into] = [await leaves(), await arrives()];
  assert.deepEqual(
    [await each('transferId'), await each('transferAccountId')],
    [
      [into, out],
      [bank.card, bank.checking],
    ],
  );
  assert.equal(await toReview(me), 1);
  await me.call('PATCH', `/transactions/${into}`, { state: 'reviewed', note: 'March' });
  assert.deepEqual([await each('state'), await toReview(me)], [['reviewed', 'reviewed'], 0]);
  await me.call('POST', '/transactions/review', { ids: [out], state: 'toReview' });
  assert.deepEqual([await each('state'), await toReview(me)], [['toReview', 'toReview'], 1]);
  assert.equal((await me.call('GET', `/transactions/${out}`)).otherSide.note, 'March');
  assert.deepEqual(await me.call('GET', '/transactions/totals?q=payment'), {
    count: 1,
    inCents: 0,
    outCents: 0,
    movedCents: 250_00,
  });
});

test('it is reviewed if its first side already was, and an undo of "Review all" brings both back', async (t) => {
  const { me, leaves, arrives, each } = await cardPaid(t);
  await leaves();
  await me.call('PUT', '/review-batches/one', { throughArrival: 1 });
  await arrives();
  assert.deepEqual(await each('state'), ['reviewed', 'reviewed']);
  await me.call('DELETE', '/review-batches/one');
  assert.deepEqual(await each('state'), ['toReview', 'toReview']);
  await me.call('PUT', '/review-batches/sent-late', { throughArrival: 1 });
  assert.deepEqual(await each('state'), ['reviewed', 'reviewed']);
});

test('the member can part the two, which holds, leaves each free for another, and can be undone', async (t) => {
  const { server, me, bank, leaves, arrives, each } = await cardPaid(t);
  const [out, into] = [await leaves(), await arrives()];
  const refusal = `/transactions/${out}/not-transfers/${into}`;
  await (await signUp(server)).refused(404, 'PUT', refusal);
  await me.call('PUT', refusal);
  await bank.amend(into, { pending: 0 });
  assert.deepEqual([await each('transferId'), await toReview(me)], [[null, null], 2]);
  await me.call('DELETE', refusal);
  assert.deepEqual(await each('transferId'), [into, out]);

  await me.call('PUT', refusal);
  const real = await arrives();
  await me.call('PUT', refusal);
  assert.deepEqual(await each('transferId'), [real, null, out]);
});

test('a side that is released or corrected leaves the other a transaction of its own', async (t) => {
  const { me, bank, leaves, arrives, each } = await cardPaid(t);
  const [out, into] = [await leaves(), await arrives()];
  await bank.release(into);
  assert.deepEqual([await each('transferId'), await toReview(me)], [[null, null], 1]);
  await bank.restore(into);
  assert.deepEqual([await each('transferId'), await toReview(me)], [[into, out], 1]);
  await bank.amend(out, { amount_cents: -25_00 });
  assert.deepEqual([await each('transferId'), await toReview(me)], [[null, null], 2]);
});

test('removing the bank of one side frees the other', async (t) => {
  const { server, me, bank, leaves, each } = await cardPaid(t);
  const other = await seedBank(server.context, me.id);
  await leaves();
  await other.addOne('Payment Received', 250_00, { accountId: other.card });
  assert.equal(await toReview(me), 1);
  await me.call('DELETE', `/institutions/${bank.institutionId}`);
  assert.deepEqual([await each('transferId'), await toReview(me)], [[null], 1]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyday } from '../testing/seed';

test('an unchanged snapshot is not sent again, until a write or the member’s midnight', async (t) => {
  const { me, bank, moveTo } = await everyday(t);
  let etag = '';
  const status = async () => {
    const reply = await me.attempt('GET', '/snapshot', undefined, { 'if-none-match': etag });
    etag = reply.headers.get('etag')!;
    return reply.status;
  };
  assert.deepEqual([await status(), await status()], [200, 304]);
  await bank.addOne('Corner Grocer', -4210);
  assert.deepEqual([await status(), await status()], [200, 304]);
  moveTo('2027-03-11T04:58:00Z');
  assert.equal(await status(), 304);
  moveTo('2027-03-11T05:00:00Z');
  assert.equal(await status(), 200);
});

test('a card payment is settling until the card shows it, for five days at most', async (t) => {
  const { me, bank, moveTo } = await everyday(t);
  const settling = async () => (await me.snapshot()).settlingPayments.map(({ amountCents }) => amountCents);
  await bank.add(
    ...[-30_000, -5000].map((amountCents) => ({ merchant: 'Card', amountCents, category: 'cardPayment' as const })),
  );
  assert.deepEqual((await settling()).sort(), [30_000, 5000]);
  await bank.addOne('Thank you', 5000, { accountId: bank.card });
  await bank.addOne('Not on a card', 30_000);
  assert.deepEqual(await settling(), [30_000]);
  moveTo('2027-03-16T15:00:00Z');
  assert.deepEqual(await settling(), []);
});

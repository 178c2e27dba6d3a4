import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { signUp } from '../testing/client';
import { feedOf, linkedScene } from '../testing/feedScene';
import { EVERYDAY_ACCOUNTS } from '../testing/scriptedBank';

/** The card carries its $300 and gains $10 of interest. Then its bank is removed, on 12 March. */
async function removedScene(t: TestContext) {
  const { server, moveTo, me, pine } = await linkedScene(t);
  const payment = { billId: 'plan', amountCents: 50_00, dueDay: 15 };
  await me.call('PUT', '/settings', {
    cards: [{ id: (await me.account('Maple Card'))!.id, carriedCents: 300_00, payment }],
  });
  pine.add('card', -10_00, 'INTEREST CHARGE ON PURCHASES');
  await server.sync(pine);
  moveTo('2027-03-12T12:00:00Z');
  await me.call('DELETE', `/institutions/${(await me.institution()).id}`);
  /** In steps, since a sign-in lasts only 30 days unused. */
  async function linkAgainOn(...days: string[]) {
    for (const day of days) {
      moveTo(`${day}T12:00:00Z`);
      await me.snapshot();
    }
    await server.link(me, pine);
    return (await me.account('Maple Card'))!.carriedCents;
  }
  return { server, pine, linkAgainOn };
}

test('a card that comes back is still being paid down, less what its bill paid meanwhile', async (t) => {
  const { pine, linkAgainOn } = await removedScene(t);
  pine.add('card', -80_00, 'Corner Grocer', { date: '2027-03-13' });
  pine.add('checking', -50_00, 'Maple Card Payment', { date: '2027-03-15', category: 'cardPayment' });
  pine.add('card', 50_00, 'Payment Received', { date: '2027-03-15' });
  assert.equal(await linkAgainOn('2027-03-20'), 260_00);
});

test('after months away its whole debt counts again', async (t) => {
  const { linkAgainOn } = await removedScene(t);
  assert.equal(await linkAgainOn('2027-04-08', '2027-05-05', '2027-06-01'), null);
});

test('another member’s card coming back, to a bill of the same id, leaves this one’s debt remembered', async (t) => {
  const { server, linkAgainOn } = await removedScene(t);
  const [other, elm] = [feedOf(await signUp(server)), server.bank('Elm Bank', EVERYDAY_ACCOUNTS)];
  await server.link(other, elm);
  const payment = { billId: 'plan', amountCents: 50_00, dueDay: 15 };
  await other.call('PUT', '/settings', {
    cards: [{ id: (await other.account('Maple Card'))!.id, carriedCents: 200_00, payment }],
  });
  await other.call('DELETE', `/institutions/${(await other.institution()).id}`);
  await server.link(other, elm);
  assert.equal(await linkAgainOn('2027-03-13'), 310_00);
});

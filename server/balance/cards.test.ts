import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from '../../core/days';
import { SEEDED } from '../../core/testing/seeded';
import { EVERYDAY_ACCOUNTS, type ScriptedBank } from '../testing/scriptedBank';
import { type StandIn, startStandIn } from '../testing/standIn';

const TODAY = '2027-03-10';
const CLASSED = { category: 'cardPayment' } as const;

async function standIn(t: TestContext) {
  const server = await startStandIn();
  t.after(server.stop);
  return server;
}

/** $1,200 in checking, and a card that owes this much. */
async function withCard(server: StandIn, owedCents: number, history?: (pine: ScriptedBank) => unknown) {
  const accounts = { ...EVERYDAY_ACCOUNTS, card: { ...EVERYDAY_ACCOUNTS.card, balanceCents: owedCents } };
  const { me, pine } = await server.linkedMember({ accounts, history });
  const { id } = (await me.snapshot()).accounts.find(({ type }) => type === 'creditCard')!;
  async function after(step: () => unknown = () => {}) {
    await step();
    await server.sync(pine);
    const { smartBalance, accounts, settlingPayments, cardDebts } = await me.snapshot();
    const carried = accounts.find((account) => account.id === id)?.carriedCents;
    return { total: smartBalance!.totalCents, carried, settling: settlingPayments, offer: cardDebts[0]?.interestCents };
  }
  const payment = { billId: 'plan', amountCents: 120_00, dueDay: 15 };
  return {
    me,
    pine,
    id,
    after,
    payDown: () => me.call('PUT', '/settings', { cards: [{ id, carriedCents: owedCents, payment }] }),
    leave: (cents: number) => pine.add('checking', -cents, 'Maple Card Payment', CLASSED),
    arrive: (cents: number, pending = false) => pine.add('card', cents, 'Payment Received', { pending }),
  };
}

const paidBefore =
  (text: string, arrived = true) =>
  (pine: ScriptedBank) => {
    pine.add('checking', -200_00, text, { date: '2027-02-10', past: true });
    if (arrived) pine.add('card', 200_00, 'Payment Received', { date: '2027-02-12', past: true });
  };

test('a payment to a known card comes off it until its credit posts, and is mentioned until then', async (t) => {
  const { pine, id, after, arrive } = await withCard(await standIn(t), 300_00, paidBefore('MAPLE BANK WEB 0210'));
  const onItsWay = [900_00, [{ amountCents: 250_00, date: TODAY, cardId: id }]];
  const seen = async (step: () => unknown) => after(step).then(({ total, settling }) => [total, settling]);
  assert.deepEqual(await seen(() => pine.add('checking', -250_00, 'MAPLE BANK WEB 0310')), onItsWay);
  const credit = arrive(250_00, true);
  assert.deepEqual(await seen(() => {}), onItsWay);
  assert.deepEqual(await seen(() => pine.post(credit)), [900_00, []]);
});

test('a payment whose card is not known is only mentioned, for five days', async (t) => {
  const server = await standIn(t);
  const { after, leave } = await withCard(server, 300_00, (pine) => {
    paidBefore('Maple Card Payment')(pine);
    pine.add('checking', -90_00, 'Maple Card Payment', { date: '2027-01-10', past: true });
  });
  const { total, settling } = await after(() => leave(250_00));
  assert.deepEqual([total, settling], [650_00, [{ amountCents: 250_00, date: TODAY, cardId: null }]]);
  assert.deepEqual((await after(() => server.moveClock('2027-03-16T18:00:00Z'))).settling, []);
});

test('a payment that comes back to checking is no longer on its way, and the second try is', async (t) => {
  const server = await standIn(t);
  for (const text of ['RETURNED ITEM', 'MAPLE BANK WEB 0311']) {
    const { pine, after, arrive } = await withCard(server, 300_00, paidBefore('MAPLE BANK WEB 0210'));
    const leave = () => pine.add('checking', -250_00, 'MAPLE BANK WEB 0310');
    await after(leave);
    const { total, settling } = await after(() => pine.add('checking', 250_00, text));
    assert.deepEqual([total, settling], [900_00, []], text);
    assert.equal((await after(leave)).total, 900_00);
    assert.equal((await after(() => arrive(250_00))).total, 900_00);
  }
});

test('a payment that a card shows first is mentioned until it leaves checking, unless checking never pays it', async (t) => {
  const server = await standIn(t);
  const { pine, after, arrive } = await withCard(server, 300_00);
  const mentioned = [{ amountCents: 250_00, date: TODAY, cardId: null, cardFirst: true }];
  assert.deepEqual((await after(() => arrive(250_00))).settling, mentioned);
  const { total, settling } = await after(() => pine.add('checking', -250_00, 'MAPLE BANK WEB 0310'));
  assert.deepEqual([total, settling], [900_00, []]);

  const elsewhere = await withCard(server, 300_00, (bank) =>
    bank.add('card', 200_00, 'Payment Received', { date: '2027-02-12', past: true }),
  );
  assert.deepEqual((await elsewhere.after(() => elsewhere.arrive(250_00))).settling, []);
});

test('a returned payment puts the carried debt back, whichever side shows it first', async (t) => {
  const server = await standIn(t);
  for (const [spent, paid] of [
    [0, 120_00],
    [50_00, 120_00],
    [200_00, 120_00],
    [50_00, 500_00],
  ] as const) {
    for (const order of ['checking first', 'card first', 'together']) {
      const { pine, after, payDown, leave, arrive } = await withCard(server, 4000_00);
      await payDown();
      const before = await after(() => pine.add('card', -spent, 'Birch Books'));
      await after(() => [leave(paid), arrive(paid)]);
      const comeBack = () => pine.add('checking', paid, 'RETURNED ITEM');
      const reverse = () => pine.add('card', -paid, 'Returned Payment');
      const [first, second] = order === 'card first' ? [reverse, comeBack] : [comeBack, reverse];
      await (order === 'together' ? first() : after(first));
      assert.deepEqual(await after(second), before, `${paid} after spending ${spent}, ${order}`);
    }
  }
});

test('a purchase that equals a refund on its way to the card is no card payment', async (t) => {
  const { pine, after } = await withCard(await standIn(t), 300_00);
  pine.add('card', 25_00, 'Birch Books', { pending: true });
  const { total, settling } = await after(() => pine.add('checking', -25_00, 'Corner Grocer'));
  assert.deepEqual([total, settling], [875_00, []]);
});

test('paying down makes one bill however often it is saved, and a refused plan saves nothing', async (t) => {
  const { me, id, after, payDown } = await withCard(await standIn(t), 4000_00);
  const checking = (await me.snapshot()).accounts.find(({ type }) => type === 'checking')!;
  await me.refused(400, 'PUT', '/settings', { cushionCents: 1, cards: [{ id: checking.id, carriedCents: 1 }] });
  await me.refused(400, 'PUT', '/settings', { cushionCents: 1, cards: [{ id, payment: { billId: 'new' } }] });
  await me.refused(404, 'PUT', '/settings', { cards: [{ id: 'elsewhere', carriedCents: null }] });
  await payDown();
  assert.equal((await after(payDown)).total, 1080_00);
  const { bills } = await me.snapshot();
  assert.deepEqual(
    bills.map(({ name, paysCardId, accountId }) => [name, paysCardId, accountId]),
    [['Maple Card payment', id, checking.id]],
  );
  const inFull = await after(() => me.call('PUT', '/settings', { cards: [{ id, carriedCents: null }] }));
  assert.deepEqual([inFull.total, inFull.carried], [-2800_00, null]);
});

test('interest and fees join the carried debt, spending does not, and untying a payment puts it back', async (t) => {
  const { me, pine, after, payDown, leave, arrive } = await withCard(await standIn(t), 4000_00, (bank) =>
    bank.add('checking', -120_00, 'Maple Card Payment', { date: '2027-02-15', past: true }),
  );
  const seen = async (step: () => unknown) => after(step).then(({ total, carried }) => [total, carried]);
  await payDown();
  assert.deepEqual(await seen(() => pine.add('card', -61_00, 'Interest Charge')), [1080_00, 4061_00]);
  assert.deepEqual(await seen(() => pine.add('card', -39_00, 'Late Fee')), [1080_00, 4100_00]);
  assert.deepEqual(await seen(() => pine.add('card', -300_00, 'Birch Books')), [780_00, 4100_00]);
  assert.deepEqual(await seen(() => [leave(170_00), arrive(170_00)]), [780_00, 3980_00]);
  const { bills, occurrences } = await me.snapshot();
  assert.equal(bills[0]?.amountCents, 120_00);
  const transactionId = occurrences.find(({ dueDate }) => dueDate === '2027-03-15')?.paidBy?.id;
  const decide = (decision: string) => () =>
    me.call('PUT', '/bills/plan/occurrences/2027-03-15', { decision, transactionId });
  assert.deepEqual(await seen(decide('notThisOne')), [780_00, 4100_00]);
  assert.deepEqual(await seen(decide('paid')), [780_00, 3980_00]);
});

test('a payment lowers the carried debt once, also when its bill gets a new day or is made again', async (t) => {
  const server = await standIn(t);
  for (const paid of [120_00, 500_00]) {
    const { me, pine, id, after, payDown, leave, arrive } = await withCard(server, 4000_00);
    await payDown();
    await after(() => [leave(paid), arrive(paid)]);
    const before = await after(() => pine.add('card', -100_00, 'Birch Books'));
    assert.deepEqual(await after(() => me.call('PATCH', '/bills/plan', { dueDay: 14 })), before);
    await me.call('DELETE', '/bills/plan');
    const payment = { billId: 'again', amountCents: 120_00, dueDay: 13 };
    assert.deepEqual(await after(() => me.call('PUT', '/settings', { cards: [{ id, payment }] })), before);
  }
});

test('a payment from before paying down began is not taken off the debt again', async (t) => {
  const { after, payDown } = await withCard(await standIn(t), 4000_00, (pine) => {
    pine.add('checking', -120_00, 'Maple Card Payment', { date: '2027-03-08', past: true });
    pine.add('card', 120_00, 'Payment Received', { date: '2027-03-09', past: true });
  });
  const { total, carried } = await after(payDown);
  assert.deepEqual([total, carried], [1200_00, 4000_00]);
});

test('paying down is offered at the first interest charge, and not again once it is declined', async (t) => {
  const { me, pine, id, after } = await withCard(await standIn(t), 4000_00);
  const charge = () => pine.add('card', -61_00, 'Interest Charge');
  assert.equal((await after(() => pine.add('card', -20_00, 'Birch Books'))).offer, undefined);
  assert.equal((await after(charge)).offer, 61_00);
  await me.call('DELETE', `/accounts/${id}/pay-down-offer`);
  assert.equal((await after(charge)).offer, null);
});

test('linking the bank again changes neither the carried debt nor the number', async (t) => {
  const server = await standIn(t);
  const { me, pine, after, payDown, leave, arrive } = await withCard(server, 4000_00);
  await payDown();
  pine.add('card', -61_00, 'Interest Charge');
  pine.add('card', -300_00, 'Birch Books');
  const { total, carried } = await after(() => [leave(120_00), arrive(120_00)]);
  const relinked = await after(() => server.link(me, pine));
  assert.deepEqual([total, carried, relinked.total, relinked.carried], [780_00, 3941_00, 780_00, 3941_00]);
});

test('a card that is retyped carries nothing', async (t) => {
  const { me, id, after, payDown } = await withCard(await standIn(t), 4000_00);
  await payDown();
  assert.equal((await after(() => me.call('PATCH', `/accounts/${id}`, { type: 'other' }))).carried, null);
});

test('paying a card or a bill as planned never moves the number, and spending always does', async (t) => {
  const server = await standIn(t);
  const order = fc.constantFrom('together', 'checking first', 'pending on the card', 'card first');
  const plan = fc.record({
    payingDown: fc.boolean(),
    order,
    before: fc.nat(300_00),
    between: fc.nat(80_00),
    daysLate: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(plan, async ({ payingDown, order, before, between, daysLate }) => {
      server.moveClock(`${TODAY}T18:00:00Z`);
      const { me, pine, after, payDown, leave, arrive } = await withCard(
        server,
        900_00,
        paidBefore('Maple Card Payment'),
      );
      await me.call('PUT', '/settings', { billWindow: 'restOfMonth', countUntilPaid: true });
      await me.call('POST', '/bills', { name: 'Cedar Rent', amountCents: 500_00, dueDay: 14 });
      if (payingDown) await payDown();
      let expected = (await after()).total;
      const holds = async (step: () => unknown) => assert.equal((await after(step)).total, expected);
      const spend = (cents: number) => holds(() => ((expected -= cents), pine.add('card', -cents, 'Birch Books')));

      await spend(before);
      await holds(() => server.moveClock(`${shiftDay('2027-03-14', daysLate)}T18:00:00Z`));
      await holds(() => pine.add('checking', -500_00, 'Cedar Rent'));
      if (order === 'together') return holds(() => [leave(120_00), arrive(120_00)]);
      // Until checking shows its side, nothing says that the money was the member's own.
      if (order === 'card first') return after(() => arrive(120_00)).then(() => holds(() => leave(120_00)));
      await holds(() => leave(120_00));
      await spend(between);
      const credit = arrive(120_00, order === 'pending on the card');
      await holds(() => {});
      if (credit.pending) await holds(() => pine.post(credit));
    }),
    { ...SEEDED, numRuns: 12 },
  );
});

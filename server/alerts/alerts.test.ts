import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import fc from 'fast-check';
import type { MessagePage, PushMessage } from '../../core/alerts/api';
import { REASON_WORDS } from '../../core/inbox/flagWords';
import { SEEDED } from '../../core/testing/seeded';
import type { BankTransaction } from '../providers/bankProvider';
import { startStandIn } from '../testing/standIn';
import { eventually } from '../testing/time';

/** 9:00 in the test members' zone, where the clocks go forward on the 14th. */
const nineOn = (day: number) => `2027-03-${day}T${day < 14 ? 17 : 16}:00:00Z`;

async function alertScene(t: TestContext) {
  const server = await startStandIn();
  t.after(server.stop);

  async function newMember() {
    const { me, pine } = await server.linkedMember();
    const checking = (await me.snapshot()).accounts.find(({ type }) => type === 'checking')!;
    return {
      me,
      pine,
      addBill: (name: string, dollars: number, dueDay: number) =>
        me.call('POST', '/bills', { name, amountCents: dollars * 100, dueDay, accountId: checking.id }),
      messages: async (...kinds: PushMessage['kind'][]) =>
        (await me.call<MessagePage>('GET', '/push/messages')).messages.filter(({ kind }) => kinds.includes(kind)),
      spend: (merchant: string, dollars: number) => (pine.add('checking', -dollars * 100, merchant), server.sync(pine)),
    };
  }

  /** Resolves once every look that is due by then is over. */
  async function moveTo(instant: string) {
    server.moveClock(instant);
    server.context.jobs.wake('morning look');
    const members = server.context.db.selectFrom('members').select('id');
    await eventually(async () =>
      assert.deepEqual(await members.where('morning_look_at', '<', Date.now() + 60_001).execute(), []),
    );
  }
  return { server, newMember, moveTo };
}

test('the second line gives the bill, its new price or the reason to look, and then the number', async (t) => {
  const { newMember, moveTo } = await alertScene(t);
  const { me, addBill, spend, messages } = await newMember();
  await addBill('Wren Mobile', 45, 12);
  await spend('Wren Mobile', 45);
  await spend('Corner Grocer', 5);
  await spend('Overdraft fee', 35);
  await me.call('PUT', '/settings', { subtractBills: false });
  await moveTo('2027-04-08T18:00:00Z');
  await spend('Wren Mobile', 50);
  await me.call('PUT', '/settings', { hideAlertDetails: true });
  await spend('Corner Grocer', 6);
  assert.deepEqual(
    (await messages('moneyOut')).map(({ detail }) => detail),
    [
      'That was Wren Mobile. Your smart balance is still $855.00.',
      'Your smart balance is now $850.00.',
      `${REASON_WORDS.fee}. Your smart balance is now $815.00.`,
      'That was Wren Mobile, up from $45.00. Your smart balance is now $765.00.',
      null,
    ],
  );
});

test('alerts that come together say that the number holds the others, also those that send none', async (t) => {
  const { server, newMember } = await alertScene(t);
  const { me, pine, addBill, messages } = await newMember();
  await addBill('Wren Mobile', 45, 12);
  await me.call('PUT', '/settings', { notifyMinAmountCents: 10_00 });
  pine.add('checking', -45_00, 'Wren Mobile');
  pine.add('checking', -5_00, 'Corner Grocer');
  await server.sync(pine);
  pine.add('checking', -200_00, 'Maple Card Payment', { category: 'cardPayment' });
  pine.add('card', 200_00, 'Payment Thank You', { category: 'cardPayment' });
  await server.sync(pine);
  assert.deepEqual(
    (await messages('moneyOut')).map(({ detail }) => detail),
    [
      'That was Wren Mobile. After this and 1 other, your smart balance is now $850.00.',
      'That was between your own accounts. Your smart balance is still $850.00.',
    ],
  );
});

test('a heads-up waits for 9:00, leads to its bill, and can be turned off', async (t) => {
  const { newMember, moveTo } = await alertScene(t);
  const [on, off] = [await newMember(), await newMember()];
  const rent = await on.addBill('Rent', 1300, 18);
  await off.addBill('Rent', 1300, 18);
  await off.me.call('PUT', '/settings', { notifyShortfall: false, lowBalanceCents: 0 });
  await moveTo('2027-03-15T15:55:00Z');
  assert.deepEqual(await on.messages('headsUp'), []);
  await moveTo(nineOn(15));
  assert.deepEqual(
    (await on.messages('headsUp')).map(({ body, billId }) => [body, billId]),
    [['Rent, $1,300.00, is due Thursday. Everyday Checking has $1,200.00.', rent.id]],
  );
  assert.deepEqual(await off.messages('headsUp'), []);
});

test('a bill that comes into the window takes the number below the line, and drawing a line does not', async (t) => {
  const { newMember, moveTo } = await alertScene(t);
  const { me, addBill, messages } = await newMember();
  await me.call('PUT', '/settings', { billWindow: 'restOfMonth', lowBalanceCents: 1000_00 });
  await me.call('PUT', '/settings', { lowBalanceCents: 500_00 });
  await addBill('Rent', 600, 9);
  assert.deepEqual(await messages('headsUp'), []);
  await moveTo('2027-04-01T16:00:00Z');
  assert.deepEqual(
    (await messages('headsUp')).map(({ body }) => body),
    ['Your smart balance is $300.00, below the $500.00 line that you set.'],
  );
});

const step = fc.oneof(
  fc.record({ dollars: fc.integer({ min: -400, max: 400 }), pending: fc.boolean() }),
  fc.record({ postAs: fc.constantFrom('named' as const, 'unnamed' as const, 'same' as const) }),
  fc.constantFrom('repeat' as const, 'morning' as const, 'morning' as const),
);

test('whatever the bank and the days bring, each movement alerts once and each heads-up comes once', async (t) => {
  const { server, newMember, moveTo } = await alertScene(t);
  const LINE_CENTS = 800_00;
  const BILLS = [
    { name: 'Car', dollars: 550, dueDay: 13 },
    { name: 'Rent', dollars: 700, dueDay: 15 },
  ];

  const seen = { bills: 0, falls: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
    let today = 10;
    server.moveClock('2027-03-10T18:00:00Z');
    const { me, pine, addBill, messages } = await newMember();
    for (const { name, dollars, dueDay } of BILLS) await addBill(name, dollars, dueDay);
    await me.call('PUT', '/settings', { subtractBills: false, lowBalanceCents: LINE_CENTS });
    const entries: BankTransaction[] = [];
    const expected = { movements: [] as string[], bills: new Set<string>(), falls: 0 };
    let armed = true;

    for (const [index, next] of steps.entries()) {
      if (next === 'morning') await moveTo(nineOn(++today));
      else if (next === 'repeat') entries.forEach((entry) => pine.repeat(entry));
      else if ('postAs' in next) {
        const held = entries.findIndex(({ pending }) => pending);
        if (held >= 0) entries[held] = pine.post(entries[held]!, { id: next.postAs });
      } else {
        const merchant = `Shop ${String.fromCharCode(97 + index).repeat(4)}`;
        entries.push(pine.add('checking', next.dollars * 100, merchant, { pending: next.pending }));
        if (next.dollars) expected.movements.push(merchant);
      }
      await server.sync(pine);

      const { totalCents, checkingCents } = (await me.snapshot()).smartBalance!;
      if (armed && totalCents < LINE_CENTS) expected.falls++;
      if (totalCents !== LINE_CENTS) armed = totalCents > LINE_CENTS;
      let leftCents = checkingCents;
      for (const { name, dollars, dueDay } of next === 'morning' ? BILLS : []) {
        leftCents -= dollars * 100;
        if (leftCents < 0 && dueDay >= today && dueDay <= today + 3) expected.bills.add(name);
      }
    }

    const headsUps = await messages('headsUp');
    assert.deepEqual(
      {
        movements: (await messages('moneyOut', 'moneyIn')).map(({ body }) => body.split(' · ')[1]),
        bills: headsUps.flatMap(({ billId, body }) => (billId ? body.split(',')[0] : [])),
        falls: headsUps.filter(({ billId }) => !billId).length,
      },
      { ...expected, bills: [...expected.bills] },
    );
    seen.bills += expected.bills.size;
    seen.falls += expected.falls;
    await me.call('DELETE', '/me');
  });
  await fc.assert(property, { ...SEEDED, numRuns: 5, unbiased: true, endOnFailure: true });
  assert.ok(seen.bills > 1 && seen.falls > 1, 'the runs met too few heads-ups to show anything');
});

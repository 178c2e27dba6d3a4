import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { shiftDay } from '../../core/days';
import { PAY_OFFER_ID, type Suggestions } from '../../core/finding/api';
import { choicesOf, totalAfter } from '../../core/finding/choices';
import { every, monthly } from '../../core/finding/testing/builders';
import { generateHousehold } from '../../core/testing/household';
import { EVERYDAY_ACCOUNTS, type ScriptedAccounts, type ScriptedBank } from '../testing/scriptedBank';
import { startStandIn } from '../testing/standIn';
import { eventually } from '../testing/time';
import { live } from '../testing/living';

function repeat(bank: ScriptedBank, account: string, cents: number | number[], merchant: string, dates: string[]) {
  dates.forEach((date, index) =>
    bank.add(account, [cents].flat().at(index) ?? Number(cents), merchant, { date, past: true }),
  );
}

function aLife(pine: ScriptedBank) {
  repeat(pine, 'checking', -1100_00, 'Oakwood Properties', [...monthly('01'), '2027-03-01']);
  repeat(pine, 'checking', [-131_20, -151_77, -118_05], 'Glow Electric', monthly('18'));
  repeat(pine, 'card', -15_49, 'Reel Stream', monthly('22'));
  repeat(pine, 'checking', 1290_10, 'Alder Payroll', every(14, 4, '2027-03-05'));
}

async function scene(t: TestContext, history: (pine: ScriptedBank) => void = aLife, accounts?: ScriptedAccounts) {
  const server = await startStandIn();
  t.after(server.stop);
  const { me, pine } = await server.linkedMember({ history, accounts });
  const suggestions = () => me.call<Suggestions>('GET', '/bills/suggestions');
  const offered = async () => (await suggestions()).items.map(({ name }) => name);
  const idOf = async (name: string) => (await suggestions()).items.find((item) => item.name === name)!.id;
  const answer = (how: 'accept' | 'dismiss', ids: string[], more = {}) =>
    me.call('POST', `/bills/suggestions/${how}`, { ids, ...more });
  const on = (day: string) => server.moveClock(`${day}T18:00:00Z`);
  return { server, me, pine, suggestions, offered, idOf, answer, on };
}

test('accepting makes the previewed number, once however often it is sent, and saves the pay', async (t) => {
  const { me, answer } = await scene(
    t,
    (pine) => (aLife(pine), repeat(pine, 'checking', -45_00, 'Wren Mobile', monthly('05'))),
  );
  const before = await me.snapshot();
  assert.deepEqual([before.offers.totalCents, before.smartBalance?.billsCents], [1100_00 + 151_77 + 45_00 + 15_49, 0]);
  const ids = [...before.offers.bills.map(({ id }) => id), PAY_OFFER_ID];
  await Promise.all([answer('accept', ids), answer('accept', ids)]);

  const { bills, offers, settings, smartBalance } = await me.snapshot();
  assert.equal(smartBalance?.totalCents, totalAfter(choicesOf(before.offers, {}), before, before.today));
  // The phone bill of March 5 has not left, so it counts beside April's.
  assert.equal(smartBalance?.billsCents, before.offers.totalCents + 45_00);
  assert.deepEqual([bills.length, bills.every(({ payee }) => payee), offers.bills, offers.pay], [4, true, [], null]);
  assert.deepEqual(settings.payday, { date: '2027-03-19', every: 'twoWeeks', amountCents: 1290_10 });
});

test('a name and an amount can be changed on the way, and bad input is refused whole', async (t) => {
  const { me, idOf, answer } = await scene(t);
  const id = await idOf('Oakwood Properties');
  for (const body of [
    {},
    { ids: id },
    { ids: [7] },
    { ids: [id], changes: [{ id, name: ' ' }] },
    { ids: [id], changes: [{ id, amountCents: 0 }] },
  ]) {
    await me.refused(400, 'POST', '/bills/suggestions/accept', body);
  }
  await answer('accept', [id, 'unknown'], { changes: [{ id, name: 'Rent', amountCents: 1150_00 }] });
  const { bills } = await me.snapshot();
  assert.deepEqual(
    bills.map(({ name, amountCents, payee }) => [name, amountCents, payee]),
    [['Rent', 1150_00, 'Oakwood Properties']],
  );
});

test('one member cannot answer another’s offers', async (t) => {
  const { server, idOf, offered } = await scene(t);
  const other = await server.newMember();
  for (const how of ['accept', 'dismiss'])
    await other.call('POST', `/bills/suggestions/${how}`, { ids: [await idOf('Reel Stream')] });
  assert.deepEqual([(await other.snapshot()).bills, (await offered()).length], [[], 3]);
});

test('an offer keeps its id, and a dismissal lasts, through a new price and a new link', async (t) => {
  const { server, me, pine, idOf, offered, answer, on, suggestions } = await scene(t);
  const power = await idOf('Glow Electric');
  await answer('dismiss', [await idOf('Reel Stream'), PAY_OFFER_ID]);
  on('2027-03-22');
  pine.add('card', -17_99, 'Reel Stream');
  pine.add('checking', -99_00, 'Glow Electric', { date: '2027-03-18' });
  await server.sync(pine);
  assert.equal(await idOf('Glow Electric'), power);

  await me.call('DELETE', `/institutions/${(await me.snapshot()).institutions[0]!.id}`);
  assert.deepEqual(await offered(), []);
  await server.link(me, pine);
  assert.deepEqual([await offered(), (await suggestions()).pay], [['Oakwood Properties', 'Glow Electric'], null]);
});

test('a second bill at a dismissed payee is offered as soon as it shows', async (t) => {
  const { server, me, pine, idOf, answer } = await scene(t, (bank) => {
    repeat(bank, 'card', -2_99, 'Pear', monthly('22'));
    repeat(bank, 'card', -10_99, 'Pear', ['2027-02-10']);
  });
  await answer('dismiss', [await idOf('Pear')]);
  pine.add('card', -10_99, 'Pear');
  await server.sync(pine);
  assert.deepEqual(
    (await me.snapshot()).offers.bills.map(({ amountCents }) => amountCents),
    [10_99],
  );
});

test('an offer lapses when its payments stop, with no sync to say so', async (t) => {
  const { me, on } = await scene(t, (pine) => repeat(pine, 'card', -29_00, 'Fern Gym', monthly('22')));
  assert.equal((await me.snapshot()).offers.bills.length, 1);
  on('2027-04-08');
  assert.deepEqual((await me.snapshot()).offers.bills, []);
});

test('a bill that was said to have stopped is offered again only if it is paid again', async (t) => {
  const { server, me, pine, idOf, offered, answer, on } = await scene(t, (bank) =>
    repeat(bank, 'card', -29_00, 'Fern Gym', monthly('02')),
  );
  const id = await idOf('Fern Gym');
  await answer('accept', [id]);
  await me.call('PUT', `/bills/${id}/occurrences/2027-03-02`, { decision: 'stopped' });
  assert.deepEqual(await offered(), []);

  on('2027-04-02');
  pine.add('card', -29_00, 'Fern Gym');
  await server.sync(pine);
  await answer('accept', [await idOf('Fern Gym')]);
  assert.deepEqual([await offered(), (await me.snapshot()).smartBalance?.billsCents], [[], 29_00]);
});

test('a typed bill that fits is joined to its payee, and one that only shares a day is not', async (t) => {
  const { me, offered } = await scene(t);
  await me.call('POST', '/bills', { name: 'Power', amountCents: 140_00, dueDay: 17 });
  await me.call('POST', '/bills', { name: 'Piano lessons', amountCents: 18_00, dueDay: 22 });
  const payees = Object.fromEntries((await me.snapshot()).bills.map(({ name, payee }) => [name, payee]));
  assert.deepEqual(payees, { Power: 'Glow Electric', 'Piano lessons': null });
  assert.deepEqual(await offered(), ['Oakwood Properties', 'Reel Stream']);
});

test('equal checks are offered with no payee, and not again once they are a bill', async (t) => {
  const { me, idOf, offered, answer } = await scene(t, (pine) =>
    monthly('15').forEach((date, n) => pine.add('checking', -800_00, `CHECK 104${n}`, { date, past: true })),
  );
  await answer('accept', [await idOf('CHECK 1042')]);
  const { bills, smartBalance } = await me.snapshot();
  assert.deepEqual([bills[0]?.payee, smartBalance?.billsCents, await offered()], [null, 800_00, []]);
});

test('only money that leaves the number is offered', async (t) => {
  const accounts: ScriptedAccounts = {
    ...EVERYDAY_ACCOUNTS,
    joint: { name: 'Joint Checking', type: 'checking', balanceCents: 500_00, mask: '3306' },
    savings: { name: 'Rainy Day', type: 'savings', balanceCents: 900_00, mask: '1958' },
  };
  const { me, offered, suggestions } = await scene(
    t,
    (pine) => {
      const moves = [
        ['card', 250_00, 'Maple Card Payment', 'Payment Received'],
        ['joint', 300_00, 'Online Transfer to 3306', 'Online Transfer from 4821'],
        ['savings', 200_00, 'Online Transfer to 1958', 'Online Transfer from 4821'],
      ] as const;
      for (const [to, cents, out, into] of moves) {
        repeat(pine, 'checking', -cents, out, monthly('20'));
        repeat(pine, to, cents, into, monthly('20'));
      }
    },
    accounts,
  );
  assert.deepEqual([await offered(), (await suggestions()).pay], [['Online Transfer to 1958'], null]);

  const card = (await me.snapshot()).accounts.find(({ type }) => type === 'creditCard')!;
  await me.call('PATCH', `/accounts/${card.id}`, { carriedCents: 300_00 });
  const [payment] = (await suggestions()).items;
  assert.deepEqual([payment?.name, payment?.paysCardId], ['Maple Card Payment', card.id]);
});

test('a long history is looked through after its sync, and then after each later one', async (t) => {
  const { server, me, pine } = await scene(t, (bank) => {
    for (let n = 0; n < 1200; n++)
      bank.add('card', -(300 + n), 'Juniper Cafe', { date: shiftDay('2027-03-09', -(n % 300)), past: true });
    aLife(bank);
    repeat(bank, 'card', -9_99, 'Songbird Music', ['2027-02-10']);
  });
  const counted = (count: number) =>
    eventually(async () => {
      const { bills, looking } = (await me.snapshot()).offers;
      assert.deepEqual([bills.length, looking], [count, false]);
    });
  await counted(3);
  pine.add('card', -9_99, 'Songbird Music');
  await server.sync(pine);
  server.moveClock('2027-03-10T18:05:00Z');
  await counted(4);
});

test('over two months, a member who accepts the offers has a number within 5% of their bills', async () => {
  const household = generateHousehold(5, { days: 460, purchasesADay: 0.3 });
  let [errorCents, billsCents] = [0, 0];
  for await (const { snapshot, trueCents } of live(household, shiftDay(household.lastDay, -60))) {
    errorCents += Math.abs(trueCents - snapshot.smartBalance!.billsCents);
    billsCents += trueCents;
  }
  assert.ok(billsCents > 0 && errorCents * 20 <= billsCents, `${errorCents} of ${billsCents}`);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import { SEEDED } from '../testing/seeded';
import { dateOfTurn, type Rhythm } from './schedule';
import { Scene } from './testing/scene';

test('"Not this one" holds for every occurrence, undoes what the payment taught, and can be taken back', () => {
  const scene = new Scene().add('Cedar Rent', 800, 28).on('04-02');
  const wrong = scene.pay('Cedar Electronics', 799);
  scene.say('notThisOne', '03-28', wrong);
  assert.deepEqual([scene.toPay('04-30').length, scene.bill.payee, scene.asks], [2, null, []]);
  assert.deepEqual(scene.say('auto', '03-28', wrong).toPay('04-30'), ['04-28 due 800']);

  const risen = Scene.paying('Reel Stream', 15.49, 11);
  assert.equal(risen.say('notThisOne', '03-11', risen.pay('Reel Stream', 17.99)).amount, 15.49);
});

test('undoing a payment that was named by mistake also frees the purchases at that shop', () => {
  const scene = new Scene().add('Rent', 800, 12).on('04-12');
  const [mistake] = [scene.pay('Birch Books', 700, { date: '03-12' }), scene.pay('Birch Books', 30)];
  assert.deepEqual(scene.say('paid', '03-12', mistake).toPay('04-30'), ['04-12 waiting 770']);
  assert.deepEqual(scene.say('unpaid', '03-12').toPay('04-30'), ['03-12 waiting 800', '04-12 waiting 800']);
});

test('one marked paid still takes its late payment, and leaves the next month’s alone', () => {
  const after = (day: string) => {
    const scene = Scene.paying('Cedar Rent', 800, 25).say('paid', '03-25');
    scene.on(day).pay('Cedar Rent', 800);
    return scene.toPay('04-30');
  };
  assert.deepEqual([after('04-05'), after('04-24')], [['04-25 due 800'], []]);
});

test('a tie is judged again when its amount changes, unless the member made it', () => {
  const scene = new Scene().add('Phone', 45, 12);
  const hold = scene.pay('Birch Books', 45);
  assert.deepEqual(scene.amend(hold, 54).toPay(), ['03-12 due 45']);
  assert.deepEqual(scene.say('paid', '03-12', scene.rows[0]).amend(hold, 45.2).toPay(), []);
});

test('a new schedule keeps what is paid paid, and hands no payment to the next', () => {
  const paid = (when: Parameters<Scene['add']>[2]) => {
    const scene = new Scene().add('Loan', 400, when);
    scene.pay('Loan', 400);
    return scene;
  };
  assert.deepEqual(paid(12).edit({ dueDay: 28 }).toPay('04-30'), ['04-28 due 400']);
  assert.deepEqual(
    paid(26)
      .edit({ schedule: { every: 'threeMonths', from: '2027-04-01' } })
      .toPay('04-30'),
    ['04-01 due 400'],
  );
  const weekly = paid({ every: 'week', from: '2027-03-12' });
  assert.deepEqual(weekly.edit({ schedule: { every: 'week', from: '2027-03-13' } }).toPay('03-21'), ['03-20 due 400']);
  const once = paid({ every: 'once', from: '2027-03-12' });
  assert.deepEqual(once.edit({ schedule: { every: 'once', from: '2027-05-01' } }).toPay('12-31'), []);
});

test('a whole bill can be sent back with only its due day changed, or nothing', () => {
  const monthly = new Scene().add('Rent', 800, 20);
  const weekly = new Scene().add('Care', 95, { every: 'week', from: '2027-03-12' });
  assert.equal(monthly.edit({ ...monthly.bill, dueDay: 25 }).bill.dueDay, 25);
  assert.equal(weekly.edit({ name: 'Acorns', dueDay: 12 }).bill.schedule.every, 'week');
});

test('what was waiting goes on waiting after a new due day', () => {
  const scene = new Scene().add('Rent', 800, 20).on('04-22').say('paid', '03-20');
  assert.deepEqual(scene.edit({ dueDay: 3 }).toPay('04-30'), ['04-03 waiting 800']);
});

test('a bill made from a payment has its payee and is paid by it, whatever it is called', () => {
  const scene = new Scene();
  const payment = scene.put('OAKWOOD PROP ACH 0309', 800, { date: '03-09' });
  scene.add('Home', 850, 12, {}, [payment]);
  assert.deepEqual([scene.bill.payee, scene.toPay('04-30')], ['Oakwood Prop', ['04-12 due 850']]);
});

const FAR = '2028-12-31';
const lives = fc.record({
  every: fc.constantFrom<Rhythm>('week', 'twoWeeks', 'month', 'threeMonths'),
  start: fc.integer({ min: 4, max: 40 }),
  dollars: fc.integer({ min: 20, max: 2000 }),
  merchant: fc.constantFrom('Cedar Rent', 'OAKWOOD PROP ACH 0115', 'CHECK 1042'),
  slips: fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1, maxLength: 4 }),
});

/** Pays each occurrence in turn, a few days either side, and calls `around` with the paying. */
function live(
  life: typeof lives extends fc.Arbitrary<infer Life> ? Life : never,
  around = (_: Scene, pay: () => unknown) => void pay(),
) {
  const scene = new Scene();
  const schedule = { every: life.every, from: shiftDay(scene.today, life.start) };
  scene.add('Cedar Rent', life.dollars, schedule);
  life.slips.forEach((slip, turn) => {
    scene.on(shiftDay(dateOfTurn(schedule, turn), slip));
    around(scene, () => scene.pay(life.merchant, life.dollars));
  });
  return scene;
}

test('paying a bill takes off what is set aside exactly what it takes off checking', () => {
  fc.assert(
    fc.property(lives, (life) => {
      live(life, (scene, pay) => {
        const before = scene.setAside(FAR, true);
        pay();
        assert.equal(before - scene.setAside(FAR, true), life.dollars);
      });
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('editing a paid bill leaves as many occurrences paid, and none waiting', () => {
  const changes = fc.record(
    {
      name: fc.constantFrom('Home', 'Oakwood'),
      amountCents: fc.integer({ min: 1, max: 300_000 }),
      accountId: fc.constantFrom('card', null),
      varies: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(lives, changes, fc.integer({ min: -3, max: 3 }), (life, change, shift) => {
      const scene = live(life);
      const { schedule, dueDay } = scene.bill;
      const paid = () => scene.book.occurrences.filter(({ paidBy, part }) => paidBy && !part).length;
      const moved =
        life.every === 'month'
          ? { dueDay: ((dueDay + shift * 5 + 30) % 31) + 1 }
          : { schedule: { ...schedule, from: shiftDay(schedule.from, shift) } };
      const next = dateOfTurn(scene.edit({ ...change, ...moved }).bill.schedule, life.slips.length);
      assert.equal(paid(), life.slips.length);
      assert.deepEqual(
        scene.toPay(next).map((line) => line.slice(0, 5)),
        [next.slice(5)],
      );
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

const untidyRows = fc.array(
  fc.record({
    merchant: fc.constantFrom('Cedar Rent', 'Tune Box', 'CHECK 7', 'Corner Grocer', 'RETURNED ITEM'),
    dollars: fc.constantFrom(800, 400, 850, 1600, 15, 17, 61),
    gap: fc.integer({ min: 0, max: 12 }),
    says: fc.constantFrom(null, null, null, 'notThisOne' as const, 'paid' as const),
  }),
  { maxLength: 14 },
);

function untidy(rows: typeof untidyRows extends fc.Arbitrary<infer Rows> ? Rows : never) {
  const scene = Scene.paying('Cedar Rent', 800, 15).add('Music', 15, { every: 'twoWeeks', from: '2027-03-12' });
  for (const { merchant, dollars, gap, says } of rows) {
    const credit = merchant === 'RETURNED ITEM';
    const row = scene.on(shiftDay(scene.today, gap)).pay(merchant, credit ? -dollars : dollars);
    if (says && !credit) scene.say(says, `${scene.today.slice(0, 8)}15`, row);
  }
  return scene;
}

test('removing a bank and linking it again moves nothing', () => {
  fc.assert(
    fc.property(untidyRows, (rows) => {
      const scene = untidy(rows);
      const state = () => [
        scene.toPay('12-31'),
        scene.toPay('12-31', 'Music'),
        scene.book.bills.map(({ payee }) => payee),
      ];
      const before = state();
      const linkAgain = scene.removeBank();
      assert.deepEqual(state(), before);
      linkAgain();
      assert.deepEqual(state(), before);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('no transaction pays more than its amount, and matching again changes nothing', () => {
  fc.assert(
    fc.property(untidyRows, (rows) => {
      const scene = untidy(rows);
      const paying = scene.records.flatMap(({ ties }) => ties.filter(({ role }) => role === 'pays'));
      for (const ties of groupBy(paying, ({ payment }) => payment.id!).values()) {
        assert.ok(sumCents(ties, ({ cents }) => cents) <= -ties[0]!.payment.amountCents);
      }
      const { book } = scene;
      assert.deepEqual(scene.match().book, book);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

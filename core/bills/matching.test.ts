import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Scene } from './testing/scene';

test('amount alone pays within one percent, on the bill’s account and in its range', () => {
  const pays = (dollars: number, more = {}, today = '03-30') => {
    const scene = new Scene().on('03-01').add('Rent', 800, 15).on(today);
    scene.pay('CHECK 1042', dollars, { date: '03-15', ...more });
    return scene.toPay().length === 0;
  };
  assert.deepEqual(
    [808, 792, 808.01, 791.99].map((dollars) => pays(dollars)),
    [true, true, false, false],
  );
  assert.deepEqual(
    ['03-01', '03-25', '02-28', '03-26'].map((date) => pays(800, { date })),
    [true, true, false, false],
  );
  assert.deepEqual([pays(800, { accountId: 'card' }), pays(800, { category: 'shops' })], [false, false]);
});

test('a weekly bill takes three days either side, and a fortnightly one seven', () => {
  const after = (every: 'week' | 'twoWeeks', date: string) => {
    const scene = new Scene().add('Care', 95, { every, from: '2027-03-19', through: '2027-03-19' });
    scene.on(date).pay('CHECK 7', 95);
    return scene.toPay().length;
  };
  assert.deepEqual(
    ['03-15', '03-16', '03-22', '03-23'].map((date) => after('week', date)),
    [1, 0, 0, 1],
  );
  assert.deepEqual(
    ['03-11', '03-12', '03-26', '03-27'].map((date) => after('twoWeeks', date)),
    [1, 0, 0, 1],
  );
});

test('a usual shop does not pay by amount, but checks and a weekly bill’s own payments are no habit', () => {
  const shop = new Scene().history('Corner Grocer', [61, 23, 38], ['02-10', '02-17', '02-25']).add('Phone', 45, 20);
  shop.pay('Corner Grocer', 45);
  assert.deepEqual(shop.toPay(), ['03-20 due 45']);

  const checks = new Scene().history('CHECK 1001', [61, 23, 38], ['02-10', '02-17', '02-25']).add('Rent', 800, 15);
  checks.pay('CHECK 1004', 800);
  assert.deepEqual([checks.toPay(), checks.bill.payee], [[], null]);

  const weekly = new Scene().history('Little Acorns', 95, ['02-08', '02-15', '02-22', '03-01', '03-08']);
  assert.equal(weekly.add('Daycare', 95, { every: 'week', from: '2027-03-15' }).bill.payee, 'Little Acorns');
});

test('a short name counts whole, with no account', () => {
  const scene = new Scene().add('AT&T', 80, 15, { accountId: null });
  scene.pay('ATT*BILL PAYMENT 8812', 80, { accountId: 'card' });
  assert.deepEqual(scene.toPay(), []);
});

test('two in a row teach the payee, also with no account or among purchases, but a daily coffee does not', () => {
  const months = ['01-15', '02-16'];
  const payeeOf = (scene: Scene, dollars: number, accountId: string | null = 'checking') =>
    scene.add('Mine', dollars, 15, { accountId }).bill.payee;
  assert.equal(payeeOf(new Scene().history('OAKWOOD PROP ACH 0115 REF 88123', 800, months), 800, null), 'Oakwood Prop');
  assert.equal(payeeOf(new Scene().history('Oakwood', 800, ['2026-12-15', '02-15']), 800), null);
  assert.equal(payeeOf(new Scene().history('Venmo', 800, months), 800), null);
  const store = new Scene()
    .history('Yarrow', [31, 8, 54], ['01-20', '02-01', '02-20'])
    .history('Yarrow', 14.99, months);
  assert.equal(payeeOf(store, 14.99), 'Yarrow');
  const cafe = new Scene().history('Juniper Cafe', 4.75, [
    '01-13',
    '01-15',
    '01-28',
    '02-03',
    '02-15',
    '02-17',
    '03-09',
  ]);
  assert.deepEqual([payeeOf(cafe, 4.75), cafe.toPay()], [null, ['03-15 due 4.75']]);
});

test('a tie by amount gives way to one by name, for the occurrence and for the transaction', () => {
  const scene = new Scene().add('Cedar Rent', 800, 28);
  const television = scene.on('03-20').pay('Harbor Electronics', 800);
  scene.on('04-02').pay('Cedar Rent', 800);
  assert.deepEqual([scene.toPay('04-30'), scene.bill.payee], [['04-28 due 800'], 'Cedar Rent']);
  assert.ok(!scene.book.occurrences.some(({ paidBy }) => paidBy?.id === television.id));

  const two = new Scene().add('Phone', 45, 12);
  two.pay('Tune Box', 45);
  assert.deepEqual(two.add('Tune Box', 45, 20).toPay(), ['03-12 due 45']);
});

test('a payment to the payee pays the oldest waiting occurrence, or the next within two weeks', () => {
  const after = (day: string) => {
    const scene = Scene.paying('Cedar Rent', 800, 1);
    scene.pay('Cedar Rent', 800, { date: '03-01' });
    scene.on(day).pay('Cedar Rent', 800, { accountId: 'card' });
    return scene.toPay('05-01').map((line) => line.slice(0, 5));
  };
  assert.deepEqual(
    [after('03-17'), after('03-18'), after('04-12'), after('05-01')],
    [['04-01', '05-01'], ['05-01'], ['05-01'], ['05-01']],
  );
});

test('payments that arrive together are judged each as of its own date', () => {
  const scene = Scene.paying('Cedar Rent', 800, 15).on('04-16');
  scene.history('Cedar Rent', [850, 400, 400], ['04-15', '03-14', '03-20']);
  assert.deepEqual([scene.toPay('05-31'), scene.amount], [['05-15 due 850'], 850]);
});

test('a gap in the history, or a habit of paying early, does not shift the payments', () => {
  const gap = new Scene().history('Fern Gym', 29, ['2026-12-05', '02-05', '03-05']).add('Fern Gym', 29, 5);
  const early = new Scene().history('Loan', 524, ['2026-12-07', '01-07', '02-07', '03-08']).add('Loan', 524, 25);
  const late = new Scene().history('Brook Water', 60, ['01-25', '03-08']).add('Brook Water', 60, 25);
  assert.deepEqual([gap.toPay(), early.toPay(), late.toPay()], [[], [], ['03-25 due 60']]);
});

test('parts add up and change no amount, and the member can say that one was all', () => {
  const scene = Scene.paying('Cedar Rent', 800, 15);
  const half = scene.pay('Cedar Rent', 400);
  assert.deepEqual([scene.toPay(), scene.asks], [['03-15 due 400'], ['part']]);
  assert.deepEqual([scene.say('part', '03-15', half).asks, scene.say('paid', '03-15', half).toPay()], [[], []]);
  scene.say('unpaid', '03-15').on('03-28').pay('Cedar Rent', 400);
  assert.deepEqual([scene.toPay('04-30'), scene.asks, scene.bill.varies], [['04-15 due 800'], [], false]);
});

test('next month’s whole payment is not swallowed by what is left of this one', () => {
  const scene = Scene.paying('Cedar Rent', 800, 15);
  scene.pay('Cedar Rent', 600);
  scene.on('04-15').pay('Cedar Rent', 800);
  assert.deepEqual(scene.toPay('04-30'), ['03-15 waiting 200']);
});

test('a multiple pays that many if so many are in reach, and is otherwise asked about', () => {
  const two = Scene.paying('Cedar Rent', 800, 15).on('04-05');
  two.pay('Cedar Rent', 1600);
  assert.deepEqual([two.toPay('05-31'), two.asks], [['05-15 due 800'], []]);

  const one = Scene.paying('Cedar Rent', 800, 15);
  one.pay('Cedar Rent', 1600);
  assert.deepEqual([one.toPay('04-30'), one.asks], [['04-15 due 1600'], ['priceJump']]);
  assert.deepEqual([one.say('onlyOnce', '03-15').toPay('04-30'), one.asks], [['04-15 due 800'], []]);
});

test('a new price is told for two weeks, and one that arrived before the amount was typed changes nothing', () => {
  const scene = Scene.paying('Reel Stream', 15.49, 11);
  scene.pay('Reel Stream', 17.99);
  assert.deepEqual([scene.amount, scene.asks, scene.on('03-25').asks], [17.99, ['newPrice'], []]);
  assert.deepEqual([scene.edit({ amountCents: 1600 }).amount, scene.toPay()], [16, []]);

  const typedLater = new Scene()
    .history('Reel Stream', [15.49, 17.99], ['02-09', '03-09'])
    .add('Reel Stream', 15.49, 9);
  assert.deepEqual([typedLater.amount, typedLater.toPay()], [15.49, []]);
});

test('another amount is only a question when it is over five days early', () => {
  const scene = Scene.paying('Cedar Rent', 800, 16);
  const early = scene.pay('Cedar Rent', 850);
  assert.deepEqual([scene.toPay(), scene.asks], [['03-16 due 800'], ['likely']]);
  assert.deepEqual([scene.say('paid', '03-16', early).toPay('04-30'), scene.asks], [['04-16 due 850'], ['newPrice']]);
});

test('another amount pays nothing where the payee is also paid for other things', () => {
  const others: ((scene: Scene) => unknown)[] = [
    (scene) => scene.history('Cedar Rent', [31, 8, 54], ['01-20', '02-01', '02-27']),
    (scene) => scene.history('Cedar Rent', 60, ['01-28', '02-28']),
    (scene) => scene.history('Cedar Rent', 60, ['02-28']).add('Cedar parking', 60, 28),
  ];
  for (const other of others) {
    const scene = Scene.paying('Cedar Rent', 800, 15);
    other(scene);
    scene.on('03-13').pay('Cedar Rent', 850);
    assert.deepEqual([scene.toPay(), scene.asks], [['03-15 due 800'], ['likely']]);
  }
});

test('a bill that varies takes the outflow nearest its date, from a quarter up, and asks nothing', () => {
  const scene = new Scene().history('Glow Electric', [180, 151.77, 140], ['2026-12-12', '01-12', '02-12']);
  scene.add('Glow Electric', 140, 12, { varies: true }).pay('Glow Electric', 44.99);
  assert.deepEqual(scene.toPay(), ['03-12 due 180']);
  scene.on('03-14').history('Glow Electric', [160, 71.3], ['03-09', '03-13']);
  assert.deepEqual([scene.amount, scene.asks], [151.77, []]);
  assert.deepEqual(
    [scene.edit({ amountCents: 90_00 }).amount, scene.edit({ amountCents: 200_00 }).amount],
    [151.77, 200],
  );
  scene.on('04-12').pay('Glow Electric', 80);
  assert.equal(scene.amount, 140);
});

test('three payments in a row that are each off start a bill varying, until the member says it does not', () => {
  const scene = Scene.paying('Glow Electric', 140, 12);
  const after = (day: string, dollars: number) => (
    scene.on(day).pay('Glow Electric', dollars),
    [scene.bill.varies, scene.amount]
  );
  assert.deepEqual(
    [after('03-12', 151), after('04-12', 165), after('05-12', 110)],
    [
      [false, 151],
      [false, 165],
      [true, 165],
    ],
  );
  assert.deepEqual([scene.toPay('05-31'), scene.asks], [[], []]);
  assert.deepEqual([scene.edit({ varies: false }).bill.varies, scene.amount], [false, 165]);
});

test('a larger payment to a card that is being paid down never changes the bill', () => {
  const scene = new Scene().add('Plan', 120, 15, { paysCardId: 'card' });
  scene.accounts[1]!.carriedCents = 4000_00;
  scene.pay('EPAY 5512', 170, { toAccountId: 'card' });
  assert.deepEqual([scene.toPay('04-30'), scene.asks], [['04-15 due 120'], []]);
});

test('a payment that comes back pays nothing and says so, also when both arrive together', () => {
  for (const text of ['RETURNED ITEM', 'Cedar Rent']) {
    const scene = Scene.paying('Cedar Rent', 800, 15);
    scene.put('Cedar Rent', 800);
    if (text === 'Cedar Rent') scene.match();
    const credit = scene.on('03-20').pay(text, -800);
    assert.deepEqual([scene.toPay(), scene.asks], [['03-15 waiting 800'], ['returned']]);
    assert.deepEqual([scene.say('returnSeen', '03-15').asks, scene.release(credit).toPay()], [[], []]);
  }
});

test('no other credit brings a payment back', () => {
  const credits = [{ date: '03-21' }, { accountId: 'card' }, { amountCents: 799_00 }, { merchant: 'Alder Payroll' }];
  for (const credit of credits) {
    const scene = Scene.paying('Cedar Rent', 800, 15);
    scene.pay('Cedar Rent', 800);
    scene.on('03-21').pay('Cedar Rent', -800, { date: '03-12', ...credit });
    assert.deepEqual(scene.toPay(), [], JSON.stringify(credit));
  }
});

test('the refund of a double charge leaves the bill paid', () => {
  const scene = Scene.paying('Cedar Rent', 800, 15);
  scene.pay('Cedar Rent', 800);
  scene.on('03-11').pay('Cedar Rent', 800);
  scene.on('03-13').pay('Cedar Rent', -800);
  assert.deepEqual([scene.toPay(), scene.asks], [[], []]);
});

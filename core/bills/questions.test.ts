import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Scene } from './testing/scene';

test('an unpaid bill waits 35 days, and is subtracted if it has a payee or the member asks', () => {
  const known = Scene.paying('Cedar Rent', 800, 12, {});
  const typed = new Scene().add('Rent', 800, 12);
  assert.deepEqual(
    [known.on('03-23').setAside(), typed.on('03-23').setAside(), typed.setAside('03-31', true)],
    [800, 0, 800],
  );
  assert.deepEqual([typed.on('04-16').toPay(), typed.on('04-17').toPay()], [['03-12 waiting 800'], []]);
});

test('one due before the bill was added waits only if its payee was paid for the one before', () => {
  assert.deepEqual(Scene.paying('Cedar Rent', 800, 5).toPay(), ['03-05 waiting 800']);
  assert.deepEqual(new Scene().history('Cedar Rent', 800, ['01-05']).add('Cedar Rent', 800, 5).toPay(), []);
  assert.deepEqual(new Scene().history('CHECK 9', 800, ['02-05']).add('Rent', 800, 5).toPay(), []);
});

test('after ten days of waiting it asks, and goes on asking until it is answered', () => {
  const scene = new Scene().add('Dentist', 200, { every: 'once', from: '2027-03-12' });
  assert.deepEqual(
    ['03-21', '03-22', '09-01'].map((day) => scene.on(day).asks),
    [[], ['overdue'], ['overdue']],
  );
  scene.on('03-22').say('notYet', '03-12');
  assert.deepEqual(
    [scene.on('03-31').asks, scene.on('04-01').asks, scene.say('skipped', '03-12').asks],
    [[], ['overdue'], []],
  );
});

test('a bill that stays one payment behind is asked about, though no one occurrence waits ten days', () => {
  const scene = new Scene().add('Little Acorns', 95, { every: 'week', from: '2027-03-15' });
  scene.on('03-22').pay('Little Acorns', 95, { date: '03-22' });
  assert.deepEqual(
    [scene.toPay('03-28'), scene.on('03-24').asks, scene.on('03-25').asks],
    [['03-22 waiting 95'], [], ['overdue']],
  );
});

test('"stopped" ends a bill at its last paid occurrence', () => {
  const scene = Scene.paying('Fern Gym', 29, 12);
  scene.pay('Fern Gym', 29);
  scene.on('04-25').say('stopped', '04-12');
  assert.deepEqual([scene.bill.schedule.through, scene.toPay('12-31'), scene.asks], ['2027-03-12', [], []]);
  assert.deepEqual(new Scene().add('Gym', 29, 12).on('03-25').say('stopped', '03-12').toPay('12-31'), []);
});

test('it asks about a payment in the bill’s name, or of its exact amount near its date from any account', () => {
  const asks = (merchant: string, dollars: number, more = {}) => {
    const scene = new Scene().add('Glow Electric', 90, 13);
    scene.pay(merchant, dollars, more);
    return scene.asks.length > 0;
  };
  const savings = { accountId: 'savings' };
  assert.deepEqual([asks('Glow Electric Co', 97.4), asks('Withdrawal', 90, savings)], [true, true]);
  assert.deepEqual(
    [asks('Withdrawal', 90.01, savings), asks('Withdrawal', 90, { ...savings, date: '03-09' })],
    [false, false],
  );
});

test('it does not ask about shopping that shares a word with a bill', () => {
  const card = new Scene().add('Maple Card payment', 250, 12, { paysCardId: 'card' });
  card
    .history('JUNIPER CAFE MAPLE CARD 4821', [4.75, 250], ['03-09', '03-10'], { accountId: 'card' })
    .pay('Maple Cafe', 190);
  const phone = Scene.paying('Finch Wireless', 96, 12);
  phone.pay('Finch Goods', 107);
  assert.deepEqual([card.asks, card.toPay(), phone.asks], [[], ['03-12 due 250'], []]);
});

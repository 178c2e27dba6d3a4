import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Scene } from './testing/scene';

function isPaid(payee: string, merchant: string, dollars: number, day = '03-12'): boolean {
  const scene = Scene.paying(payee, 10, 12).on(day);
  scene.pay(merchant, dollars);
  return scene.records[0]!.ties.some(({ role, dueDate }) => role === 'pays' && dueDate === '2027-03-12');
}

test('a purchase at a business that shares only the payee’s first word pays nothing', () => {
  assert.ok(!isPaid('Uber One', 'Uber', 23.4));
  assert.ok(!isPaid('Uber One', 'Uber', 6));
  assert.ok(!isPaid('Uber One', 'Uber', 11, '03-20'));
  assert.ok(!isPaid('Apple', 'Apple Valley Diner', 31));
});

test('a name that is cut short still pays at the usual amount, or on the day at a likely new price', () => {
  assert.ok(isPaid('Oakwood Properties', 'OAKWOOD', 10, '03-24'));
  assert.ok(isPaid('Oakwood Properties', 'OAKWOOD', 11));
  assert.ok(isPaid('Oakwood Properties', 'OAKWOOD PROP', 14, '03-24'));
});

test('a bank that drops the hyphen from a name still names the bill', () => {
  const scene = new Scene().add('T-Mobile', 80, 15, { accountId: null });
  scene.pay('TMOBILE*AUTO PAY', 80);
  assert.deepEqual(scene.toPay(), []);
});

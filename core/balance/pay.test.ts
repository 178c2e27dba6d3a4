import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Deposit, Payday } from './api';
import { expectedPay, payOutlook } from './pay';

const FORTNIGHTLY: Payday = { date: '2027-03-05', every: 'twoWeeks', amountCents: 1000_00 };

const deposit = (date: string, amountCents: number, payer: string | null = 'alder'): Deposit => {
  return { accountId: 'checking', date, amountCents, payer, classedAsPay: false };
};
const HISTORY = [deposit('2027-02-19', 1000_00), deposit('2027-03-05', 1000_00)];

const facts = (deposits: Deposit[], payday = FORTNIGHTLY, payConfirmedOn = '2027-03-10') => {
  return { settings: { payday }, deposits, payConfirmedOn };
};
const outlook = (today: string, ...given: Parameters<typeof facts>) => payOutlook(facts(...given), today)!;

test('pay has arrived up to four days early, if it is within a quarter of the amount', () => {
  const nextAfter = (date: string, cents: number) => outlook(date, [deposit(date, cents, null)]).next;
  assert.deepEqual(
    [
      nextAfter('2027-03-15', 750_00),
      nextAfter('2027-03-15', 1250_00),
      nextAfter('2027-03-15', 749_99),
      nextAfter('2027-03-14', 1000_00),
    ],
    ['2027-04-02', '2027-04-02', '2027-03-19', '2027-03-19'],
  );
});

test('any amount from the usual payer is the pay, also where no amount is set, and a friend’s money is not', () => {
  const { amountCents: _, ...unpriced } = FORTNIGHTLY;
  const sam = [deposit('2027-02-19', 30_00, 'sam'), deposit('2027-03-05', 30_00, 'sam')];
  for (const payday of [FORTNIGHTLY, unpriced]) {
    const nextAfter = (payer: string) =>
      outlook('2027-03-17', [...sam, ...HISTORY, deposit('2027-03-17', 400_00, payer)], payday).next;
    assert.deepEqual([nextAfter('alder'), nextAfter('sam')], ['2027-04-02', '2027-03-19']);
  }
});

test('pay that has arrived, or is due today, is not expected', () => {
  const expected = (today: string, deposits: Deposit[]) =>
    expectedPay(facts([...HISTORY, ...deposits]), today, '2027-04-10').map(({ day }) => day);
  assert.deepEqual(expected('2027-03-18', []), ['2027-03-19', '2027-04-02']);
  assert.deepEqual(expected('2027-03-18', [deposit('2027-03-18', 1000_00)]), ['2027-04-02']);
  assert.deepEqual(expected('2027-03-19', []), ['2027-04-02']);
});

test('three days after a payday that fell short, what came is the amount until the member answers', () => {
  const deposits = [...HISTORY, deposit('2027-03-19', 400_00), deposit('2027-03-20', 200_00)];
  assert.equal(outlook('2027-03-21', deposits).amountCents, 1000_00);
  const { amountCents, short } = outlook('2027-03-22', deposits);
  assert.deepEqual([amountCents, short], [600_00, { day: '2027-03-19', amountCents: 600_00 }]);
  assert.equal(outlook('2027-03-22', deposits, FORTNIGHTLY, '2027-03-22').short, null);
  assert.equal(outlook('2027-04-01', [...deposits, deposit('2027-04-01', 1000_00)]).short, null);
});

test('pay that does not come is awaited, then not counted on, and is taken however late it comes', () => {
  assert.equal(outlook('2027-03-21', HISTORY).awaited, '2027-03-19');
  const { awaited, amountCents } = outlook('2027-03-22', HISTORY);
  assert.deepEqual([awaited, amountCents], [null, 0]);
  assert.equal(outlook('2027-03-25', [...HISTORY, deposit('2027-03-25', 1000_00)]).amountCents, 1000_00);
});

test('a payday from before the pay was set raises no question', () => {
  assert.equal(outlook('2027-03-10', []).short, null);
});

test('a payday that was paid stays paid when a larger client appears, and a new client’s larger pay counts', () => {
  const deposits = [...HISTORY, deposit('2027-03-19', 1400_00), deposit('2027-04-02', 3000_00, 'birch')];
  assert.equal(outlook('2027-04-02', [...deposits, deposit('2027-03-05', 3000_00, 'birch')]).short, null);
  assert.equal(outlook('2027-04-06', deposits).short, null);
});

test('a payroll that is new and short is what came, and a friend’s money is not', () => {
  const came = (payer: string) => outlook('2027-03-22', [deposit('2027-03-19', 600_00, payer)]).amountCents;
  assert.deepEqual([came('alder payroll'), came('sam')], [600_00, 0]);
});

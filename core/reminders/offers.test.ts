import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Deposit, Reminder } from './api';
import { offersFor, withLikelyRepayments } from './offers';
import { questionsAmong } from './questions';
import { revised, withDecline } from './reminders';
import { aDeposit, owedFor, paid } from './testing/builders';
import { depositQuestion } from './words';

const dinner = (terms = {}) => owedFor('dinner', 'Lantern Noodles', 60_00, terms);
const offered = (reminders: Reminder[], ...deposits: Deposit[]) =>
  withLikelyRepayments(reminders, deposits).map(({ likelyRepayments }) => likelyRepayments.map(({ id }) => id));
const asked = (reminders: Reminder[], ...deposits: Deposit[]) => questionsAmong(offersFor(reminders, deposits));

test('later deposits in the payer’s name or of the amount owed are asked about, the likeliest first', () => {
  const deposits = [
    aDeposit('Tax Office', 60_00),
    aDeposit('Transfer from SAM', 25_00),
    aDeposit('Sam Rivera', 60_00),
    aDeposit('Samuel’s Bakery', 25_00),
    aDeposit('Sam, earlier', 60_00, { date: '2027-03-09' }),
    aDeposit('Sam, spent', 60_00, { unclaimedCents: 0 }),
    aDeposit('Sam’s payroll', 60_00, { source: 'pay' }),
  ];
  assert.deepEqual(offered([dinner()], ...deposits), [['Sam Rivera', 'Transfer from SAM', 'Tax Office']]);
  assert.deepEqual(offered([revised(dinner(), { repayments: [paid('cash', 70_00)] })], ...deposits), [[]]);
  assert.ok(offered([revised(dinner(), { earliestDate: '2027-03-09' })], ...deposits)[0]!.includes('Sam, earlier'));
});

test('a name counts as a whole word, however short, common or spelled', () => {
  const cases: [string, string, boolean][] = [
    ['Jo', 'ZELLE FROM JO PARK', true],
    ['Jo', 'Zelle from John', false],
    ['Bill', 'Zelle from Bill', true],
    ['May', 'VENMO*MAY LIU', true],
    ['J', 'Zelle from J Park', true],
    ['José', 'ZELLE JOSE4417', true],
    ['O’Neil', 'ZELLE PAT ONEIL', true],
    ['Aunt Sally', 'Zelle from Sally Jones', true],
    ['The team', 'Zelle from The Fergusons', false],
    ['李', 'Zelle 李', true],
    ['.*', 'Zelle from Jo', false],
  ];
  for (const [fromWhom, text, expected] of cases) {
    assert.equal(
      offered([dinner({ fromWhom })], aDeposit(text, 1_00))[0]!.length === 1,
      expected,
      `${fromWhom}: ${text}`,
    );
  }
  assert.deepEqual(offered([dinner()], aDeposit('Zelle', 1_00, { bankText: 'ZELLE FROM SAM LEE' })), [['Zelle']]);
});

test('an amount is offered for two or three shares together, or for all of one payer’s, and not for four', () => {
  const owing = (names: string[]) =>
    names.map((fromWhom, index) => owedFor(`r${index}`, 'Shop', 10 ** index * 100, { fromWhom }));
  const friends = owing(['Al', 'Bo', 'Cy', 'Di']);
  const whose = (reminders: Reminder[], cents: number) =>
    offered(reminders, aDeposit('Cash out', cents)).map(({ length }) => length);
  assert.deepEqual(whose(friends, 101_00), [1, 0, 1, 0]);
  assert.deepEqual(whose(friends, 1110_00), [0, 1, 1, 1]);
  assert.deepEqual(whose(friends, 1111_00), [0, 0, 0, 0]);
  assert.deepEqual(whose(friends, 2_00), [0, 0, 0, 0]);
  assert.deepEqual(whose(owing(['Work', 'work', 'WORK', 'Work ']), 1111_00), [1, 1, 1, 1]);
});

test('a refund is any credit from that merchant up to the charge, and nothing else', () => {
  const shoes = owedFor('shoes', 'Wren Shoes', 130_00, { refund: true, fromWhom: null });
  const credits = [
    aDeposit('CREDIT WREN SHOES #12', 20_00, { source: 'refund' }),
    aDeposit('Wren Shoes', 130_01, { source: 'refund' }),
    aDeposit('Wren Mobile', 20_00, { source: 'refund' }),
    aDeposit('Venmo', 130_00),
  ];
  assert.deepEqual(offered([shoes], ...credits), [['CREDIT WREN SHOES #12']]);
});

test('a deposit equal to a typed repayment is asked about as that one first, and then as a new one', () => {
  const typed = revised(dinner(), { repayments: [paid('cash', 30_00)] });
  const deposit = aDeposit('Zelle from Sam', 30_00);
  assert.deepEqual(asked([typed], deposit).map(depositQuestion), ['Is this the $30.00 that you typed in?']);
  const apart = withDecline(typed, { depositId: deposit.id, about: 'cash' });
  assert.deepEqual(asked([apart], deposit).map(depositQuestion), ['Was this from Sam?']);
});

test('of equal shares, only the named person is asked about, and a no about one leaves the others', () => {
  const split = dinner({ split: { people: ['Sam', 'Jo'], includeMe: true } });
  assert.deepEqual(asked([split], aDeposit('Zelle from Jo', 20_00)).map(depositQuestion), ['Was this from Jo?']);
  const notSam = withDecline(split, { depositId: 'Venmo', about: split.shares[0]!.id });
  assert.deepEqual(asked([notSam], aDeposit('Venmo', 20_00)).map(depositQuestion), ['Was this from Jo?']);
});

test('a person’s deposit goes to the charge that it equals, and a no rules out all of theirs', () => {
  const [question, another] = asked([dinner(), owedFor('book', 'Birch Books', 18_00)], aDeposit('Sam', 18_00));
  assert.deepEqual([question!.debts.map(({ reminder }) => reminder.id), another], [['book'], undefined]);
  assert.equal(question!.ruledOut.length, 2);
});

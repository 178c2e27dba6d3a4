import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../core/days';
import { findBills } from '../../core/finding/findBills';
import { findPay } from '../../core/finding/findPay';
import { sumCents } from '../../core/money';
import { PRACTICE_BANKS, practiceBank } from './catalog';
import { practiceHistory } from './history';

const LINK_DAYS = Array.from({ length: 31 }, (_, turn) => shiftDay('2027-01-01', turn * 13));

test('on any link day, no practice account is overdrawn or overpaid', () => {
  for (const [bank, day] of PRACTICE_BANKS.flatMap((each) => LINK_DAYS.map((linkDay) => [each, linkDay] as const))) {
    const history = practiceHistory(bank, day);
    for (const { key, name, type, openingCents } of bank.accounts) {
      const moved = sumCents(history, ({ account, amountCents }) => (account === key ? amountCents : 0));
      assert.ok(openingCents + (type === 'creditCard' ? -moved : moved) > 0, `${name} on ${day}`);
    }
  }
});

test('on any link day, Pine Bank has a comfortable balance, rent, card payments and a handful of recent items', () => {
  const [pine] = PRACTICE_BANKS;
  const [checking, card] = pine.accounts;
  for (const day of LINK_DAYS) {
    const history = practiceHistory(pine, day);
    const moved = sumCents(history, ({ account, amountCents }) => (account === 'savings' ? 0 : amountCents));
    const recent = history.filter(({ date }) => date >= shiftDay(day, -7)).length;
    assert.ok(checking.openingCents - card.openingCents + moved > 2000_00, `the balance on ${day}`);
    assert.ok(recent >= 4 && recent <= 12, `${recent} recent items on ${day}`);
    assert.ok(history.filter(({ merchant }) => merchant === 'Cedar Rent').length >= 2);
    assert.ok(history.filter(({ cardPayment, amountCents }) => cardPayment && amountCents < 0).length >= 2);
    assert.equal(history.at(-1).date, day);
  }
});

test('on any link day, each bank’s bills and Pine Bank’s pay are found, and no habit or stopped subscription is', () => {
  const expected = {
    pine: [
      'Cedar Rent month',
      'Fir Insurance sixMonths',
      'Glow Electric month',
      'Larch Student Loan month',
      'Little Acorns week',
      'Moonlit Movies month',
      'Songbird Music month',
      'Transfer to Rainy Day month',
      'Wren Mobile month',
    ],
    harbor: ['Clearbrook Water month', 'Heron Internet month', 'Transfer to Holiday Fund month'],
    summit: ['Boulder Gym month'],
  };
  for (const today of LINK_DAYS) {
    for (const [id, bills] of Object.entries(expected)) {
      const movements = practiceHistory(practiceBank(id)!, today)
        .filter(({ cardPayment }) => !cardPayment)
        .map((entry, index) => ({ ...entry, id: String(index), accountId: entry.account }));
      const found = findBills({ movements, today }).map(({ name, schedule }) => `${name} ${schedule.every}`);
      assert.deepEqual(found.sort(), bills, `${id} on ${today}`);
      if (id !== 'pine') continue;
      const { date, every, amountCents } = findPay({ movements, today })!;
      assert.deepEqual([date, every, amountCents], [shiftDay(today, 9), 'twoWeeks', 1320_00]);
    }
  }
});

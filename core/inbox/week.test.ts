import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { AccountType } from '../accounts/api';
import type { Transaction } from './api';
import { aTransaction } from './testing/builders';
import { weekSummary } from './week';

const TYPES = new Map<string, AccountType>([
  ['checking', 'checking'],
  ['card', 'creditCard'],
  ['fund', 'investment'],
]);
const one = (merchant: string, amountCents: number, more: Partial<Transaction> = {}) =>
  aTransaction({ id: merchant, merchant, amountCents, ...more });

test('transfers and card payments are not spending, also when their other side is not here', () => {
  const week = [
    one('Alder Payroll', 1000_00),
    one('Transfer from Sam', 20_00),
    one('Online Transfer', -800_00, { id: 'rent' }),
    one('Corner Grocer', -40_00),
    one('Fernway Market', -30_00, { accountId: 'card' }),
    one('Ridge Fuel', -50_00),
    one('Juniper Cafe', -6_00),
    one('Birch Books', -5_00),
    one('Tidewater', -90_00),
    one('Maple', -250_00, { transferId: 'Pine' }),
    one('Pine', 250_00, { transferId: 'Maple', accountId: 'card' }),
    one('Other Bank Card Payment', -100_00),
    one('Transfer to Savings', -75_00),
    one('Harbor Inn', -200_00, { released: true }),
    one('Long View Fund', -500_00, { accountId: 'fund' }),
  ];
  assert.deepEqual(
    weekSummary(week, TYPES, (id) => id === 'rent'),
    {
      inCents: 1020_00,
      billsCents: -800_00,
      otherCents: -221_00,
      movedCents: -175_00,
      largest: [
        { kind: 'groceries', cents: 70_00 },
        { kind: 'gettingAround', cents: 50_00 },
        { kind: 'eatingOut', cents: 6_00 },
      ],
    },
  );
});

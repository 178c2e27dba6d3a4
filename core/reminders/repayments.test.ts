import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aMovement } from '../inbox/testing/builders';
import { SEEDED } from '../testing/seeded';
import type { Deposit } from './api';
import { likelyRepayments, remainingCents, whyBeyondDeposit } from './repayments';
import { aReminder } from './testing/builders';

const deposit = (id: string, merchant: string, amountCents: number, fields: Partial<Deposit> = {}): Deposit => ({
  ...aMovement({ id, merchant, amountCents, date: '2027-03-11' }),
  unclaimedCents: amountCents,
  ...fields,
});

test('later deposits in the payer’s name or of the amount owed are asked about, the likeliest first', () => {
  const deposits = [
    deposit('amount', 'Tax Refund', 6000),
    deposit('name', 'Transfer from SAM', 2500),
    deposit('both', 'Sam Rivera', 6000),
    deposit('neither', 'Samuel’s Bakery', 2500),
    deposit('earlier', 'Sam', 6000, { date: '2027-03-09' }),
    deposit('spent', 'Sam', 6000, { unclaimedCents: 0 }),
  ];
  assert.deepEqual(
    likelyRepayments(aReminder(), deposits).map(({ id }) => id),
    ['both', 'name', 'amount'],
  );
  assert.deepEqual(likelyRepayments(aReminder({ remainingCents: 0 }), deposits), []);
});

test('a deposit repays up to what is left of it', () => {
  assert.deepEqual(
    [2500, 2501].map((cents) => whyBeyondDeposit(cents, { unclaimedCents: 2500 })),
    [null, 'That deposit has $25.00 left to count.'],
  );
});

test('what remains is between nothing and the whole amount', () => {
  const cents = fc.integer({ min: 1, max: 10_000 });
  fc.assert(
    fc.property(cents, fc.array(fc.record({ amountCents: cents })), (amount, repayments) => {
      const remaining = remainingCents(amount, repayments);
      return remaining >= 0 && remaining <= amount && (remaining === amount) === (repayments.length === 0);
    }),
    SEEDED,
  );
});

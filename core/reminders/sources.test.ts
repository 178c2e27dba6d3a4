import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Account } from '../accounts/api';
import { shiftDay } from '../days';
import { generateHousehold } from '../testing/household';
import { isFromShopIn, PAY_LOOKBACK_DAYS, shopsAmong, sourceFinder } from './sources';

test('in generated households, friends’ payments are told from all other money in', () => {
  const seen = new Set<string>();
  const wrong: string[] = [];
  for (let seed = 1; seed <= 12; seed++) {
    const options = { days: 365, categories: seed % 2 === 0, rawText: seed % 3 !== 0 };
    const { accounts, movements, firstDay } = generateHousehold(seed, options);
    const inflows = movements
      .filter(({ amountCents }) => amountCents > 0)
      .map((each) => ({ ...each, transferId: null }));
    const sourceOf = sourceFinder(inflows, accounts as unknown as Account[]);
    const shops = shopsAmong(movements.filter(({ amountCents }) => amountCents < 0));
    for (const inflow of inflows.filter(({ date }) => date >= shiftDay(firstDay, PAY_LOOKBACK_DAYS))) {
      const isPersons = !sourceOf(inflow) && !isFromShopIn(shops, inflow);
      if (isPersons !== (inflow.truth === 'friend')) wrong.push(`${inflow.truth}: ${inflow.merchant}`);
      seen.add(inflow.truth);
    }
  }
  assert.deepEqual([...new Set(wrong)], []);
  for (const truth of ['friend', 'pay', 'refund', 'transfer', 'cardPayment']) assert.ok(seen.has(truth), truth);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anAccount, anInstitution } from '../accounts/testing/builders';
import { aBill } from '../bills/testing/builders';
import { sumCents } from '../money';
import { dayAround, SEEDED } from '../testing/seeded';
import { daysAhead } from './daysAhead';
import { smartBalanceOf } from './smartBalance';
import { aBalancePart, formulaSettings } from './testing/builders';

const bills = fc.array(
  fc.record({ amountCents: fc.integer({ min: 1, max: 900_00 }), dueDay: fc.integer({ min: 1, max: 31 }) }),
);

test('cash starts at checking less cards and cushion, and steps down day by day to the smart balance', () => {
  fc.assert(
    fc.property(bills, dayAround('2027-06-01', 120), fc.boolean(), (fields, today, countUntilPaid) => {
      const picture = smartBalanceOf(
        {
          settings: formulaSettings({ countUntilPaid, cushionCents: 50_00 }),
          institutions: [anInstitution()],
          accounts: [anAccount(), anAccount({ id: 'card', type: 'creditCard', balanceCents: 300_00 })],
          bills: fields.map((bill, index) => aBill({ ...bill, id: `bill${index}` })),
          occurrences: [],
          ...aBalancePart(),
        },
        today,
      )!;
      const { startCents, steps, endCents, through } = daysAhead(picture, today);
      const days = steps.map(({ day }) => day);

      assert.equal(startCents, 850_00);
      assert.equal(endCents, picture.balance.totalCents);
      assert.equal(steps.at(-1)?.leftCents ?? startCents, endCents);
      assert.equal(
        sumCents(steps, ({ billsCents }) => billsCents),
        picture.balance.billsCents,
      );
      assert.deepEqual(days, [...new Set(days)].sort());
      assert.ok(days.every((day) => day >= today && day <= through));
    }),
    SEEDED,
  );
});

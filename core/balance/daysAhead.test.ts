import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aBill } from '../bills/testing/builders';
import { sumCents } from '../money';
import { dayAround, SEEDED } from '../testing/seeded';
import { daysAhead } from './daysAhead';
import { smartBalanceOf } from './smartBalance';
import { aLedger, formulaSettings } from './testing/builders';
import { someLedgers, TODAY } from './testing/ledgers';

test('cash starts at checking less cards and cushion and, with no pay, ends on what is left after waiting bills', () => {
  fc.assert(
    fc.property(someLedgers, dayAround(TODAY, 60), (ledger, today) => {
      const picture = smartBalanceOf(ledger, today)!;
      const { checkingCents, cardsCents, cushionCents } = picture.balance;
      const { startCents, steps, lowest, endCents, through } = daysAhead(picture, today);
      const days = steps.map(({ day }) => day);
      assert.equal(startCents, checkingCents - cardsCents - cushionCents);
      assert.equal(startCents + sumCents(steps, ({ changeCents }) => changeCents), endCents);
      if (!picture.left) assert.equal(endCents, picture.afterWaitingCents);
      assert.deepEqual(days, days.toSorted());
      assert.ok(days.every((day) => day >= today && day <= through));
      assert.ok(steps.every(({ leftCents }) => leftCents >= (lowest?.leftCents ?? startCents)));
    }),
    SEEDED,
  );
});

test('it steps up at pay, after the bills of that day, and runs past a month to show a lower day', () => {
  const pathWith = (from: string) => {
    const payday = { date: '2027-03-19', every: 'month', amountCents: 500_00 } as const;
    const bills = [
      aBill({ dueDay: 19, addedOn: TODAY }),
      aBill({ id: 'tax', amountCents: 900_00, schedule: { every: 'once', from } }),
    ];
    return daysAhead(smartBalanceOf(aLedger({ settings: formulaSettings({ payday }), bills }), TODAY)!, TODAY);
  };
  const { steps, lowest, through } = pathWith('2027-04-12');
  assert.deepEqual(
    steps.map(({ kind, leftCents }) => [kind, leftCents]),
    [
      ['bills', 1100_00],
      ['pay', 1600_00],
      ['bills', 700_00],
    ],
  );
  assert.deepEqual([lowest?.day, through, pathWith('2027-04-20').through], ['2027-04-12', '2027-04-14', '2027-04-09']);
});

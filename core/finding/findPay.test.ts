import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../days';
import { generateHousehold } from '../testing/household';
import { findPay, payAsOf } from './findPay';
import type { PastMovement } from './parties';
import { every, monthly, past, TODAY } from './testing/builders';
import { historyOf } from './testing/scoring';

function found(...histories: PastMovement[][]): string | null {
  const pay = findPay({ movements: histories.flat(), today: TODAY });
  return pay && `${pay.amountCents / 100} ${pay.every} ${pay.date}`;
}

const FORTNIGHTS = every(14, 4, '2027-03-05');

const CASES: [string, PastMovement[][], string | null][] = [
  [
    'the lowest of the last three',
    [past('Alder', [900, 1422.47, 1290.1, 1510], FORTNIGHTS)],
    '1290.1 twoWeeks 2027-03-19',
  ],
  ['two deposits are enough', [past('Alder', 1200, FORTNIGHTS.slice(2))], '1200 twoWeeks 2027-03-19'],
  ['weekly, by the hour', [past('Alder', [410, 655, 520, 380], every(7, 9, '2027-03-05'))], '380 week 2027-03-12'],
  [
    'one that came a day early',
    [past('Alder', 1200, [...FORTNIGHTS.slice(0, 3), '2027-03-04'])],
    '1200 twoWeeks 2027-03-19',
  ],
  [
    'the 15th and the last day',
    [
      past('Alder', 1900, [
        '2026-12-31',
        '2027-01-15',
        '2027-01-29',
        '2027-02-12',
        '2027-02-26',
        '2026-12-15',
        '2026-11-30',
      ]),
    ],
    '1900 twiceMonthly 2027-03-15',
  ],
  [
    'the 15th and the last day, of four',
    [past('Alder', 1900, ['2027-01-15', '2027-01-31', '2027-02-15', '2027-02-28'])],
    '1900 twiceMonthly 2027-03-15',
  ],
  [
    'monthly, moved off weekends',
    [past('Alder', 3100, ['2026-11-20', '2026-12-18', '2027-01-20', '2027-02-19'])],
    '3100 month 2027-03-20',
  ],
  [
    'the largest of several',
    [past('Alder', 1200, FORTNIGHTS), past('Tide Tutoring', 260, monthly('19'))],
    '1200 twoWeeks 2027-03-19',
  ],
  [
    'not a bonus between paydays',
    [past('Alder', 1200, FORTNIGHTS), past('Alder', 300, ['2027-02-25'])],
    '1200 twoWeeks 2027-03-19',
  ],
  [
    'split between two accounts',
    [past('Alder', 900, FORTNIGHTS), past('Alder', 300, FORTNIGHTS, { accountId: 'joint' })],
    '1200 twoWeeks 2027-03-19',
  ],
  ['not pay that has stopped', [past('Alder Payroll', 1200, every(14, 9, '2027-01-22'))], null],
  ['not a move from savings', [past('Transfer from Savings', 500, monthly('20'))], null],
  ['not a small gift', [past('Transfer from Sam', 30, monthly('20'))], null],
  ['not odd jobs', [past('Gigs', [310, 95, 720, 180], ['2026-12-02', '2026-12-21', '2027-02-09', '2027-03-02'])], null],
];

for (const [name, histories, expected] of CASES) {
  test(`finding pay: ${name}`, () => assert.equal(found(...histories), expected));
}

test('its date moves on with the days, until it has stopped', () => {
  const pay = findPay({ movements: past('Alder', 1200, FORTNIGHTS), today: TODAY })!;
  const dates = ['2027-03-19', '2027-03-22', '2027-04-20'].map((day) => payAsOf(pay, day)?.date);
  assert.deepEqual(dates, ['2027-03-19', '2027-04-02', undefined]);
});

test('generated households have their pay found on its own rhythm', () => {
  for (let seed = 1; seed <= 40; seed++) {
    const pay = (['week', 'twoWeeks', 'twiceMonthly', 'month'] as const)[seed % 4]!;
    const household = generateHousehold(seed, { pay, days: 120, lastDay: shiftDay(TODAY, seed * 9) });
    const history = historyOf(household);
    const movements = history.movements.filter(({ accountId }) => accountId === 'checking');
    assert.equal(findPay({ ...history, movements })?.every, pay, `seed ${seed}`);
  }
});

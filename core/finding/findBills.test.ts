import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../days';
import { generateHousehold } from '../testing/household';
import { findBills } from './findBills';
import type { PastMovement } from './parties';
import { every, monthly, past, TODAY } from './testing/builders';
import { offersFor, scoreOffers } from './testing/scoring';

/** Each as "name amount rhythm first-unpaid-date", with a tilde before an amount that varies. */
const found = (...histories: PastMovement[][]): string[] =>
  findBills({ movements: histories.flat(), today: TODAY }).map(
    ({ name, varies, amountCents, schedule }) =>
      `${name} ${varies ? '~' : ''}${amountCents / 100} ${schedule.every} ${schedule.from}`,
  );

const CASES: [string, PastMovement[][], string[]][] = [
  [
    'two alike payments are enough',
    [past('Reel', -15.49, ['2027-01-22', '2027-02-22'])],
    ['Reel 15.49 month 2027-03-22'],
  ],
  [
    'two that are nearly alike are too',
    [past('Heron', [-60, -60.4], ['2027-01-19', '2027-02-19'])],
    ['Heron 60.4 month 2027-03-19'],
  ],
  [
    'two that slip over a holiday are too',
    [past('Quill', -29, ['2027-01-19', '2027-02-16'])],
    ['Quill 29 month 2027-03-16'],
  ],
  [
    'so are two that are a quarter apart',
    [past('Heron', [-84, -84.4], ['2026-10-20', '2027-01-20'])],
    ['Heron 84.4 threeMonths 2027-04-20'],
  ],
  [
    'three that keep their day may differ widely',
    [past('Heron', [-62.1, -127.4, -89.8], ['2026-12-18', '2027-01-19', '2027-02-17'])],
    ['Heron ~127.4 month 2027-03-17'],
  ],
  [
    'a yearly price stands out among purchases',
    [
      past('Amazon', -139, ['2025-06-18', '2026-06-18']),
      past(
        'Amazon',
        [-33, -71, -8, -15.4, -22, -64],
        ['2025-12-20', '2026-03-03', '2026-08-20', '2027-02-03', '2027-02-16', '2027-03-01'],
      ),
    ],
    ['Amazon 139 year 2027-06-18'],
  ],
  [
    'a small weekly subscription is no treat',
    [past('Quill', -6.99, every(7, 6, '2027-03-09')), past('Juniper', -4.75, every(7, 6, '2027-03-09'))],
    ['Quill 6.99 week 2027-03-16'],
  ],
  [
    'a weekly bill whose amounts happen to take turns is one bill',
    [past('Acorn Daycare', [-122, -95, -122, -97, -122, -96, -122], every(7, 7, '2027-03-08'))],
    ['Acorn Daycare ~122 week 2027-03-15'],
  ],
  [
    'two set prices that take turns are two',
    [past('Acorn Daycare', [-122, -95], every(7, 8, '2027-03-08'))],
    ['Acorn Daycare 122 twoWeeks 2027-03-15', 'Acorn Daycare 95 twoWeeks 2027-03-22'],
  ],
  ['two unlike payments are not', [past('Harbor', [-61, -24], ['2027-01-22', '2027-02-22'])], []],
  [
    'payments slip across the end of a month',
    [past('Oakwood', -1100, ['2026-10-30', '2026-12-01', '2027-01-04', '2027-02-01', '2027-03-01'])],
    ['Oakwood 1100 month 2027-04-01'],
  ],
  [
    'the last day of a month is kept to',
    [past('Oakwood', -900, ['2026-11-30', '2026-12-31', '2027-01-31', '2027-02-28'])],
    ['Oakwood 900 month 2027-03-31'],
  ],
  ['one that is late is still due', [past('Oakwood', -900, monthly('03'))], ['Oakwood 900 month 2027-03-03']],
  [
    'one that was paid early is due next month',
    [past('Larch', -210, [...monthly('15'), '2027-03-09'])],
    ['Larch 210 month 2027-04-15'],
  ],
  [
    'a month can be skipped',
    [past('Wren', -45, ['2026-11-18', '2026-12-18', '2027-02-18'])],
    ['Wren 45 month 2027-03-18'],
  ],
  [
    'a new price is the amount',
    [past('Reel', [-15.49, -15.49, -17.99], monthly('22'))],
    ['Reel 17.99 month 2027-03-22'],
  ],
  [
    'a varying amount is the highest of three',
    [past('Glow', [-131.2, -151.77, -118.05], monthly('18'))],
    ['Glow ~151.77 month 2027-03-18'],
  ],
  [
    'a varying bill can double',
    [past('Glow Energy', [-61, -148, -97], monthly('18'))],
    ['Glow Energy ~148 month 2027-03-18'],
  ],
  [
    'a gas bill is not fuel',
    [past('Valley Gas', [-88, -131.4, -104], monthly('18'))],
    ['Valley Gas ~131.4 month 2027-03-18'],
  ],
  ['weekly', [past('Acorns', -95, every(7, 3, '2027-03-08'))], ['Acorns 95 week 2027-03-15']],
  ['weekly, of two payments', [past('Acorns', -95, every(7, 2, '2027-03-08'))], ['Acorns 95 week 2027-03-15']],
  [
    'weekly and varying',
    [past('Acorn Daycare', [-95, -140, -118], every(7, 6, '2027-03-08'))],
    ['Acorn Daycare ~140 week 2027-03-15'],
  ],
  ['fortnightly', [past('Mesa', -180, every(14, 9, '2027-03-05'))], ['Mesa 180 twoWeeks 2027-03-19']],
  [
    'quarterly',
    [past('Brook Water', [-88, -102, -95], ['2026-07-15', '2026-10-15', '2027-01-15'])],
    ['Brook Water ~102 threeMonths 2027-04-15'],
  ],
  ['half-yearly', [past('Fir', -612, ['2026-04-06', '2026-10-05'])], ['Fir 612 sixMonths 2027-04-05']],
  ['yearly', [past('Vale', -99, ['2025-06-18', '2026-06-18'])], ['Vale 99 year 2027-06-18']],
  ['yearly, at a new price', [past('Vale', [-119, -139], ['2025-06-18', '2026-06-18'])], ['Vale ~139 year 2027-06-18']],
  ['one that has stopped is not going on', [past('Fern Gym', -29, every(30, 14, '2027-01-03'))], []],
  [
    'two at one payee, by amount',
    [past('Pear', -2.99, monthly('15')), past('Pear', -10.99, monthly('15'))],
    ['Pear 10.99 month 2027-03-15', 'Pear 2.99 month 2027-03-15'],
  ],
  [
    'two at one payee, by day',
    [past('Pear', -9.99, monthly('17')), past('Pear', -9.99, monthly('24'))],
    ['Pear 9.99 month 2027-03-17', 'Pear 9.99 month 2027-03-24'],
  ],
  [
    'twice a month is two bills',
    [past('Cedar', -400, [...monthly('01'), '2027-03-01', ...monthly('15')])],
    ['Cedar 400 month 2027-03-15', 'Cedar 400 month 2027-04-01'],
  ],
  [
    'one among purchases at the same store',
    [
      past('Big Store', -14.99, monthly('12'), { category: 'shops' }),
      past(
        'Big Store',
        [-31.2, -8.4, -77.13, -19.99, -42.5, -12.18, -23.06, -64.9, -5.75],
        every(5, 18, '2027-03-09').map((day, n) => shiftDay(day, -(n % 3))),
        { category: 'shops' },
      ),
    ],
    ['Big Store 14.99 month 2027-03-12'],
  ],
  [
    'equal checks among others',
    [
      monthly('15').flatMap((day, n) => past(`CHECK 104${n}`, -800, [day])),
      past('CHECK 1050', [-35, -120], ['2027-01-09', '2027-02-09']),
    ],
    ['CHECK 1042 800 month 2027-03-15'],
  ],
  ['unequal checks', [past('CHECK 1042', [-80, -95, -60], monthly('15'))], []],
  [
    'weekly groceries with no category',
    [past('Harlow', [-82.4, -61.15, -97.02, -73.66, -88.9], every(7, 30, '2027-03-06'))],
    [],
  ],
  [
    'fortnightly groceries',
    [past('Harlow', [-182.4, -161.15, -197.02, -143.66, -208.9], every(14, 7, '2027-03-06'))],
    [],
  ],
  ['the same coffee every day', [past('Juniper', -4.75, every(1, 100, TODAY))], []],
  ['the same pizza every Friday', [past('Dune Pizza', -24, every(7, 20, '2027-03-05'))], []],
  ['a fare every ten days', [past('Loop', -20, every(10, 40, '2027-03-06'))], []],
  ['cash', [past('ATM WITHDRAWAL 0042', -100, monthly('15'))], []],
  ['interest', [past('INTEREST CHARGE ON PURCHASES', [-61, -62, -60], monthly('15'))], []],
  [
    'a payment that came back is still due',
    [past('Cedar', -800, [...monthly('04'), '2027-03-04']), past('RETURNED ITEM', 800, ['2027-03-08'])],
    ['Cedar 800 month 2027-03-04'],
  ],
];

for (const [name, histories, expected] of CASES) {
  test(`finding bills: ${name}`, () => assert.deepEqual(found(...histories).sort(), expected));
}

test('a bill has not stopped for being absent after the last day of an imported file', () => {
  const movements = past('Oakwood', -900, ['2026-11-02', '2026-12-02', '2027-01-04']);
  const [bill] = findBills({ movements, today: TODAY, knownThrough: new Map([['checking', '2027-01-20']]) });
  assert.equal(bill?.schedule.from, '2027-02-02');
});

for (const days of [90, 730]) {
  test(`in ${days} days of generated households, 95% of live bills are found and at most 5% of offers are wrong`, () => {
    const totals = { live: 0, missed: 0, offers: 0, wrong: 0 };
    for (let seed = 1; seed <= 40; seed++) {
      const household = generateHousehold(seed, { days, lastDay: shiftDay(TODAY, seed * 9) });
      const offers = offersFor(household);
      const { live, missed, wrong } = scoreOffers(household, household.lastDay, offers);
      totals.live += live.length;
      totals.missed += missed.length;
      totals.offers += offers.length;
      totals.wrong += wrong.length;
    }
    assert.ok(
      totals.live > 300 && totals.missed * 20 <= totals.live && totals.wrong * 20 <= totals.offers,
      JSON.stringify(totals),
    );
  });
}

test('the order of the rows changes nothing', () => {
  const { movements, lastDay: today } = generateHousehold(7);
  const amounts = (rows: PastMovement[]) =>
    findBills({ movements: rows, today }).map(({ amountCents, schedule }) => [amountCents, schedule]);
  assert.deepEqual(amounts([...movements].reverse()), amounts(movements));
});

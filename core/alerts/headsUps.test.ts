import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAccount } from '../accounts/testing/builders';
import type { Ledger } from '../balance/smartBalance';
import { aLedger, formulaSettings } from '../balance/testing/builders';
import type { Bill } from '../bills/api';
import { untouched } from '../bills/calendar';
import { aBill } from '../bills/testing/builders';
import { shortfallAlert, shortfallsOf, watchLine } from './headsUps';

const TUESDAY = '2027-03-09';
const SHOWN = { hideAlertDetails: false };
const checking = anAccount({ balanceCents: 640_00 });

const bill = (name: string, dollars: number, dueDay: number, more: Partial<Bill> = {}) =>
  aBill({ id: name, name, amountCents: dollars * 100, dueDay, addedOn: '2027-03-01', ...more });
const shortfalls = (fields: Partial<Ledger>) => shortfallsOf(aLedger({ accounts: [checking], ...fields }), TUESDAY);
const short = (fields: Partial<Ledger>) => shortfalls(fields).map(({ entry }) => entry.bill.name);
const words = (fields: Partial<Ledger>, privacy = SHOWN) =>
  shortfalls(fields).map((shortfall) => shortfallAlert(shortfall, TUESDAY, privacy));
const paidOn = (date: string, amountCents?: number) =>
  formulaSettings({ payday: { date, every: 'twoWeeks', amountCents } });

test('a heads-up names the bill, its day and what checking has, unless details are hidden', () => {
  const bills = [bill('Rent', 800, 12)];
  assert.deepEqual(words({ bills }), [
    { kind: 'headsUp', body: 'Rent, $800.00, is due Friday. Everyday Checking has $640.00.', detail: null },
  ]);
  assert.doesNotMatch(JSON.stringify(words({ bills }, { hideAlertDetails: true })), /Rent|Checking|\d/);
});

test('a balance from before yesterday is given with its day', () => {
  const [rent] = shortfalls({ bills: [bill('Rent', 800, 12)] });
  assert.match(shortfallAlert(rent!, TUESDAY, SHOWN, '2027-03-08').body, /Checking has \$640.00.$/);
  assert.match(shortfallAlert(rent!, TUESDAY, SHOWN, '2027-02-20').body, /Checking had \$640.00 on Feb 20.$/);
});

test('only a bill from today to three days on is heeded, and one that is covered to the cent is not', () => {
  const due = [8, 9, 12, 13].map((day) => short({ bills: [bill('Rent', 800, day)] }).length);
  assert.deepEqual(due, [0, 1, 1, 0]);
  assert.deepEqual(short({ bills: [bill('Rent', 640, 12)] }), []);
});

test('the bills before it come first, also one that is late or left out of the number', () => {
  const bills = [bill('Late', 100, 5), bill('Gym', 50, 10, { includedInSmartBalance: false }), bill('Rent', 500, 12)];
  assert.deepEqual(
    words({ bills }).map(({ body, detail }) => [body.slice(0, 4), detail]),
    [['Rent', 'Before it: $150.00 of other bills.']],
  );
  const occurrences = [{ ...untouched('Late', '2027-03-05'), mark: 'paid' as const }];
  assert.deepEqual(short({ bills, occurrences }), []);
});

test('pay counts if it has an amount and is due before the bill’s day', () => {
  const bills = [bill('Rent', 800, 12)];
  const paydays = ['2027-03-09', '2027-03-11', '2027-03-12'];
  assert.deepEqual(
    paydays.map((day) => short({ bills, settings: paidOn(day, 160_00) }).length),
    [0, 0, 1],
  );
  assert.deepEqual(short({ bills, settings: paidOn('2027-03-11') }), ['Rent']);
  assert.equal(words({ bills, settings: paidOn('2027-03-11', 159_99) })[0]?.detail, 'Before it: $159.99 of pay.');
});

test('a bill goes by its own account, or with none by all of checking, and a card’s is left alone', () => {
  const accounts = [
    checking,
    anAccount({ id: 'joint', balanceCents: 300_00 }),
    anAccount({ id: 'card', type: 'creditCard' }),
  ];
  const from = (accountId: string | null, dollars: number) => ({
    accounts,
    bills: [bill('Rent', dollars, 10, { accountId })],
  });
  assert.deepEqual([from('checking', 800), from('joint', 300), from(null, 940), from('card', 5000)].map(short), [
    ['Rent'],
    [],
    [],
    [],
  ]);
  assert.equal(words(from(null, 941))[0]?.body, 'Rent, $941.00, is due tomorrow. Your checking accounts have $940.00.');
  assert.deepEqual(
    short({ accounts, bills: [bill('Gym', 300, 10, { accountId: 'joint' }), bill('Rent', 640, 11)] }),
    [],
  );
});

test('an account that is closed or has had no balance gives no heads-up', () => {
  for (const state of [{ closed: true }, { balanceKnown: false }]) {
    assert.deepEqual(short({ accounts: [{ ...checking, ...state }], bills: [bill('Rent', 800, 12)] }), []);
  }
});

test('the line speaks on a fall, and again only after the number has been above it', () => {
  function falls(...numbers: (number | null)[]) {
    let told = false;
    return numbers.slice(1).flatMap((toCents, index) => {
      const step = watchLine(100, { fromCents: numbers[index]!, toCents }, told);
      told = step.told;
      return step.fell ? [toCents] : [];
    });
  }
  assert.deepEqual(falls(150, 100, 99, 50, 100, 98, 101, 97), [99, 97]);
  assert.deepEqual(falls(null, 50, 40), []);
  assert.deepEqual(falls(150, 50, null, 40), [50]);
});

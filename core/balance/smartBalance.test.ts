import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ACCOUNT_TYPES } from '../accounts/api';
import { anAccount, anInstitution } from '../accounts/testing/builders';
import { sumOfBills } from '../bills/setAside';
import { aBill } from '../bills/testing/builders';
import { daysBetween } from '../days';
import { dayAround, SEEDED } from '../testing/seeded';
import { BILL_WINDOWS, PAY_RHYTHMS } from './api';
import { unansweredCardPayments } from './cardPayments';
import { type Ledger, smartBalanceOf } from './smartBalance';
import { aBalancePart, formulaSettings } from './testing/builders';

const TODAY = '2027-03-10';
const card = anAccount({ id: 'card', name: 'Maple Card', type: 'creditCard', balanceCents: 30_000 });
const aLedger = (fields: Partial<Ledger> = {}): Ledger => ({
  settings: formulaSettings(),
  institutions: [anInstitution()],
  accounts: [anAccount(), card],
  bills: [],
  occurrences: [],
  ...aBalancePart(),
  ...fields,
});
const picture = (fields: Partial<Ledger>, today = TODAY) => smartBalanceOf(aLedger(fields), today)!;

test('checking less cards less bills less cushion', () => {
  const { balance } = picture({ bills: [aBill()], settings: formulaSettings({ cushionCents: 5000 }) });
  assert.deepEqual([balance.totalCents, balance.cardsCents, balance.billsCents], [75_000, 30_000, 10_000]);
});

test('there is no number without an account that counts', () => {
  const unfit = [{ includedInSmartBalance: false }, { closed: true }, { foreign: true }, { type: 'savings' as const }];
  assert.equal(smartBalanceOf(aLedger({ accounts: unfit.map(anAccount) }), TODAY), null);
  assert.equal(smartBalanceOf(aLedger({ institutions: [anInstitution({ retired: true })] }), TODAY), null);
});

test('a bill waits from its due date for ten days, and the daily figure goes by what is left after it', () => {
  const fields = {
    bills: [aBill({ dueDay: 10, amountCents: 80_000 })],
    settings: formulaSettings({ billWindow: 'restOfMonth' }),
  };
  const waitingOn = (day: string) => picture(fields, day).balance.waitingCents;
  assert.deepEqual(['2027-03-09', TODAY, '2027-03-20', '2027-03-21'].map(waitingOn), [0, 80_000, 80_000, 0]);
  const { balance, afterWaitingCents, perDayCents } = picture(fields);
  assert.deepEqual([balance.totalCents, afterWaitingCents, perDayCents], [90_000, 10_000, 476]);
});

test('a bill in the week after a short window is mentioned and not subtracted', () => {
  const bills = [aBill({ id: 'near', dueDay: 7, addedOn: TODAY }), aBill({ id: 'far', dueDay: 8, addedOn: TODAY })];
  const { balance, justPastWindow } = picture({ bills, settings: formulaSettings({ billWindow: 'restOfMonth' }) });
  assert.deepEqual([balance.billsCents, justPastWindow.map(({ billId }) => billId)], [0, ['near']]);
});

test('a card’s payment counts only while its debt does not', () => {
  const bills = [aBill({ paysCardId: 'card' })];
  assert.equal(picture({ bills }).balance.billsCents, 0);
  assert.equal(
    picture({ bills, accounts: [anAccount(), { ...card, includedInSmartBalance: false }] }).balance.billsCents,
    10_000,
  );
});

test('a card payment settles when an equal credit answers it, or after five days', () => {
  const payment = { amountCents: -30_000, date: TODAY };
  const settlingPayments = unansweredCardPayments(
    [payment, payment],
    [
      { amountCents: 30_000, date: '2027-03-09' },
      { amountCents: 30_000, date: '2027-02-10' },
    ],
  );
  assert.deepEqual(settlingPayments, [{ amountCents: 30_000, date: TODAY }]);
  assert.deepEqual(
    ['2027-03-15', '2027-03-16'].map((day) => picture({ settlingPayments }, day).settling.length),
    [1, 0],
  );
});

const cents = fc.integer({ min: 1, max: 500_000 });
const ledgers = fc
  .record({
    settings: fc.record({
      billWindow: fc.constantFrom(...BILL_WINDOWS),
      payday: fc.record({ date: dayAround(TODAY, 60), every: fc.constantFrom(...PAY_RHYTHMS) }),
      subtractCards: fc.boolean(),
      subtractBills: fc.boolean(),
      countUntilPaid: fc.boolean(),
      cushionCents: cents,
    }),
    accounts: fc
      .array(
        fc.record({
          type: fc.constantFrom(...ACCOUNT_TYPES),
          balanceCents: fc.integer({ min: -50_000, max: 900_000 }),
          includedInSmartBalance: fc.boolean(),
        }),
      )
      .map((accounts) => [anAccount(), ...accounts.map((fields, index) => anAccount({ ...fields, id: `a${index}` }))]),
    bills: fc
      .array(
        fc.record({
          amountCents: cents,
          dueDay: fc.integer({ min: 1, max: 31 }),
          includedInSmartBalance: fc.boolean(),
          paysCardId: fc.constantFrom(null, 'a0', 'a1'),
          addedOn: dayAround('2027-01-01', 60),
        }),
      )
      .map((bills) => bills.map((fields, index) => aBill({ ...fields, id: `b${index}` }))),
  })
  .map(aLedger);
const days = dayAround('2027-09-01', 180);

test('the lines add up, and the bills line is the bills that are listed', () => {
  fc.assert(
    fc.property(ledgers, days, (ledger, today) => {
      const { balance, subtracted, windowEnd, perDayCents, afterWaitingCents } = smartBalanceOf(ledger, today)!;
      assert.equal(
        balance.checkingCents - balance.cardsCents - balance.billsCents - balance.cushionCents,
        balance.totalCents,
      );
      assert.equal(sumOfBills(subtracted), balance.billsCents);
      assert.ok(
        subtracted.every(({ dueDate, state }) => dueDate <= windowEnd && (dueDate > today || state === 'waiting')),
      );
      assert.ok(perDayCents * daysBetween(today, windowEnd) <= Math.max(afterWaitingCents, 0));
    }),
    SEEDED,
  );
});

test('savings and investments never move the number, even if marked as included', () => {
  fc.assert(
    fc.property(
      ledgers,
      days,
      cents,
      fc.constantFrom('savings' as const, 'investment' as const),
      (ledger, today, balanceCents, type) => {
        const accounts = [...ledger.accounts, anAccount({ id: 'extra', type, balanceCents })];
        assert.deepEqual(smartBalanceOf({ ...ledger, accounts }, today), smartBalanceOf(ledger, today));
      },
    ),
    SEEDED,
  );
});

test('counting bills until they are paid gives what is left after the waiting ones', () => {
  fc.assert(
    fc.property(ledgers, days, (ledger, today) => {
      const withSwitch = (countUntilPaid: boolean) =>
        smartBalanceOf({ ...ledger, settings: { ...ledger.settings, subtractBills: true, countUntilPaid } }, today)!;
      assert.equal(withSwitch(true).balance.totalCents, withSwitch(false).afterWaitingCents);
    }),
    SEEDED,
  );
});

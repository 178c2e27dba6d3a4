import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anAccount, anInstitution } from '../accounts/testing/builders';
import { sumOfBills } from '../bills/setAside';
import { aBill } from '../bills/testing/builders';
import { dayInMonth, monthOf, shiftDay } from '../days';
import { sumCents } from '../money';
import { dayAround, SEEDED } from '../testing/seeded';
import { type Ledger, smartBalanceOf } from './smartBalance';
import { aLedger, formulaSettings } from './testing/builders';
import { someCents, someLedgers, TODAY } from './testing/ledgers';

const card = anAccount({ id: 'card', name: 'Maple Card', type: 'creditCard', balanceCents: 300_00 });
const picture = (fields: Partial<Ledger>, today = TODAY) =>
  smartBalanceOf(aLedger({ accounts: [anAccount(), card], ...fields }), today)!;
const restOfMonth = formulaSettings({ billWindow: 'restOfMonth' });

test('checking less cards less bills less cushion', () => {
  const { balance } = picture({ bills: [aBill()], settings: formulaSettings({ cushionCents: 50_00 }) });
  assert.deepEqual([balance.totalCents, balance.cardsCents, balance.billsCents], [750_00, 300_00, 100_00]);
});

test('there is no number without an account that counts', () => {
  const unfit = [{ includedInSmartBalance: false }, { closed: true }, { foreign: true }, { type: 'savings' as const }];
  assert.equal(smartBalanceOf(aLedger({ accounts: unfit.map(anAccount) }), TODAY), null);
  assert.equal(smartBalanceOf(aLedger({ institutions: [anInstitution({ retired: true })] }), TODAY), null);
});

test('the daily figure goes by what is left after a waiting bill', () => {
  const { balance, afterWaitingCents } = picture({
    bills: [aBill({ dueDay: 10, amountCents: 800_00, addedOn: TODAY })],
    settings: restOfMonth,
  });
  assert.deepEqual([balance.totalCents, afterWaitingCents, balance.perDayCents], [900_00, 100_00, 476]);
});

test('bills past a short window are mentioned through the month or the payday after, and not subtracted', () => {
  const bills = [2, 3, 9].map((dueDay) => aBill({ id: `due ${dueDay}`, dueDay, addedOn: TODAY }));
  const mentioned = (settings: Ledger['settings']) => {
    const { balance, justPastWindow } = picture({ bills, settings });
    return [balance.billsCents, justPastWindow.map(({ dueDate }) => dueDate)];
  };
  assert.deepEqual(mentioned(restOfMonth), [0, ['2027-04-02', '2027-04-03', '2027-04-09']]);
  const payday = { date: '2027-03-19', every: 'twoWeeks' } as const;
  assert.deepEqual(mentioned(formulaSettings({ billWindow: 'untilPayday', payday })), [0, ['2027-04-02']]);
});

test('a card’s payment counts only while its whole debt does not', () => {
  const bills = [aBill({ paysCardId: 'card', addedOn: TODAY })];
  const terms = (fields: object, own = bills) => {
    const { balance } = picture({ bills: own, accounts: [anAccount(), { ...card, ...fields }] });
    return [balance.cardsCents, balance.billsCents];
  };
  assert.deepEqual(terms({}), [300_00, 0]);
  assert.deepEqual(terms({ includedInSmartBalance: false }), [0, 100_00]);
  assert.deepEqual(terms({ carriedCents: 250_00 }), [50_00, 100_00]);
  assert.deepEqual(terms({ carriedCents: 250_00 }, []), [300_00, 0]);
  const ended = aBill({ paysCardId: 'card', schedule: { every: 'once', from: '2027-01-20' } });
  assert.deepEqual(terms({ carriedCents: 250_00 }, [ended]), [300_00, 0]);
});

test('a payment on its way comes off its card for five days, and is mentioned even if no card is known', () => {
  const settlingPayments = [
    { amountCents: 250_00, date: TODAY, cardId: 'card' },
    { amountCents: 20_00, date: TODAY, cardId: null },
  ];
  const on = (day: string) => {
    const { balance, settling } = picture({ settlingPayments }, day);
    return [balance.cardsCents, settling.length];
  };
  assert.deepEqual(
    [on('2027-03-15'), on('2027-03-16')],
    [
      [50_00, 2],
      [300_00, 0],
    ],
  );
});

const days = dayAround(TODAY, 60);

test('the lines add up, and the bills line is the bills that are listed', () => {
  fc.assert(
    fc.property(someLedgers, days, (ledger, today) => {
      const { balance, subtracted, spreading, windowEnd } = smartBalanceOf(ledger, today)!;
      const { checkingCents, cardsCents, billsCents, cushionCents, keptBackCents } = balance;
      assert.equal(checkingCents - cardsCents - billsCents - cushionCents, balance.totalCents);
      assert.equal(sumOfBills(subtracted) + sumCents(spreading, ({ cents }) => cents) + keptBackCents, billsCents);
      assert.ok(
        subtracted.every(({ dueDate, state }) => dueDate <= windowEnd && (dueDate > today || state === 'waiting')),
      );
    }),
    SEEDED,
  );
});

test('savings and investments never move the number, even if marked as included', () => {
  const types = fc.constantFrom('savings' as const, 'investment' as const);
  fc.assert(
    fc.property(someLedgers, days, someCents, types, (ledger, today, balanceCents, type) => {
      const accounts = [...ledger.accounts, anAccount({ id: 'extra', type, balanceCents })];
      assert.deepEqual(smartBalanceOf({ ...ledger, accounts }, today), smartBalanceOf(ledger, today));
    }),
    SEEDED,
  );
});

test('counting bills until they are paid gives what is left after the waiting ones', () => {
  fc.assert(
    fc.property(someLedgers, days, (ledger, today) => {
      const withSwitch = (countUntilPaid: boolean) =>
        smartBalanceOf({ ...ledger, settings: { ...ledger.settings, subtractBills: true, countUntilPaid } }, today)!;
      assert.equal(withSwitch(true).balance.totalCents, withSwitch(false).afterWaitingCents);
    }),
    SEEDED,
  );
});

test('pay that has not arrived never raises the number', () => {
  fc.assert(
    fc.property(someLedgers, days, someCents, (ledger, today, amountCents) => {
      const { date, every } = ledger.settings.payday!;
      const totalWith = (amount: object) =>
        smartBalanceOf({ ...ledger, settings: { ...ledger.settings, payday: { date, every, ...amount } } }, today)!
          .balance;
      const { totalCents, keptBackCents } = totalWith({ amountCents });
      assert.equal(totalCents + keptBackCents, totalWith({}).totalCents);
    }),
    SEEDED,
  );
});

test('with no pay and no card being paid down, the total is checking less cards, monthly bills and cushion', () => {
  const plain = fc.record({
    owed: fc.array(fc.integer({ min: -100_00, max: 3000_00 }), { maxLength: 3 }),
    bills: fc.array(fc.record({ amountCents: someCents, dueDay: fc.integer({ min: 1, max: 31 }) })),
    billWindow: fc.constantFrom('next30' as const, 'restOfMonth' as const),
    subtractCards: fc.boolean(),
    subtractBills: fc.boolean(),
    cushionCents: someCents,
  });
  fc.assert(
    fc.property(plain, days, ({ owed, bills, ...settings }, today) => {
      const window = Array.from({ length: 30 }, (_, index) => shiftDay(today, index + 1)).filter(
        (day) => settings.billWindow === 'next30' || monthOf(day) === monthOf(today),
      );
      const dueCents = sumCents(window, (day) =>
        sumCents(bills, ({ amountCents, dueDay }) => (dayInMonth(monthOf(day), dueDay) === day ? amountCents : 0)),
      );
      const owedCents = sumCents(owed, (cents) => Math.max(cents, 0));
      const ledger = {
        settings: formulaSettings(settings),
        accounts: [anAccount(), ...owed.map((balanceCents, index) => ({ ...card, id: `c${index}`, balanceCents }))],
        bills: bills.map((bill, index) => aBill({ ...bill, id: `b${index}` })),
      };
      assert.equal(
        picture(ledger, today).balance.totalCents,
        1200_00 -
          (settings.subtractCards ? owedCents : 0) -
          (settings.subtractBills ? dueCents : 0) -
          settings.cushionCents,
      );
    }),
    SEEDED,
  );
});

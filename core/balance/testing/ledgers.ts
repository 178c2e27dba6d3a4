import fc from 'fast-check';
import { ACCOUNT_TYPES } from '../../accounts/api';
import { anAccount } from '../../accounts/testing/builders';
import { newBill } from '../../bills/newBill';
import { RHYTHMS } from '../../bills/schedule';
import { dayAround } from '../../testing/seeded';
import { BILL_WINDOWS, PAY_RHYTHMS } from '../api';
import { aLedger } from './builders';

export const TODAY = '2027-03-10';
export const someCents = fc.integer({ min: 1, max: 2000_00 });

export const someSettings = fc.record({
  billWindow: fc.constantFrom(...BILL_WINDOWS),
  payday: fc.record(
    { date: dayAround(TODAY, 40), every: fc.constantFrom(...PAY_RHYTHMS), amountCents: someCents },
    { requiredKeys: ['date', 'every'] },
  ),
  subtractCards: fc.boolean(),
  subtractBills: fc.constantFrom(true, true, false),
  countUntilPaid: fc.boolean(),
  cushionCents: fc.constantFrom(0, 50_00),
});

const someAccounts = fc
  .array(
    fc.record({
      type: fc.constantFrom('creditCard', ...ACCOUNT_TYPES),
      balanceCents: fc.integer({ min: -500_00, max: 4000_00 }),
      includedInSmartBalance: fc.constantFrom(true, true, false),
      carriedCents: fc.option(someCents, { freq: 2 }),
    }),
    { maxLength: 4 },
  )
  .map((accounts) => [
    anAccount({ balanceCents: 6000_00 }),
    ...accounts.map((fields, index) => anAccount({ ...fields, id: `a${index}` })),
  ]);

const someBills = fc
  .array(
    fc.record({
      amountCents: fc.integer({ min: 1, max: 900_00 }),
      schedule: fc.record({ every: fc.constantFrom('month', ...RHYTHMS), from: dayAround(TODAY, 90) }),
      spread: fc.boolean(),
      payee: fc.constantFrom(null, 'Cedar'),
      includedInSmartBalance: fc.constantFrom(true, true, true, false),
      paysCardId: fc.constantFrom(null, null, 'a0', 'a1'),
    }),
    { maxLength: 8 },
  )
  .map((bills) =>
    bills.map((fields, index) => newBill({ ...fields, id: `b${index}`, name: `Bill ${index}` }, '2027-01-01')),
  );

/** Any mix of the formula's choices, with a checking account that counts. */
export const someLedgers = fc.record({ settings: someSettings, accounts: someAccounts, bills: someBills }).map(aLedger);

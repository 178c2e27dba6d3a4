import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anAccount } from '../accounts/testing/builders';
import { untouched } from '../bills/calendar';
import { aBill } from '../bills/testing/builders';
import { shiftDay } from '../days';
import { sumCents } from '../money';
import { SEEDED } from '../testing/seeded';
import type { DatedLedger } from './formulaChoices';
import { lookAt } from './looks';
import { type NewMovement, reasonsSince } from './reasons';
import { smartBalanceOf } from './smartBalance';
import { aLedger, formulaSettings } from './testing/builders';
import { someCents, someLedgers, someSettings, TODAY } from './testing/ledgers';

function explain(then: DatedLedger, now: DatedLedger, arrived: NewMovement[] | null) {
  const look = lookAt(then, smartBalanceOf(then, then.today)!, 0);
  const { totalCents } = smartBalanceOf(now, now.today)!.balance;
  const reasons = reasonsSince(look, now, totalCents, arrived);
  assert.equal(look.totalCents + sumCents(reasons, ({ cents }) => cents), totalCents);
  return reasons.map((reason) => [reason.cause, reason.cents]);
}

const moved = (merchant: string, amountCents: number, accountId = 'checking'): NewMovement => {
  return { id: merchant, accountId, amountCents, merchant, date: TODAY };
};

/** The ledger once its balances hold these. */
const holding = (ledger: DatedLedger, arrived: NewMovement[]): DatedLedger => ({
  ...ledger,
  accounts: ledger.accounts.map((account) => {
    const cents = sumCents(arrived, ({ accountId, amountCents }) => (accountId === account.id ? amountCents : 0));
    return { ...account, balanceCents: account.balanceCents + (account.type === 'creditCard' ? -cents : cents) };
  }),
});

const bill = (id: string, amountCents: number, dueDay: number) =>
  aBill({ id, name: id, amountCents, dueDay, addedOn: '2027-03-08' });

test('spending, money in, a bill in view, a new price and the formula each have a line, and a planned bill moves nothing', () => {
  const [gym, stream] = [bill('Fern Gym', 30_00, 10), bill('Reel Stream', 15_49, 22)];
  const mobile = aBill({ id: 'Wren', amountCents: 45_00, schedule: { every: 'month', from: '2027-04-08' } });
  const then = { ...aLedger({ bills: [gym, stream, mobile] }), today: '2027-03-08' };
  const paidBy = moved('Fern Gym', -30_00);
  const arrived = [moved('Corner Grocer', -48_85), moved('Sam', 30_00), paidBy];
  const now = {
    ...holding(then, arrived),
    today: TODAY,
    settings: formulaSettings({ cushionCents: 100_00 }),
    bills: [gym, { ...stream, amountCents: 17_99 }, mobile],
    occurrences: [{ ...untouched(gym.id, TODAY), paidBy }],
  };
  const ofBills = [
    ['price', -2_50],
    ['inView', -45_00],
    ['formula', -100_00],
  ];
  assert.deepEqual(explain(then, now, arrived), [['purchases', -48_85], ['moneyIn', 30_00], ...ofBills, ['paid', 0]]);
  assert.deepEqual(explain(then, now, null), [...ofBills, ['balances', -18_85], ['paid', 0]]);
});

test('a card payment on its way, and interest on a card being paid down, move nothing', () => {
  const card = anAccount({ id: 'card', type: 'creditCard', balanceCents: 4200_00, carriedCents: 4000_00 });
  const bills = [{ ...bill('Card', 120_00, 25), paysCardId: 'card' }];
  const then = { ...aLedger({ accounts: [anAccount(), card], bills }), today: TODAY };
  const arrived = [moved('Maple Card Payment', -200_00), moved('Interest Charge', -61_00, 'card')];
  const after = holding(then, arrived);
  const now = {
    ...after,
    accounts: [after.accounts[0]!, { ...after.accounts[1]!, carriedCents: 4061_00 }],
    settlingPayments: [{ amountCents: 200_00, date: TODAY, cardId: 'card' }],
  };
  assert.deepEqual(explain(then, now, arrived), [
    ['cardPayments', 0],
    ['interest', 0],
  ]);
});

test('a payment above a card’s bill is one reason, which costs only what it took off the carried debt', () => {
  const card = anAccount({ id: 'card', type: 'creditCard', balanceCents: 4200_00, carriedCents: 4000_00 });
  const bills = [{ ...bill('Card', 120_00, 25), paysCardId: 'card' }];
  const then = { ...aLedger({ accounts: [anAccount(), card], bills }), today: TODAY };
  const paidBy = moved('Maple Card Payment', -500_00);
  const arrived = [paidBy, moved('Payment Received', 500_00, 'card')];
  const now = { ...holding(then, arrived), occurrences: [{ ...untouched('Card', '2027-03-25'), paidBy }] };
  assert.deepEqual(explain(then, now, arrived), [['paidDown', -180_00]]);
});

test('when every transaction is known, the reasons add up with nothing left over', () => {
  const movements = fc.array(fc.tuple(someCents, fc.boolean(), fc.constantFrom('checking', 'a0', 'a1')), {
    maxLength: 6,
  });
  const later = fc.record({ days: fc.nat(45), settings: someSettings, kept: fc.nat(8), rise: someCents, movements });
  fc.assert(
    fc.property(someLedgers, later, (ledger, { days, settings, kept, rise, movements }) => {
      const then = { ...ledger, today: TODAY };
      const arrived = movements.map(([cents, out, account], index) =>
        moved(`Shop ${index}`, out ? -cents : cents, account),
      );
      const bills = then.bills.slice(0, kept).map((each, index) => (index ? each : { ...each, amountCents: rise }));
      const now = {
        ...holding(then, arrived),
        today: shiftDay(TODAY, days),
        settings,
        bills: [...bills, bill('New', rise, 9)],
      };
      assert.ok(explain(then, now, arrived).every(([cause]) => cause !== 'balances'));
      explain(then, now, null);
    }),
    SEEDED,
  );
});

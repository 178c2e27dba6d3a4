import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anAccount } from '../accounts/testing/builders';
import { billCalendar, isToPay } from '../bills/calendar';
import { whyBillStaysOut } from '../bills/setAside';
import { aBill } from '../bills/testing/builders';
import { shiftDay } from '../days';
import { SEEDED } from '../testing/seeded';
import { wholeCards } from './cards';
import { type Ledger, smartBalanceOf } from './smartBalance';
import { aLedger, formulaSettings } from './testing/builders';
import { someCents, someLedgers, TODAY } from './testing/ledgers';
import { nextPayday } from './window';

const payday = { date: '2027-03-19', every: 'twoWeeks', amountCents: 1000_00 } as const;
const phone = aBill({ dueDay: 15, addedOn: TODAY });
const rent = aBill({ id: 'rent', amountCents: 1500_00, dueDay: 1, addedOn: TODAY });

function untilPayday(fields: Partial<Ledger>) {
  const settings = formulaSettings({ billWindow: 'untilPayday', payday });
  const ledger = aLedger({ settings, accounts: [anAccount({ balanceCents: 900_00 })], ...fields });
  const { totalCents, keptBackCents, perDayCents } = smartBalanceOf(ledger, TODAY)!.balance;
  return [totalCents, keptBackCents, perDayCents];
}

test('rent that one pay will not cover is kept back, and leaves less for each day', () => {
  assert.deepEqual(untilPayday({ bills: [phone, rent] }), [300_00, 500_00, 1304]);
});

test('pay does not cover a bill that is due on payday itself', () => {
  const onPayday = aBill({ amountCents: 1500_00, dueDay: 2, addedOn: TODAY });
  assert.deepEqual(untilPayday({ bills: [onPayday] }).slice(0, 2), [400_00, 500_00]);
});

test('a spread share is not kept back again', () => {
  const schedule = { every: 'year', from: '2027-04-01' } as const;
  const insurance = aBill({ amountCents: 3650_00, schedule, spread: true });
  assert.deepEqual(untilPayday({ bills: [insurance] }).slice(0, 2), [900_00 - 3430_00, 0]);
});

/** The least cash on any day, for a member who spends this much each day and pays every bill as it falls due. */
function leastCash(ledger: Ledger, dailyCents: number) {
  const { balance, cards } = smartBalanceOf(ledger, TODAY)!;
  const bills = billCalendar(ledger, TODAY, shiftDay(TODAY, -40), shiftDay(TODAY, 35)).filter(
    (entry) => isToPay(entry) && !whyBillStaysOut(entry.bill, wholeCards(cards)),
  );
  const { payday } = ledger.settings;
  let cash = balance.checkingCents - balance.cardsCents - balance.cushionCents;
  let least = Infinity;
  for (let days = 0; days <= 35; days++) {
    const day = shiftDay(TODAY, days);
    for (const bill of bills) if (days ? bill.dueDate === day : bill.dueDate <= day) cash -= bill.remainingCents;
    if (!days) continue;
    cash -= dailyCents;
    least = Math.min(least, cash);
    if (nextPayday(payday!, shiftDay(day, -1)) === day) cash += payday!.amountCents!;
  }
  return least;
}

test('spending the per-day figure every day leaves no bill short, and a cent more would unless a share is held', () => {
  let promises = 0;
  fc.assert(
    fc.property(someLedgers, someCents, (some, amountCents) => {
      const ledger = { ...some, settings: { ...some.settings, payday: { ...some.settings.payday!, amountCents } } };
      const { balance, ahead } = smartBalanceOf(ledger, TODAY)!;
      if (balance.perDayCents) assert.ok(leastCash(ledger, balance.perDayCents) >= 0 && ++promises);
      if (!ahead.shares.length) assert.ok(leastCash(ledger, balance.perDayCents + 1) < 0);
    }),
    SEEDED,
  );
  assert.ok(promises > 100);
});

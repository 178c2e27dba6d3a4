import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/seeded';
import type { Reminder } from './api';
import { debtsIn, repaymentsOn } from './debts';
import { revised, withChange } from './reminders';
import { claimedCents, recounted, withoutRepayment, withRepayment } from './repayments';
import { settled, unsettled } from './settling';
import { shareIdOf } from './shares';
import { aDeposit, owedFor, paid, remainders } from './testing/builders';

const trip = () => [
  owedFor('inn', 'Harbor Inn', 60_00, {}, { date: '2027-03-08' }),
  owedFor('air', 'Heron Air', 40_00, {}, { date: '2027-03-01' }),
  owedFor('meal', 'Lantern Noodles', 90_00, { split: { people: ['Jo', 'Sam'], includeMe: true } }),
];
const stillOwed = (reminders: Reminder[]) => reminders.map(({ state, remainingCents }) => `${state} ${remainingCents}`);

test('a deposit settles the oldest first, closes what is fully repaid, and is safe to repeat and undo', () => {
  const once = settled(trip(), aDeposit('Zelle from Sam', 110_00));
  assert.deepEqual(stillOwed(once), ['done 0', 'done 0', 'open 5000']);
  assert.deepEqual(remainders(once[2]!), { Jo: 30_00, Sam: 20_00 });
  assert.deepEqual(settled(once, aDeposit('Zelle from Sam', 110_00, { unclaimedCents: 0 })), once);
  assert.deepEqual(
    once.map((reminder) => unsettled(reminder, 'Zelle from Sam')),
    trip(),
  );

  const reopened = once.map((reminder) => withChange(reminder, { state: 'open' }));
  assert.deepEqual(settled(reopened, aDeposit('Zelle from Sam', 110_00, { unclaimedCents: 0 })), reopened);
});

test('what is left of one person’s deposit never pays another’s share', () => {
  assert.deepEqual(remainders(settled(trip(), aDeposit('Zelle from Sam', 500_00))[2]!), { Jo: 30_00, Sam: 0 });
  const chosen = [{ reminderId: 'meal', shareId: shareIdOf('Jo') }];
  assert.deepEqual(remainders(settled(trip(), aDeposit('Venmo', 500_00), chosen)[2]!), { Jo: 0, Sam: 30_00 });
});

test('a deposit that falls short is taken from the newest charge, which asks to be reopened until it is back', () => {
  const closed = settled(trip().slice(0, 2), aDeposit('Sam', 100_00));
  const asks = (reminders: Reminder[]) => reminders.map(({ fellShort }) => fellShort ?? false);
  const less = recounted(closed, 'Sam', 70_00);
  assert.deepEqual(
    [stillOwed(less), asks(less)],
    [
      ['done 3000', 'done 0'],
      [true, false],
    ],
  );
  const gone = recounted(less, 'Sam', null);
  assert.deepEqual(
    [stillOwed(gone), asks(gone)],
    [
      ['done 6000', 'done 4000'],
      [true, true],
    ],
  );
  assert.deepEqual(recounted(gone, 'Sam', 100_00), closed);

  const leftDone = less.map((reminder) => withChange(reminder, { state: 'done' }));
  assert.deepEqual(asks(recounted(leftDone, 'Sam', 70_00)), [false, false]);
});

test('a deposit takes the place of an equal typed repayment, also when another device has counted it', () => {
  const typed = revised(trip()[0]!, { repayments: [paid('typed', 30_00)] });
  const deposit = aDeposit('Sam', 30_00);
  const tie = (reminder: Reminder, id: string) =>
    withRepayment(reminder, paid(id, 30_00, { transactionId: 'Sam' }), deposit) as Reminder;
  assert.equal(tie(typed, 'typed').remainingCents, 30_00);
  assert.equal(tie(tie(typed, 'tablet'), 'typed').remainingCents, 30_00);
  assert.deepEqual(withRepayment(tie(typed, 'typed'), paid('typed', 30_00)), tie(typed, 'typed'));
});

test('no deposit repays more than itself or one share twice, whatever is done in whatever order', () => {
  const cents = fc.integer({ min: 1, max: 15 }).map((tens) => tens * 10_00);
  const step = fc.record({
    act: fc.constantFrom('repay', 'repay', 'type', 'undo', 'settle', 'unsettle', 'post', 'release', 'reopen'),
    id: fc.constantFrom('a', 'b', 'c'),
    depositId: fc.constantFrom('Zelle from Sam', 'Venmo'),
    index: fc.nat(2),
    shareId: fc.constantFrom(undefined, shareIdOf('Sam'), shareIdOf('Jo')),
    cents,
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      let all = trip();
      const amounts: Record<string, number | null> = { 'Zelle from Sam': 100_00, Venmo: 50_00 };
      for (const { act, id, depositId, index, shareId, cents } of steps) {
        if (act === 'post' || act === 'release') amounts[depositId] = act === 'post' ? cents : null;
        const deposit = aDeposit(depositId, amounts[depositId] ?? 0);
        deposit.unclaimedCents -= claimedCents(all, depositId);
        const one = all[index]!;
        const next = {
          repay: () => withRepayment(one, paid(id, cents, { transactionId: depositId, shareId }), deposit),
          type: () => withRepayment(one, paid(id, cents, { shareId })),
          undo: () => withoutRepayment(one, id),
          unsettle: () => unsettled(one, depositId),
          reopen: () => withChange(one, { state: 'open' }),
        }[act as string]?.();
        if (next && !('problem' in next)) all = all.with(index, next);
        if (act === 'settle') all = settled(all, deposit);
        if (act === 'post' || act === 'release') all = recounted(all, depositId, amounts[depositId]!);

        for (const [id, amount] of Object.entries(amounts)) assert.ok(claimedCents(all, id) <= (amount ?? 0));
        for (const debt of debtsIn(all)) {
          const tied = repaymentsOn(debt).flatMap(({ transactionId }) => transactionId ?? []);
          assert.equal(new Set(tied).size, tied.length);
          assert.ok(debt.share.remainingCents >= 0 && debt.share.remainingCents <= debt.share.amountCents);
        }
      }
    }),
    SEEDED,
  );
});

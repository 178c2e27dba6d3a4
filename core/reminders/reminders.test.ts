import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysBetween } from '../days';
import { dayAround, SEEDED } from '../testing/seeded';
import { sumCents } from '../money';
import { debtsIn, groupByPayer, owedCents, remindersOf } from './debts';
import { joined } from './merging';
import { payersLike } from './names';
import { changedTerms, revised, snoozedDate, termsOf, withChange } from './reminders';
import { halfOf, shareIdOf } from './shares';
import { aReminder, owedFor, paid, remainders } from './testing/builders';

const TODAY = '2027-03-10';
const SPELLINGS = [
  ['Sam', 'sam', ' SAM '],
  ['Sam Lee', 'sam  lee'],
  ['José', 'JOSE'],
  ['O’Neil', "o'neil"],
  [null, ''],
];
const personOf = (name: string | null) => SPELLINGS.findIndex((spellings) => spellings.includes(name));

const someReminders = fc
  .array(
    fc.record({
      fromWhom: fc.constantFrom(...SPELLINGS.flat()),
      dueDate: dayAround(TODAY, 20),
      remainingCents: fc.nat(500_00),
    }),
    { maxLength: 25 },
  )
  .map((drafts) => drafts.map((fields, index) => aReminder({ id: `r${index}`, ...fields })));

test('each person has one group, which holds all their reminders and their total', () => {
  fc.assert(
    fc.property(someReminders, (reminders) => {
      const groups = groupByPayer(reminders);
      assert.equal(groups.length, new Set(reminders.map(({ fromWhom }) => personOf(fromWhom))).size);
      for (const group of groups) {
        const theirs = reminders.filter(({ fromWhom }) => personOf(fromWhom) === personOf(group.name));
        assert.deepEqual(new Set(remindersOf(group.debts)), new Set(theirs));
        assert.equal(group.owedCents, owedCents(debtsIn(theirs)));
      }
    }),
    SEEDED,
  );
});

test('people and their reminders are soonest first, and those with no name come last', () => {
  fc.assert(
    fc.property(someReminders, (reminders) => {
      const groups = groupByPayer(reminders);
      assert.ok(groups.slice(0, -1).every(({ name }) => name));
      const firsts = groups.filter(({ name }) => name).map((group) => group.debts[0]!.reminder);
      for (const list of [firsts, ...groups.map((group) => remindersOf(group.debts))]) {
        const dates = list.map(({ dueDate }) => dueDate);
        assert.deepEqual(dates, [...dates].sort());
      }
    }),
    SEEDED,
  );
});

test('the order in which reminders arrive changes nothing', () => {
  fc.assert(
    fc.property(someReminders, (reminders) =>
      assert.deepEqual(groupByPayer([...reminders].reverse()), groupByPayer(reminders)),
    ),
    SEEDED,
  );
});

test('a snooze goes a week from the later of the date and today', () => {
  fc.assert(
    fc.property(dayAround(TODAY, 400), (dueDate) => {
      const snoozed = snoozedDate(dueDate, TODAY);
      assert.equal(Math.min(daysBetween(dueDate, snoozed), daysBetween(TODAY, snoozed)), 7);
    }),
    SEEDED,
  );
});

test('half is whole cents, and the odd cent stays with the member', () => {
  assert.deepEqual([6000, 4211, 3].map(halfOf), [3000, 2105, 1]);
});

test('names are offered once each, by the start of any word', () => {
  const names = ['Sam', 'Priya', 'sam', null, 'Aunt Sally', 'Rosa'];
  assert.deepEqual(payersLike('', names), ['Sam', 'Priya', 'Aunt Sally', 'Rosa']);
  assert.deepEqual(payersLike(' SA', names), ['Sam', 'Aunt Sally']);
  assert.deepEqual(payersLike('sam ', names), ['Sam']);
});

test('an edit holds only what changed', () => {
  const before = termsOf(aReminder());
  assert.deepEqual(changedTerms(before, { ...before }), {});
  assert.deepEqual(changedTerms(before, { ...before, fromWhom: null }), { fromWhom: null });
  assert.deepEqual(changedTerms(before, { ...before, amountCents: 6000 }), { amountCents: 6000 });
});

const PEOPLE = Array.from({ length: 20 }, (_, index) => `Friend ${index}`);
const dinner = (people = ['Sam', 'Jo']) =>
  owedFor('dinner', 'Lantern Noodles', 90_00, { split: { people, includeMe: true } });
const withTip = (reminder = dinner(), cents = 120_00) =>
  revised(reminder, { transaction: { ...reminder.transaction, amountCents: -cents } });

test('even shares and the member’s add up to the charge, and the member keeps the odd cents', () => {
  const people = fc.subarray(PEOPLE, { minLength: 1 });
  const cents = fc.integer({ min: 21, max: 9_999_999_999 });
  fc.assert(
    fc.property(people, fc.boolean(), cents, cents, (people, includeMe, heldCents, postedCents) => {
      const held = owedFor('dinner', 'Lantern Noodles', heldCents, { split: { people, includeMe } });
      for (const { shares, amountCents, transaction } of [held, withTip(held, postedCents)]) {
        const [each, ...others] = new Set(shares.map((share) => share.amountCents));
        assert.deepEqual(
          [Number.isInteger(each), others, new Set(shares.map(({ id }) => id)).size],
          [true, [], people.length],
        );
        assert.equal(
          amountCents,
          sumCents(shares, (share) => share.amountCents),
        );
        const oddCents = -transaction.amountCents - amountCents - (includeMe ? each! : 0);
        assert.ok(oddCents >= 0 && oddCents < people.length + Number(includeMe));
      }
    }),
    SEEDED,
  );
});

test('a half follows a tip, and a typed amount or a typed share does not', () => {
  const owed = (terms: object) => withTip(owedFor('dinner', 'Lantern Noodles', 90_00, terms)).amountCents;
  assert.equal(owed({ half: true }), 60_00);
  assert.equal(owed({ amountCents: 45_00 }), 45_00);
  assert.equal(owed({ split: { people: ['Sam', 'Jo'], amountsCents: [10_00, 25_00] } }), 35_00);
  assert.equal(owed({ amountCents: 60_00, split: { people: ['Sam', 'Jo'], includeMe: true } }), 40_00);
});

test('an edit of one term leaves the others, and the latest way of pricing holds', () => {
  const half = owedFor('dinner', 'Lantern Noodles', 90_00, { half: true });
  assert.equal(withChange(half, { fromWhom: 'Jo', dueDate: '2027-04-01' }).amountCents, 45_00);
  assert.equal(withChange(withChange(half, { amountCents: 10_00 }), { half: true }).amountCents, 45_00);
  assert.equal(withChange(half, { amountCents: null }).amountCents, 90_00);
  const typed = withChange(half, { split: { people: ['Sam', 'Jo'], amountsCents: [1, 2] } });
  assert.deepEqual(remainders(withChange(typed, { dueDate: '2027-04-01', fromWhom: 'Lee' })), { Sam: 1, Jo: 2 });
  assert.equal(withChange(typed, { refund: true }).shares.length, 1);
});

test('a repayment stays with its person while others join or leave the split', () => {
  const alone = revised(owedFor('dinner', 'Lantern Noodles', 90_00), { repayments: [paid('cash', 10_00)] });
  const three = withChange(alone, { split: { people: ['Jo', ' sam'], includeMe: true } });
  assert.deepEqual(remainders(three), { Jo: 30_00, sam: 20_00 });
  const without = withChange(three, { split: { people: ['Jo'], includeMe: true } });
  assert.deepEqual(remainders(without), { Jo: 45_00 });
  assert.deepEqual(remainders(withChange(without, { split: { people: ['Sam'], includeMe: true } })), { Sam: 35_00 });
});

test('one person’s overpayment does not lower another’s share, and one with no share fills each in turn', () => {
  const repaid = (fields: object) => remainders(revised(dinner(), { repayments: [paid('cash', 40_00, fields)] }));
  assert.deepEqual(repaid({ shareId: shareIdOf('Jo') }), { Sam: 30_00, Jo: 0 });
  assert.deepEqual(repaid({}), { Sam: 0, Jo: 20_00 });
});

test('two reminders on one charge become one that keeps every name, amount and repayment', () => {
  const on = (id: string, terms: object, cents: number) =>
    revised(owedFor(id, 'Lantern Noodles', 90_00, terms), { repayments: [paid(id, cents)] });
  const same = joined(on('kept', { fromWhom: null }, 1_00), on('gone', { half: true, dueDate: '2027-03-12' }, 2_00));
  assert.deepEqual([same.id, same.dueDate, remainders(same)], ['kept', '2027-03-12', { Sam: 42_00 }]);
  const both = joined(
    on('kept', { amountCents: 30_00 }, 1_00),
    on('gone', { fromWhom: 'Jo', amountCents: 20_00 }, 2_00),
  );
  assert.deepEqual(remainders(both), { Sam: 29_00, Jo: 18_00 });
  const split = joined(on('kept', {}, 1_00), dinner());
  assert.deepEqual([split.id, split.transactionId, remainders(split)], ['kept', 'kept', { Sam: 29_00, Jo: 30_00 }]);
});

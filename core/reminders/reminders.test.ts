import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysBetween } from '../days';
import { dayAround, SEEDED } from '../testing/seeded';
import { changedTerms, groupByPayer, halfOf, owedCents, payersLike, snoozedDate, termsOf } from './reminders';
import { aReminder } from './testing/builders';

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
        assert.deepEqual(new Set(group.reminders), new Set(theirs));
        assert.equal(group.owedCents, owedCents(theirs));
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
      const firsts = groups.filter(({ name }) => name).map((group) => group.reminders[0]!);
      for (const list of [firsts, ...groups.map((group) => group.reminders)]) {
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

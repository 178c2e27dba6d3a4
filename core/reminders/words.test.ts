import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMovement } from '../inbox/testing/builders';
import { debtsIn, groupByPayer } from './debts';
import { revised } from './reminders';
import { groupedReminderAlert, payerKeyOf, reminderAlert } from './ringing';
import { shareIdOf } from './shares';
import { aReminder, owedFor, paid } from './testing/builders';
import { arrivalWords, depositQuestion, dueWords, friendlyMessage, leftAfterWords, ringWords } from './words';

const today = '2027-03-10';
const split = owedFor('dinner', 'Lantern Noodles', 90_00, { split: { people: ['Sam', 'Jo'], includeMe: true } });
const book = owedFor('book', 'Birch Books', 18_00, { dueDate: '2027-03-20' });

test('a date that has passed reads as waiting', () => {
  assert.deepEqual(
    ['2027-02-20', today, '2027-03-11', '2027-03-17'].map((day) => dueWords(day, today)),
    ['Waiting since Feb 20', 'Reminder today', 'Reminder tomorrow', 'Reminder Mar 17'],
  );
});

test('today rings at 9:00 until then, and right away after', () => {
  assert.equal(ringWords(today, { today, time: '08:59' }), 'Today at 9:00 AM');
  assert.equal(ringWords(today, { today, time: '09:00' }), 'Right away, as it’s past 9:00 AM');
  assert.equal(ringWords('2027-03-17', { today, time: '23:00' }), 'Wednesday, March 17 at 9:00 AM');
});

test('no ring is promised for a date that has had one', () => {
  const now = { today, time: '14:00' };
  const rung = aReminder({ dueDate: today, notifiedAt: '2027-03-10T09:00:00.000Z' });
  assert.match(ringWords(today, now, rung), /^We reminded you today\./);
  assert.match(ringWords('2027-02-20', now, aReminder({ dueDate: '2027-02-20' })), /^Waiting since Feb 20\./);
  assert.equal(ringWords('2027-03-11', now, rung), 'Tomorrow at 9:00 AM');
});

test('the question names the person, or else the purchase', () => {
  const about = (reminder = split) => depositQuestion({ debts: debtsIn([reminder]) });
  assert.equal(about(aReminder()), 'Was this from Sam?');
  assert.equal(about(aReminder({ fromWhom: null })), 'Was this for Lantern Noodles?');
  assert.equal(about(aReminder({ refund: true })), 'Was this your refund from Lantern Noodles?');
  assert.equal(about(split), 'Was this from Sam and Jo?');
  const deposit = aMovement({ amountCents: 3000, merchant: 'Zelle', date: '2027-03-02' });
  assert.equal(arrivalWords(deposit, 'Checking', today), '$30.00 arrived in Checking on Mar 2 · Zelle');
});

test('what is left is never below zero', () => {
  assert.deepEqual(
    [2500, 6000, 6500].map((cents) => leftAfterWords(6000, cents)),
    ['$35.00 to go.', 'That’s all of it.', 'That’s all of it, and $5.00 more.'],
  );
});

test('the shared message states what is still owed', () => {
  const repayments = [{ id: 'part', amountCents: 2500, transactionId: null, date: today }];
  assert.equal(
    friendlyMessage(debtsIn([aReminder({ repayments, remainingCents: 3500 })]), today),
    'Hi Sam, a friendly reminder about Lantern Noodles on Mar 10. Thanks for the $25.00 so far. There’s $35.00 left, whenever you get a chance.',
  );
  assert.equal(
    friendlyMessage(debtsIn([aReminder({ fromWhom: null })]), today),
    'Hi, a friendly reminder about Lantern Noodles on Mar 10. It comes to $60.00, whenever you get a chance.',
  );
});

test('one message covers all that a person owes, and nobody else’s share', () => {
  assert.deepEqual(friendlyMessage(groupByPayer([split, book])[0]!.debts, today).split('\n'), [
    'Hi Sam, a friendly reminder about these:',
    '$30.00 for your share of Lantern Noodles on Mar 10',
    '$18.00 for Birch Books on Mar 10',
    'It comes to $48.00, whenever you get a chance.',
  ]);
});

test('a notice names those who still owe, and one payer’s reminders ring as one', () => {
  const shown = { hideAlertDetails: false };
  const joPaid = revised(split, { repayments: [paid('cash', 30_00, { shareId: shareIdOf('Jo') })] });
  assert.equal(reminderAlert(split, 'Lantern', shown), 'A gentle reminder: $60.00 from Sam and Jo for Lantern');
  assert.deepEqual(
    [split, joPaid].map((reminder) => payerKeyOf(reminder) === payerKeyOf(book)),
    [false, true],
  );
  assert.equal(payerKeyOf(aReminder({ fromWhom: null })), null);
  assert.equal(groupedReminderAlert([joPaid, book], shown), 'A gentle reminder: $48.00 from Sam for 2 charges');
  assert.doesNotMatch(groupedReminderAlert([joPaid, book], { hideAlertDetails: true }), /\d|Sam/);
});

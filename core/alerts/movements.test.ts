import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reminderAlert } from '../reminders/ringing';
import { deservesAlert, isQuietAt, movementAlert } from './movements';

const settings = {
  notifyOut: true,
  notifyIn: false,
  notifyMinAmountCents: 2000,
  notifyShortfall: true,
  lowBalanceCents: null,
  hideAlertDetails: false,
  quietHours: null,
};
const hidden = { hideAlertDetails: true };

test('direction, minimum and mute decide whether a movement alerts', () => {
  assert.deepEqual(
    [-2000, -1999, 5000].map((cents) => deservesAlert(cents, { alertsMuted: false }, settings)),
    [true, false, false],
  );
  assert.equal(deservesAlert(-5000, { alertsMuted: true }, settings), false);
  assert.equal(
    deservesAlert(0, { alertsMuted: false }, { ...settings, notifyIn: true, notifyMinAmountCents: 0 }),
    false,
  );
});

test('a movement is worded on one line, with markup left as text', () => {
  const { body } = movementAlert(
    { amountCents: -4210, merchant: '<b>Corner</b>\r\nGrocer' },
    'Everyday Checking',
    settings,
  );
  assert.equal(body, '$42.10 left Everyday Checking · <b>Corner</b> Grocer');
});

test('a reminder names what is still owed', () => {
  assert.equal(
    reminderAlert({ remainingCents: 3500, fromWhom: 'Sam' }, 'Lantern Noodles', settings),
    'A gentle reminder: $35.00 from Sam for Lantern Noodles',
  );
  assert.equal(
    reminderAlert({ remainingCents: 3500, fromWhom: null }, 'Lantern Noodles', settings),
    'A gentle reminder: $35.00 for Lantern Noodles',
  );
});

test('hidden details leave out amounts and names', () => {
  assert.doesNotMatch(
    movementAlert({ amountCents: 4210, merchant: 'Corner Grocer' }, 'Everyday', hidden).body,
    /\d|Corner|Everyday/,
  );
  assert.doesNotMatch(reminderAlert({ remainingCents: 3500, fromWhom: 'Sam' }, 'Lantern', hidden), /\d|Sam|Lantern/);
});

test('quiet hours can cross midnight', () => {
  const times = ['06:59', '07:00', '21:59', '22:00'];
  assert.deepEqual(
    times.map((time) => isQuietAt(time, { start: '22:00', end: '07:00' })),
    [true, false, false, true],
  );
  assert.deepEqual(
    times.map((time) => isQuietAt(time, { start: '07:00', end: '22:00' })),
    [false, true, true, false],
  );
});

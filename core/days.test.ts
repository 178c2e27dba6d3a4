import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PAY_RHYTHMS, type Payday } from './balance/api';
import { nextPayday } from './balance/window';
import { dayInMonth, dayOfMonth, daysBetween, isDay, lastDayOf, monthOf, shiftDay } from './days';
import { clockWords, longDay, nearDay, shortDay } from './dayWords';
import { dayAround, SEEDED } from './testing/seeded';

test('only days on the calendar are days', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-04-31', '2027-3-1', '2027-13-01', '2027-03-10\n'].filter(isDay), [
    '2028-02-29',
  ]);
  const nearDays = fc.string({ unit: fc.constantFrom(...'0123-'), minLength: 8, maxLength: 11 });
  fc.assert(
    fc.property(
      fc.oneof(nearDays, fc.string({ unit: 'binary' })),
      (text) => !isDay(text) || new Date(text).toISOString().startsWith(text),
    ),
    SEEDED,
  );
});

test('moving a day and measuring the move agree', () => {
  fc.assert(
    fc.property(dayAround('2027-03-10', 4000), fc.integer({ min: -800, max: 800 }), (day, days) => {
      return isDay(shiftDay(day, days)) && daysBetween(day, shiftDay(day, days)) === days;
    }),
    SEEDED,
  );
});

test('a late due day falls on the last day of a short month', () => {
  assert.deepEqual(
    [dayInMonth('2027-02', 31), dayInMonth('2028-02', 30), dayInMonth('2027-04', 31)],
    ['2027-02-28', '2028-02-29', '2027-04-30'],
  );
});

function isPayday({ date, every }: Payday, day: string): boolean {
  if (day < date) return false;
  if (every === 'twiceMonthly') return dayOfMonth(day) === 15 || day === lastDayOf(monthOf(day));
  if (every === 'month') return day === dayInMonth(monthOf(day), dayOfMonth(date));
  return daysBetween(date, day) % (every === 'week' ? 7 : 14) === 0;
}

test('the next payday is the first one after today', () => {
  const paydays = fc.record({ date: dayAround('2027-01-31', 90), every: fc.constantFrom(...PAY_RHYTHMS) });
  fc.assert(
    fc.property(paydays, dayAround('2027-06-01', 300), (payday, today) => {
      let expected = shiftDay(today, 1);
      while (!isPayday(payday, expected)) expected = shiftDay(expected, 1);
      assert.equal(nextPayday(payday, today), expected);
    }),
    SEEDED,
  );
});

test('days are worded for the reader’s today', () => {
  const today = '2027-03-10';
  assert.deepEqual(
    ['2027-03-10', '2027-03-09', '2027-03-08', '2026-03-08'].map((day) => nearDay(day, today)),
    ['Today', 'Yesterday', 'Mar 8', 'Mar 8, 2026'],
  );
  assert.deepEqual(
    [shortDay('2026-12-28', today), longDay('2027-03-09'), longDay('2027-03-09', today)],
    ['Dec 28', 'Tuesday, March 9, 2027', 'Tuesday, March 9'],
  );
  assert.deepEqual(['00:05', '12:00', '22:00'].map(clockWords), ['12:05 AM', '12:00 PM', '10:00 PM']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from '../days';
import { dayAround, SEEDED } from '../testing/seeded';
import { dueDateAfter, dueDates, monthlyCents, monthlyOn, RHYTHMS, scheduleWords } from './schedule';
import { Scene } from './testing/scene';

test('a day that a month lacks falls on its last, and comes back in the next', () => {
  assert.deepEqual(dueDates(monthlyOn(31, '2027-02-10'), '2027-01-01', '2027-04-30'), [
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  assert.deepEqual(dueDates({ every: 'year', from: '2028-02-29' }, '2029-01-01', '2029-12-31'), ['2029-02-28']);
});

test('stepping from date to date gives the dates of a range, on every rhythm', () => {
  const days = dayAround('2027-03-10', 500);
  const schedules = fc.record({
    every: fc.constantFrom(...RHYTHMS),
    from: days,
    through: fc.option(days, { nil: undefined }),
  });
  fc.assert(
    fc.property(schedules, days, (schedule, first) => {
      const last = shiftDay(first, 400);
      const stepped = [];
      for (let day = dueDateAfter(schedule, shiftDay(first, -1)); day && day <= last; day = dueDateAfter(schedule, day))
        stepped.push(day);
      assert.deepEqual(dueDates(schedule, first, last), stepped);
    }),
    SEEDED,
  );
});

test('a schedule has words, and a cost in an average month', () => {
  const words = (['week', 'month', 'year'] as const).map((every) => scheduleWords({ every, from: '2027-03-22' }));
  assert.deepEqual(words, ['Weekly, on Mondays', 'Monthly, on the 22nd', 'Yearly, on Mar 22']);
  assert.deepEqual(
    [monthlyCents('week', 1200), monthlyCents('sixMonths', 1200), monthlyCents('once', 1200)],
    [5200, 200, 0],
  );
});

test('a spread bill builds up over its period, is whole in the window, and starts again once paid', () => {
  const scene = new Scene().add('Fir Insurance', 365, { every: 'year', from: '2027-06-18' }, { spread: true });
  assert.deepEqual([scene.setAside(), scene.on('06-01').setAside('06-30')], [265, 365]);
  scene.on('06-16').pay('Fir Insurance', 365);
  assert.deepEqual([scene.setAside('06-30'), scene.on('06-28').setAside('06-30')], [0, 9.98]);
  assert.equal(
    new Scene().add('Tax', 100, { every: 'threeMonths', from: '2027-09-01' }, { spread: true }).setAside(),
    0,
  );
});

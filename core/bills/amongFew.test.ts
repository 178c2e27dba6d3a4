import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayAround, SEEDED } from '../testing/seeded';
import { bearsOn, onlyAsksMore } from './amongFew';
import { Scene } from './testing/scene';

const NAMES = ['Glow Electric', 'Glow Salon', 'City Water', 'City Hall', 'Oak Gym', 'Oak Dental', 'Reel Stream'];
const merchant = fc.constantFrom(...NAMES, 'GLOW ELECTRIC ACH 0412', 'Birch Books', 'Elm Storage', 'CHECK 1042');
const dollars = fc.constantFrom(12, 15.49, 40, 40.2, 55, 80, 120, 160);
const outflowAround = (day: string, days: number) => fc.record({ merchant, dollars, date: dayAround(day, days) });

const household = fc.record({
  bills: fc.uniqueArray(fc.tuple(fc.constantFrom(...NAMES), dollars, fc.integer({ min: 1, max: 28 })), {
    minLength: 1,
    maxLength: 4,
    selector: ([name]) => name,
  }),
  history: fc.array(outflowAround('2027-01-30', 38), { minLength: 10, maxLength: 30 }),
  news: fc.array(outflowAround('2027-03-08', 2), { minLength: 1, maxLength: 3 }),
});

test('where the few transactions around the news change no payment, the whole ledger gives the same ties', () => {
  const seen = { spared: 0, asked: 0, changed: 0 };
  fc.assert(
    fc.property(household, ({ bills, history, news }) => {
      const scene = new Scene();
      for (const { merchant, dollars, date } of history) scene.put(merchant, dollars, { date });
      for (const bill of bills) scene.add(...bill);
      const before = scene.match().records;
      const added = news.map(({ merchant, dollars, date }) => scene.put(merchant, dollars, { date }));
      const whole = scene.match(before).records;
      scene.rows = scene.rows.filter(bearsOn(added, before));
      const few = scene.match(before).records;

      if (!onlyAsksMore(before, few)) return void seen.changed++;
      assert.deepEqual(few, whole);
      seen[JSON.stringify(few) === JSON.stringify(before) ? 'spared' : 'asked']++;
    }),
    SEEDED,
  );
  assert.ok(Math.min(...Object.values(seen)) > 20, JSON.stringify(seen));
});

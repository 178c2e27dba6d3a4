import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../core/days';
import type { BankChange } from '../providers/bankProvider';
import { gone, hold, ledger, posted } from './testing/planner';

const DAY_MS = 86_400_000;
const RELINK = 'relink';
const on = (day: number) => ({ date: shiftDay('2027-03-10', day - 10) });
const at = (merchant: string, more = {}) => ({ merchant, ...more });

/** Each is the syncs in order, the rows that they must leave, and how many alerts. A number is days that pass. */
const CASES: Record<string, [(BankChange[] | number | typeof RELINK)[], string[], number]> = {
  'an equal posting that shares a word with its hold is that hold': [
    [[hold('h', -500, at('PENDING LANTERN NOODLES'))], [gone('h'), posted('p', -500, at('LANTERN NOODLES 0042'))]],
    ['-500 posted'],
    1,
  ],
  'one that shares only the bank’s words and numbers is not': [
    [[hold('h', -500, at('POS PENDING LANTERN 0042'))], [gone('h'), posted('p', -500, at('POS PENDING BIRCH 0042'))]],
    ['-500 released', '-500 posted'],
    2,
  ],
  'nor is a larger one under other text': [
    [[hold('h', -500, at('PENDING LANTERN'))], [gone('h'), posted('p', -600, at('LANTERN 0042'))]],
    ['-500 released', '-600 posted'],
    2,
  ],
  'nor is history that arrives as a like hold goes': [
    [[hold('h', -500)], [gone('h'), posted('old', -500, on(-60))]],
    ['-500 released', '-500 posted'],
    1,
  ],
  'posted twins that are reissued stay two, also twice in one sync': [
    [
      [posted('a', -290), posted('b', -290)],
      [gone('a'), gone('b'), posted('c', -290), posted('d', -290), gone('c'), posted('e', -290)],
    ],
    ['-290 posted', '-290 posted'],
    2,
  ],
  'a hold and a like posting that are both reissued each find their own': [
    [
      [hold('h', -500), posted('p', -500)],
      [gone('h'), gone('p'), posted('q', -500), hold('i', -500)],
    ],
    ['-500 pending', '-500 posted'],
    2,
  ],
  'a reissued hold can post with a tip in the same sync': [
    [[hold('h', -500)], [gone('h'), hold('i', -500), posted('p', -900, { pendingId: 'i' }), gone('i')]],
    ['-900 posted'],
    1,
  ],
  'a released hold comes back with equal date, amount and merchant, and posts': [
    [[hold('h', -500)], [gone('h')], [hold('i', -500)], [gone('i')], [posted('p', -500)]],
    ['-500 posted'],
    1,
  ],
  'so does a posted row': [[[posted('p', -500)], [gone('p')], [posted('q', -500)]], ['-500 posted'], 1],
  'a hold that goes a week after its posting came becomes one with it': [
    [[hold('h', -500)], [posted('p', -600)], 7, [gone('h')]],
    ['-600 posted'],
    2,
  ],
  'but not after eight days': [
    [[hold('h', -500)], [posted('p', -600)], 8, [gone('h')]],
    ['-500 released', '-600 posted'],
    2,
  ],
  'nor when two postings fit': [
    [[hold('h', -500)], [posted('p', -600), posted('q', -550)], [gone('h')]],
    ['-500 released', '-600 posted', '-550 posted'],
    3,
  ],
  'nor when the posting was a hold itself': [
    [[hold('h', -500), hold('i', -500)], [posted('i', -500)], [gone('h')]],
    ['-500 released', '-500 posted'],
    2,
  ],
  'nor when it was there before the hold': [
    [[posted('p', -500)], [hold('h', -500)], [gone('h')]],
    ['-500 posted', '-500 released'],
    2,
  ],
  'a new connection may tell a row three days off, with like text': [
    [[posted('a', -500)], RELINK, [posted('b', -500, at('JUNIPER CAFE LLC', on(7)))]],
    ['-500 posted'],
    1,
  ],
  'but not four days off, or with unlike text': [
    [[posted('a', -500)], RELINK, [posted('b', -500, on(6)), posted('c', -500, at('Birch Books'))]],
    ['-500 posted', '-500 posted', '-500 posted'],
    1,
  ],
  'an old row from before the first row under the new ids is another': [
    [[posted('a', -500)], RELINK, [posted('b', -500, on(11))]],
    ['-500 posted', '-500 posted'],
    1,
  ],
  'once history is complete, the next day’s like purchase is new and alerts': [
    [[posted('a', -500)], RELINK, [], [posted('early', -100, on(9)), posted('b', -500, on(11))]],
    ['-500 posted', '-100 posted', '-500 posted'],
    3,
  ],
  'history stays when the bank takes back an old account’s ids': [
    [[posted('a', -500)], RELINK, [gone('a')]],
    ['-500 posted'],
    1,
  ],
};

for (const [name, [steps, rows, alertCount]] of Object.entries(CASES)) {
  test(name, async () => {
    const { sync, relink, clock, shown, alerts } = ledger();
    for (const step of steps) {
      if (step === RELINK) relink();
      else if (typeof step === 'number') clock.now += step * DAY_MS;
      else await sync(step);
    }
    assert.deepEqual([shown(), alerts.length], [rows, alertCount]);
  });
}

test('hundreds of like holds all find their postings', async () => {
  const { sync, shown } = ledger();
  const days = Array.from({ length: 600 }, (_, n) => on(10 + (n % 20)));
  await sync(days.map((day, n) => hold(`h${n}`, -290, day)));
  await sync(days.flatMap((day, n) => [gone(`h${n}`), posted(`p${n}`, -290, day)]));
  assert.deepEqual(shown(), Array(600).fill('-290 posted'));
});

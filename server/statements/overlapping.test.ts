import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from './testing/files';
import { keeperFor, keptAccount } from './testing/keeper';

/** Each row is a day of March, a merchant and, if it is pending, that word. */
function march(...rows: string[]): string {
  const lines = rows
    .map((row) => row.split(' '))
    .map(([day, text, status]) => `3/${day}/27,${text},5.00,,${status ?? ''}`);
  return table('Date,Description,Debit,Credit,Status', ...lines);
}

const CASES: [name: string, one: string, other: string, rows: number][] = [
  [
    'a fare after a download at noon is not an earlier one',
    march('2 METRO', '3 SHOP', '5 BOOKS'),
    march('3 SHOP', '5 BOOKS', '5 METRO', '9 GYM'),
    5,
  ],
  [
    'a hold is not a like purchase from before its file',
    march('1 GYM', '3 CAFE'),
    march('4 RENT', '6 CAFE Pending'),
    4,
  ],
  ['a row whose date moved is one', march('1 GYM', '1 CAFE', '5 RENT'), march('1 GYM', '2 CAFE', '5 RENT'), 3],
  ['a hold that posts under an earlier date is one', march('1 GYM', '6 CAFE Pending'), march('1 GYM', '4 CAFE'), 2],
];

test('rows pair over the dates that both files cover, in either order', async (t) => {
  const { server, me } = await keeperFor(t);
  for (const [name, one, other, rows] of CASES) {
    for (const files of [
      [one, other],
      [other, one],
    ]) {
      const account = await keptAccount(server, me);
      for (const file of files) await account.take(file);
      assert.equal((await account.rows()).length, rows, name);
    }
  }
});
